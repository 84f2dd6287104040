import { getDevice } from '../device';
import { sendSocketRequest } from '../socket';
import { findTrack, MEDIA_KINDS } from './localMedia';

/** Connects to the peer `peerId`. Exactly one side of a pair must be `isOfferer`. */
export function openPeerConnection({
  peerId,
  isOfferer,
  iceServers,
  localStream,
  onStream,
  onStateChange,
}) {
  const connection = new (getDevice().webRtc.RTCPeerConnection)({ iceServers });
  let lastStep = Promise.resolve();
  let isClosed = false;

  // Steps run in order, so that no candidate is sent or added before its description.
  function enqueueStep(step) {
    lastStep = lastStep
      .then(() => (isClosed ? undefined : step()))
      .catch(() => reportState('failed'));
  }

  function reportState(state) {
    if (!isClosed) onStateChange(state);
  }

  // A signal fails only if the peer left or the socket closed, and the call handles both.
  function sendSignal(signal) {
    sendSocketRequest('meeting.signal', { toPeerId: peerId, ...signal }).catch(() => {});
  }

  async function sendDescription({ type, sdp }) {
    await connection.setLocalDescription({ type, sdp });
    sendSignal({ description: { type, sdp } });
  }

  async function applySignal({ description, candidate }) {
    if (candidate) return connection.addIceCandidate(candidate);
    await connection.setRemoteDescription(description);
    if (description.type === 'offer') await sendDescription(await connection.createAnswer());
  }

  connection.addEventListener('track', ({ streams }) => onStream(streams[0]));
  connection.addEventListener('connectionstatechange', () =>
    reportState(connection.connectionState),
  );
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) enqueueStep(() => sendSignal({ candidate: candidate.toJSON() }));
  });

  for (const kind of MEDIA_KINDS) {
    const track = findTrack(localStream, kind);
    if (track) connection.addTrack(track, localStream);
    else if (isOfferer) connection.addTransceiver(kind, { direction: 'recvonly' });
  }
  if (isOfferer) enqueueStep(async () => sendDescription(await connection.createOffer()));

  return {
    receiveSignal: (signal) => enqueueStep(() => applySignal(signal)),
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
