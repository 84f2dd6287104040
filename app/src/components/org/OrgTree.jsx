import { formatCount } from '@intray/rules/text.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDirectoryList } from '../../hooks/useDirectorySource';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useDirectory } from '../../store/directoryStore';
import { useCurrentMember } from '../../store/sessionStore';
import { buildOrgTree, listOrgChartRows } from '../../utils/orgChartRows';
import Icon from '../common/Icon';
import PagedList from '../common/PagedList';
import SearchField from '../common/SearchField';
import DirectoryRow from './DirectoryRow';
import MemberRow from './MemberRow';

const NO_MATCH_NOTICE = {
  icon: 'account-search-outline',
  title: 'Nobody matches',
  message: 'Try part of a name, title, unit or phone number.',
};

/** The tree of units, opened down to the member's own, or the members who match the search. */
const OrgTree = () => {
  const { units, activeMembers, isWithinUnit } = useDirectory();
  const { unitId: ownUnitId } = useCurrentMember();
  const [query, setQuery] = useState('');
  const [expansionById, setExpansionById] = useState({});
  const matches = useMemberSearch(activeMembers, query);
  const tree = useMemo(() => buildOrgTree(units, activeMembers), [units, activeMembers]);

  const rows = query.trim()
    ? matches.map((member) => ({ id: member.id, type: 'member', member }))
    : listOrgChartRows(tree, ({ id }) => expansionById[id] ?? isWithinUnit(ownUnitId, id));
  const list = useDirectoryList(rows, query);

  const renderRow = (row) =>
    row.type === 'member' ? (
      <MemberRow member={row.member} depth={row.depth} badge={row.isHead ? 'Head' : null} />
    ) : (
      <DirectoryRow
        depth={row.depth}
        icon="account-group-outline"
        tone="brand"
        title={row.unit.name}
        subtitle={formatCount(row.memberCount, 'person', 'people')}
        aria-expanded={row.isExpanded}
        trailing={<Icon name={row.isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setExpansionById({ ...expansionById, [row.id]: !row.isExpanded })}
      />
    );

  return (
    <>
      <View className="w-full max-w-3xl self-center px-4 pb-3">
        <SearchField label="Search people" value={query} onChange={setQuery} />
      </View>
      <PagedList
        list={list}
        empty={NO_MATCH_NOTICE}
        renderItem={renderRow}
        getItemType={(row) => row.type}
      />
    </>
  );
};

export default OrgTree;
