import Speech from '@mhpdev/react-native-speech';
import { NativeSpeaker } from './NativeSpeaker';

jest.mock('@mhpdev/react-native-speech', () => ({
  speak: jest.fn((text: string) => Promise.resolve(`id:${text}`)),
  stop: jest.fn(() => Promise.resolve()),
  onFinish: jest.fn(),
  onStopped: jest.fn(),
  onError: jest.fn(),
}));

function emitEvent(name: 'onFinish' | 'onStopped' | 'onError', text: string) {
  void jest.mocked(Speech[name]).mock.lastCall?.[0]({ id: `id:${text}` });
}

it('finishes an utterance whose event arrives before its id', async () => {
  const result = new NativeSpeaker().speak('Crash ahead');

  emitEvent('onFinish', 'Crash ahead');

  await expect(result).resolves.toBe('finished');
});

it('ignores a late event of the previous utterance', async () => {
  const speaker = new NativeSpeaker();
  void speaker.speak('Sponsored');
  await speaker.stop();
  const result = speaker.speak('Crash ahead');

  emitEvent('onStopped', 'Sponsored');
  emitEvent('onFinish', 'Crash ahead');

  await expect(result).resolves.toBe('finished');
});

it('settles a stopped utterance that gets no event', async () => {
  const speaker = new NativeSpeaker();
  const result = speaker.speak('Crash ahead');

  await speaker.stop();

  await expect(result).resolves.toBe('stopped');
});

it('rejects on an engine error', async () => {
  const result = new NativeSpeaker().speak('Crash ahead');

  emitEvent('onError', 'Crash ahead');

  await expect(result).rejects.toThrow('Speech engine failed');
});
