import { useWindowDimensions, View } from 'react-native';
import { useMeetingStore } from '../../store/rooms/meetingStore';
import AppText from '../common/AppText';
import ParticipantTile from './ParticipantTile';

const ParticipantGrid = () => {
  const { peers, ownPeerId, localStream, enabledKinds, remoteStreams, connectionStates } =
    useMeetingStore();
  const { width, height } = useWindowDimensions();
  const cellSize = getCellSize(peers.length, width > height);

  return (
    <View className="flex-1 bg-page-dark p-1">
      <View className="flex-1 flex-row flex-wrap justify-center">
        {peers.map((peer) => (
          <View key={peer.id} className="p-1" style={cellSize}>
            {peer.id === ownPeerId ? (
              <ParticipantTile
                isLocal
                memberId={peer.memberId}
                stream={localStream}
                isMuted={!enabledKinds.audio}
                isCameraOn={enabledKinds.video}
                connectionState="connected"
              />
            ) : (
              <ParticipantTile
                memberId={peer.memberId}
                stream={remoteStreams[peer.id]}
                isMuted={peer.isMuted}
                isCameraOn={peer.isCameraOn}
                connectionState={connectionStates[peer.id]}
              />
            )}
          </View>
        ))}
      </View>
      {peers.length === 1 ? (
        <AppText tone="inverse" className="p-3 text-center">
          Waiting for others to join
        </AppText>
      ) : null}
    </View>
  );
};

function getCellSize(cellCount, isLandscape) {
  const shortSideCount = cellCount > 2 ? 2 : 1;
  const longSideCount = Math.ceil(cellCount / shortSideCount);
  const toPercent = (count) => `${Math.floor(100 / count)}%`;
  return isLandscape
    ? { width: toPercent(longSideCount), height: toPercent(shortSideCount) }
    : { width: toPercent(shortSideCount), height: toPercent(longSideCount) };
}

export default ParticipantGrid;
