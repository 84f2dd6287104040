import { useState } from 'react';
import LoadPlaceholder from '../../components/common/LoadPlaceholder';
import MenuButton from '../../components/common/MenuButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import GroupSheet from '../../components/org/GroupSheet';
import MemberRow from '../../components/org/MemberRow';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDirectoryList } from '../../hooks/useDirectorySource';
import { useMyGroups } from '../../hooks/useMyGroups';
import { goBackIfFocused } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { deleteGroup } from '../../store/orgStore';

const MyGroupScreen = ({ navigation, route }) => {
  const group = useMyGroups().find(({ id }) => id === route.params.id);
  if (group) return <GroupMembers group={group} onDeleted={() => goBackIfFocused(navigation)} />;
  return (
    <Screen title="My Group">
      <LoadPlaceholder error={{ status: 404 }} />
    </Screen>
  );
};

const GroupMembers = ({ group, onDeleted }) => {
  const list = useDirectoryList(group.memberIds.map(useDirectory().getMember));
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);

  const [confirmDeletion] = useConfirmedAction(
    {
      title: `Delete ${group.name}?`,
      message: 'Its people stay in the organization chart.',
      confirmLabel: 'Delete',
    },
    async () => {
      await deleteGroup(group.id);
      onDeleted();
    },
  );

  const menuActions = [
    { label: 'Rename or change people', icon: 'pencil-outline', onPress: openEditor },
    { label: 'Delete group', icon: 'delete-outline', tone: 'danger', onPress: confirmDeletion },
  ];

  return (
    <Screen
      title={group.name}
      subtitle="My Group"
      actions={<MenuButton label="Group options" title={group.name} actions={menuActions} />}
    >
      <PagedList
        list={list}
        empty={{
          icon: 'account-star-outline',
          title: 'Nobody in this group',
          action: { label: 'Add people', icon: 'plus', onPress: openEditor },
        }}
        renderItem={(member) => <MemberRow member={member} />}
      />
      {isEditing ? <GroupSheet group={group} onClose={() => setIsEditing(false)} /> : null}
    </Screen>
  );
};

export default MyGroupScreen;
