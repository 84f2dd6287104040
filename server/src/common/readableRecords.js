import sql from 'sql-template-tag';
import { assertCanRead } from './access.js';

/**
 * Returns the row of `select` if `member` may read the scope of its `id`, or throws a 404.
 * With `forUpdate`, the check follows the row lock, so it sees what the last holder changed.
 */
export async function getReadableRecord(context, member, select, { forUpdate = false } = {}) {
  const record = await context.db.queryRow(forUpdate ? sql`${select} FOR NO KEY UPDATE` : select);
  await assertCanRead(context, member, record?.id);
  return record;
}
