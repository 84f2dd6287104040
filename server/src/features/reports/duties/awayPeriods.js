import sql from 'sql-template-tag';
import { claimRecordId } from '../../../common/recordIds.js';
import { createNotFoundError } from '../../../lib/errors.js';
import { mapPage, queryPage } from '../../../lib/paging.js';
import { publishFilingChange } from '../events.js';

const buildPeriodQuery = (member) =>
  sql`SELECT id, first_date, last_date FROM away_periods WHERE member_id = ${member.id}`;

const presentPeriod = ({ id, firstDate, lastDate }) => ({ id, from: firstDate, to: lastDate });

export async function listAwayPeriods(context, member, query) {
  const page = await queryPage(context, {
    select: buildPeriodQuery(member),
    sortKeys: { last_date: 'date', id: 'id' },
    page: query,
  });
  return mapPage(page, presentPeriod);
}

export async function addAwayPeriod(tx, member, input) {
  const { id, isRepeat } = await claimRecordId(tx, member, 'awayPeriod', input.id);
  if (!isRepeat) {
    await tx.db.execute(sql`
      INSERT INTO away_periods (id, member_id, first_date, last_date)
      VALUES (${id}, ${member.id}, ${input.from}, ${input.to})`);
    await publishFilingChange(tx, member);
  }
  const period = await tx.db.queryRow(sql`${buildPeriodQuery(member)} AND id = ${id}`);
  if (!period) throw createNotFoundError();
  return presentPeriod(period);
}

export async function deleteAwayPeriod(tx, member, id) {
  const deletedCount = await tx.db.execute(sql`
    DELETE FROM away_periods WHERE id = ${id} AND member_id = ${member.id}`);
  if (deletedCount === 0) throw createNotFoundError();
  await publishFilingChange(tx, member);
}
