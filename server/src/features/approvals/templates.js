import { MAX_TEMPLATE_COUNT } from '@intray/rules/approvals/limits.js';
import sql, { raw } from 'sql-template-tag';
import { requireActiveMembers } from '../../common/members.js';
import { publishToCompany } from '../../common/realtime/publish.js';
import { claimRecordId } from '../../common/recordIds.js';
import { createInvalidError, createNotFoundError } from '../../lib/errors.js';
import { queryPage } from '../../lib/paging.js';

const TEMPLATE_COLUMNS = raw(
  'id, company_id, name, fields, default_line, line_editable, created_at',
);

export const listTemplates = (context, member, query) =>
  queryPage(context, {
    select: sql`
      SELECT ${TEMPLATE_COLUMNS} FROM approval_templates WHERE company_id = ${member.companyId}`,
    sortKeys: { created_at: 'instant', id: 'id' },
    page: query,
  });

export async function getTemplate(context, member, id) {
  const template = await context.db.queryRow(sql`
    SELECT ${TEMPLATE_COLUMNS} FROM approval_templates
    WHERE id = ${id} AND company_id = ${member.companyId}`);
  if (!template) throw createNotFoundError();
  return template;
}

export async function createTemplate(tx, admin, input) {
  const { id, isRepeat } = await claimRecordId(tx, admin, 'approvalTemplate', input.id);
  if (isRepeat) return getTemplate(tx, admin, id);

  await assertBelowTemplateLimit(tx, admin.companyId);
  await requireActiveMembers(tx, admin.companyId, input.defaultLine, 'defaultLine');
  publishTemplateChange(tx, admin);
  return tx.db.queryRow(sql`
    INSERT INTO approval_templates (${TEMPLATE_COLUMNS})
    VALUES (${id}, ${admin.companyId}, ${input.name}, ${JSON.stringify(input.fields)},
      ${input.defaultLine}, ${input.lineEditable}, ${tx.clock.now()})
    RETURNING ${TEMPLATE_COLUMNS}`);
}

export async function updateTemplate(tx, admin, id, input) {
  const template = await tx.db.queryRow(sql`
    UPDATE approval_templates
    SET name = ${input.name}, fields = ${JSON.stringify(input.fields)},
      default_line = ${input.defaultLine}, line_editable = ${input.lineEditable}
    WHERE id = ${id} AND company_id = ${admin.companyId}
    RETURNING ${TEMPLATE_COLUMNS}`);
  if (!template) throw createNotFoundError();
  await requireActiveMembers(tx, admin.companyId, input.defaultLine, 'defaultLine');
  publishTemplateChange(tx, admin);
  return template;
}

export async function deleteTemplate(tx, admin, id) {
  await getTemplate(tx, admin, id);
  await tx.db.execute(sql`DELETE FROM approval_templates WHERE id = ${id}`);
  publishTemplateChange(tx, admin);
}

async function assertBelowTemplateLimit(tx, companyId) {
  const templateCount = await tx.db.queryValue(sql`
    SELECT count(*) FROM approval_templates WHERE company_id = ${companyId}`);
  if (templateCount >= MAX_TEMPLATE_COUNT) {
    throw createInvalidError(`A company can have at most ${MAX_TEMPLATE_COUNT} templates`);
  }
}

const publishTemplateChange = (tx, admin) =>
  publishToCompany(tx, admin.companyId, 'approvalTemplate.changed');
