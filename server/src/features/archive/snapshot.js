import { formatFullDate, getZonedDateTime } from '@intray/rules/dates.js';
import { formatNamedAddress } from '@intray/rules/mail/recipients.js';
import { getSubjectLabel } from '@intray/rules/mail/subjects.js';
import { getCompany } from '../../common/companies.js';
import { storeFile } from '../../common/files/storage.js';
import { getMember } from '../../common/members.js';
import { getApprovalSnapshot } from '../approvals/index.js';
import { getMailSnapshot } from '../mail/index.js';
import { getReportSnapshot } from '../reports/index.js';

// Each resolves to `{title, headers, text, fileIds}` if `member` may read and file the source.
const SOURCE_LOADERS = { approval: loadApproval, mail: loadMail, report: loadReport };

/**
 * Stores a source as a text file. Returns `{title, text, fileIds}`, where `fileIds` holds that file
 * and then the source's attachments. Call it outside any transaction.
 */
export async function createSnapshot(context, member, sourceModule, sourceId) {
  const source = await SOURCE_LOADERS[sourceModule](context, member, sourceId);
  const headerLines = Object.entries(source.headers)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);
  const text = [...headerLines, '', source.text].join('\n');
  const file = await storeFile(context, member, {
    name: `${source.title}.txt`,
    mime: 'text/plain',
    content: [Buffer.from(`${source.title}\n\n${text}\n`)],
  });
  return { title: source.title, text, fileIds: [file.id, ...source.fileIds] };
}

async function loadApproval(context, member, id) {
  const approval = await getApprovalSnapshot(context, member, id);
  const dateText = await formatCompanyTime(context, member, approval.createdAt);
  return { ...approval, headers: { Author: approval.authorName, Date: dateText } };
}

async function loadMail(context, member, id) {
  const mail = await getMailSnapshot(context, member, id);
  const headers = {
    From: formatNamedAddress(mail.from) + (mail.external ? ' (outside the company)' : ''),
    To: mail.to.map(formatNamedAddress).join(', '),
    Cc: mail.cc.map(formatNamedAddress).join(', '),
    Date: await formatCompanyTime(context, member, mail.sentAt),
  };
  return { ...mail, title: getSubjectLabel(mail), headers };
}

async function loadReport(context, member, id) {
  const report = await getReportSnapshot(context, member, id);
  const author = await getMember(context, report.authorId);
  return { ...report, headers: { Author: author.name, Date: formatFullDate(report.reportDate) } };
}

async function formatCompanyTime(context, { companyId }, instant) {
  const { timeZone } = await getCompany(context, companyId);
  const { date, time } = getZonedDateTime(instant, timeZone);
  return `${formatFullDate(date)}, ${time} (${timeZone})`;
}
