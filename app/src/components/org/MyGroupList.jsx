import { formatCount } from '@intray/rules/text.js';
import { useDirectoryList } from '../../hooks/useDirectorySource';
import { useMyGroups } from '../../hooks/useMyGroups';
import { openScreen } from '../../services/navigation';
import PagedList from '../common/PagedList';
import DirectoryRow from './DirectoryRow';

const MyGroupList = ({ onCreate }) => (
  <PagedList
    list={useDirectoryList(useMyGroups())}
    empty={{
      icon: 'account-star-outline',
      title: 'No groups yet',
      message:
        'Gather people you often write to, then add them all to a mail or note by typing its name.',
      action: { label: 'Create a group', icon: 'plus', onPress: onCreate },
    }}
    renderItem={({ id, name, memberIds }) => (
      <DirectoryRow
        icon="account-star-outline"
        tone="warning"
        title={name}
        subtitle={formatCount(memberIds.length, 'person', 'people')}
        onPress={() => openScreen('MyGroup', { id })}
      />
    )}
  />
);

export default MyGroupList;
