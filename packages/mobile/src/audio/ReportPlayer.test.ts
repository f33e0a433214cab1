import { createFakePlatform, flushPromises } from '../../dev/fakes';
import { AudioQueue } from './AudioQueue';
import { ReportPlayer } from './ReportPlayer';

async function startPlayer() {
  const platform = createFakePlatform();
  const queue = new AudioQueue(platform);
  const player = new ReportPlayer(queue, [{ text: 'one' }, { text: 'two' }]);
  async function finishSentence() {
    platform.speaker.finishUtterance();
    await flushPromises();
  }
  player.play();
  await flushPromises();
  return { ...platform, queue, player, finishSentence };
}

describe('ReportPlayer', () => {
  it('plays every sentence after one chime, then restores the music', async () => {
    const { audioPlayer, player, speaker, finishSentence } =
      await startPlayer();
    await finishSentence();
    await finishSentence();
    expect(speaker.spokenTexts).toEqual(['one', 'two']);
    expect(player.getState()).toEqual({ index: 2, isPlaying: false });
    expect(audioPlayer).toMatchObject({
      chimeCount: 1,
      stopDuckingCount: 1,
      isSessionOpen: false,
    });
  });

  it('resumes at the start of the paused sentence', async () => {
    const { player, speaker, finishSentence } = await startPlayer();
    await finishSentence();
    player.pause();
    await flushPromises();
    expect(speaker.currentText).toBeNull();
    player.play();
    await flushPromises();
    expect(speaker.spokenTexts).toEqual(['one', 'two', 'two']);
  });

  it('yields to an alert and then repeats the interrupted sentence', async () => {
    const { queue, speaker, finishSentence } = await startPlayer();
    queue.enqueue({ priority: 'alert', getText: () => 'alert' });
    await flushPromises();
    await finishSentence();
    expect(speaker.spokenTexts).toEqual(['one', 'alert', 'one']);
  });
});
