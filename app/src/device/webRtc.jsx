import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

// RTCView reads a stream's video track once, when streamURL is set. Sound plays without a view.
const VideoView = ({ stream, isLocal }) =>
  stream.getVideoTracks().length > 0 ? (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isLocal}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  ) : null;

export const webRtc = {
  RTCPeerConnection,
  VideoView,
  getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),

  // stop() only disables a track; release() frees the native camera and microphone.
  releaseStream(stream) {
    stream.getTracks().forEach((track) => track.stop());
    stream.release();
  },

  /** Routes sound to the loudspeaker or a headset and keeps the screen on. Returns a function that stops it. */
  startAudioSession() {
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },
};
