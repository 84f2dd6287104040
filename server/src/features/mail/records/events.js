import { isEditable } from '@intray/rules/mail/states.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { createExcerpt } from '@intray/rules/text.js';
import { runFeatureHooks } from '../../../common/hooks.js';
import { notifyMembers } from '../../../common/notifications.js';
import { publishToMembers } from '../../../common/realtime/publish.js';

const MAX_QUOTED_SUBJECT_LENGTH = 80;

/** Tells the sender's devices, those of `otherMemberIds` and the source feature to refetch `mail`. */
export async function publishMailChange(tx, mail, otherMemberIds = []) {
  const { id, sourceId, senderId } = mail;
  publishMailboxChange(tx, [senderId, ...otherMemberIds].filter(Boolean), { id });
  if (sourceId) await runFeatureHooks(tx, 'onMailChanged', { id, sourceId, senderId });
}

export const publishMailboxChange = (tx, memberIds, data) =>
  publishToMembers(tx, memberIds, 'mail.changed', data);

export const notifySender = (tx, mail, text) =>
  notifyAboutMail(tx, mail, [mail.senderId], text, isEditable(mail) ? 'mailDraft' : 'mail');

export const notifyApprover = (tx, mail, text) =>
  notifyAboutMail(tx, mail, [mail.approverId], text, 'mailApproval');

export const notifyAboutMail = (tx, { id }, memberIds, text, linkType = 'mail') =>
  notifyMembers(tx, memberIds, {
    module: 'mail',
    sourceId: id,
    text,
    link: { type: linkType, id },
  });

export const quoteSubject = (mail) =>
  `“${createExcerpt(getSubjectLabel(mail), MAX_QUOTED_SUBJECT_LENGTH)}”`;
