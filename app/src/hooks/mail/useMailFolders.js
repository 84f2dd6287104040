import { SYSTEM_FOLDER_NAMES } from '@intray/rules/mail/folders.js';
import { mailFolderStore } from '../../store/mail/mailboxStore';
import { useCachedData } from '../useCachedData';

const createUncountedFolder = (id, name) => ({ id, name, custom: false, total: 0, unread: 0 });

const SYSTEM_FOLDERS = Object.entries(SYSTEM_FOLDER_NAMES).map(([id, name]) =>
  createUncountedFolder(id, name),
);

/** Returns my folders, or only the system folders until they have loaded. */
export const useMailFolders = () => useCachedData(mailFolderStore).data ?? SYSTEM_FOLDERS;

export const findFolder = (folders, folderId) =>
  folders.find(({ id }) => id === folderId) ?? createUncountedFolder(folderId, 'Mail');
