import { formatCount } from '@intray/rules/text.js';
import { ScrollView, View } from 'react-native';
import IconButton from '../../components/common/IconButton';
import LoadPlaceholder from '../../components/common/LoadPlaceholder';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ChatMessageRow from '../../components/rooms/ChatMessageRow';
import RoomChat from '../../components/rooms/RoomChat';
import { useRoom } from '../../hooks/rooms/useRoom';
import { useAction } from '../../hooks/useAction';
import { openScreen } from '../../services/navigation';
import { assertOnline } from '../../store/connectionStore';
import { useDirectory } from '../../store/directoryStore';
import { useQueuedMessages } from '../../store/rooms/messageQueue';

const RoomScreen = ({ route, navigation }) => {
  const { id: roomId, messageId } = route.params;
  const { data: room, error, refresh } = useRoom(roomId);
  const { listActiveMembers } = useDirectory();
  const [openMeeting] = useAction(() => {
    assertOnline();
    // `pop` reuses a meeting screen lower in the stack, so that only one call uses the camera.
    navigation.navigate('Meeting', { roomId, roomName: room.name }, { pop: true });
  });

  if (!room) return <RoomPlaceholder roomId={roomId} error={error} onRetry={refresh} />;

  const actions = (
    <>
      <IconButton
        icon="video-outline"
        label="Video"
        variant={room.meeting ? 'primary' : 'inset'}
        onPress={openMeeting}
      />
      <IconButton
        icon="account-multiple-outline"
        label="Members"
        onPress={() => openScreen('RoomMembers', { roomId })}
      />
    </>
  );

  return (
    <Screen
      title={room.name}
      subtitle={formatCount(listActiveMembers(room.memberIds).length, 'member')}
      actions={actions}
    >
      {room.meeting ? <OngoingMeetingStrip meeting={room.meeting} onJoin={openMeeting} /> : null}
      <RoomChat
        room={room}
        messageId={messageId}
        onShowLatest={() => navigation.setParams({ messageId: undefined })}
      />
    </Screen>
  );
};

// Unsent messages stay readable after the member has left the room on another device.
const RoomPlaceholder = ({ roomId, error, onRetry }) => {
  const messages = useQueuedMessages(roomId);
  return (
    <Screen title="Room">
      <ScrollView>
        <LoadPlaceholder error={error} onRetry={onRetry} />
        {messages.map((message, index) => (
          <ChatMessageRow
            key={message.id}
            message={message}
            previousMessage={messages[index - 1]}
          />
        ))}
      </ScrollView>
    </Screen>
  );
};

const OngoingMeetingStrip = ({ meeting, onJoin }) => (
  <View className="w-full max-w-3xl self-center px-4 py-2">
    <NoticeStrip
      tone="good"
      icon="video"
      title="Video meeting in progress"
      message={formatCount(meeting.participantIds.length, 'participant')}
      actions={[{ label: 'Join', onPress: onJoin }]}
    />
  </View>
);

export default RoomScreen;
