import sql from 'sql-template-tag';
import { PUBLIC_MEMBER_COLUMNS } from '../../common/members.js';
import { listGroups } from './groups.js';

/** Deactivated members are included, so that history keeps their names. */
export async function getDirectory(context, member) {
  const { companyId } = member;
  const units = await listUnits(context, companyId);
  const members = await context.db.queryRows(sql`
    SELECT ${PUBLIC_MEMBER_COLUMNS} FROM members m
    WHERE m.company_id = ${companyId} ORDER BY m.name, m.id`);
  return { units, members, groups: await listGroups(context, member) };
}

export const listUnits = (context, companyId) =>
  context.db.queryRows(sql`
    SELECT id, company_id, name, parent_id, sort_order AS "order", head_id
    FROM units WHERE company_id = ${companyId} ORDER BY sort_order, name`);
