import { getZonedDateTime } from '@intray/rules/dates.js';
import { formatFormValue } from '@intray/rules/formFields.js';
import { getCompany } from '../../common/companies.js';
import { storeFile } from '../../common/files/storage.js';
import { getApprovalSnapshot } from '../approvals/index.js';

// Each resolves to `{title, headerLines, text, fileIds}` if `member` may read and file the source.
const SOURCE_LOADERS = { approval: loadApproval };

/**
 * Stores a source as a text file. Returns `{title, text, fileIds}`, where `fileIds` holds that file
 * and then the source's attachments. Call it outside any transaction.
 */
export async function createSnapshot(context, member, sourceModule, sourceId) {
  const source = await SOURCE_LOADERS[sourceModule](context, member, sourceId);
  const text = [...source.headerLines, '', source.text].join('\n');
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
  return { ...approval, headerLines: [`Author: ${approval.authorName}`, `Date: ${dateText}`] };
}

async function formatCompanyTime(context, { companyId }, instant) {
  const { timeZone } = await getCompany(context, companyId);
  const { date, time } = getZonedDateTime(instant, timeZone);
  return `${formatDay(date)}, ${time} (${timeZone})`;
}

const formatDay = (date) => formatFormValue({ type: 'date' }, date);
