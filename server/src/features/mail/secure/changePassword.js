import sql from 'sql-template-tag';
import { listReaderIds } from '../../../common/access.js';
import { revokeUnlockGrants } from '../../../common/unlockGrants.js';
import { createForbiddenError } from '../../../lib/errors.js';
import { hashPassword } from '../../../lib/passwords.js';
import { runTransaction } from '../../../lib/transactions.js';
import { getMail } from '../reading/getMail.js';
import { assertReleased, assertSecure } from '../records/conflicts.js';
import { publishMailChange } from '../records/events.js';
import { appendHistory } from '../records/history.js';
import { lockReadableMail, updateMailRow } from '../records/mailRows.js';
import { findPasswordRow, writePasswordRow } from '../records/passwordRows.js';

/** Replaces the password of a sent mail and of the replies that share it, and locks them all again. */
export async function changeMailPassword(context, member, mailId, { password, hint }) {
  const passwordHash = await hashPassword(password);
  return runTransaction(context, async (tx) => {
    const mail = await lockReadableMail(tx, member, mailId);
    assertSecure(mail);
    assertReleased(mail);
    const passwordRow = await findPasswordRow(tx, mail.passwordId);
    if (passwordRow.ownerId !== member.id) {
      throw createForbiddenError('Only the person who set the password can change it');
    }

    await writePasswordRow(tx, { ...passwordRow, passwordHash, hint: hint ?? '' });
    await revokeUnlockGrants(tx, await listMailIdsWithPassword(tx, passwordRow.id));
    const history = appendHistory(tx, mail, { type: 'passwordChanged', actorId: member.id });
    await updateMailRow(tx, mail, { history });
    await publishMailChange(tx, mail, await listReaderIds(tx, mailId));
    return getMail(tx, member, mailId);
  });
}

const listMailIdsWithPassword = (tx, passwordId) =>
  tx.db.queryValues(sql`SELECT id FROM mails WHERE password_id = ${passwordId}`);
