import { buildChartBars, buildCsvFileName } from './reportFigures';

const results = {
  bannerCount: 2,
  audioCount: 1,
  completedCount: 1,
  interruptedCount: 0,
  tapCount: 0,
};
const buildDays = (length: number) =>
  Array.from({ length }, () => ({ date: '2027-01-12', results }));

it('charts a month by day', () => {
  expect(buildChartBars(buildDays(30), 'audioCount')).toEqual({
    unit: 'day',
    values: Array(30).fill(1),
  });
});

it('charts a quarter by week', () => {
  expect(buildChartBars(buildDays(91), 'bannerCount')).toEqual({
    unit: 'week',
    values: Array(13).fill(14),
  });
});

it('keeps path characters out of the file name', () => {
  expect(
    buildCsvFileName({
      title: '../Tread & Brake',
      days: buildDays(1),
      total: results,
    })
  ).toBe('tread-brake-2027-01-12.csv');
});
