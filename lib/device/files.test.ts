import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

function writeCacheFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file.uri;
}

async function readSharedFile() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  const file = new File(uri);
  return { fileName: file.name, mimeType: options?.mimeType, text: await file.text() };
}

jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
  uri: writeCacheFile('printed.pdf', `%PDF ${options?.html}`),
  numberOfPages: 1,
}));

test('a canceled pick gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a picked file has its original name, size and bytes', async () => {
  const asset = { name: 'Survey.csv', uri: writeCacheFile('copy', 'a,b'), lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = await deviceFiles.pickFile();

  expect(file).toMatchObject({ name: 'Survey.csv', sizeBytes: 3 });
  expect([...(await file!.readBytes())]).toEqual([0x61, 0x2c, 0x62]);
});

test('shares text as a file of the given name and type', async () => {
  const file = { fileName: 'Hill – Tower #2.csv', mimeType: 'text/csv', text: 'name\nZürich' };

  await deviceFiles.shareFile(file);

  expect(await readSharedFile()).toEqual(file);
});

test('prints on A4 pages', async () => {
  await deviceFiles.sharePdf({ fileName: 'Report.pdf', html: 'report' });

  // ISO 216: 210 × 297 mm, at 72 points per inch.
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test("prints at 100 % text size, whatever the system's font scale", async () => {
  await deviceFiles.sharePdf({ fileName: 'Report.pdf', html: 'report' });

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('a second PDF of the same name replaces the first', async () => {
  await deviceFiles.sharePdf({ fileName: 'Report.pdf', html: 'first' });
  await deviceFiles.sharePdf({ fileName: 'Report.pdf', html: 'second' });

  expect(await readSharedFile()).toEqual({
    fileName: 'Report.pdf',
    mimeType: 'application/pdf',
    text: '%PDF second',
  });
});
