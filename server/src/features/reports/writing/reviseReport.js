import { REPORT_ERROR_CODES } from '@intray/rules/reports/errorCodes.js';
import { MAX_REPORT_VERSION_COUNT } from '@intray/rules/reports/limits.js';
import sql from 'sql-template-tag';
import { listAttachments, writeAttachments } from '../../../common/files/attachments.js';
import { claimRecordId } from '../../../common/recordIds.js';
import { createConflictError } from '../../../lib/errors.js';
import { parseFormContent } from '../forms/queries.js';
import { cancelOutsideCopies } from '../outsideCopy.js';
import { notifyReaders } from '../readers.js';
import { setNeedsAnswer } from '../reading/answers.js';
import { getReport } from '../reading/reportDetail.js';
import { assertNotWithdrawn, lockOwnReport } from '../reportAccess.js';
import { assertUniqueDaily } from './dailyUniqueness.js';
import { distributeVersion } from './distributeVersion.js';
import { claimDraft, consumeDraft } from './drafts.js';
import { assertSameSubmission, hashSubmission } from './repeats.js';

export async function reviseReport(tx, author, id, input) {
  const report = await lockOwnReport(tx, author, id);
  const { id: draftId, draft } = await claimDraft(tx, author, input.id);
  const revised = await tx.db.queryRow(sql`
    SELECT submission_hash FROM report_revisions WHERE report_id = ${id} AND draft_id = ${draftId}`);
  if (revised) {
    assertSameSubmission(revised, input);
    return getReport(tx, author, id);
  }
  assertCanRevise(report, input);
  if (draft) await consumeDraft(tx, author, draft, input);

  await insertRevision(tx, author, id, draftId, input);
  await replaceContent(tx, author, report, input);
  await setNeedsAnswer(tx, id, input.needsAnswer);
  await cancelOutsideCopies(tx, id);
  await notifyReaders(tx, report, `${author.name} edited a report: ${input.title}`);
  await distributeVersion(tx, author, id, input, { isAddedLater: true });
  return getReport(tx, author, id);
}

function assertCanRevise(report, { reportVersion }) {
  assertNotWithdrawn(report);
  if (report.version >= MAX_REPORT_VERSION_COUNT) {
    throw createConflictError(`A report can have at most ${MAX_REPORT_VERSION_COUNT} versions`);
  }
  if (reportVersion !== report.version) {
    const message = 'This report was edited after you started';
    const details = { reportId: report.id, reportVersion: report.version };
    throw createConflictError(message, REPORT_ERROR_CODES.reportEdited, details);
  }
}

async function insertRevision(tx, author, reportId, draftId, input) {
  const { id: revisionId } = await claimRecordId(tx, author, 'reportRevision');
  await tx.db.execute(sql`
    INSERT INTO report_revisions (id, report_id, version, draft_id, submission_hash, report_date,
      form_version, form_values, title, body, created_at)
    SELECT ${revisionId}, id, version, ${draftId}, ${hashSubmission(input)}, report_date,
      form_version, form_values, title, body, updated_at
    FROM reports WHERE id = ${reportId}`);
  const fileIds = (await listAttachments(tx, reportId)).map((file) => file.id);
  await writeAttachments(tx, { itemId: revisionId, scopeId: reportId, fileIds });
}

// Read times and confirmations belong to the version that was read, so they start again.
async function replaceContent(tx, author, report, input) {
  const { id, type, formId } = report;
  const now = tx.clock.now();
  const reportDate = input.reportDate ?? report.reportDate;
  const formVersion = formId && (input.formVersion ?? report.form.version);
  const { values } = await parseFormContent(tx, author, { ...input, type, formId, formVersion });
  await assertUniqueDaily(tx, author, { id, type, formId, reportDate });
  await tx.db.execute(sql`
    WITH report AS (
      UPDATE reports SET version = version + 1, title = ${input.title}, body = ${input.body},
        form_version = ${formVersion}, form_values = ${JSON.stringify(values)},
        report_date = ${reportDate}, updated_at = ${now},
        filed_at = CASE WHEN report_date = ${reportDate} THEN filed_at ELSE ${now} END
      WHERE id = ${id}
    )
    UPDATE report_entries SET report_date = ${reportDate}, confirmed_at = NULL,
      read_at = CASE WHEN member_id = author_id THEN read_at END
    WHERE report_id = ${id}`);
}
