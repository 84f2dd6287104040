import { ORG_ERROR_CODES } from '@intray/rules/org/errorCodes.js';
import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../../common/audit.js';
import { createConflictError, createNotFoundError } from '../../../lib/errors.js';
import { listUnits } from '../../org/index.js';
import { describeChangedFields } from '../changedFields.js';
import { runOrgChange } from '../orgChange.js';
import { claimOrgId } from '../orgIds.js';
import { assertValidUnit } from './validation.js';

const FIELD_LABELS = { name: 'name', parentId: 'parent', headId: 'head' };

export const createUnit = (context, admin, fields) =>
  runOrgChange(context, admin, async (tx, company) => {
    const { id, isRepeat } = await claimOrgId(tx, admin, 'unit', fields.id);
    if (isRepeat) return getUnit(tx, admin, id);

    await saveUnit(tx, { parentId: null, headId: null, ...fields, id, companyId: company.id });
    const text = `Added the unit ${fields.name}`;
    await recordAuditEntry(tx, admin, { action: 'unit.created', subjectId: id, text });
    return getUnit(tx, admin, id);
  });

export const updateUnit = (context, admin, unitId, changes) =>
  runOrgChange(context, admin, async (tx) => {
    const before = await getUnit(tx, admin, unitId);
    const unit = { ...before, ...changes, order: changes.order };
    await saveUnit(tx, unit);

    const changedFields = describeChangedFields(FIELD_LABELS, before, unit);
    if (changedFields) {
      const text = `Changed the ${changedFields} of the unit ${before.name}`;
      await recordAuditEntry(tx, admin, { action: 'unit.changed', subjectId: unitId, text });
    }
    return getUnit(tx, admin, unitId);
  });

export const deleteUnit = (context, admin, unitId) =>
  runOrgChange(context, admin, async (tx, company) => {
    const unit = await getUnit(tx, admin, unitId);
    const isInUse = await tx.db.queryValue(sql`
      SELECT EXISTS (SELECT FROM members WHERE unit_id = ${unitId} AND active)
        OR EXISTS (SELECT FROM units WHERE company_id = ${company.id} AND parent_id = ${unitId})`);
    if (isInUse) {
      const message = `Move the members and units out of ${unit.name} first`;
      throw createConflictError(message, ORG_ERROR_CODES.unitNotEmpty);
    }
    await tx.db.execute(sql`UPDATE members SET unit_id = NULL WHERE unit_id = ${unitId}`);
    await tx.db.execute(sql`DELETE FROM units WHERE id = ${unitId}`);
    const text = `Deleted the unit ${unit.name}`;
    await recordAuditEntry(tx, admin, { action: 'unit.deleted', subjectId: unitId, text });
  });

async function getUnit(tx, admin, unitId) {
  const units = await listUnits(tx, admin.companyId);
  const unit = units.find(({ id }) => id === unitId);
  if (!unit) throw createNotFoundError();
  return unit;
}

/** `unit.order` is its index among its siblings. Without it, a new or moved unit goes last. */
async function saveUnit(tx, unit) {
  const units = await listUnits(tx, unit.companyId);
  await assertValidUnit(tx, units, unit);
  await tx.db.execute(sql`
    INSERT INTO units (id, company_id, name, parent_id, head_id)
    VALUES (${unit.id}, ${unit.companyId}, ${unit.name}, ${unit.parentId}, ${unit.headId})
    ON CONFLICT (company_id, id) DO UPDATE
    SET name = excluded.name, parent_id = excluded.parent_id, head_id = excluded.head_id`);

  await tx.db.execute(sql`
    UPDATE units SET sort_order = sibling.position - 1
    FROM unnest(${orderSiblingIds(units, unit)}::uuid[]) WITH ORDINALITY AS sibling (id, position)
    WHERE units.id = sibling.id`);
}

function orderSiblingIds(units, unit) {
  const ids = units.filter(({ parentId }) => parentId === unit.parentId).map(({ id }) => id);
  if (unit.order === undefined) return ids.includes(unit.id) ? ids : [...ids, unit.id];
  return ids.filter((id) => id !== unit.id).toSpliced(unit.order, 0, unit.id);
}
