import { listUnitChain } from '@intray/rules/reports/duties.js';
import sql from 'sql-template-tag';

export async function loadUnitsById(context, companyId) {
  const units = await context.db.queryRows(sql`
    SELECT id, parent_id, head_id FROM units WHERE company_id = ${companyId}`);
  return new Map(units.map((unit) => [unit.id, unit]));
}

/** Returns the ids of the heads above `member`, nearest first. */
export async function listHeadIds(context, member) {
  const unitChain = listUnitChain(await loadUnitsById(context, member.companyId), member.unitId);
  return unitChain.map((unit) => unit.headId).filter((headId) => headId && headId !== member.id);
}

/** Returns the units that `head` leads, with their sub-units; with `unitId`, only that subtree. */
export const listTeamUnitIds = (unitsById, head, unitId) =>
  [...unitsById.keys()].filter((id) => {
    const unitChain = listUnitChain(unitsById, id);
    const isInSubtree = !unitId || unitChain.some((unit) => unit.id === unitId);
    return isInSubtree && unitChain.some((unit) => unit.headId === head.id);
  });
