import { MAX_INLINE_PHOTO_BYTES } from '@intray/rules/rooms/limits.js';
import { useEffect, useState } from 'react';
import { filesApi } from '../../api/files';
import { addSessionListener } from '../../services/sessionEvents';
import { isDisplayableImage } from '../../utils/fileTypes';

// A list mounts the same row many times, so each photo is downloaded once per session.
const downloadsByFileId = new Map();

addSessionListener({ onEnd: () => downloadsByFileId.clear() });

/**
 * Returns `{uri, onError}` for a sent photo that is small enough to show in a chat, or else null.
 * `uri` is undefined during the download.
 */
export function useInlinePhoto({ id, name, mime, sizeBytes }) {
  const isInline =
    Boolean(id) && isDisplayableImage({ mime }) && sizeBytes <= MAX_INLINE_PHOTO_BYTES;
  const [localFile, setLocalFile] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isInline) downloadPhoto({ id, name, mime }).then(setLocalFile, () => setHasFailed(true));
  }, [isInline, id, name, mime]);

  return isInline && !hasFailed ? { uri: localFile?.uri, onError: () => setHasFailed(true) } : null;
}

function downloadPhoto(file) {
  if (!downloadsByFileId.has(file.id)) {
    const download = filesApi.downloadFile(file);
    downloadsByFileId.set(file.id, download);
    download.catch(() => downloadsByFileId.delete(file.id));
  }
  return downloadsByFileId.get(file.id);
}
