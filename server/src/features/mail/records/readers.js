import { addReaders, setCanReadLocked } from '../../../common/access.js';
import { findPasswordRow } from './passwordRows.js';

/** Makes `memberIds` readers of `mail`. Whoever set its password reads it without that password. */
export async function addRecipientReaders(tx, mail, memberIds) {
  await addReaders(tx, mail.id, memberIds);
  if (!mail.secure) return;
  const { ownerId } = await findPasswordRow(tx, mail.passwordId);
  await setCanReadLocked(tx, mail.id, [ownerId], true);
}
