import { useEffect, useEffectEvent, useState } from 'react';
import { filesApi } from '../../api/files';
import { useMountEffect } from '../../hooks/useMountEffect';
import { getDevice } from '../../services/device';
import { connectionEvents } from '../../store/connectionStore';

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

  const handleReconnect = useEffectEvent(loadMissingImages);
  useEffect(() => connectionEvents.addListener('catchUp', () => handleReconnect()), []);
  useMountEffect(loadMissingImages);

  return urlsByFileId;
}

async function downloadImage(file) {
  const { downloads } = getDevice();
  const { uri } = await filesApi.downloadFile(file);
  const base64 = await downloads.readBase64(uri);
  downloads.deleteDownload(uri);
  return [file.id, `data:${file.mime};base64,${base64}`];
}
