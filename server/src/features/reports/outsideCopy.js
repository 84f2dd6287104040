import { isExternalAddress } from '@intray/rules/addresses.js';
import { formatByline, renderReportHtml, renderReportText } from '@intray/rules/reports/layout.js';
import sql from 'sql-template-tag';
import { getCompany } from '../../common/companies.js';
import { publishToMembers } from '../../common/realtime/publish.js';
import { ApiError, createFieldError } from '../../lib/errors.js';
import { cancelGeneratedMail, getMailStatus, submitGeneratedMail } from '../mail/index.js';
import { REPORT_CHANGED_EVENT } from './events.js';

const FIELD_PATHS_BY_MAIL_FIELD = { to: 'externalEmails', attachmentIds: 'attachmentIds' };

/** Submits the current version of `report` as a mail from its author. */
export async function sendOutsideCopy(tx, author, report, { externalEmails, mailOptions }) {
  const company = await getCompany(tx, author.companyId);
  const insideAddress = externalEmails.find((address) => !isExternalAddress(address, company));
  if (insideAddress) {
    const message = `${insideAddress} is inside your company. Add them as a reader instead.`;
    throw createFieldError('externalEmails', message);
  }

  const names = { authorName: author.name, companyName: company.name };
  const mailId = await submitGeneratedMail(tx, author, {
    sourceId: report.id,
    to: externalEmails,
    subject: report.version > 1 ? `${report.title} (revised)` : report.title,
    body: `${formatByline(report, author.name)}\n\n${renderReportText(report)}`,
    html: String(renderReportHtml(report, names)),
    attachmentIds: report.attachments.map((file) => file.id),
    options: mailOptions ?? undefined,
  }).catch(throwWithReportFieldPaths);

  await tx.db.execute(sql`
    WITH copy AS (
      INSERT INTO report_outside_copies (report_id, version, mail_id, external_emails)
      VALUES (${report.id}, ${report.version}, ${mailId}, ${externalEmails})
    )
    UPDATE reports SET external_emails = ${[...new Set([...report.externalEmails, ...externalEmails])]}
    WHERE id = ${report.id}`);
}

/** Cancels those outside copies of a report that have not left. */
export async function cancelOutsideCopies(tx, reportId) {
  for (const { mailId } of await listCopyRows(tx, reportId)) await cancelGeneratedMail(tx, mailId);
}

/** Returns `{reportVersion, externalEmails, mail}` per copy, newest first. Only the author may see them. */
export async function listOutsideCopies(context, reportId) {
  const copies = [];
  for (const { version, mailId, externalEmails } of await listCopyRows(context, reportId)) {
    copies.push({
      reportVersion: version,
      externalEmails,
      mail: await getMailStatus(context, mailId),
    });
  }
  return copies;
}

export const publishOutsideCopyChange = (tx, { senderId }) =>
  publishToMembers(tx, [senderId], REPORT_CHANGED_EVENT);

const listCopyRows = (context, reportId) =>
  context.db.queryRows(sql`
    SELECT version, mail_id, external_emails FROM report_outside_copies
    WHERE report_id = ${reportId} ORDER BY version DESC`);

function throwWithReportFieldPaths(error) {
  if (!(error instanceof ApiError)) throw error;
  error.fields = Object.fromEntries(
    Object.entries(error.fields).map(([field, message]) => [
      FIELD_PATHS_BY_MAIL_FIELD[field] ?? `mailOptions.${field}`,
      message,
    ]),
  );
  throw error;
}
