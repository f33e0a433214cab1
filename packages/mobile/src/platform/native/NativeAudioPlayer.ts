// The audio session, ducking and the chime through react-native-audio-api.
//
// Calls are read from the app's native module, not from the library's
// `interruption` event. On iOS that event also fires when a music app starts,
// and on Android only while the app holds the audio focus.

import { Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  type AudioBuffer,
} from 'react-native-audio-api';
import type { AudioPlayer, Clock, Unsubscribe } from '..';
import { synthesizeChime } from '../chime';
import type { Spec } from './specs/NativeCoveyDevice';

export const CALL_POLL_INTERVAL_MS = 500;

interface Output {
  context: AudioContext;
  chime: AudioBuffer;
}

function createOutput(): Output {
  const context = new AudioContext();
  const samples = synthesizeChime(context.sampleRate);
  const chime = context.createBuffer(1, samples.length, context.sampleRate);
  chime.copyToChannel(samples, 0);
  return { context, chime };
}

export class NativeAudioPlayer implements AudioPlayer {
  private output: Output | null = null;
  private chimeAbortController: AbortController | null = null;

  constructor(
    private readonly device: Pick<Spec, 'isCallActive'>,
    private readonly clock: Clock
  ) {
    // iOS lets a mixable playback session start in the background. It lowers
    // music and pauses podcasts for as long as it is active.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'voicePrompt',
      iosOptions: ['duckOthers', 'interruptSpokenAudioAndMixWithOthers'],
    });
  }

  openSession(): Promise<void> {
    this.output ??= createOutput();
    return Promise.resolve();
  }

  async closeSession(): Promise<void> {
    const { output } = this;
    this.stopChime();
    this.output = null;
    await output?.context.close();
  }

  async startDucking(): Promise<void> {
    if (this.isInterrupted()) {
      throw new Error('Cannot duck other audio during a call');
    }
    if (Platform.OS === 'android') {
      // Despite its name, this requests the audio focus.
      AudioManager.observeAudioInterruptions('gainTransientMayDuck');
    } else {
      await AudioManager.setAudioSessionActivity(true);
    }
  }

  async stopDucking(): Promise<void> {
    try {
      // iOS refuses to deactivate a session whose engine is running.
      await this.output?.context.suspend();
    } finally {
      if (Platform.OS === 'android') {
        AudioManager.observeAudioInterruptions(false);
      } else {
        await AudioManager.setAudioSessionActivity(false);
      }
    }
  }

  async playChime(): Promise<void> {
    const { signal } = (this.chimeAbortController = new AbortController());
    const { context, chime } = (this.output ??= createOutput());
    await context.resume();
    if (signal.aborted) {
      return;
    }
    const source = context.createBufferSource();
    source.buffer = chime;
    source.connect(context.destination);
    await new Promise<void>(resolve => {
      source.onEnded = () => resolve();
      signal.addEventListener('abort', () => {
        source.disconnect();
        resolve();
      });
      source.start();
    });
  }

  stopChime(): void {
    this.chimeAbortController?.abort();
  }

  isInterrupted(): boolean {
    return this.device.isCallActive();
  }

  onInterruptionChange(
    listener: (isInterrupted: boolean) => void
  ): Unsubscribe {
    let isInterrupted = this.isInterrupted();
    return this.clock.setInterval(() => {
      if (isInterrupted !== this.isInterrupted()) {
        isInterrupted = !isInterrupted;
        listener(isInterrupted);
      }
    }, CALL_POLL_INTERVAL_MS);
  }
}
