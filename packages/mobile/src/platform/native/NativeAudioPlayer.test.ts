import { Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import { FakeClock } from '../../../dev/fakes';
import { CALL_POLL_INTERVAL_MS, NativeAudioPlayer } from './NativeAudioPlayer';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
  AudioContext: jest.fn(() => ({
    sampleRate: 8000,
    createBuffer: () => ({ copyToChannel: jest.fn() }),
    createBufferSource: jest.fn(),
    resume: jest.fn(),
    suspend: jest.fn(),
  })),
}));

function setUp(os: 'android' | 'ios') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  const clock = new FakeClock();
  const device = { isCallActive: jest.fn(() => false) };
  return { clock, device, player: new NativeAudioPlayer(device, clock) };
}

function getContext(): jest.Mocked<AudioContext> {
  return jest.mocked(AudioContext).mock.results[0]?.value;
}

it('holds the audio focus on Android only while ducking', async () => {
  const { player } = setUp('android');

  await player.openSession();
  await player.startDucking();
  await player.stopDucking();

  expect(
    jest.mocked(AudioManager.observeAudioInterruptions).mock.calls
  ).toEqual([['gainTransientMayDuck'], [false]]);
});

it('restores music on iOS even when the engine fails to suspend', async () => {
  const { player } = setUp('ios');
  await player.openSession();
  await player.startDucking();
  getContext().suspend.mockRejectedValue(new Error('suspend failed'));

  await expect(player.stopDucking()).rejects.toThrow('suspend failed');

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

it('refuses to duck during a call', async () => {
  const { device, player } = setUp('android');
  device.isCallActive.mockReturnValue(true);

  await expect(player.startDucking()).rejects.toThrow('during a call');
});

it('reports the start and the end of a call once each', () => {
  const { clock, device, player } = setUp('ios');
  const listener = jest.fn();
  player.onInterruptionChange(listener);

  for (const isCallActive of [true, true, false, false]) {
    device.isCallActive.mockReturnValue(isCallActive);
    clock.advance(CALL_POLL_INTERVAL_MS);
  }

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('plays nothing when the chime is stopped before the engine starts', async () => {
  const { player } = setUp('ios');

  const chime = player.playChime();
  player.stopChime();
  await chime;

  expect(getContext().createBufferSource).not.toHaveBeenCalled();
});
