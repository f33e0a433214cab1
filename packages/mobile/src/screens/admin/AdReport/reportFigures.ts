// Figures derived from an ad's report.
import { NO_VALUE } from '../../../helpers/format';
import type { Schemas } from '../../../services/schemas';

export type ChartMetric = 'bannerCount' | 'audioCount' | 'tapCount';

/** A longer report has one bar per week. */
const MAX_DAILY_BAR_COUNT = 31;
const DAYS_PER_WEEK = 7;

export function buildChartBars(
  days: readonly Schemas['AdReportDay'][],
  metric: ChartMetric
) {
  const daysPerBar = days.length > MAX_DAILY_BAR_COUNT ? DAYS_PER_WEEK : 1;
  const values = Array.from(
    { length: Math.ceil(days.length / daysPerBar) },
    (_, index) =>
      days
        .slice(index * daysPerBar, (index + 1) * daysPerBar)
        .reduce((sum, day) => sum + day.results[metric], 0)
  );
  return { values, unit: daysPerBar === 1 ? 'day' : 'week' };
}

/** "94%", or a dash when `total` is 0. */
export function formatShare(count: number, total: number): string {
  return total === 0 ? NO_VALUE : `${Math.round((100 * count) / total)}%`;
}

/** "mesquite-coffee-2027-01-12.csv" */
export function buildCsvFileName({ title, days }: Schemas['AdReport']): string {
  const words = title.toLowerCase().match(/[a-z0-9]+/g) ?? ['ad'];
  return `${[...words, days.at(-1)?.date].join('-')}.csv`;
}
