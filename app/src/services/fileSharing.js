import { filesApi } from '../api/files';
import { getDevice } from './device';

/** Downloads `file` (see `filesApi.downloadFile`) and hands it to the system's share sheet. */
export async function shareRemoteFile(file) {
  await getDevice().downloads.shareFile(await filesApi.downloadFile(file));
}
