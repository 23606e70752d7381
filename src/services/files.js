import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { runSystemPrompt } from './systemPrompts';

const TEMPORARY_DIRECTORY_NAME = 'transfers';
/** Where expo-print writes. */
const PRINT_DIRECTORY_NAME = 'Print';
const PICKED_FILE_NAME = 'picked-file';

/**
 * @typedef {object} PickedFile
 * @property {string} name On Android it can be a document id such as `msf:42`, with no extension.
 * @property {number} sizeBytes 0 when Android's document provider does not report it.
 * @property {() => Promise<string>} readText Decodes UTF-8 and drops a byte order mark.
 */

function prepareTemporaryFile(fileName) {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

/**
 * The share functions resolve in the same way when the user cancels the share sheet. They leave the
 * file for removeTemporaryFiles, because on Android the receiving app may read it after they resolve.
 */
export const files = {
  async shareJson({ fileName, text }) {
    const file = prepareTemporaryFile(fileName);
    file.write(text);
    await runSystemPrompt(() => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }));
  },

  async sharePdf({ fileName, html }) {
    const file = prepareTemporaryFile(fileName);
    // Without textZoom, Android scales the page's text by the system font size.
    const { uri } = await printToFileAsync({ html, textZoom: 100 });
    await new File(uri).move(file);
    await runSystemPrompt(() => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }));
  },

  /** @returns {Promise<PickedFile | null>} Null when the user cancels. */
  async pickFile() {
    const { canceled, result: file } = await runSystemPrompt(() =>
      File.pickFileAsync({ mimeTypes: ['*/*'] }),
    );
    if (canceled) return null;

    const { name, size } = file;
    // iOS returns a copy outside the cache, which would outlive a deletion of all data. Android returns the original.
    if (Platform.OS === 'ios') await file.move(prepareTemporaryFile(PICKED_FILE_NAME));
    return {
      name,
      sizeBytes: size,
      // On iOS, file.text() rejects a file that is not valid UTF-8.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },

  async removeTemporaryFiles() {
    for (const directoryName of [TEMPORARY_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
