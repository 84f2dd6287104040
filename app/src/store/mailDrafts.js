import { UNDO_SEND_SECONDS } from '@intray/rules/mail/limits.js';
import { isEditable } from '@intray/rules/mail/states.js';
import { randomUUID } from 'expo-crypto';
import { mailApi } from '../api/mail';
import { defineDraftKind } from '../services/drafts/draftKinds';
import { listDrafts } from '../services/drafts/draftStore';
import { defineQueuedAction } from '../services/sendQueue';
import { uploadAttachments } from '../services/uploads';
import { ignoreNotFound } from '../utils/errors';
import { joinQuotedText } from '../utils/mailFormValues';
import { assertOnline, connectionEvents } from './connectionStore';

export const mailDrafts = defineDraftKind({
  kind: 'mail',
  screen: 'MailCompose',
  getTitle: ({ subject }) => subject || '(no subject)',
  secretFields: ['password'],
  saveRemote: async (draft) => mailApi.saveDraft(draft.id, await createRequestBody(draft)),
});

const queueDraftDeletion = defineQueuedAction('mail.deleteDraft', {
  send: ({ id }) => mailApi.deleteDraft(id).catch(ignoreNotFound),
});

connectionEvents.addListener('catchUp', () => {
  const syncedDrafts = listDrafts().filter((draft) => draft.kind === 'mail' && draft.isSynced);
  // A check that fails is repeated at the next reconnect.
  syncedDrafts.forEach(({ id }) => fetchServerCopy(id).catch(() => {}));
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

/** Moves `values` to a draft with a new id, which it returns. The server's copy stays as it is. */
export function forkMailDraft(id, values) {
  const newId = randomUUID();
  mailDrafts.saveDraft(newId, { ...values, hasPassword: values.isSecureReply });
  mailDrafts.removeDraft(id);
  return newId;
}

/**
 * Resolves to the server's mail `id`, or to undefined if there is none. A copy on the device that
 * has no changes of its own is dropped if the mail was since edited, sent or deleted elsewhere.
 */
export async function fetchServerCopy(id) {
  assertOnline();
  const draft = mailDrafts.getDraft(id);
  const mail = await mailApi.getMail(id).catch(ignoreNotFound);
  const isUnchanged = draft?.isSynced && mailDrafts.getDraft(id) === draft;
  const isCurrent = mail && isEditable(mail) && mail.version === draft?.version;
  if (isUnchanged && !isCurrent) await mailDrafts.discardDraft(id);
  return mail;
}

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
