import { getApprovalTitle } from '@intray/rules/approvals/text.js';
import { approvalsApi } from '../api/approvals';
import { defineDraftKind } from '../services/drafts/draftKinds';
import { uploadAttachments } from '../services/uploads';
import { assertOnline } from './connectionStore';
import { createCachedStore } from './createCachedStore';
import { createListStore } from './createListStore';

export const approvalListStore = createListStore({
  name: 'approvals',
  fetchPage: approvalsApi.listApprovals,
  refreshOn: ['approval.changed', 'mail.changed'],
});

export const approvalStore = createCachedStore({
  name: 'approval',
  load: approvalsApi.getApproval,
  refreshOn: ['approval.changed'],
});

/** A draft's values are `{source: {definition, version, returnReason}, values, line, attachments}`. */
export const approvalDrafts = defineDraftKind({
  kind: 'approval',
  screen: 'ApprovalCompose',
  getTitle: ({ source, values }) => getApprovalTitle({ ...source.definition, values }),
});

export async function submitApproval(id, { source, values, line, attachments }) {
  const approval = await approvalsApi.submitApproval({
    id,
    version: source.version,
    templateId: source.definition.templateId,
    values,
    line,
    attachmentIds: await uploadAttachments(attachments),
  });
  approvalStore.setData({ id }, approval);
}

export const decideApproval = ({ id, version }, decision) =>
  changeApproval(id, () => approvalsApi.decideApproval(id, { ...decision, version }));

export const withdrawApproval = (id) => changeApproval(id, () => approvalsApi.withdrawApproval(id));

export const addApprovalComment = (id, comment) =>
  changeApproval(id, () => approvalsApi.addComment(id, comment));

export async function deleteApprovalDraft(id) {
  assertOnline();
  await approvalsApi.deleteDraft(id);
  await approvalDrafts.discardDraft(id);
}

// A refusal usually means that the copy on screen is stale, so it is refreshed either way.
async function changeApproval(id, sendRequest) {
  assertOnline();
  await sendRequest().finally(() => approvalStore.refresh({ id }));
}
