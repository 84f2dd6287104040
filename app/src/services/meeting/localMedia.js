import { getDevice } from '../device';
import { showWarningToast } from '../toasts';

export const MEDIA_KINDS = ['audio', 'video'];

const PERMISSION_NAMES = { audio: 'microphone', video: 'camera' };
// A phone encodes its video once for each other participant, so the resolution stays modest.
const CONSTRAINTS = {
  audio: true,
  video: { facingMode: 'user', width: 640, height: 480, frameRate: 24 },
};

/** Resolves to a stream with the tracks that are permitted and available, or to null with none. */
export async function openLocalStream() {
  const constraints = {};
  for (const kind of MEDIA_KINDS) {
    if (await requestMediaPermission(kind)) constraints[kind] = CONSTRAINTS[kind];
  }
  const stream = await tryGetUserMedia(constraints);
  // A missing or busy camera fails the whole request, although the microphone works.
  return stream ?? tryGetUserMedia({ audio: constraints.audio });
}

export async function requestMediaPermission(kind) {
  return (await getDevice().permissions.requestPermission(PERMISSION_NAMES[kind])) === 'granted';
}

export const findTrack = (stream, kind) => stream?.getTracks().find((track) => track.kind === kind);

/** Applies `enabledKinds` to the tracks of `stream`, and returns the kinds that are really on. */
export function enableTracks(stream, enabledKinds) {
  const appliedKinds = { audio: false, video: false };
  for (const track of stream?.getTracks() ?? []) {
    track.enabled = enabledKinds[track.kind];
    appliedKinds[track.kind] = track.enabled;
  }
  return appliedKinds;
}

export function showMediaUnavailableToast(kinds) {
  const deviceNames = kinds.map((kind) => PERMISSION_NAMES[kind]).join(' or ');
  showWarningToast(`Intray cannot use your ${deviceNames} in this meeting`, {
    label: 'Settings',
    onPress: getDevice().permissions.openSystemSettings,
  });
}

async function tryGetUserMedia(constraints) {
  if (!constraints.audio && !constraints.video) return null;
  return getDevice()
    .webRtc.getUserMedia(constraints)
    .catch(() => null);
}
