import { groupUnitsByParent } from '@intray/rules/org/unitTree.js';

/** Returns the root node `{members, children, memberCount}`. Each child also has its `unit`. */
export function buildOrgTree(units, members) {
  const unitsByParentId = groupUnitsByParent(units);
  const membersByUnitId = new Map([null, ...units.map(({ id }) => id)].map((id) => [id, []]));
  for (const member of members) {
    (membersByUnitId.get(member.unitId) ?? membersByUnitId.get(null)).push(member);
  }

  function buildNode(unit) {
    const isHead = (member) => member.id === unit.headId;
    const ownMembers = membersByUnitId.get(unit.id);
    const children = (unitsByParentId.get(unit.id) ?? []).map(buildNode);
    return {
      unit,
      children,
      members: [...ownMembers.filter(isHead), ...ownMembers.filter((member) => !isHead(member))],
      memberCount: children.reduce((sum, child) => sum + child.memberCount, ownMembers.length),
    };
  }

  return buildNode({ id: null });
}

/** Flattens the part of the tree below `node` that `isUnitExpanded(unit)` leaves visible. */
export function listOrgChartRows(node, isUnitExpanded, depth = 0) {
  const memberRows = node.members.map((member) => ({
    id: member.id,
    type: 'member',
    depth,
    member,
    isHead: member.id === node.unit.headId,
  }));
  const unitRows = node.children.flatMap((child) => {
    const { unit, memberCount } = child;
    const isExpanded = isUnitExpanded(unit);
    const row = { id: unit.id, type: 'unit', depth, unit, memberCount, isExpanded };
    return isExpanded ? [row, ...listOrgChartRows(child, isUnitExpanded, depth + 1)] : [row];
  });
  // Members without a unit go last, so that they never push the units out of view.
  return depth === 0 ? [...unitRows, ...memberRows] : [...memberRows, ...unitRows];
}
