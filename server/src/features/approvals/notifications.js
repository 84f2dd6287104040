import { getCurrentApproverId } from '@intray/rules/approvals/flow.js';
import { getMember } from '../../common/members.js';
import { notifyMembers } from '../../common/notifications.js';

export async function notifyCurrentApprover(tx, approval) {
  const author = await getMember(tx, approval.authorId);
  await notifyMembers(tx, [getCurrentApproverId(approval)], {
    module: 'approval',
    sourceId: approval.id,
    text: `${author.name} asks you to approve “${approval.title}”`,
  });
}

export const notifyAuthor = (tx, approval, text) =>
  notifyMembers(tx, [approval.authorId], { module: 'approval', sourceId: approval.id, text });
