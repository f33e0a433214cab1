import { createFakePlatform, flushPromises } from '../../dev/fakes';
import type { AudioItem, AudioPriority } from './audioItem';
import {
  ANNOUNCEMENT_MAX_WAIT_MS,
  AudioQueue,
  DUCKING_RETRY_DELAY_MS,
} from './AudioQueue';
import { AUDIO_CALL_TIMEOUT_MS, getSpeechTimeoutMs } from './Playback';

function createQueue() {
  const platform = createFakePlatform();
  const queue = new AudioQueue(platform);
  const callbackLog: string[] = [];
  async function enqueueText(
    priority: AudioPriority,
    text: string,
    overrides: Partial<AudioItem> = {}
  ) {
    const cancel = queue.enqueue({
      priority,
      getText: () => text,
      onStart: () => callbackLog.push(`${text} started`),
      onEnd: outcome => callbackLog.push(`${text} ${outcome}`),
      ...overrides,
    });
    await flushPromises();
    return cancel;
  }
  async function finishAllUtterances() {
    platform.speaker.shouldAutoFinish = true;
    platform.speaker.finishUtterance();
    for (let pass = 0; pass < 3; pass++) await flushPromises();
  }
  return { ...platform, queue, callbackLog, enqueueText, finishAllUtterances };
}

describe('AudioQueue ordering', () => {
  it('plays by priority, and alerts nearest first', async () => {
    const { speaker, enqueueText, finishAllUtterances } = createQueue();
    await enqueueText('alert', 'first');
    await enqueueText('report', 'report');
    await enqueueText('advice', 'advice');
    await enqueueText('alert', 'far', { getDistanceMi: () => 1.9 });
    await enqueueText('alert', 'near', { getDistanceMi: () => 0.4 });
    await finishAllUtterances();
    expect(speaker.spokenTexts).toEqual([
      'first',
      'near',
      'far',
      'advice',
      'report',
    ]);
  });

  it('repeats advice that an alert interrupted', async () => {
    const { speaker, enqueueText, finishAllUtterances } = createQueue();
    await enqueueText('advice', 'advice');
    await enqueueText('alert', 'alert');
    await finishAllUtterances();
    expect(speaker.spokenTexts).toEqual(['advice', 'alert', 'advice']);
  });

  it('never resumes an ad that an alert interrupted', async () => {
    const { callbackLog, enqueueText, finishAllUtterances } = createQueue();
    await enqueueText('ad', 'ad');
    await enqueueText('alert', 'alert');
    await finishAllUtterances();
    expect(callbackLog).toEqual([
      'ad started',
      'ad interrupted',
      'alert started',
      'alert completed',
    ]);
  });

  it('drops an ad that would have to wait', async () => {
    const { callbackLog, enqueueText } = createQueue();
    await enqueueText('alert', 'alert');
    await enqueueText('ad', 'ad');
    expect(callbackLog).toEqual(['alert started', 'ad dropped']);
  });

  it("speaks an alert 2 s into an ad although the speaker's stop rejects", async () => {
    const { clock, speaker, enqueueText } = createQueue();
    speaker.shouldRejectStop = true;
    await enqueueText('ad', 'ad');
    await clock.advanceAsync(2000);
    await enqueueText('alert', 'alert');
    expect(speaker.currentText).toBe('alert');
  });

  it('drops an announcement that waited too long', async () => {
    const { queue, audioPlayer, clock, speaker } = createQueue();
    audioPlayer.setInterrupted(true);
    queue.announce('Report sent.');
    await clock.advanceAsync(ANNOUNCEMENT_MAX_WAIT_MS + 1);
    audioPlayer.setInterrupted(false);
    await flushPromises();
    expect(speaker.spokenTexts).toEqual([]);
  });
});

describe('AudioQueue ducking', () => {
  type Fixture = ReturnType<typeof createQueue>;
  const endings: [string, (fixture: Fixture, cancel: () => void) => unknown][] =
    [
      ['finish', ({ speaker }) => speaker.finishUtterance()],
      ['cancel', (_fixture, cancel) => cancel()],
      ['error', ({ speaker }) => speaker.failUtterance()],
      [
        'no callback',
        ({ clock }) => clock.advanceAsync(getSpeechTimeoutMs('first')),
      ],
    ];

  it.each(endings)(
    'releases ducking exactly once and moves on after %s',
    async (_name, endUtterance) => {
      const fixture = createQueue();
      await endUtterance(fixture, await fixture.enqueueText('alert', 'first'));
      await flushPromises();
      expect(fixture.audioPlayer.stopDuckingCount).toBe(1);

      await fixture.enqueueText('alert', 'second');
      expect(fixture.speaker.currentText).toBe('second');
    }
  );

  it('ducks once for consecutive items', async () => {
    const { audioPlayer, enqueueText, finishAllUtterances } = createQueue();
    await enqueueText('alert', 'first');
    await enqueueText('alert', 'second');
    await finishAllUtterances();
    expect(audioPlayer).toMatchObject({
      startDuckingCount: 1,
      isDucking: false,
    });
  });

  it('retries when the system refuses the audio', async () => {
    const { audioPlayer, clock, speaker, enqueueText } = createQueue();
    jest
      .spyOn(audioPlayer, 'startDucking')
      .mockRejectedValueOnce(new Error('focus denied'));
    await enqueueText('alert', 'alert');
    expect(speaker.spokenTexts).toEqual([]);
    await clock.advanceAsync(DUCKING_RETRY_DELAY_MS);
    expect(speaker.spokenTexts).toEqual(['alert']);
  });

  it('releases ducking that took effect without a reply', async () => {
    const { audioPlayer, clock, enqueueText } = createQueue();
    jest.spyOn(audioPlayer, 'startDucking').mockImplementationOnce(() => {
      audioPlayer.isDucking = true;
      return new Promise(() => undefined);
    });
    await enqueueText('ad', 'ad');
    await clock.advanceAsync(AUDIO_CALL_TIMEOUT_MS);
    expect(audioPlayer.isDucking).toBe(false);
  });

  it('keeps the session open until the last holder releases it', () => {
    const { audioPlayer, queue } = createQueue();
    const releaseFirst = queue.holdSession();
    const releaseSecond = queue.holdSession();
    releaseFirst();
    releaseFirst();
    expect(audioPlayer.isSessionOpen).toBe(true);
    releaseSecond();
    expect(audioPlayer.isSessionOpen).toBe(false);
  });
});

describe('AudioQueue chime', () => {
  it('starts speech only after the chime, which absorbs a Bluetooth delay', async () => {
    const { audioPlayer, clock, speaker, enqueueText } = createQueue();
    jest
      .spyOn(audioPlayer, 'playChime')
      .mockImplementation(
        () => new Promise(resolve => clock.setTimeout(resolve, 800))
      );
    await enqueueText('alert', 'alert', {
      getText: () => `at ${clock.now() % 1000}`,
    });
    await clock.advanceAsync(700);
    expect(speaker.spokenTexts).toEqual([]);
    await clock.advanceAsync(100);
    expect(speaker.spokenTexts).toEqual(['at 800']);
  });

  it('speaks although the chime never ends', async () => {
    const { audioPlayer, clock, speaker, enqueueText } = createQueue();
    jest.spyOn(audioPlayer, 'playChime').mockReturnValue(new Promise(() => {}));
    await enqueueText('alert', 'alert');
    await clock.advanceAsync(AUDIO_CALL_TIMEOUT_MS);
    expect(speaker.spokenTexts).toEqual(['alert']);
  });
});

describe('AudioQueue calls and mute', () => {
  it('stops for a call and repeats the alert after it', async () => {
    const { audioPlayer, speaker, enqueueText } = createQueue();
    await enqueueText('alert', 'alert');
    audioPlayer.setInterrupted(true);
    await flushPromises();
    expect(speaker.currentText).toBeNull();
    audioPlayer.setInterrupted(false);
    await flushPromises();
    expect(speaker.spokenTexts).toEqual(['alert', 'alert']);
  });

  it('stops speech at once and drops waiting items when muted', async () => {
    const { queue, speaker, callbackLog, enqueueText } = createQueue();
    await enqueueText('alert', 'first');
    await enqueueText('alert', 'second');
    queue.setMuted(true);
    await flushPromises();
    expect(speaker.currentText).toBeNull();
    expect(callbackLog).toEqual([
      'first started',
      'first interrupted',
      'second dropped',
    ]);
  });
});
