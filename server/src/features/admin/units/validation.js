import { MAX_UNIT_COUNT, MAX_UNIT_DEPTH } from '@intray/rules/org/limits.js';
import {
  flattenUnitTree,
  getUnitNameKey,
  UNIT_COUNT_MESSAGE,
  UNIT_DEPTH_MESSAGE,
} from '@intray/rules/org/unitTree.js';
import { requireActiveMembers } from '../../../common/members.js';
import { createFieldError, createInvalidError } from '../../../lib/errors.js';

/** Throws a 400 unless the company's `units` remain a valid tree once `unit` is saved. */
export async function assertValidUnit(tx, units, unit) {
  const otherUnits = units.filter(({ id }) => id !== unit.id);
  if (otherUnits.length >= MAX_UNIT_COUNT) throw createInvalidError(UNIT_COUNT_MESSAGE);
  assertValidParent([...otherUnits, unit], unit);

  const nameKey = getUnitNameKey(unit.name);
  const siblings = otherUnits.filter(({ parentId }) => parentId === unit.parentId);
  if (siblings.some(({ name }) => getUnitNameKey(name) === nameKey)) {
    throw createFieldError('name', 'Another unit at this level has this name');
  }
  if (unit.headId) await requireActiveMembers(tx, unit.companyId, [unit.headId], 'headId');
}

function assertValidParent(units, { parentId }) {
  if (parentId && !units.some(({ id }) => id === parentId)) {
    throw createFieldError('parentId', 'This unit no longer exists');
  }
  // A cycle is unreachable from the top level.
  const reachableUnits = flattenUnitTree(units);
  if (reachableUnits.length < units.length) {
    throw createFieldError('parentId', 'A unit cannot be moved inside itself');
  }
  if (reachableUnits.some(({ path }) => path.length > MAX_UNIT_DEPTH)) {
    throw createFieldError('parentId', UNIT_DEPTH_MESSAGE);
  }
}
