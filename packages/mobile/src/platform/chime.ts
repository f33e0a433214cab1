// Synthesizes the chime: three soft notes, after a quail's call.

/** A Bluetooth link drops this much audio while it wakes up. */
export const BLUETOOTH_WAKE_UP_SECONDS = 0.7;

const DURATION_SECONDS = 1.15;
const ATTACK_SECONDS = 0.008;
const FADE_OUT_SECONDS = 0.1;
const DECAY_PER_SECOND = 9;
const GAIN = 0.45;
const OVERTONE_GAIN = 0.2;

/** The last note starts after the wake-up, so a car always plays it. */
const NOTES = [
  { startSeconds: 0.28, frequencyHz: 659.3 },
  { startSeconds: 0.5, frequencyHz: 987.8 },
  { startSeconds: BLUETOOTH_WAKE_UP_SECONDS + 0.02, frequencyHz: 830.6 },
];

function sampleNote(frequencyHz: number, seconds: number): number {
  if (seconds < 0) {
    return 0;
  }
  const phase = 2 * Math.PI * frequencyHz * seconds;
  const envelope =
    Math.min(1, seconds / ATTACK_SECONDS) *
    Math.exp(-DECAY_PER_SECOND * seconds);
  return envelope * (Math.sin(phase) + OVERTONE_GAIN * Math.sin(2 * phase));
}

/** Returns mono samples from -1 to 1. */
export function synthesizeChime(sampleRate: number): Float32Array<ArrayBuffer> {
  const sampleCount = Math.round(DURATION_SECONDS * sampleRate);
  return new Float32Array(sampleCount).map((_, index) => {
    const seconds = index / sampleRate;
    const fade = Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
    const mix = NOTES.reduce(
      (sum, { frequencyHz, startSeconds }) =>
        sum + sampleNote(frequencyHz, seconds - startSeconds),
      0
    );
    return GAIN * fade * mix;
  });
}
