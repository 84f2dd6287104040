import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

// 'compatible' makes iOS return JPEG instead of HEIC, which many recipients cannot open.
const PHOTO_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.8,
  preferredAssetRepresentationMode: 'compatible',
};

// Files are addressed by id, because iOS moves the app's directories on every update.
const getPickedFilesDirectory = () => new Directory(Paths.document, 'picked-files');
const getLocalFile = (localId) => new File(getPickedFilesDirectory(), localId);

/** Pickers resolve to `{localId, name, mime, sizeBytes}` lists, which are empty on cancel. */
export const filePicker = {
  pickDocuments: async ({ multiple = true } = {}) =>
    retainPickedFiles(await getDocumentAsync({ multiple })),
  pickPhotos: async () =>
    retainPickedFiles(
      await launchImageLibraryAsync({ ...PHOTO_OPTIONS, allowsMultipleSelection: true }),
    ),
  takePhoto: async () => retainPickedFiles(await launchCameraAsync(PHOTO_OPTIONS)),

  /** Resolves to a FormData value, or to null if the local copy is gone. */
  async getUploadPart({ localId, name, mime }) {
    const file = getLocalFile(localId);
    return file.exists ? { uri: file.uri, name, type: mime } : null;
  },

  async deleteLocalFile(localId) {
    const file = getLocalFile(localId);
    if (file.exists) file.delete();
  },
};

// Pickers leave their copies in the cache directory, which the system may empty at any time.
function retainPickedFiles({ canceled, assets }) {
  if (canceled) return [];
  getPickedFilesDirectory().create({ idempotent: true });
  return Promise.all(assets.map(retainAsset));
}

async function retainAsset(asset) {
  const source = new File(asset.uri);
  const pickedFile = {
    localId: randomUUID(),
    ...getNameAndMime(asset, source.extension),
    sizeBytes: source.size,
  };
  await source.move(getLocalFile(pickedFile.localId));
  return pickedFile;
}

// A document has `name`, and a photo may have `fileName`.
function getNameAndMime({ name, fileName, mimeType }, extension) {
  const mime = mimeType ?? 'application/octet-stream';
  if (name) return { name, mime };
  // Android converts a HEIC photo to JPEG, but reports the original's name and type.
  if (extension === '.jpeg' && mime !== 'image/jpeg') {
    return { name: `${Paths.parse(fileName ?? 'Photo').name}.jpg`, mime: 'image/jpeg' };
  }
  return { name: fileName ?? `Photo${extension}`, mime };
}
