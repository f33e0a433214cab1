import { BLUETOOTH_WAKE_UP_SECONDS, synthesizeChime } from './chime';

const SAMPLE_RATE = 16_000;
const samples = synthesizeChime(SAMPLE_RATE);

function getPeak(values: Float32Array): number {
  return Math.max(...values.map(Math.abs));
}

it('is still audible when Bluetooth drops the first 700 ms', () => {
  const audibleSamples = samples.slice(BLUETOOTH_WAKE_UP_SECONDS * SAMPLE_RATE);

  expect(getPeak(audibleSamples)).toBeGreaterThan(0.3);
});

it('does not clip', () => {
  expect(getPeak(samples)).toBeLessThan(1);
});

it('ends without a click', () => {
  expect(getPeak(samples.slice(-10))).toBeLessThan(0.001);
});
