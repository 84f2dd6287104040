import { getApprovalTitle } from '@intray/rules/approvals/text.js';
import { addComment } from '../../common/comments.js';
import { publishToReaders } from '../../common/realtime/publish.js';
import { getReadableApproval, presentApproval } from './queries.js';
import { indexApproval } from './saveApproval.js';

/** Notifies the author and the approvers whom the document has reached. */
export async function addApprovalComment(tx, member, id, input) {
  const approval = await getReadableApproval(tx, member, id, { forUpdate: true });
  const reachedSteps = approval.line.filter((step) => step.state !== 'waiting');
  const scope = {
    module: 'approval',
    scopeId: id,
    scopeTitle: `“${getApprovalTitle(approval)}”`,
    subscriberIds: [approval.authorId, ...reachedSteps.map((step) => step.memberId)],
  };
  const { comment } = await addComment(tx, member, scope, input);
  await indexApproval(tx, await presentApproval(tx, approval));
  publishToReaders(tx, id, 'approval.changed', { id });
  return comment;
}
