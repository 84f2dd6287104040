import { formatCount } from '../text.js';
import { MAX_UNIT_COUNT, MAX_UNIT_DEPTH } from './limits.js';

export const UNIT_DEPTH_MESSAGE = `Units can be at most ${MAX_UNIT_DEPTH} levels deep`;
export const UNIT_COUNT_MESSAGE = `A company can have at most ${formatCount(MAX_UNIT_COUNT, 'unit')}`;

/** Returns a Map from each `parentId` (null for the top level) to its units, in the given order. */
export function groupUnitsByParent(units) {
  const childrenByParentId = new Map();
  for (const unit of units) {
    if (!childrenByParentId.has(unit.parentId)) childrenByParentId.set(unit.parentId, []);
    childrenByParentId.get(unit.parentId).push(unit);
  }
  return childrenByParentId;
}

/**
 * Returns the units below `rootId` (null for all) in depth-first order.
 * Each gets `path`, the names from just below the root down to its own.
 */
export function flattenUnitTree(units, rootId = null) {
  const childrenByParentId = groupUnitsByParent(units);
  const listDescendants = (parentId, parentPath) =>
    (childrenByParentId.get(parentId) ?? []).flatMap((unit) => {
      const path = [...parentPath, unit.name];
      return [{ ...unit, path }, ...listDescendants(unit.id, path)];
    });
  return listDescendants(rootId, []);
}

/** Units with the same parent must differ in this key. */
export const getUnitNameKey = (name) => name.normalize('NFC').toLowerCase();

export const formatUnitPath = (path) => path.join(' / ');

/** Returns the names in "Sales / Seoul" or "Sales > Seoul". */
export const splitUnitPath = (text) =>
  text
    .split(/[/>]/)
    .map((name) => name.trim())
    .filter(Boolean);
