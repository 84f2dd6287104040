import { archiveApi } from '../api/archive';
import { defineQueuedAction, useQueuedEntries } from '../services/sendQueue';
import { releaseAttachments, uploadAttachment } from '../services/uploads';
import { createCachedStore } from './createCachedStore';
import { createListStore } from './createListStore';
import { createStoreGroup } from './createStoreGroup';

const UPLOAD_KIND = 'archive.upload';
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

const { defineWrite, refreshStores } = createStoreGroup([
  archiveListStore,
  archiveItemStore,
  archiveFolderStore,
]);

export const createArchiveItem = defineWrite(archiveApi.createItem);
export const updateArchiveItem = defineWrite(archiveApi.updateItem);
export const deleteArchiveItem = defineWrite(archiveApi.deleteItem);
export const createArchiveFolder = defineWrite(archiveApi.createFolder);
export const renameArchiveFolder = defineWrite(archiveApi.renameFolder);
export const deleteArchiveFolder = defineWrite(archiveApi.deleteFolder);

/** Takes `{file, folderId}`. The file's `localId` becomes the item's id, so a retry adds no copy. */
export const queueArchiveUpload = defineQueuedAction(UPLOAD_KIND, {
  isSlow: true,
  keepsRefused: true,
  send: async ({ file, folderId }) =>
    createArchiveItem({ id: file.localId, fileId: await uploadAttachment(file), folderId }),
  onSent: (item, { file }) => releaseAttachments([file]),
});

export const useQueuedArchiveUploads = () => useQueuedEntries(UPLOAD_KIND);

const queueMove = defineQueuedAction('archive.move', {
  send: ({ id, folderId }) => archiveApi.updateItem(id, { folderId }),
  onRefused: refreshStores,
});

export function moveArchiveItem(item, folderId) {
  const { id } = item;
  archiveItemStore.updateAllData((data) => (data.id === id ? { ...data, folderId } : data));
  archiveListStore.updateItems((items, params) => {
    const otherItems = items.filter((listedItem) => listedItem.id !== id);
    const isListed = params.folderId
      ? params.folderId === folderId
      : otherItems.length < items.length;
    return isListed ? [...otherItems, { ...item, folderId }].sort(compareNewestFirst) : otherItems;
  });
  adjustItemCount(item.folderId, -1);
  adjustItemCount(folderId, 1);
  queueMove({ id, folderId });
}

const compareNewestFirst = (first, second) =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt);

const adjustItemCount = (folderId, difference) =>
  archiveFolderStore.updateItems((folders) =>
    folders.map((folder) =>
      folder.id === folderId ? { ...folder, itemCount: folder.itemCount + difference } : folder,
    ),
  );
