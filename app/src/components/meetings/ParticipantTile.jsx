import { View } from 'react-native';
import { getDevice } from '../../services/device';
import { useDirectory } from '../../store/directoryStore';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';

const CONNECTION_STATE_LABELS = {
  new: 'Connecting…',
  connecting: 'Connecting…',
  disconnected: 'Reconnecting…',
  failed: 'Cannot connect. Leave and join again.',
};

const ParticipantTile = ({
  memberId,
  stream,
  isLocal = false,
  isMuted,
  isCameraOn,
  connectionState = 'new',
}) => {
  const { VideoView } = getDevice().webRtc;
  const { name } = useDirectory().getMember(memberId);
  const caption = isLocal ? 'You' : name;
  const connectionLabel = CONNECTION_STATE_LABELS[connectionState];
  const labelParts = [caption, isMuted && 'muted', !isCameraOn && 'camera off', connectionLabel];

  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      className="flex-1 overflow-hidden rounded-2xl bg-card-dark"
    >
      {stream ? <VideoView stream={stream} isLocal={isLocal} /> : null}
      {isCameraOn && !connectionLabel ? null : (
        <View className="absolute inset-0 items-center justify-center gap-1 bg-card-dark px-2 pb-6">
          <Avatar name={name} size={connectionLabel ? 'medium' : 'large'} />
          <AppText variant="meta" tone="inverse" className="text-center">
            {connectionLabel}
          </AppText>
        </View>
      )}
      <View className="absolute bottom-2 left-2 right-2 flex-row">
        <View className="shrink flex-row items-center gap-1 rounded-full bg-black/70 px-2.5 py-1">
          {isMuted ? <Icon name="microphone-off" size={14} tone="inverse" /> : null}
          <AppText variant="meta" tone="inverse" numberOfLines={1} className="shrink">
            {caption}
          </AppText>
        </View>
      </View>
    </View>
  );
};

export default ParticipantTile;
