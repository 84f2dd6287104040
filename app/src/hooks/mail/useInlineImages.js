import { useState } from 'react';
import { useMountEffect } from '../../hooks/useMountEffect';
import { readRemoteFileAsBase64 } from '../../services/remoteFiles';
import { useResyncEffect } from '../useResyncEffect';

/** Returns the inline images of `mail` as data: URLs by file id. Failed ones load on reconnect. */
export function useInlineImages(mail) {
  const [urlsByFileId, setUrlsByFileId] = useState({});

  async function loadMissingImages() {
    const files = mail.attachments.filter((file) => file.contentId && !urlsByFileId[file.id]);
    const downloads = files.map((file) => downloadImage(file).catch(() => null));
    const entries = (await Promise.all(downloads)).filter(Boolean);
    if (entries.length === 0) return;
    setUrlsByFileId((urls) => ({ ...urls, ...Object.fromEntries(entries) }));
  }

  useResyncEffect(loadMissingImages);
  useMountEffect(loadMissingImages);

  return urlsByFileId;
}

async function downloadImage(file) {
  return [file.id, `data:${file.mime};base64,${await readRemoteFileAsBase64(file)}`];
}
