import { assertCanRead } from '../../../common/access.js';
import { recordAuditEntry } from '../../../common/audit.js';
import { getCompany } from '../../../common/companies.js';
import { markNotificationsRead } from '../../../common/notifications.js';
import {
  createConflictError,
  createForbiddenError,
  createNotFoundError,
} from '../../../lib/errors.js';
import { assertVersion, createMailConflictError } from '../records/conflicts.js';
import { notifySender, quoteSubject } from '../records/events.js';
import { appendHistory } from '../records/history.js';
import { findMailRow, lockMailRow, updateMailRow } from '../records/mailRows.js';
import { advanceMail } from '../sending/advanceMail.js';
import { revertToDraft } from '../sending/returnToDrafts.js';
import { countApprovalRequests, findOutcomeEvent, presentOutcome } from './outcome.js';
import { endApproverAccess, isCurrentApprover } from './requests.js';
import { sealReview } from './review.js';

const EVENT_TYPES_BY_ACTION = { approve: 'approved', reject: 'rejected' };

/** Applies a `mailDecisionSchema` value. The approver's access ends, so it returns no content. */
export async function decideMail(tx, member, mailId, { action, comment, version }) {
  const mail = await lockMailRow(tx, mailId);
  if (!mail) throw createNotFoundError();
  const requestCount = countApprovalRequests(mail, member);
  if (requestCount === 0) {
    await assertCanRead(tx, member, mailId);
    throw createForbiddenError('Only the approver of this mail can decide');
  }

  const type = EVENT_TYPES_BY_ACTION[action];
  if (isCurrentApprover(mail, member)) {
    // Without a version, a decision is unambiguous only if this approver was shown just one.
    if (version === undefined && requestCount > 1) throw createMailConflictError();
    assertVersion(mail, version);
    const event = { type, actorId: member.id, version: mail.version, text: comment || null };
    await applyDecision(tx, member, mail, event);
  } else {
    assertRepeatedDecision(findOutcomeEvent(mail, member), type, version);
  }
  const decidedMail = await findMailRow(tx, mailId);
  return { ...presentOutcome(decidedMail, member), state: decidedMail.state };
}

async function applyDecision(tx, approver, mail, event) {
  await endApproverAccess(tx, mail);
  await markNotificationsRead(tx, approver, { sourceIds: [mail.id] });
  await recordAuditEntry(tx, approver, {
    action: `mail.${event.type}`,
    subjectId: mail.id,
    text: `${event.type === 'approved' ? 'Approved' : 'Rejected'} a mail from ${mail.fromName}`,
  });
  const fields = {
    history: appendHistory(tx, mail, event),
    sealedReview: await sealReview(tx, mail, event),
  };

  if (event.type === 'rejected') {
    const rejection = { ...fields, state: 'rejected', rejectionComment: event.text };
    await notifyOfDecision(tx, approver, await revertToDraft(tx, mail, rejection), event);
    return;
  }
  const { externalMailApproverIds } = await getCompany(tx, mail.companyId);
  const approvedMail = await updateMailRow(tx, mail, {
    ...fields,
    approvedAt: tx.clock.now(),
    hasPolicyApproval: externalMailApproverIds.includes(approver.id),
  });
  await notifyOfDecision(tx, approver, approvedMail, event);
  await advanceMail(tx, approvedMail);
}

function notifyOfDecision(tx, approver, mail, { type, text }) {
  // A comment may quote the content, which a notification about secure mail must not hold.
  const comment = text && !mail.secure ? `: ${text}` : '';
  return notifySender(
    tx,
    mail,
    `${approver.name} ${type} your mail ${quoteSubject(mail)}${comment}`,
  );
}

function assertRepeatedDecision(outcomeEvent, type, version = outcomeEvent.version) {
  if (outcomeEvent.type === 'withdrawn') {
    throw createConflictError('This mail has been withdrawn, so there is nothing to decide');
  }
  if (outcomeEvent.type !== type || outcomeEvent.version !== version) {
    throw createConflictError('You have already decided on this mail');
  }
}
