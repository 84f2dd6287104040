import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { toggleMedia, useMeetingStore } from '../../store/rooms/meetingStore';
import AppText from '../common/AppText';
import FooterBar from '../common/FooterBar';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

const MeetingControls = ({ onLeave }) => {
  const { audio: isMicrophoneOn, video: isCameraOn } = useMeetingStore(
    (state) => state.enabledKinds,
  );
  const [toggleKind] = useAction(toggleMedia);
  return (
    <FooterBar>
      <View className="flex-1 flex-row justify-center">
        <ControlButton
          label={isMicrophoneOn ? 'Mute' : 'Unmute'}
          icon={isMicrophoneOn ? 'microphone' : 'microphone-off'}
          tone={isMicrophoneOn ? 'action' : 'secondary'}
          isSolid={!isMicrophoneOn}
          onPress={() => toggleKind('audio')}
        />
        <ControlButton
          label={isCameraOn ? 'Stop camera' : 'Start camera'}
          icon={isCameraOn ? 'video' : 'video-off'}
          tone={isCameraOn ? 'action' : 'secondary'}
          isSolid={!isCameraOn}
          onPress={() => toggleKind('video')}
        />
        <ControlButton label="Leave" icon="phone-hangup" tone="danger" isSolid onPress={onLeave} />
      </View>
    </FooterBar>
  );
};

const ControlButton = ({ label, onPress, ...tileProps }) => (
  <Touchable aria-label={label} onPress={onPress} className="max-w-28 flex-1 items-center gap-1">
    <IconTile size="medium" {...tileProps} />
    <AppText variant="meta" tone="label" className="text-center">
      {label}
    </AppText>
  </Touchable>
);

export default MeetingControls;
