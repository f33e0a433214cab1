// The system's text-to-speech through @mhpdev/react-native-speech.

import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Speaker, UtteranceResult } from '..';

/** Each system's normal speed. The library's default is half speed on Android. */
const NORMAL_RATE = Platform.OS === 'android' ? 1 : 0.5;

interface Utterance {
  /** Resolves when the engine has queued the text, which can be after its end. */
  id: Promise<string>;
  resolve: (result: UtteranceResult) => void;
  reject: (error: Error) => void;
}

export class NativeSpeaker implements Speaker {
  private utterance: Utterance | null = null;

  constructor() {
    Speech.onFinish(({ id }) => void this.settleUtterance(id, 'finished'));
    Speech.onStopped(({ id }) => void this.settleUtterance(id, 'stopped'));
    Speech.onError(({ id }) => void this.settleUtterance(id, 'failed'));
  }

  speak(text: string): Promise<UtteranceResult> {
    return new Promise((resolve, reject) => {
      // With these two options the library leaves the audio session alone.
      const id = Speech.speak(text, {
        ducking: false,
        silentMode: 'obey',
        language: 'en-US',
        rate: NORMAL_RATE,
      });
      id.catch(reject);
      this.utterance = { id, resolve, reject };
    });
  }

  /** Settles the utterance itself: one that has not started gets no event. */
  async stop(): Promise<void> {
    const { utterance } = this;
    await Speech.stop();
    utterance?.resolve('stopped');
  }

  private async settleUtterance(
    id: string,
    result: UtteranceResult | 'failed'
  ) {
    const { utterance } = this;
    if (!utterance || id !== (await utterance.id.catch(() => null))) {
      return;
    }
    if (result === 'failed') {
      utterance.reject(new Error(`Speech engine failed on utterance ${id}`));
    } else {
      utterance.resolve(result);
    }
  }
}
