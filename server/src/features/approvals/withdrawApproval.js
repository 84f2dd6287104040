import {
  applyWithdrawal,
  getCurrentApproverId,
  isWithdrawable,
} from '@intray/rules/approvals/flow.js';
import sql from 'sql-template-tag';
import { deleteScope } from '../../common/deleteScope.js';
import { deleteNotifications } from '../../common/notifications.js';
import { publishToMembers } from '../../common/realtime/publish.js';
import { createConflictError, createForbiddenError } from '../../lib/errors.js';
import { getReadableApproval } from './queries.js';
import { saveApproval } from './saveApproval.js';

export async function withdrawApproval(tx, member, id) {
  const approval = await lockOwnApproval(tx, member, id);
  if (!isWithdrawable(approval)) {
    throw createConflictError('A pending document can be withdrawn only until someone decides');
  }
  await deleteNotifications(tx, id, [getCurrentApproverId(approval)]);
  return saveApproval(tx, applyWithdrawal(approval));
}

export async function deleteDraft(tx, member, id) {
  const approval = await lockOwnApproval(tx, member, id);
  if (approval.state !== 'draft') throw createConflictError('Only a draft can be deleted');
  await tx.db.execute(sql`DELETE FROM approvals WHERE id = ${id}`);
  await deleteScope(tx, id);
  publishToMembers(tx, [member.id], 'approval.changed', { id });
}

async function lockOwnApproval(tx, member, id) {
  const approval = await getReadableApproval(tx, member, id, { forUpdate: true });
  if (approval.authorId !== member.id) throw createForbiddenError('Only the author can do this');
  return approval;
}
