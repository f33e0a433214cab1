// A speaker that logs text. An utterance lasts until the test ends it.

import type { Speaker, UtteranceResult } from '../../src/platform';

interface Utterance {
  text: string;
  resolve: (result: UtteranceResult) => void;
  reject: (error: Error) => void;
}

export class FakeSpeaker implements Speaker {
  readonly spokenTexts: string[] = [];
  /** Finishes each utterance as soon as it starts. */
  shouldAutoFinish = false;
  /** Makes `stop` reject and leave the utterance unsettled. */
  shouldRejectStop = false;
  private utterance: Utterance | null = null;

  get currentText(): string | null {
    return this.utterance?.text ?? null;
  }

  speak(text: string): Promise<UtteranceResult> {
    this.spokenTexts.push(text);
    return new Promise((resolve, reject) => {
      this.utterance = { text, resolve, reject };
      if (this.shouldAutoFinish) {
        this.finishUtterance();
      }
    });
  }

  stop(): Promise<void> {
    if (this.shouldRejectStop) {
      return Promise.reject(new Error('FakeSpeaker.stop failed'));
    }
    this.takeUtterance()?.resolve('stopped');
    return Promise.resolve();
  }

  finishUtterance(): void {
    this.takeUtterance()?.resolve('finished');
  }

  failUtterance(): void {
    this.takeUtterance()?.reject(new Error('FakeSpeaker utterance failed'));
  }

  private takeUtterance(): Utterance | null {
    const { utterance } = this;
    this.utterance = null;
    return utterance;
  }
}
