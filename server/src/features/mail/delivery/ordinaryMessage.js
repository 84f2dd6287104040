import { Readable } from 'node:stream';
import { addDisplayNames } from '@intray/rules/mail/recipients.js';
import { listAttachedFileRows } from '../../../common/files/attachments.js';
import { openFileContent, presentFile } from '../../../common/files/storage.js';
import { readMailContent } from '../records/content.js';

/** Sends `mail` with its content to the addresses of `deliveries`. Bcc is only in the envelope. */
export async function sendOrdinaryMessage(context, { mail, deliveries, signal }) {
  const { body, html } = await readMailContent(context, mail.id);
  const fileRows = await listAttachedFileRows(context, [mail.id]);
  return context.mailer.sendMessage({
    ...buildCommonFields(mail, deliveries),
    to: addDisplayNames(mail, mail.to),
    cc: addDisplayNames(mail, mail.cc),
    subject: mail.subject,
    text: body,
    html: html ?? undefined,
    attachments: fileRows.map((fileRow) => buildAttachment(context, fileRow)),
    signal,
  });
}

/** Returns the nodemailer fields that a mail and its secure notice share. */
export const buildCommonFields = (mail, deliveries) => ({
  envelope: { from: mail.fromAddress, to: deliveries.map((delivery) => delivery.address) },
  from: { name: mail.fromName, address: mail.fromAddress },
  date: mail.sentAt,
  messageId: mail.messageId,
  inReplyTo: mail.replyToId ? mail.referenceIds.at(-1) : undefined,
  references: mail.referenceIds,
});

function buildAttachment(context, fileRow) {
  const { name, mime } = presentFile(context, fileRow);
  // Base64 keeps every byte, and MIME forbids it for the composite types.
  const isCompositeType = /^(message|multipart)\//.test(mime);
  return {
    filename: name,
    contentType: isCompositeType ? 'application/octet-stream' : mime,
    contentDisposition: 'attachment',
    contentTransferEncoding: 'base64',
    content: Readable.from(readFileChunks(context, fileRow), { objectMode: false }),
  };
}

// A generator, so that a file is opened only once the relay is ready for its bytes.
async function* readFileChunks(context, fileRow) {
  yield* await openFileContent(context, fileRow);
}
