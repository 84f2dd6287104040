import { create } from 'zustand';
import { startCall } from '../../services/meeting/call';
import {
  findTrack,
  requestMediaPermission,
  showMediaUnavailableToast,
} from '../../services/meeting/localMedia';

// `remoteStreams` and `connectionStates` are keyed by peer id.
const IDLE_CALL_STATE = {
  peers: [],
  ownPeerId: null,
  localStream: null,
  remoteStreams: {},
  connectionStates: {},
  error: null,
};
const ALL_KINDS_ENABLED = { audio: true, video: true };

export const useMeetingStore = create(() => ({
  ...IDLE_CALL_STATE,
  enabledKinds: ALL_KINDS_ENABLED,
}));

let currentCall = null;

/** Replaces any current call. It keeps `enabledKinds`, so joining again after a drop does not unmute. */
export function joinMeeting(roomId) {
  currentCall?.close();
  useMeetingStore.setState(IDLE_CALL_STATE);
  currentCall = startCall(roomId, useMeetingStore);
}

export function leaveMeeting() {
  currentCall.leave();
  currentCall = null;
  useMeetingStore.setState({ ...IDLE_CALL_STATE, enabledKinds: ALL_KINDS_ENABLED });
}

/** Switches the 'audio' or 'video' track on or off. */
export async function toggleMedia(kind) {
  const call = currentCall;
  const { localStream, enabledKinds } = useMeetingStore.getState();
  if (findTrack(localStream, kind)) {
    return call.setEnabledKinds({ ...enabledKinds, [kind]: !enabledKinds[kind] });
  }
  if (!(await requestMediaPermission(kind))) return showMediaUnavailableToast([kind]);
  if (call !== currentCall) return;
  // Tracks are negotiated once per call, so a newly permitted one needs a new call.
  useMeetingStore.setState({ enabledKinds: { ...enabledKinds, [kind]: true } });
  joinMeeting(call.roomId);
}
