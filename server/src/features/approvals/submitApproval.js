import { isDeepStrictEqual } from 'node:util';
import {
  getDocumentDefinition,
  getTemplateDefinition,
  resolveLine,
} from '@intray/rules/approvals/definitions.js';
import { applySubmission, isEditable } from '@intray/rules/approvals/flow.js';
import { EMPTY_LINE_MESSAGE } from '@intray/rules/approvals/schemas.js';
import { parseFormValues } from '@intray/rules/formFields.js';
import sql from 'sql-template-tag';
import { attachFiles } from '../../common/files/attachments.js';
import { requireActiveMembers } from '../../common/members.js';
import { claimRecordId } from '../../common/recordIds.js';
import {
  createConflictError,
  createFieldError,
  createVersionConflictError,
} from '../../lib/errors.js';
import { assertNoFieldErrors } from '../../lib/validation.js';
import { notifyCurrentApprover } from './notifications.js';
import { getReadableApproval, presentApproval } from './queries.js';
import { saveApproval } from './saveApproval.js';
import { getTemplate } from './templates.js';

/** Submits a new document, or resubmits the withdrawn or returned one with `input.id`. */
export async function submitApproval(tx, author, input) {
  const { id, isRepeat } = await claimRecordId(tx, author, 'approval', input.id);
  if (isRepeat) return resubmitApproval(tx, author, input);

  const template = await getTemplate(tx, author, input.templateId);
  const definition = getTemplateDefinition(template, author.id);
  const draft = { id, authorId: author.id, line: [], earlierDecisions: [] };
  return startRound(tx, author, { ...draft, ...definition }, input);
}

async function resubmitApproval(tx, author, input) {
  const approval = await getReadableApproval(tx, author, input.id, { forUpdate: true });
  if (approval.submissionHash === hashSubmission(tx, input)) return presentApproval(tx, approval);
  if (!isEditable(approval)) throw createConflictError('This document has already been submitted');
  if ((input.version ?? approval.version) !== approval.version) {
    throw createVersionConflictError('This document has changed. Open it again from Drafted.');
  }
  return startRound(tx, author, { ...approval, ...getDocumentDefinition(approval) }, input);
}

/** `draft` is a document merged with its definition. */
async function startRound(tx, author, draft, input) {
  const { values, errors } = parseFormValues(draft.fields, input.values);
  assertNoFieldErrors(errors, 'values.');
  const approverIds = await getApproverIds(tx, author, draft, input.line);
  await attachFiles(tx, author, { itemId: draft.id, fileIds: input.attachmentIds });

  const filledDraft = { ...draft, values, submissionHash: hashSubmission(tx, input) };
  const approval = await saveApproval(tx, applySubmission(filledDraft, approverIds));
  await notifyCurrentApprover(tx, approval);
  return approval;
}

async function getApproverIds(tx, author, definition, chosenIds) {
  const activeIds = await tx.db.queryValues(sql`
    SELECT id FROM members WHERE id = ANY (${definition.defaultLine}) AND active`);
  const approverIds = resolveLine(definition, chosenIds, (id) => activeIds.includes(id));
  if (chosenIds && !isDeepStrictEqual(chosenIds, approverIds)) {
    throw createFieldError('line', 'The approval line of this template cannot be changed');
  }
  if (approverIds.length === 0) throw createFieldError('line', EMPTY_LINE_MESSAGE);
  if (approverIds.includes(author.id)) {
    throw createFieldError('line', 'You cannot approve your own document');
  }
  await requireActiveMembers(tx, author.companyId, approverIds, 'line');
  return approverIds;
}

const hashSubmission = (context, input) => context.keys.computeHmac(JSON.stringify(input));
