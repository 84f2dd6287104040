import { formatCount } from '@intray/rules/text.js';
import { useEffect } from 'react';
import { View } from 'react-native';
import AppText from '../../components/common/AppText';
import EmptyNotice from '../../components/common/EmptyNotice';
import Screen from '../../components/common/Screen';
import Spinner from '../../components/common/Spinner';
import MeetingControls from '../../components/meetings/MeetingControls';
import ParticipantGrid from '../../components/meetings/ParticipantGrid';
import { joinMeeting, leaveMeeting, useMeetingStore } from '../../store/rooms/meetingStore';
import { getErrorMessage } from '../../utils/errors';

const MeetingScreen = ({ route, navigation }) => {
  const { roomId, roomName } = route.params;
  const { peers, error } = useMeetingStore();
  const isJoined = peers.length > 0;

  useEffect(() => {
    joinMeeting(roomId);
    return leaveMeeting;
  }, [roomId]);

  if (error) {
    return (
      <Screen title={roomName}>
        <EmptyNotice
          icon="video-off-outline"
          tone="warning"
          title="You are not in the meeting"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', icon: 'video', onPress: () => joinMeeting(roomId) }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={roomName} subtitle={isJoined ? formatCount(peers.length, 'participant') : null}>
      {isJoined ? (
        <>
          <ParticipantGrid />
          <MeetingControls onLeave={navigation.goBack} />
        </>
      ) : (
        <View className="flex-1 items-center justify-center gap-3">
          <Spinner size="large" />
          <AppText>Joining the meeting…</AppText>
        </View>
      )}
    </Screen>
  );
};

export default MeetingScreen;
