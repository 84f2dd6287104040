import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
// File systems allow 255 bytes per name, and one character takes up to four.
const MAX_NAME_CHARACTER_COUNT = 60;

const getDownloadsDirectory = () => new Directory(Paths.cache, 'downloads');

/** A downloaded file is `{uri, name, mime}`. */
export const downloads = {
  /** Resolves to a local URI. A refusal by the server rejects with `error.status`. */
  async downloadFile({ url, headers, name, signal, onProgress }) {
    const destination = createDownloadFile(name);
    try {
      return (await File.downloadFileAsync(url, destination, { headers, signal, onProgress })).uri;
    } catch (error) {
      deleteDirectory(destination.parentDirectory);
      // expo-file-system reports the HTTP status only in its message.
      const status = /response has status:? (\d+)/.exec(error.message)?.[1];
      throw Object.assign(error, { status: status && Number(status) });
    }
  },

  readText: (uri) => new File(uri).text(),
  readBase64: (uri) => new File(uri).base64(),
  shareFile,

  /** Asks for a directory and copies the file into it. Resolves to false on cancel. */
  async saveFile({ uri }) {
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (directory) await copyUnderFreeName(new File(uri), directory);
    return directory !== null;
  },

  async openInOtherApp(file) {
    if (Platform.OS !== 'android') return shareFile(file);
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },

  deleteDownload: (uri) => deleteDirectory(new File(uri).parentDirectory),
  deleteAllDownloads: () => deleteDirectory(getDownloadsDirectory()),
};

/** Returns a File named `name`, not yet created, in a new directory among the downloads. */
export function createDownloadFile(name) {
  return new File(createDownloadDirectory(), toLocalName(name));
}

function createDownloadDirectory() {
  const directory = new Directory(getDownloadsDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

// `copy` rejects if `directory` already has a file of that name.
async function copyUnderFreeName(file, directory) {
  const takenNames = new Set(directory.list().map((entry) => entry.name.normalize()));
  const { name: stem, ext: extension } = Paths.parse(file.name.normalize());
  let name = stem + extension;
  for (let number = 2; takenNames.has(name); number += 1) name = `${stem} (${number})${extension}`;
  const renamedFile = new File(createDownloadDirectory(), name);
  await file.copy(renamedFile);
  await renamedFile.copy(directory);
}

function shareFile({ uri, name, mime }) {
  return shareAsync(uri, { mimeType: mime, dialogTitle: name });
}

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

const toLocalName = (name) =>
  [...name.replace(/[/\\%?#:*"<>|[\]{}^`]|^\.+/g, '_')].slice(-MAX_NAME_CHARACTER_COUNT).join('');
