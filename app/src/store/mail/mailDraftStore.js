import { UNDO_SEND_SECONDS } from '@intray/rules/mail/limits.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { mailApi } from '../../api/mail';
import { defineDraftKind } from '../../services/drafts/draftKinds';
import { defineQueuedAction } from '../../services/sendQueue';
import { uploadAttachments } from '../../services/uploads';
import { ignoreNotFound } from '../../utils/errors';
import { joinQuotedText } from '../../utils/mailFormValues';

export const mailDrafts = defineDraftKind({
  kind: 'mail',
  screen: 'MailCompose',
  getTitle: getSubjectLabel,
  secretFields: ['password'],
  saveRemote: async (draft) => mailApi.saveDraft(draft.id, await createRequestBody(draft)),
  loadRemote: mailApi.getMail,
});

const queueDraftDeletion = defineQueuedAction('mail.deleteDraft', {
  send: ({ id }) => mailApi.deleteDraft(id).catch(ignoreNotFound),
});

export async function submitMailDraft(draft, password) {
  return mailApi.submitMail({
    ...(await createRequestBody(draft)),
    id: draft.id,
    password: password || undefined,
    holdSeconds: UNDO_SEND_SECONDS,
  });
}

/** Deletes the draft on the device now, and on the server when there is a connection. */
export async function deleteMailDraft(id) {
  await mailDrafts.discardDraft(id);
  await queueDraftDeletion({ id });
}

/** The password that the server holds for the old draft does not carry over to the fork. */
export const forkMailDraft = (id, values) =>
  mailDrafts.forkDraft(id, { ...values, hasPassword: values.isSecureReply });

async function createRequestBody({ values, version, editorId, updatedAt }) {
  const { attachments, quotedText, hasPassword, isSecureReply, ...fields } = values;
  return {
    ...fields,
    body: joinQuotedText(values),
    attachmentIds: await uploadAttachments(attachments),
    version,
    editorId,
    editedAt: updatedAt,
  };
}
