// Cache Storage keeps picked files across reloads, as the phone's document directory does.
const openFileCache = () => caches.open('intray-picked-files');
const getCacheUrl = (localId) => `/picked-files/${localId}`;

export const filePicker = {
  pickDocuments: ({ multiple = true } = {}) => pickFiles({ multiple }),
  pickPhotos: () => pickFiles({ accept: 'image/*', multiple: true }),
  takePhoto: () => pickFiles({ accept: 'image/*', capture: 'environment' }),

  async getUploadPart({ localId, name, mime }) {
    const response = await (await openFileCache()).match(getCacheUrl(localId));
    return response ? new File([await response.blob()], name, { type: mime }) : null;
  },

  async deleteLocalFile(localId) {
    await (await openFileCache()).delete(getCacheUrl(localId));
  },
};

async function pickFiles(inputProperties) {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    inputProperties,
  );
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all([...input.files].map(retainFile));
}

async function retainFile(file) {
  const localId = crypto.randomUUID();
  await (await openFileCache()).put(getCacheUrl(localId), new Response(file));
  return {
    localId,
    name: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}
