import { formatCount } from '@intray/rules/text.js';
import { useState } from 'react';
import AppButton from '../../components/common/AppButton';
import Avatar from '../../components/common/Avatar';
import FooterBar from '../../components/common/FooterBar';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AddRoomMembersSheet from '../../components/rooms/AddRoomMembersSheet';
import { useAction } from '../../hooks/useAction';
import { useRoom } from '../../hooks/useRoom';
import { openScreen, openTabScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { requestConfirmation } from '../../store/overlayStore';
import { leaveRoom } from '../../store/roomStore';

const RoomMembersScreen = ({ route }) => {
  const source = useRoom(route.params.roomId);
  return (
    <Screen title="Members" subtitle={source.data?.name}>
      <Loaded source={source}>
        {(room) => (
          <>
            <RoomMemberList memberIds={room.memberIds} />
            <MembershipActions room={room} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

const RoomMemberList = ({ memberIds }) => {
  const { getMember, describeMember } = useDirectory();
  const members = memberIds
    .map(getMember)
    .sort((first, second) => first.name.localeCompare(second.name));
  return (
    <ScrollBody>
      <RowGroup title={formatCount(members.length, 'member')}>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={member.active ? describeMember(member) : 'No longer active'}
            leading={<Avatar name={member.name} />}
            onPress={() => openScreen('Member', { id: member.id })}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
};

const MembershipActions = ({ room }) => {
  const [isAdding, setIsAdding] = useState(false);
  const [confirmLeave, isLeaving] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this room?',
      message: `You will no longer see the messages and files in ${room.name}, unless a member adds you again.`,
      confirmLabel: 'Leave',
      icon: 'exit-to-app',
    });
    if (!isConfirmed) return;
    await leaveRoom(room.id);
    openTabScreen('Messaging');
  });

  return (
    <FooterBar>
      <AppButton
        variant="dangerOutline"
        label="Leave room"
        isLoading={isLeaving}
        onPress={confirmLeave}
        className="flex-1"
      />
      <AppButton label="Add members" onPress={() => setIsAdding(true)} className="flex-1" />
      {isAdding ? <AddRoomMembersSheet room={room} onClose={() => setIsAdding(false)} /> : null}
    </FooterBar>
  );
};

export default RoomMembersScreen;
