import { orgApi } from '../api/org';
import { createCachedStore } from './createCachedStore';

const EMPTY_DIRECTORY = { units: [], members: [] };
const UNKNOWN_MEMBER = { name: 'Unknown member', title: '', email: '', active: false };

/** Watched for the whole session, so that any component can turn an id into a name. */
export const directoryStore = createCachedStore({
  name: 'directory',
  load: orgApi.getDirectory,
  refreshOn: ['org.changed'],
});

const indexesByDirectory = new WeakMap();

/** Returns the company's members, units and my groups, with look-up functions. */
export const useDirectory = () =>
  getIndexedDirectory(
    directoryStore.useEntries((entries) => entries[directoryStore.toKey()]?.data),
  );

export const getDirectory = () => getIndexedDirectory(directoryStore.getData());

function getIndexedDirectory(directory = EMPTY_DIRECTORY) {
  if (!indexesByDirectory.has(directory)) indexesByDirectory.set(directory, buildIndex(directory));
  return indexesByDirectory.get(directory);
}

function buildIndex({ units, members, groups = [] }) {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  const unitsById = new Map(units.map((unit) => [unit.id, unit]));
  const activeMembers = members.filter((member) => member.active);

  function isWithinUnit(unitId, ancestorId) {
    for (let id = unitId; id; id = unitsById.get(id)?.parentId) {
      if (id === ancestorId) return true;
    }
    return false;
  }

  return {
    units,
    members,
    groups,
    activeMembers,
    getMember: (id) => membersById.get(id) ?? { ...UNKNOWN_MEMBER, id },
    findMemberByEmail: (email) => membersByEmail.get(email),
    findUnit: (id) => unitsById.get(id),
    isWithinUnit,
    /** Lists the active members among `memberIds`, by name. */
    listActiveMembers(memberIds) {
      const idSet = new Set(memberIds);
      return activeMembers.filter((member) => idSet.has(member.id));
    },
    /** Lists the active members of `unitId` and of its sub-units. */
    listUnitMembers: (unitId) =>
      activeMembers.filter((member) => isWithinUnit(member.unitId, unitId)),
    /** Returns "Account Manager · Sales". */
    describeMember: ({ title, unitId }) =>
      [title, unitsById.get(unitId)?.name].filter(Boolean).join(' · '),
  };
}
