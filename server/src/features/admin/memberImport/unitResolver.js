import { randomUUID } from 'node:crypto';
import { MAX_UNIT_COUNT } from '@intray/rules/org/limits.js';
import {
  flattenUnitTree,
  formatUnitPath,
  getUnitNameKey,
  splitUnitPath,
  UNIT_COUNT_MESSAGE,
} from '@intray/rules/org/unitTree.js';
import { createInvalidError } from '../../../lib/errors.js';

/** Maps unit paths to the company's `units`, and collects the missing ones in `newUnits`. */
export function createUnitResolver(units) {
  const unitsByPathKey = new Map();
  const unitsById = new Map();
  const newUnits = [];
  flattenUnitTree(units).forEach(indexUnit);

  function resolveUnit(path) {
    return unitsByPathKey.get(getPathKey(path)) ?? addUnit(path);
  }

  function addUnit(path) {
    const parent = path.length > 1 ? resolveUnit(path.slice(0, -1)) : { id: null, path: [] };
    if (unitsById.size >= MAX_UNIT_COUNT) throw createInvalidError(UNIT_COUNT_MESSAGE);
    const name = path.at(-1);
    const unit = {
      id: randomUUID(),
      name,
      parentId: parent.id,
      order: unitsById.size,
      path: [...parent.path, name],
    };
    indexUnit(unit);
    newUnits.push(unit);
    return unit;
  }

  function indexUnit(unit) {
    unitsByPathKey.set(getPathKey(unit.path), unit);
    unitsById.set(unit.id, unit);
  }

  return { newUnits, resolveUnit, getUnitPath: (unitId) => unitsById.get(unitId)?.path ?? [] };
}

// Splitting again lets the cell "Design / UI/UX" find an existing unit named "UI/UX".
const getPathKey = (path) => getUnitNameKey(splitUnitPath(formatUnitPath(path)).join('/'));
