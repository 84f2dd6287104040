import { filesApi } from '../api/files';
import { getDevice } from './device';

/** Downloads `file` (see `filesApi.downloadFile`) and hands it to the system's share sheet. */
export async function shareRemoteFile(file) {
  await getDevice().downloads.shareFile(await filesApi.downloadFile(file));
}

/** Downloads `file` and resolves to its content. No copy stays on the device. */
export async function readRemoteFileAsBase64(file) {
  const { downloads } = getDevice();
  const { uri } = await filesApi.downloadFile(file);
  const base64 = await downloads.readBase64(uri);
  downloads.deleteDownload(uri);
  return base64;
}
