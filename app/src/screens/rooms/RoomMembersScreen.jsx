import { formatCount } from '@intray/rules/text.js';
import { useState } from 'react';
import AppButton from '../../components/common/AppButton';
import Avatar from '../../components/common/Avatar';
import FooterBar from '../../components/common/FooterBar';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AddRoomMembersSheet from '../../components/rooms/AddRoomMembersSheet';
import { useRoom } from '../../hooks/rooms/useRoom';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { openScreen, openTabScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { leaveRoom } from '../../store/rooms/roomStore';

const RoomMembersScreen = ({ route }) => {
  const source = useRoom(route.params.roomId);
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <IconButton
      variant="primary"
      icon="account-plus"
      label="Add members"
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen title="Members" subtitle={source.data?.name} actions={source.data && addButton}>
      <Loaded source={source}>
        {(room) => (
          <>
            <ScrollBody onRefresh={source.refresh}>
              <RoomMemberList memberIds={room.memberIds} />
            </ScrollBody>
            <FooterBar>
              <LeaveRoomButton room={room} />
            </FooterBar>
            {isAdding ? (
              <AddRoomMembersSheet room={room} onClose={() => setIsAdding(false)} />
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

const RoomMemberList = ({ memberIds }) => {
  const { listActiveMembers, describeMember } = useDirectory();
  const members = listActiveMembers(memberIds);
  return (
    <RowGroup title={formatCount(members.length, 'member')}>
      {members.map((member) => (
        <ListRow
          key={member.id}
          title={member.name}
          subtitle={describeMember(member)}
          leading={<Avatar name={member.name} />}
          onPress={() => openScreen('Member', { id: member.id })}
        />
      ))}
    </RowGroup>
  );
};

const LeaveRoomButton = ({ room }) => {
  const confirmation = {
    title: 'Leave this room?',
    message: `You will no longer see the messages and files in ${room.name}, unless a member adds you again.`,
    confirmLabel: 'Leave',
    icon: 'logout',
  };
  const [confirmLeave, isLeaving] = useConfirmedAction(confirmation, async () => {
    await leaveRoom(room.id);
    openTabScreen('Messaging');
  });

  return (
    <AppButton
      variant="dangerOutline"
      icon="logout"
      label="Leave room"
      isLoading={isLeaving}
      onPress={confirmLeave}
      className="flex-1"
    />
  );
};

export default RoomMembersScreen;
