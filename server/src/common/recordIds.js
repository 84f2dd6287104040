import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { createNotFoundError } from '../lib/errors.js';

/**
 * Claims the id of a new record of `kind`. `creator` is a member, or `{id: null, companyId}`.
 * Returns `{id, isRepeat}`; on a repeat the caller returns the record that it made the first time.
 * An id that belongs to any other record is a 404.
 */
export async function claimRecordId(tx, creator, kind, id = randomUUID()) {
  const insertedCount = await tx.db.execute(sql`
    INSERT INTO record_ids (id, company_id, kind, creator_id)
    VALUES (${id}, ${creator.companyId}, ${kind}, ${creator.id})
    ON CONFLICT DO NOTHING`);
  if (insertedCount === 1) return { id, isRepeat: false };

  const ownClaim = await tx.db.queryRow(sql`
    SELECT id FROM record_ids WHERE id = ${id} AND kind = ${kind} AND creator_id = ${creator.id}`);
  if (!ownClaim) throw createNotFoundError();
  return { id, isRepeat: true };
}
