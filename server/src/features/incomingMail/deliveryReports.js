import { MAX_HEADER_BYTES } from '@intray/rules/incomingMail/limits.js';
import { applyDeliveryReport } from '../mail/index.js';
import { readFileText } from './parsing/partFiles.js';

const STATUS_MIME_PATTERN = /^message\/(global-)?delivery-status$/;
const RETURNED_MIME_PATTERN = /^(message\/(rfc822|global)|text\/rfc822)(-headers)?$/;
const MAIL_SYSTEM_PATTERN = /^(mailer-?daemon|postmaster)\b/i;
const APPLIED_ACTIONS = ['failed', 'delayed', 'delivered'];

/** Returns what a message says about a mail that was sent, or null if it is no delivery report. */
export async function readDeliveryReport(context, { headers, text, files }) {
  const statusFile = files.find((file) => STATUS_MIME_PATTERN.test(file.mime));
  const returnedFile = files.find((file) => RETURNED_MIME_PATTERN.test(file.mime));
  const isFromMailSystem = MAIL_SYSTEM_PATTERN.test(headers.from.address || headers.from.name);
  if (!statusFile && !isFromMailSystem) return null;
  return context.workerPool.runTask('parseDeliveryReport', {
    headers,
    text,
    statusText: statusFile && (await readFileText(context, statusFile, MAX_HEADER_BYTES)),
    returnedText: returnedFile && (await readFileText(context, returnedFile, MAX_HEADER_BYTES)),
  });
}

/** Anyone can write a report, so it only changes a mail that one of its own recipients sent. */
export async function updateSentMail(tx, { companyId, memberIds }, { messageId, recipients }) {
  for (const recipient of recipients) {
    if (!APPLIED_ACTIONS.includes(recipient.action)) continue;
    await applyDeliveryReport(tx, { companyId, senderIds: memberIds, messageId, ...recipient });
  }
}
