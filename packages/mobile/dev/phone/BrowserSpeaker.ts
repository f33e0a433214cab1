// Logs speech, and also speaks it where the browser has voices.

import type { Clock, Unsubscribe, UtteranceResult } from '../../src/platform';
import { FakeSpeaker } from '../fakes/FakeSpeaker';

const MS_PER_CHARACTER = 60;

interface TranscriptEntry {
  text: string;
  spokenAtMs: number;
}

export class BrowserSpeaker extends FakeSpeaker {
  readonly transcript: TranscriptEntry[] = [];
  private isAloud = false;
  private cancelUtterance?: Unsubscribe;

  constructor(private readonly clock: Clock) {
    super();
  }

  get hasVoices(): boolean {
    return speechSynthesis.getVoices().length > 0;
  }

  setAloud(isAloud: boolean): void {
    this.isAloud = isAloud;
  }

  override speak(text: string): Promise<UtteranceResult> {
    this.transcript.push({ text, spokenAtMs: this.clock.now() });
    this.cancelUtterance =
      this.isAloud && this.hasVoices
        ? this.speakAloud(text)
        : this.clock.setTimeout(
            () => this.finishUtterance(),
            text.length * MS_PER_CHARACTER
          );
    return super.speak(text);
  }

  override stop(): Promise<void> {
    this.cancelUtterance?.();
    return super.stop();
  }

  private speakAloud(text: string): Unsubscribe {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = 'en-US';
    utterance.onend = () => this.finishUtterance();
    utterance.onerror = () => this.failUtterance();
    speechSynthesis.speak(utterance);
    return () => {
      utterance.onend = utterance.onerror = null;
      speechSynthesis.cancel();
    };
  }
}
