import { getStepLabel, STATE_LABELS } from '@intray/rules/approvals/text.js';
import { formatFormLines } from '@intray/rules/formFields.js';
import { getMember } from '../../common/members.js';
import { getApproval } from './queries.js';

/** Returns a document that `member` may read as plain text and file ids, or throws a 404. */
export async function getApprovalSnapshot(context, member, id) {
  const approval = await getApproval(context, member, id);
  const author = await getMember(context, approval.authorId);
  const stepLines = [];
  for (const step of approval.line) stepLines.push(await describeStep(context, step));

  return {
    title: approval.title,
    headers: { Author: author.name, Date: approval.createdAt },
    text: [
      `State: ${STATE_LABELS[approval.state]}`,
      ...formatFormLines(approval.fields, approval.values),
      '',
      'Approval line',
      ...stepLines,
    ].join('\n'),
    fileIds: approval.attachmentIds,
  };
}

async function describeStep(context, step) {
  const { name } = await getMember(context, step.memberId);
  const summary = `${step.order}. ${name}: ${getStepLabel(step)}`;
  return step.comment ? `${summary}. “${step.comment}”` : summary;
}
