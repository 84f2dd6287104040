import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { PUBLIC_MEMBER_COLUMNS } from '../../../common/members.js';
import { listUnits } from '../../org/index.js';
import { NEW_MEMBER_DEFAULTS } from '../members/saveMembers.js';
import { findConflicts } from './conflicts.js';
import { createUnitResolver } from './unitResolver.js';

/**
 * Matches a parsed `table` to the company's members by user ID, and writes nothing. Each of the
 * plan's `entries` is `{row, before, after, unitPath}`, where a new member has no `before`.
 */
export async function planImport(context, company, table) {
  const members = await listMembers(context, company);
  const membersByKey = new Map(members.map((member) => [member.userIdKey, member]));
  const userIdKeys = await foldUserIds(context, table.records);
  const units = createUnitResolver(await listUnits(context, company.id));

  const entries = table.records.map(({ row, fields, unitPath }, index) => {
    const userIdKey = userIdKeys[index];
    const before = membersByKey.get(userIdKey);
    const after = {
      ...(before ?? { ...NEW_MEMBER_DEFAULTS, id: randomUUID(), userIdKey }),
      ...fields,
    };
    if (unitPath.length > 0) after.unitId = units.resolveUnit(unitPath).id;
    return { row, before, after, unitPath: units.getUnitPath(after.unitId) };
  });

  const errors = [...table.errors, ...(await findConflicts(context, company, members, entries))];
  return {
    entries,
    additions: entries.filter(({ before }) => !before),
    changes: entries.filter(isChange),
    newUnits: units.newUnits,
    errors: errors.sort((first, second) => first.row - second.row),
    ignoredColumns: table.ignoredColumns,
  };
}

const listMembers = (context, company) =>
  context.db.queryRows(sql`
    SELECT ${PUBLIC_MEMBER_COLUMNS}, m.recovery_email, lower(m.user_id) AS user_id_key
    FROM members m WHERE m.company_id = ${company.id}`);

// The unique index folds case with PostgreSQL's lower(), which differs from toLowerCase().
function foldUserIds(context, records) {
  const userIds = records.map(({ fields }) => fields.userId);
  return context.db.queryValues(sql`SELECT lower(unnest(${userIds}::text[]))`);
}

const isChange = ({ before, after }) =>
  before !== undefined && Object.keys(after).some((field) => after[field] !== before[field]);
