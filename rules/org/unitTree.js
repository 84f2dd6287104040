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
