import { isPending, isReleased } from '@intray/rules/mail/states.js';
import sql from 'sql-template-tag';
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

/** Stops an outdated generated mail as far as it has not left. */
export async function cancelGeneratedMail(tx, mailId) {
  const mail = await lockMailRow(tx, mailId);
  if (isReleased(mail)) return recallWaitingDeliveries(tx, mail);
  if (isPending(mail)) await cancelPendingMail(tx, mail);
  const isInMailbox = (await listReaderIds(tx, mailId)).includes(mail.senderId);
  if (isInMailbox) await writeSenderEntry(tx, mail, 'trash');
  await publishMailChange(tx, mail);
}

async function recallWaitingDeliveries(tx, mail) {
  await tx.db.execute(sql`
    UPDATE mail_deliveries SET state = 'recalled', reason = NULL, state_changed_at = ${tx.clock.now()}
    WHERE mail_id = ${mail.id} AND state = 'waiting'`);
  await publishMailChange(tx, mail);
}

async function cancelPendingMail(tx, mail) {
  await withdrawApprovalRequest(tx, mail);
  const history = appendHistory(tx, mail, { type: 'cancelled', actorId: mail.senderId });
  await revertToDraft(tx, mail, { history });
}
