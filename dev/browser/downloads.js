import { fromByteArray } from 'base64-js';

const blobsByUri = new Map();

/** Keeps downloads as blobs. Sharing, saving and opening all become a browser download. */
export const downloads = {
  async downloadFile({ url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    const { ok, status } = response;
    if (!ok) throw Object.assign(new Error(`Download returned status ${status}`), { status });
    const progressStream = new TransformStream({
      transform(chunk, controller) {
        onProgress();
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body.pipeThrough(progressStream), response).blob();
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return uri;
  },

  readText: (uri) => blobsByUri.get(uri).text(),
  readBase64: async (uri) => fromByteArray(new Uint8Array(await blobsByUri.get(uri).arrayBuffer())),
  shareFile: saveFile,
  saveFile,
  openInOtherApp: saveFile,
  deleteDownload,
  deleteAllDownloads: () => [...blobsByUri.keys()].forEach(deleteDownload),
};

async function saveFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return true;
}

function deleteDownload(uri) {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}
