import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { isEditable, isPending } from '@intray/rules/mail/states.js';
import sql from 'sql-template-tag';
import { createConflictError } from '../../../lib/errors.js';
import { publishMailboxChange } from '../records/events.js';
import { assertFolderExists, listFolders } from './folders.js';
import { getEntryIds, getMailIds, lockSelectedEntries } from './selection.js';

export async function moveEntries(tx, member, entries, { folder, moveId = null }) {
  await assertFolderExists(tx, member, folder);
  await writeFolders(tx, entries, (entry) => getMoveDestination(entry, folder), moveId);
}

/** Moves mail back to where it was: what is in Trash, or with `moveId`, what that move moved. */
export async function restoreMail(tx, member, selection) {
  const selectedEntries = await lockSelectedEntries(tx, member, selection);
  const entries = selectedEntries.filter((entry) =>
    selection.moveId ? entry.moveId === selection.moveId : entry.folder === 'trash',
  );
  const folderIds = (await listFolders(tx, member)).map((folder) => folder.id);
  const getDestination = (entry) =>
    folderIds.includes(entry.previousFolder) ? entry.previousFolder : getDefaultFolder(entry);

  await writeFolders(tx, entries, getDestination, null);
  publishMailboxChange(tx, [member.id]);
  return { ids: getMailIds(entries) };
}

function getMoveDestination(entry, folder) {
  if (folder === entry.folder) return folder;
  if (isPending(entry)) throw createConflictError('Cancel this mail before you move it');
  if (isEditable(entry)) {
    if (folder === 'drafts' || folder === 'trash') return folder;
    throw createConflictError('A draft can only be moved to Trash');
  }
  if (isUnsentFolder(folder)) throw createConflictError('Only unsent mail can be in that folder');
  return folder === 'inbox' || folder === 'sent' ? getDefaultFolder(entry) : folder;
}

function getDefaultFolder(entry) {
  if (isEditable(entry)) return 'drafts';
  return entry.isOutgoing ? 'sent' : 'inbox';
}

const writeFolders = (tx, entries, getDestination, moveId) =>
  tx.db.execute(sql`
    UPDATE mail_entries e SET folder = moves.folder, previous_folder = e.folder, move_id = ${moveId}
    FROM unnest(${getEntryIds(entries)}::bigint[], ${entries.map(getDestination)}::text[])
      AS moves (entry_id, folder)
    WHERE e.entry_id = moves.entry_id AND e.folder <> moves.folder`);
