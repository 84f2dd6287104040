import { isEditable } from '@intray/rules/mail/states.js';
import { loadAttachmentsByItemId } from '../../../common/files/attachments.js';
import { isCurrentApprover } from '../approval/requests.js';
import { decodeMailContent } from '../records/content.js';
import { getAccessState, listDeliveryRows } from '../records/deliveryRows.js';
import { presentStatus } from './status.js';

const LOCKED_CONTENT = {
  body: null,
  html: null,
  attachments: [],
  attachmentIds: [],
  original: null,
};

/** Turns readable `rows` into Mails as `member` may see them. `isUnlocked` shows secure content. */
export async function presentMails(context, member, rows, { isUnlocked = false } = {}) {
  const mailIds = rows.map((row) => row.id);
  const filesByMailId = await loadAttachmentsByItemId(context, mailIds);
  const needsDeliveries = rows.some((row) => row.secure || row.senderId === member.id);
  const allDeliveries = needsDeliveries ? await listDeliveryRows(context, mailIds) : [];

  return rows.map((row) => {
    const deliveries = allDeliveries.filter((delivery) => delivery.mailId === row.id);
    const locked = row.secure && !row.canReadLocked && !isUnlocked;
    const seesSenderFields = row.senderId === member.id || isCurrentApprover(row, member);
    return {
      ...presentHeader(row),
      locked,
      ...(locked ? LOCKED_CONTENT : presentContent(context, row, filesByMailId.get(row.id))),
      ...(row.secure && presentSecureAccess(context, member, row, deliveries)),
      ...(seesSenderFields && presentSenderFields(context, row, deliveries)),
    };
  });
}

const presentHeader = (row) => ({
  id: row.id,
  conversationId: row.conversationId,
  senderId: row.senderId,
  external: row.senderId === null,
  from: { name: row.fromName, address: row.fromAddress },
  to: row.to,
  cc: row.cc,
  bcc: [],
  replyTo: row.replyTo,
  names: row.names,
  subject: row.subject,
  state: row.state,
  version: row.version,
  secure: row.secure,
  hint: isEditable(row) ? row.draftHint : (row.hint ?? ''),
  scheduledAt: null,
  approverId: null,
  rejectionComment: null,
  hasAttachments: row.hasAttachments,
  hasRemoteImages: row.hasRemoteImages,
  folder: row.folder,
  date: row.listedAt ?? row.submittedAt,
  sentAt: row.sentAt,
  readAt: row.readAt,
  starred: row.starred ?? false,
});

function presentContent(context, row, files) {
  const attachments = files
    .filter((file) => file.id !== row.originalFileId)
    .map((file) => ({ ...file, contentId: row.contentIds[file.id] }));
  return {
    ...decodeMailContent(context, row),
    attachments,
    attachmentIds: attachments.map((file) => file.id),
    original: files.find((file) => file.id === row.originalFileId) ?? null,
  };
}

function presentSecureAccess(context, member, row, deliveries) {
  const ownDelivery = deliveries.find((delivery) => delivery.memberId === member.id);
  return {
    ownsPassword: row.passwordOwnerId === member.id,
    access: row.canReadLocked ? 'active' : getAccessState(ownDelivery, context.clock.now()),
  };
}

const presentSenderFields = (context, row, deliveries) => ({
  ...presentStatus(context, row, deliveries),
  bcc: row.bcc,
  replyToId: row.replyToId,
  forwardOfId: row.forwardOfId,
  hasPassword: row.passwordId !== null,
  linkDays: row.linkDays,
  approvedAt: row.approvedAt,
  releaseAt: row.state === 'scheduled' ? row.dueAt : null,
});
