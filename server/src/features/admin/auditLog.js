import sql from 'sql-template-tag';
import { mapPage, queryPage } from '../../lib/paging.js';

export async function listAuditEntries(context, admin, query) {
  const page = await queryPage(context, {
    select: sql`
      SELECT id, actor_id, action, text, created_at, sequence
      FROM audit_entries WHERE company_id = ${admin.companyId}`,
    sortKeys: { sequence: 'integer' },
    page: query,
  });
  return mapPage(page, ({ sequence, ...entry }) => entry);
}
