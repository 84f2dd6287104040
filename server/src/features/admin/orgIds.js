import sql from 'sql-template-tag';
import { claimRecordId } from '../../common/recordIds.js';
import { createNotFoundError } from '../../lib/errors.js';

/** `claimRecordId` for a member or unit. Those made by an import or `company:create` hold no claim. */
export async function claimOrgId(tx, admin, kind, requestedId) {
  const claim = await claimRecordId(tx, admin, kind, requestedId);
  const existingRow = await tx.db.queryRow(sql`
    SELECT id FROM members WHERE id = ${claim.id} UNION ALL SELECT id FROM units WHERE id = ${claim.id}`);
  if (existingRow && !claim.isRepeat) throw createNotFoundError();
  return claim;
}
