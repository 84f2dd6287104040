import { useState } from 'react';
import { View } from 'react-native';
import ChipRow from '../../components/common/ChipRow';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import MemberRow from '../../components/org/MemberRow';
import { useDirectoryList } from '../../hooks/useDirectorySource';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';

const FILTERS = [
  { value: 'active', label: 'Active', matches: ({ active }) => active },
  { value: 'admins', label: 'Admins', matches: ({ active, role }) => active && role === 'admin' },
  { value: 'deactivated', label: 'Deactivated', matches: ({ active }) => !active },
];

const openNewMember = () => openScreen('MemberEditor');

const AdminMembersScreen = () => {
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState('active');
  const filter = FILTERS.find(({ value }) => value === filterName);
  const members = useMemberSearch(useDirectory().members, query).filter(filter.matches);
  const list = useDirectoryList(members, `${filterName} ${query}`);

  return (
    <Screen
      title="Members"
      actions={
        <IconButton variant="primary" icon="plus" label="New member" onPress={openNewMember} />
      }
    >
      <View className="w-full max-w-3xl gap-2 self-center pb-2 pt-3">
        <View className="px-4">
          <SearchField label="Search members" value={query} onChange={setQuery} />
        </View>
        <ChipRow label="Show" options={FILTERS} value={filterName} onChange={setFilterName} />
      </View>
      <PagedList
        list={list}
        empty={{
          icon: 'account-search-outline',
          title: 'No members here',
          message: 'Try another search or filter.',
          action: { label: 'Add a member', icon: 'plus', onPress: openNewMember },
        }}
        renderItem={(member) => (
          <MemberRow
            member={member}
            badge={member.role === 'admin' ? 'Admin' : null}
            screen="AdminMember"
          />
        )}
      />
    </Screen>
  );
};

export default AdminMembersScreen;
