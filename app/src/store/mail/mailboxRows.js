import { listRecipients } from '@intray/rules/mail/recipients.js';
import { createExcerpt } from '@intray/rules/text.js';
import { getAccount } from '../sessionStore';

const FILTER_PREDICATES = {
  unread: (row) => isUnreadRow(row),
  starred: (row) => row.starred,
  files: (row) => row.hasAttachments,
};

/** A conversation's `id` is that of its newest mail, so it changes with every reply. */
export const getRowKey = (row) => (row.isConversation ? row.conversationId : row.id);

export const isUnreadRow = (row) => row.unreadCount > 0;

export const matchesFilter = (row, filter) => !filter || FILTER_PREDICATES[filter](row);

/** Tests whether a change to `row` applies to `mail`, as the server decides it. */
export function coversMail(row, mail) {
  if (row.folder !== mail.folder) return false;
  if (!row.isConversation) return mail.id === row.id;
  return mail.conversationId === row.conversationId && mail.date <= row.date;
}

export const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

export const sortNewestFirst = (rows) =>
  [...rows].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));

/** Returns the row that `folder` lists for `mails`, a conversation with its newest mail first. */
export function createConversationRow(mails, folder) {
  const rows = mails.filter((mail) => mail.folder === folder).map(createMailRow);
  return {
    ...rows[0],
    isConversation: true,
    mailCount: rows.length,
    unreadCount: sumField(rows, 'unreadCount'),
    starred: rows.some((row) => row.starred),
    hasAttachments: rows.some((row) => row.hasAttachments),
  };
}

export const createMailRow = (mail) => ({
  id: mail.id,
  conversationId: mail.conversationId,
  senderId: mail.senderId,
  external: mail.external,
  outgoing: mail.senderId === getAccount().member.id,
  from: mail.from,
  to: mail.to,
  recipientCount: listRecipients(mail).length,
  subject: mail.subject,
  preview: createPreview(mail),
  state: mail.state,
  secure: mail.secure,
  folder: mail.folder,
  date: mail.date,
  starred: mail.starred,
  hasAttachments: mail.hasAttachments,
  mailCount: 1,
  unreadCount: mail.readAt ? 0 : 1,
});

export const createDeviceDraftRow = ({ id, values, updatedAt }) => ({
  id,
  isDeviceDraft: true,
  outgoing: true,
  to: values.to,
  recipientCount: listRecipients(values).length,
  subject: values.subject,
  preview: createPreview(values),
  state: 'draft',
  secure: values.secure,
  folder: 'drafts',
  date: updatedAt,
  hasAttachments: values.attachments.length > 0,
  mailCount: 1,
  unreadCount: 0,
});

const createPreview = ({ secure, body }) => (secure ? '' : createExcerpt(body));
