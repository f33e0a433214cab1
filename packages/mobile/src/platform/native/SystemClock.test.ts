import { SystemClock } from './SystemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceWithoutTimers(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

it('runs an overdue timeout once, also when the system timer fires later', () => {
  const clock = new SystemClock();
  const callback = jest.fn();
  clock.setTimeout(callback, 1000);

  advanceWithoutTimers(1000);
  clock.runOverdueTimers();
  expect(callback).toHaveBeenCalledTimes(1);

  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not run a timeout before it is due', () => {
  const clock = new SystemClock();
  const callback = jest.fn();
  clock.setTimeout(callback, 1000);

  advanceWithoutTimers(999);
  clock.runOverdueTimers();

  expect(callback).not.toHaveBeenCalled();
});

it('runs an interval once for all missed periods, and then continues', () => {
  const clock = new SystemClock();
  const callback = jest.fn();
  clock.setInterval(callback, 1000);

  advanceWithoutTimers(5000);
  clock.runOverdueTimers();
  jest.advanceTimersByTime(2000);

  expect(callback).toHaveBeenCalledTimes(3);
});

it('stops an interval that its own callback cancels', () => {
  const callback = jest.fn(() => cancel());
  const cancel: () => void = new SystemClock().setInterval(callback, 1000);

  jest.advanceTimersByTime(3000);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('skips an overdue timeout that an earlier callback cancels', () => {
  const clock = new SystemClock();
  const callback = jest.fn();
  clock.setTimeout(() => cancel(), 1000);
  const cancel = clock.setTimeout(callback, 1000);

  advanceWithoutTimers(1000);
  clock.runOverdueTimers();

  expect(callback).not.toHaveBeenCalled();
});
