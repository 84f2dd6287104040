import { assertCanRead } from '../../common/access.js';
import { createUnlockGrant } from '../../common/unlockGrants.js';
import { runTransaction } from '../../lib/transactions.js';
import { markNoteRead } from './markNoteRead.js';
import { assertCorrectPin } from './pin.js';
import { getNote } from './queries.js';

/** Returns the note with its content, and the `unlockToken` that opens its files. */
export async function unlockNote(context, member, id, { pin }) {
  await assertCanRead(context, member, id);
  await assertCorrectPin(context, member, pin);
  return runTransaction(context, async (tx) => {
    await markNoteRead(tx, member, id);
    const unlockToken = await createUnlockGrant(tx, { scopeId: id, holderId: member.id });
    return { ...(await getNote(tx, member, id, { isUnlocked: true })), unlockToken };
  });
}
