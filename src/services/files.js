import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { runSystemPrompt } from './systemPrompts';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-print writes. */
const PRINT_DIRECTORY_NAME = 'Print';

/** @typedef {{ name: string, sizeBytes: number, readText: () => Promise<string> }} PickedFile */

function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

/** The share functions resolve in the same way when the user cancels the share sheet. */
export const files = {
  async shareJson({ fileName, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await runSystemPrompt(() => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }));
  },

  async sharePdf({ fileName, html }) {
    const file = prepareExportFile(fileName);
    const { uri } = await printToFileAsync({ html });
    await new File(uri).move(file);
    await runSystemPrompt(() => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }));
  },

  /** @returns {Promise<PickedFile | null>} Null when the user cancels. */
  async pickFile() {
    const { canceled, result: file } = await runSystemPrompt(() =>
      File.pickFileAsync({ mimeTypes: ['*/*'] }),
    );
    if (canceled) return null;
    // On iOS, file.text() rejects a file that is not valid UTF-8.
    return {
      name: file.name,
      sizeBytes: file.size,
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },

  async removeTemporaryFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
