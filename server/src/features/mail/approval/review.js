import sql from 'sql-template-tag';
import { listAttachments } from '../../../common/files/attachments.js';
import { createNotFoundError } from '../../../lib/errors.js';
import { getMail } from '../reading/getMail.js';
import { readMailContent } from '../records/content.js';
import { findMailRow } from '../records/mailRows.js';
import { findPasswordRow } from '../records/passwordRows.js';
import { countApprovalRequests, presentOutcome } from './outcome.js';
import { isCurrentApprover } from './requests.js';
import { diffTexts } from './textDiff.js';

const REVIEWED_FIELDS = [
  'to',
  'cc',
  'bcc',
  'subject',
  'body',
  'attachments',
  'secure',
  'hint',
  'linkDays',
  'scheduledAt',
];

/** Returns what the approval screen shows: the mail while it waits for `member`, else the outcome. */
export async function getReview(context, member, mailId) {
  const mailRow = await findMailRow(context, mailId);
  if (!mailRow || countApprovalRequests(mailRow, member) === 0) throw createNotFoundError();
  if (!isCurrentApprover(mailRow, member)) return presentOutcome(mailRow, member);

  const mail = await getMail(context, member, mailId);
  const previous = await findPreviousReview(context, member, mail);
  return { id: mailId, senderId: mail.senderId, outcome: null, mail, previous };
}

async function findPreviousReview(context, member, mail) {
  const sealedReview = await context.db.queryValue(sql`
    SELECT sealed_review FROM mails WHERE id = ${mail.id}`);
  if (!sealedReview) return null;
  const { approverId, values, ...decision } = context.keys.unsealValue(sealedReview);
  if (approverId !== member.id) return null;

  const changes = REVIEWED_FIELDS.map((field) => ({
    field,
    before: values[field],
    after: mail[field],
  })).filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
  return { ...decision, changes: changes.map(addBodyDiff) };
}

const addBodyDiff = (change) =>
  change.field === 'body' ? { ...change, parts: diffTexts(change.before, change.after) } : change;

/** Seals what the approver saw of `mail`, with the `event` of their decision. */
export async function sealReview(tx, mail, event) {
  const { body } = await readMailContent(tx, mail.id);
  const attachments = await listAttachments(tx, mail.id);
  const password = await findPasswordRow(tx, mail.passwordId);
  const reviewedMail = { ...mail, body, attachments, hint: password?.hint ?? '' };
  return tx.keys.sealValue({
    approverId: event.actorId,
    outcome: event.type,
    comment: event.text,
    decidedAt: tx.clock.now(),
    values: Object.fromEntries(REVIEWED_FIELDS.map((field) => [field, reviewedMail[field]])),
  });
}
