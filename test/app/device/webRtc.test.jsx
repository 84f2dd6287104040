import { render, screen } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { webRtc } from '../../../app/src/device/webRtc';

const { VideoView } = webRtc;
const createStream = (videoTracks) => ({
  toURL: () => 'stream-tag',
  getVideoTracks: () => videoTracks,
});

test('my own video is mirrored', () => {
  render(<VideoView isLocal stream={createStream([{}])} />);
  expect(screen.toJSON()).toMatchObject({
    type: 'RTCView',
    props: { streamURL: 'stream-tag', mirror: true },
  });
});

test('a stream without video mounts no native view', () => {
  render(<VideoView stream={createStream([])} />);
  expect(screen.toJSON()).toBeNull();
});

test('releasing a stream frees its native resources', () => {
  const stream = { getTracks: () => [{ stop: jest.fn() }], release: jest.fn() };
  webRtc.releaseStream(stream);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('the audio session starts in video mode, which uses the loudspeaker', () => {
  webRtc.startAudioSession();
  expect(InCallManager.start).toHaveBeenLastCalledWith({ media: 'video' });
});

test('stopping the audio session restores the audio route', () => {
  const stopAudioSession = webRtc.startAudioSession();
  stopAudioSession();
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});
