import { isPending, isReleased } from '@intray/rules/mail/states.js';
import { listReaderIds } from '../../../common/access.js';
import { withdrawApprovalRequest } from '../approval/requests.js';
import { writeSenderEntry } from '../mailbox/entries.js';
import { getMail } from '../reading/getMail.js';
import { assertNotReleased, assertVersion } from '../records/conflicts.js';
import { publishMailChange } from '../records/events.js';
import { appendHistory } from '../records/history.js';
import { lockMailRow, lockOwnMail } from '../records/mailRows.js';
import { revertToDraft } from './returnToDrafts.js';

/** Undo, Cancel, Withdraw and Edit: takes a pending mail back to Drafts. */
export async function cancelMail(tx, sender, mailId, { version }) {
  const mail = await lockOwnMail(tx, sender, mailId);
  assertNotReleased(mail);
  assertVersion(mail, version);
  if (isPending(mail)) await cancelPendingMail(tx, mail);
  return getMail(tx, sender, mailId);
}

/** Moves an outdated generated mail to Trash. Returns false if it has already left. */
export async function cancelGeneratedMail(tx, mailId) {
  const mail = await lockMailRow(tx, mailId);
  if (isReleased(mail)) return false;
  if (isPending(mail)) await cancelPendingMail(tx, mail);
  const isInMailbox = (await listReaderIds(tx, mailId)).includes(mail.senderId);
  if (isInMailbox) await writeSenderEntry(tx, mail, 'trash');
  await publishMailChange(tx, mail);
  return true;
}

async function cancelPendingMail(tx, mail) {
  await withdrawApprovalRequest(tx, mail);
  const history = appendHistory(tx, mail, { type: 'cancelled', actorId: mail.senderId });
  await revertToDraft(tx, mail, { history });
}
