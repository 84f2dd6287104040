import { connectionEvents } from '../../store/connectionStore';
import { AppError, createConnectionError } from '../../utils/errors';
import { getDevice } from '../device';
import { addServerEventListener, sendSocketRequest } from '../socket';
import {
  enableTracks,
  findTrack,
  MEDIA_KINDS,
  openLocalStream,
  showMediaUnavailableToast,
} from './localMedia';
import { createPeerMesh } from './peerMesh';

/** Joins the meeting of `roomId`, and keeps `store` current until the call is closed or fails. */
export function startCall(roomId, store) {
  const { webRtc } = getDevice();
  const cleanups = [];
  let isClosed = false;
  let localStream = null;
  let meeting = null;
  let mesh = null;

  const joined = joinCall().catch(failCall);

  // Events can arrive before the join's acknowledgement, so their handlers wait for it.
  const runAfterJoin = (handleEvent) => (data) =>
    joined.then(() => (isClosed ? undefined : handleEvent(data))).catch(failCall);

  addCleanup(addServerEventListener('meeting.updated', runAfterJoin(applyMeetingUpdate)));
  addCleanup(
    addServerEventListener(
      'meeting.signal',
      runAfterJoin((signal) => mesh.receiveSignal(signal)),
    ),
  );

  async function joinCall() {
    localStream = await openLocalStream();
    if (localStream) addCleanup(() => webRtc.releaseStream(localStream));
    if (isClosed) return;
    addCleanup(webRtc.startAudioSession());
    addCleanup(
      connectionEvents.addListener('socketClosed', () => failCall(createConnectionError())),
    );

    const mediaState = applyEnabledKinds(store.getState().enabledKinds);
    const { peerId, iceServers, ...joinedMeeting } = await sendSocketRequest(
      'meeting.join',
      mediaState,
    );
    if (isClosed) return;
    mesh = createPeerMesh({ ownPeerId: peerId, iceServers, localStream, store });
    addCleanup(mesh.close);
    store.setState({ ownPeerId: peerId, localStream });
    setMeeting(joinedMeeting);

    const missingKinds = MEDIA_KINDS.filter((kind) => !findTrack(localStream, kind));
    if (missingKinds.length > 0) showMediaUnavailableToast(missingKinds);
  }

  function applyMeetingUpdate(update) {
    if (update.id !== meeting.id || update.version <= meeting.version) return;
    if (!update.peers.some(({ id }) => id === store.getState().ownPeerId)) {
      throw new AppError({ message: 'You were disconnected, or you joined on another device.' });
    }
    setMeeting(update);
  }

  function setMeeting(nextMeeting) {
    meeting = nextMeeting;
    store.setState({ peers: meeting.peers });
    mesh.syncPeers(meeting.peers.map(({ id }) => id));
  }

  /** Returns the media state to report to the server. */
  function applyEnabledKinds(requestedKinds) {
    const enabledKinds = enableTracks(localStream, requestedKinds);
    store.setState({ enabledKinds });
    return { roomId, isMuted: !enabledKinds.audio, isCameraOn: enabledKinds.video };
  }

  // The member may leave while the camera is still opening.
  function addCleanup(cleanup) {
    if (isClosed) cleanup();
    else cleanups.push(cleanup);
  }

  function failCall(error) {
    if (isClosed) return;
    leaveCall();
    store.setState({ error });
  }

  function leaveCall() {
    if (isClosed) return;
    closeCall();
    // If this fails the socket is closed, and the server removes the peer of a closed socket.
    sendSocketRequest('meeting.leave', { roomId }).catch(() => {});
  }

  function closeCall() {
    isClosed = true;
    while (cleanups.length > 0) cleanups.pop()();
  }

  return {
    roomId,
    setEnabledKinds: (kinds) => sendSocketRequest('meeting.media', applyEnabledKinds(kinds)),
    leave: leaveCall,
    /** Releases the devices without leaving, for a call that another one replaces. */
    close: closeCall,
  };
}
