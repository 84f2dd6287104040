import { DAY_MS, UNATTACHED_FILE_LIFETIME_MS } from '@intray/rules/limits.js';
import { create } from 'zustand';
import { filesApi } from '../api/files';
import { assertOnline } from '../store/connectionStore';
import { omitKeys } from '../utils/objects';
import { getDevice } from './device';
import { addSessionListener } from './sessionEvents';

// In a form, an attachment is a server file `{id, name, mime, sizeBytes}`, or a picked file with
// `localId` in place of `id`. The device keeps its copy of a picked file until the item is sent.

const STORAGE_KEY = 'uploads';
// The server deletes unattached uploads, so an older one is uploaded again.
const MAX_UPLOAD_AGE_MS = UNATTACHED_FILE_LIFETIME_MS - DAY_MS;

/** By `localId`: `{progress}` while uploading, `{error}` after a failure, else nothing. */
export const useUploadStatusStore = create(() => ({}));
const runningUploads = new Map();
let storage = null;
// By `localId`: `{fileId, uploadedAt}`.
let finishedUploads = {};

addSessionListener({
  async onStart(memberStorage) {
    storage = memberStorage;
    finishedUploads = (await storage.readValue(STORAGE_KEY)) ?? {};
  },
  onEnd() {
    storage = null;
    finishedUploads = {};
  },
});

/** Uploads those of `attachments` that the server lacks, and resolves to all their file ids. */
export const uploadAttachments = (attachments) => Promise.all(attachments.map(uploadAttachment));

export async function uploadAttachment(attachment) {
  const { id, localId } = attachment;
  if (id) return id;
  const finished = finishedUploads[localId];
  if (finished && Date.now() - finished.uploadedAt < MAX_UPLOAD_AGE_MS) return finished.fileId;
  if (!runningUploads.has(localId)) {
    const upload = runUpload(attachment).finally(() => runningUploads.delete(localId));
    runningUploads.set(localId, upload);
  }
  return runningUploads.get(localId);
}

/** Deletes the device's copies of `attachments`, once they are sent or discarded. */
export function releaseAttachments(attachments) {
  const localIds = attachments.map(({ localId }) => localId).filter(Boolean);
  if (localIds.length === 0) return;
  saveFinishedUploads(omitKeys(finishedUploads, localIds));
  localIds.forEach((localId) => getDevice().filePicker.deleteLocalFile(localId));
}

async function runUpload(attachment) {
  const { localId } = attachment;
  const setStatus = (status) => useUploadStatusStore.setState({ [localId]: status });
  try {
    assertOnline();
    setStatus({ progress: 0 });
    const onProgress = (progress) => setStatus({ progress });
    const { id: fileId } = await filesApi.uploadFile(attachment, { onProgress });
    saveFinishedUploads({ ...finishedUploads, [localId]: { fileId, uploadedAt: Date.now() } });
    setStatus(undefined);
    return fileId;
  } catch (error) {
    setStatus({ error });
    throw error;
  }
}

function saveFinishedUploads(uploads) {
  finishedUploads = uploads;
  // If this write fails, the file is only uploaded once more.
  storage?.writeValue(STORAGE_KEY, uploads).catch(() => {});
}
