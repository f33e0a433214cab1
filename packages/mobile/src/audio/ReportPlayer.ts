// Plays a traffic report one sentence at a time, so it pauses between sentences
// and an alert costs only the sentence that it interrupts.
import type { Unsubscribe } from '../platform';
import { Emitter } from '../platform/Emitter';
import type { AudioQueue } from './AudioQueue';
import type { ReportSentence } from './roadConditions';

interface ReportPlayerState {
  /** The current sentence; the number of sentences once all have been played. */
  index: number;
  isPlaying: boolean;
}

export class ReportPlayer {
  private state: ReportPlayerState = { index: 0, isPlaying: false };
  private readonly changes = new Emitter<void>();
  private cancelSentence: Unsubscribe | undefined;
  private releaseSession: Unsubscribe | undefined;

  constructor(
    private readonly queue: AudioQueue,
    private readonly sentences: readonly ReportSentence[]
  ) {}

  subscribe = this.changes.subscribe;
  getState = (): ReportPlayerState => this.state;

  /** By default it repeats the paused sentence, or starts over after the last. */
  play = (index = this.state.index % this.sentences.length): void => {
    this.pause();
    this.releaseSession = this.queue.holdSession();
    this.playSentence(index, false);
  };

  pause = (): void => {
    this.cancelSentence?.();
  };

  private playSentence(index: number, isContinuation: boolean): void {
    const sentence = this.sentences[index];
    if (!sentence) return this.stopAt(index);
    this.setState({ index, isPlaying: true });
    this.cancelSentence = this.queue.enqueue({
      priority: 'report',
      isContinuation,
      getText: () => sentence.text,
      onEnd: outcome =>
        outcome === 'completed'
          ? this.playSentence(index + 1, true)
          : this.stopAt(index),
    });
  }

  private stopAt(index: number): void {
    this.releaseSession?.();
    this.setState({ index, isPlaying: false });
  }

  private setState(state: ReportPlayerState): void {
    this.state = state;
    this.changes.emit();
  }
}
