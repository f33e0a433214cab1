// Turns the counts per quarter hour into the bars and labels of a chart.
import { formatDrivers } from '../../../helpers/format';
import { formatTime, MINUTE_MS } from '../../../helpers/time';
import type { Schemas } from '../../../services/schemas';

const MIN_BAR_COUNT = 5;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

type QuarterHour = Schemas['QuarterHourCount'];

/** `quarterHours` is not empty and ends with the current one. */
export function buildChart(quarterHours: readonly QuarterHour[]) {
  const startMs = Date.parse(quarterHours[0]?.startsAt ?? '');
  // An odd count puts a bar exactly over the middle label.
  const oddCount = 2 * Math.floor(quarterHours.length / 2) + 1;
  const barCount = Math.max(MIN_BAR_COUNT, oddCount);
  const paddingCount = barCount - quarterHours.length;
  const formatBarTime = (index: number) =>
    formatTime(startMs + (index - paddingCount) * QUARTER_HOUR_MS);
  const values = Array.from(
    { length: barCount },
    (_, index) => quarterHours[index - paddingCount]?.drivers
  );
  const peak = Math.max(...values.map(value => value ?? 0));
  return {
    values,
    axisLabels: [formatBarTime(0), formatBarTime((barCount - 1) / 2), 'Now'],
    accessibilityLabel:
      `Drivers by quarter hour. Busiest at ${formatBarTime(values.indexOf(peak))} with ${formatDrivers(peak)}. ` +
      `${formatDrivers(values.at(-1))} in this quarter hour.`,
  };
}
