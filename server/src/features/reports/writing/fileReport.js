import sql from 'sql-template-tag';
import { getCompanyDate } from '../../../common/companies.js';
import { parseFormContent } from '../forms/queries.js';
import { getReport } from '../reading/reportDetail.js';
import { assertUniqueDaily } from './dailyUniqueness.js';
import { distributeVersion } from './distributeVersion.js';
import { claimDraft, consumeDraft } from './drafts.js';
import { assertSameSubmission, hashSubmission } from './repeats.js';

export async function fileReport(tx, author, input) {
  const { id, draft } = await claimDraft(tx, author, input.id);
  const filed = await tx.db.queryRow(sql`SELECT submission_hash FROM reports WHERE id = ${id}`);
  if (filed) {
    assertSameSubmission(filed, input);
    return getReport(tx, author, id);
  }
  if (draft) await consumeDraft(tx, author, draft, input);
  await insertReport(tx, author, id, input);
  await distributeVersion(tx, author, id, input);
  return getReport(tx, author, id);
}

async function insertReport(tx, author, id, input) {
  const { type, formId, title, body, needsAnswer } = input;
  const now = tx.clock.now();
  const reportDate = input.reportDate ?? (await getCompanyDate(tx, author.companyId));
  const { form, values } = await parseFormContent(tx, author, input);
  await assertUniqueDaily(tx, author, { id, type, formId, reportDate });
  await tx.db.execute(sql`
    INSERT INTO reports (id, company_id, author_id, submission_hash, type, report_date, form_id,
      form_version, form_values, title, body, needs_answer, created_at, updated_at, filed_at)
    VALUES (${id}, ${author.companyId}, ${author.id}, ${hashSubmission(input)}, ${type},
      ${reportDate}, ${formId}, ${form?.version}, ${JSON.stringify(values)}, ${title}, ${body},
      ${needsAnswer}, ${now}, ${now}, ${now})`);
}
