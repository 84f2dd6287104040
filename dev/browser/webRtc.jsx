import { useEffect, useRef } from 'react';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED_VIDEO_STYLE = { ...VIDEO_STYLE, transform: 'scaleX(-1)' };

const VideoView = ({ stream, isLocal }) => {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);
  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      muted={isLocal}
      style={isLocal ? MIRRORED_VIDEO_STYLE : VIDEO_STYLE}
    />
  );
};

export const webRtc = {
  RTCPeerConnection,
  VideoView,
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  // A browser routes sound itself.
  startAudioSession: () => () => {},
};
