import { applyDecision, getCurrentApproverId, hasDecided } from '@intray/rules/approvals/flow.js';
import { markNotificationsRead } from '../../common/notifications.js';
import {
  createConflictError,
  createForbiddenError,
  createVersionConflictError,
} from '../../lib/errors.js';
import { notifyAuthor, notifyCurrentApprover } from './notifications.js';
import { getReadableApproval } from './queries.js';
import { saveApproval } from './saveApproval.js';

export async function decideApproval(tx, member, id, decision) {
  const lockedApproval = await getReadableApproval(tx, member, id, { forUpdate: true });
  assertCanDecide(lockedApproval, member, decision.version);

  const decidedApproval = applyDecision(lockedApproval, decision, tx.clock.now());
  const approval = await saveApproval(tx, decidedApproval);
  await markNotificationsRead(tx, member, { sourceIds: [id] });
  if (approval.state === 'pending') await notifyCurrentApprover(tx, approval);
  else await notifyAuthor(tx, approval, `${member.name} ${approval.state} “${approval.title}”`);
  return approval;
}

function assertCanDecide(approval, member, version = approval.version) {
  if (approval.state !== 'pending' || hasDecided(approval, member.id)) {
    throw createConflictError('This document no longer needs your decision');
  }
  if (getCurrentApproverId(approval) !== member.id) {
    throw createForbiddenError('Only the current approver can decide');
  }
  if (version !== approval.version) {
    throw createVersionConflictError('This document has changed. Read it again before you decide.');
  }
}
