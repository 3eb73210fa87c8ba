import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFiles } from './files.service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));
jest.useFakeTimers();

const EXPORT = { fileName: 'export.json', json: '{"alias":"صابر"}' };

afterEach(() => jest.mocked(shareAsync).mockReset());

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

function createCachedFile(fileName: string) {
  const file = new File(Paths.cache, fileName);
  file.write('content');
  return file;
}

it('shares the content under the requested file name', async () => {
  await createFiles().shareJson(EXPORT);

  expect({ fileName: getSharedFile().name, json: getSharedFile().textSync() }).toEqual(EXPORT);
});

it('deletes the file after it was shared', async () => {
  await createFiles().shareJson(EXPORT);
  jest.runAllTimers();

  expect(getSharedFile().exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing is unavailable'));

  await expect(createFiles().shareJson(EXPORT)).rejects.toThrow('Sharing is unavailable');
  jest.runAllTimers();

  expect(getSharedFile().exists).toBe(false);
});

it('deletes at the next start a file that a killed process left behind', async () => {
  await createFiles().shareJson(EXPORT);
  jest.clearAllTimers();

  createFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('leaves no copy of a PDF where it was printed', async () => {
  const printedFile = createCachedFile('printed.pdf');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await createFiles().sharePdf({ fileName: 'certificate.pdf', html: '<p>7</p>', width: 595, height: 842 });

  expect(printedFile.exists).toBe(false);
});

it('reports the original name and the size of a picked file', async () => {
  const asset = { uri: createCachedFile('picked').uri, name: 'backup.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await createFiles().pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 7 });
});
