import { formatFullDate, getZonedDateTime } from '@intray/rules/dates.js';
import { formatLabeledLines } from '@intray/rules/text.js';
import { getCompany } from '../../common/companies.js';
import { storeFile } from '../../common/files/storage.js';
import { getApprovalSnapshot } from '../approvals/index.js';
import { getMailSnapshot } from '../mail/index.js';
import { getReportSnapshot } from '../reports/index.js';

// Each resolves to `{title, headers, text, fileIds}` if `member` may read and file the source.
// `headers` maps labels to text or a Date.
const SOURCE_LOADERS = {
  approval: getApprovalSnapshot,
  mail: getMailSnapshot,
  report: getReportSnapshot,
};

/**
 * Stores a source as a text file. Returns `{title, text, fileIds}`, where `fileIds` holds that file
 * and then the source's attachments. Call it outside any transaction.
 */
export async function createSnapshot(context, member, sourceModule, sourceId) {
  const source = await SOURCE_LOADERS[sourceModule](context, member, sourceId);
  const { timeZone } = await getCompany(context, member.companyId);
  const headers = Object.entries(source.headers).map(([label, value]) => [
    label,
    value instanceof Date ? formatInstant(value, timeZone) : value,
  ]);
  const text = [...formatLabeledLines(headers), '', source.text].join('\n');
  const file = await storeFile(context, member, {
    name: `${source.title}.txt`,
    mime: 'text/plain',
    content: [Buffer.from(`${source.title}\n\n${text}\n`)],
  });
  return { title: source.title, text, fileIds: [file.id, ...source.fileIds] };
}

function formatInstant(instant, timeZone) {
  const { date, time } = getZonedDateTime(instant, timeZone);
  return `${formatFullDate(date)}, ${time} (${timeZone})`;
}
