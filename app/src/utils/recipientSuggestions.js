import { matchesSearchQuery } from '@intray/rules/search.js';
import { formatCount } from '@intray/rules/text.js';

const MAX_MEMBER_COUNT = 5;
const MAX_OTHER_COUNT = 3;

/**
 * Returns `{key, title, subtitle, icon, values}` for the members, groups, units and
 * `recentAddresses` that match `query`. `toValue(member)` gives a member's id or address.
 */
export function findRecipientSuggestions(query, options) {
  const { directory, toValue, isEligible, selectedValues, recentAddresses } = options;
  const isAvailable = (member) => isEligible(member) && !selectedValues.includes(toValue(member));
  const findByName = (items) =>
    items.filter(({ name }) => matchesSearchQuery(name, query)).slice(0, MAX_OTHER_COUNT);

  function suggestList({ id, name }, kind, icon, members) {
    const values = members.filter(isAvailable).map(toValue);
    const subtitle = `${kind} · ${formatCount(values.length, 'person', 'people')}`;
    return { key: id, title: name, subtitle, icon, values };
  }

  const members = directory.activeMembers
    .filter((member) => matchesSearchQuery(`${member.name} ${member.email}`, query))
    .filter(isAvailable)
    .slice(0, MAX_MEMBER_COUNT)
    .map((member) => ({
      key: member.id,
      title: member.name,
      subtitle: directory.describeMember(member) || member.email,
      values: [toValue(member)],
    }));
  const groups = findByName(directory.groups).map((group) => {
    const groupMembers = group.memberIds.map(directory.getMember).filter(({ active }) => active);
    return suggestList(group, 'My Group', 'account-star-outline', groupMembers);
  });
  const units = findByName(directory.units).map((unit) => {
    const parent = directory.findUnit(unit.parentId);
    const kind = parent ? `Unit in ${parent.name}` : 'Unit';
    return suggestList(unit, kind, 'account-group-outline', directory.listUnitMembers(unit.id));
  });
  const recents = recentAddresses
    .filter((address) => !selectedValues.includes(address) && matchesSearchQuery(address, query))
    .filter((address) => !directory.findMemberByEmail(address))
    .slice(0, MAX_OTHER_COUNT)
    .map((key) => ({ key, title: key, subtitle: 'Recent', icon: 'history', values: [key] }));

  return [...members, ...groups, ...units, ...recents].filter(({ values }) => values.length > 0);
}
