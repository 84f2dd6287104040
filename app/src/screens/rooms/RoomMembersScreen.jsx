import { formatCount } from '@intray/rules/text.js';
import AppButton from '../../components/common/AppButton';
import FooterBar from '../../components/common/FooterBar';
import RowGroup from '../../components/common/RowGroup';
import ScrollBody from '../../components/common/ScrollBody';
import MemberListScreen from '../../components/org/MemberListScreen';
import ProfileLinkRow from '../../components/org/ProfileLinkRow';
import AddRoomMembersSheet from '../../components/rooms/AddRoomMembersSheet';
import { useRoom } from '../../hooks/rooms/useRoom';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { openTabScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { leaveRoom } from '../../store/rooms/roomStore';

const RoomMembersScreen = ({ route }) => {
  const source = useRoom(route.params.roomId);
  return (
    <MemberListScreen
      source={source}
      renderAddSheet={(room, onClose) => <AddRoomMembersSheet room={room} onClose={onClose} />}
    >
      {(room) => (
        <>
          <ScrollBody onRefresh={source.refresh}>
            <RoomMemberList memberIds={room.memberIds} />
          </ScrollBody>
          <FooterBar>
            <LeaveRoomButton room={room} />
          </FooterBar>
        </>
      )}
    </MemberListScreen>
  );
};

const RoomMemberList = ({ memberIds }) => {
  const { listActiveMembers, describeMember } = useDirectory();
  const members = listActiveMembers(memberIds);
  return (
    <RowGroup title={formatCount(members.length, 'member')}>
      {members.map((member) => (
        <ProfileLinkRow key={member.id} memberId={member.id} subtitle={describeMember(member)} />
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
