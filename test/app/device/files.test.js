import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { downloads } from '../../../app/src/device/downloads';
import { filePicker } from '../../../app/src/device/filePicker';

jest.mock('expo-document-picker');

function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write('content');
  return file;
}

async function pickDocument() {
  const asset = {
    uri: createCachedFile('copy.pdf').uri,
    name: '견적서.pdf',
    mimeType: 'application/pdf',
  };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return (await filePicker.pickDocuments())[0];
}

test('a picked document is uploaded from the document directory, under its own name', async () => {
  expect(await filePicker.getUploadPart(await pickDocument())).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name: '견적서.pdf',
    type: 'application/pdf',
  });
});

test('a deleted local copy has no upload part', async () => {
  const file = await pickDocument();
  await filePicker.deleteLocalFile(file.localId);
  expect(await filePicker.getUploadPart(file)).toBeNull();
});

test('a camera photo without a name or size gets both', async () => {
  const asset = {
    uri: createCachedFile('capture.jpg').uri,
    fileName: null,
    mimeType: 'image/jpeg',
  };
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await filePicker.takePhoto()).toMatchObject([{ name: 'Photo.jpg', sizeBytes: 7 }]);
});

test('a HEIC photo that the picker converted is named and typed as a JPEG', async () => {
  const asset = {
    uri: createCachedFile('copy.jpeg').uri,
    fileName: 'Shelf.heic',
    mimeType: 'image/heic',
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await filePicker.pickPhotos()).toMatchObject([{ name: 'Shelf.jpg', mime: 'image/jpeg' }]);
});

test('a cancelled picker returns no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickDocuments()).toEqual([]);
});

test('a download with a long Hangul name keeps its extension within 255 bytes', async () => {
  const name = `${'한'.repeat(200)} 100%.pdf`;
  const localName = new File(await downloads.downloadFile({ url: 'https://intray.test/f', name }))
    .name;
  expect(localName).toMatch(/\.pdf$/);
  expect(Buffer.byteLength(localName)).toBeLessThanOrEqual(255);
});

test('a refused download reports its HTTP status', async () => {
  const error = new Error('Unable to download a file: response has status: 404');
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(error);
  const download = downloads.downloadFile({ url: 'https://intray.test/f', name: 'a.txt' });
  await expect(download).rejects.toMatchObject({ status: 404 });
});

test('a file saved twice to one directory gets a second name', async () => {
  const directory = new Directory(Paths.document, 'chosen');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  const { uri } = createCachedFile('Prices.csv');
  await downloads.saveFile({ uri });
  await downloads.saveFile({ uri });
  expect(directory.list().map(({ name }) => name)).toEqual(['Prices.csv', 'Prices (2).csv']);
});

test('deleteAllDownloads leaves no downloaded file', async () => {
  const uri = await downloads.downloadFile({ url: 'https://intray.test/f', name: 'a.txt' });
  downloads.deleteAllDownloads();
  expect(new File(uri).exists).toBe(false);
});
