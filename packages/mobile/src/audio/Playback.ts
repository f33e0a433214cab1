// Plays one item, chime then speech, and ends even when the engine never replies.
import { SECOND_MS } from '../helpers/time';
import type { Clock, PlatformServices } from '../platform';
import type { AudioItem } from './audioItem';
import { pronounceText } from './pronunciation';

export type AudioServices = Pick<
  PlatformServices,
  'audioPlayer' | 'clock' | 'speaker'
>;

/** Bounds the chime and every control call to the speaker and the player. */
export const AUDIO_CALL_TIMEOUT_MS = 3 * SECOND_MS;
const SPEECH_BASE_TIMEOUT_MS = 5 * SECOND_MS;
/** About twice the duration of a character at the default speech rate. */
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 130;

export function getSpeechTimeoutMs(text: string): number {
  return SPEECH_BASE_TIMEOUT_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
}

/** Resolves with the value of `promise`, or with `failed` on rejection or timeout. */
export function settleWithTimeout<Value>(
  clock: Clock,
  promise: Promise<Value>,
  timeoutMs = AUDIO_CALL_TIMEOUT_MS
): Promise<Value | 'failed'> {
  return new Promise(resolve => {
    const cancelTimeout = clock.setTimeout(() => resolve('failed'), timeoutMs);
    void promise.then(resolve, () => resolve('failed')).finally(cancelTimeout);
  });
}

export class Playback {
  private isAborted = false;
  private resolveAbort?: (result: 'aborted') => void;
  private readonly abortSignal = new Promise<'aborted'>(resolve => {
    this.resolveAbort = resolve;
  });

  constructor(private readonly services: AudioServices) {}

  abort(): void {
    this.isAborted = true;
    this.resolveAbort?.('aborted');
  }

  /** Never rejects. `failed` covers an obsolete text, an error and a timeout. */
  async play(
    item: AudioItem,
    onSpeechStart: () => void
  ): Promise<'completed' | 'aborted' | 'failed'> {
    const { audioPlayer, clock, speaker } = this.services;
    if (!item.isContinuation) {
      const chime = settleWithTimeout(clock, audioPlayer.playChime());
      await Promise.race([chime, this.abortSignal]);
    }
    if (this.isAborted) {
      audioPlayer.stopChime();
      return 'aborted';
    }
    const text = item.getText();
    if (text === null) return 'failed';

    const speech = pronounceText(text);
    const utterance = speaker.speak(speech);
    onSpeechStart();
    const result = await Promise.race([
      settleWithTimeout(clock, utterance, getSpeechTimeoutMs(speech)),
      this.abortSignal,
    ]);
    if (result === 'finished') return 'completed';
    await settleWithTimeout(clock, speaker.stop());
    return this.isAborted ? 'aborted' : 'failed';
  }
}
