import { archiveApi } from '../api/archive';
import { defineQueuedAction } from '../services/sendQueue';
import { uploadAttachments } from '../services/uploads';
import { assertOnline } from './connectionStore';
import { createCachedStore } from './createCachedStore';
import { createListStore } from './createListStore';

const refreshOn = ['archive.changed'];

export const archiveListStore = createListStore({
  name: 'archive',
  fetchPage: archiveApi.listItems,
  refreshOn,
});

export const archiveItemStore = createCachedStore({
  name: 'archiveItem',
  load: archiveApi.getItem,
  refreshOn,
});

export const archiveFolderStore = createListStore({
  name: 'archiveFolders',
  fetchPage: archiveApi.listFolders,
  refreshOn,
});

const queueMove = defineQueuedAction('archive.move', {
  send: ({ id, folderId }) => archiveApi.updateItem(id, { folderId }),
  onRefused: refreshArchive,
});

export function moveArchiveItem(id, folderId) {
  const applyMove = (item) => (item.id === id ? { ...item, folderId } : item);
  archiveItemStore.updateAllData(applyMove);
  archiveListStore.updateItems((items, params) =>
    items.map(applyMove).filter((item) => !params?.folderId || item.folderId === params.folderId),
  );
  queueMove({ id, folderId });
}

/** A file's `localId` becomes its item's id, so a retry after a partial failure adds no duplicate. */
export const uploadToArchive = (files, folderId) =>
  sendChange(async () => {
    const fileIds = await uploadAttachments(files);
    for (const [index, { localId }] of files.entries()) {
      await archiveApi.createItem({ id: localId, fileId: fileIds[index], folderId });
    }
  });

export const fileInArchive = (item) => sendChange(() => archiveApi.createItem(item));

export const shareArchiveItem = (id, sharedWith) =>
  sendChange(() => archiveApi.updateItem(id, { sharedWith }));

export const deleteArchiveItem = (id) => sendChange(() => archiveApi.deleteItem(id));

export const createArchiveFolder = (name) => sendChange(() => archiveApi.createFolder(name));

export const renameArchiveFolder = (id, name) =>
  sendChange(() => archiveApi.renameFolder(id, name));

export const deleteArchiveFolder = (id) => sendChange(() => archiveApi.deleteFolder(id));

async function sendChange(sendRequest) {
  assertOnline();
  const result = await sendRequest();
  refreshArchive();
  return result;
}

function refreshArchive() {
  [archiveListStore, archiveItemStore, archiveFolderStore].forEach((store) =>
    store.refreshWatched(),
  );
}
