import { withdrawApprovalRequest } from '../approval/requests.js';
import { writeSenderEntry } from '../mailbox/entries.js';
import { notifySender, publishMailChange, quoteSubject } from '../records/events.js';
import { appendHistory } from '../records/history.js';
import { updateMailRow } from '../records/mailRows.js';

export const RETURN_REASONS = {
  senderDeactivated: 'Your account was deactivated before it left',
  approverDeactivated: 'Your approver is no longer an active member',
  overdue: 'The server was unavailable for more than a day after its send time',
};

/** Stops a pending `mail` that can no longer go, and tells its sender the `reason`. */
export async function returnToDrafts(tx, mail, reason) {
  await withdrawApprovalRequest(tx, mail);
  const draft = await revertToDraft(tx, mail, {
    returnReason: reason,
    history: appendHistory(tx, mail, { type: 'returned', text: reason }),
  });
  await notifySender(tx, draft, `${quoteSubject(mail)} was not sent and is in Drafts. ${reason}`);
}

/** Makes `mail` editable again with its content and options, voids any approval, and sets `fields`. */
export async function revertToDraft(tx, mail, fields) {
  const draft = await updateMailRow(tx, mail, {
    state: 'draft',
    dueAt: null,
    approvedAt: null,
    hasPolicyApproval: false,
    ...fields,
  });
  await writeSenderEntry(tx, draft);
  await publishMailChange(tx, draft);
  return draft;
}
