import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '../files';
import { isSystemPromptOpen } from '../systemPrompts';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createFile({ directory, fileName, content }) {
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(content);
  return file;
}

function createPrintedFile() {
  return createFile({ directory: new Directory(Paths.cache, 'Print'), fileName: '1.pdf', content: '%PDF' });
}

/** Returns the URI that the picker will report. */
function setPickerResult(content) {
  const file = createFile({ directory: Paths.document, fileName: 'weights.csv', content });
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: file });
  return file.uri;
}

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, text: file.textSync(), mimeType };
}

describe('sharing', () => {
  it('passes a named JSON file to the share sheet', async () => {
    await files.shareJson({ fileName: 'backup.json', text: '["Café"]' });

    expect(getSharedFile()).toEqual({ name: 'backup.json', text: '["Café"]', mimeType: 'application/json' });
  });

  it('replaces an earlier PDF of the same name', async () => {
    printToFileAsync.mockImplementation(async () => ({ uri: createPrintedFile().uri }));
    await files.sharePdf({ fileName: 'report.pdf', html: '<p>First</p>' });

    await files.sharePdf({ fileName: 'report.pdf', html: '<p>Second</p>' });

    expect(getSharedFile()).toEqual({ name: 'report.pdf', text: '%PDF', mimeType: 'application/pdf' });
  });

  it('opens the share sheet as a system prompt', async () => {
    shareAsync.mockImplementationOnce(isSystemPromptOpen);

    await files.shareJson({ fileName: 'backup.json', text: '{}' });

    expect(shareAsync).toHaveLastReturnedWith(true);
  });
});

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: true, result: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('returns the name and size of the file', async () => {
    setPickerResult('date,kg');

    expect(await files.pickFile()).toMatchObject({ name: 'weights.csv', sizeBytes: 7 });
  });

  it.each([
    ['drops a byte order mark', [0xef, 0xbb, 0xbf, 0x61], 'a'],
    ['replaces invalid UTF-8', [0x61, 0xff], 'a\uFFFD'],
  ])('%s', async (_description, bytes, expectedText) => {
    setPickerResult(new Uint8Array(bytes));

    const file = await files.pickFile();

    expect(await file.readText()).toBe(expectedText);
  });
});

describe('removeTemporaryFiles', () => {
  it('removes shared, printed and picked files', async () => {
    await files.shareJson({ fileName: 'backup.json', text: '{}' });
    createPrintedFile();
    setPickerResult('date,kg');
    await files.pickFile();

    await files.removeTemporaryFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('leaves the picked file on Android only, where it is the original', async () => {
    const pickedUri = setPickerResult('date,kg');
    await files.pickFile();

    await files.removeTemporaryFiles();

    expect(new File(pickedUri).exists).toBe(Platform.select({ android: true, ios: false }));
  });

  it('succeeds when there is nothing to remove', async () => {
    await files.removeTemporaryFiles();

    await expect(files.removeTemporaryFiles()).resolves.toBeUndefined();
  });
});
