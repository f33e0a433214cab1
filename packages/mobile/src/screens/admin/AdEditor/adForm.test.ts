import type { Ad } from '../../../services/adAdmin';
import {
  adFormSchema,
  type AdFormValues,
  buildAdInput,
  buildFormValues,
} from './adForm';

/** Already January 13 in UTC. */
const NOW_MS = Date.parse('2027-01-12T22:00:00-07:00');
const TARGET = {
  label: 'Ray Rd West',
  segmentIds: ['a'],
  geometries: ['_p~iF'],
};

function buildValues(overrides: Partial<AdFormValues> = {}): AdFormValues {
  return {
    ...buildFormValues(undefined, NOW_MS),
    title: 'Mesquite Coffee',
    targets: [TARGET],
    ...overrides,
  };
}

it('runs a new ad for 30 whole Phoenix days from today', () => {
  expect(buildAdInput(buildValues(), undefined)).toMatchObject({
    startsAt: '2027-01-12T07:00:00.000Z',
    endsAt: '2027-02-11T07:00:00.000Z',
    active: true,
  });
});

it('saves an unedited ad with its exact times and its pause', () => {
  const stored = {
    startsAt: '2027-01-12T20:30:00Z',
    endsAt: '2027-01-20T07:00:00Z',
    active: false,
  };
  const ad: Ad = {
    ...stored,
    id: 'ad-1',
    title: 'Mesquite Coffee',
    offerText: '',
    audioText: '',
    imageUrl: '',
    linkUrl: '',
    status: 'paused',
    weekdays: [1],
    segmentIds: ['a'],
    targets: [TARGET],
    bannerCap: 3,
    audioCap: 1,
  };
  const values = buildFormValues(ad, NOW_MS);

  expect(values.endsAt).toBe('2027-01-19');
  expect(buildAdInput(values, ad)).toMatchObject(stored);
});

it.each([
  [' 1,000 ', 1000],
  ['', undefined],
])('reads the daily limit "%s" as %s', (dailyLimit, expected) => {
  const values = adFormSchema.parse(buildValues({ dailyLimit }));
  expect(buildAdInput(values, undefined).dailyLimit).toBe(expected);
});

it('accepts an ad that runs for one day', () => {
  expect(
    adFormSchema.safeParse(buildValues({ endsAt: '2027-01-12' })).success
  ).toBe(true);
});

it.each<Partial<AdFormValues>>([
  { title: '  ' },
  { offerText: 'a'.repeat(61) },
  { targets: [] },
  { endsAt: '2027-01-11' },
  { weekdays: [] },
  { timeWindow: { start: '07:00', end: '07:00' } },
  { dailyLimit: '0' },
  { dailyLimit: '2.5' },
  { dailyLimit: 'many' },
])('puts the error of %j on that field', overrides => {
  const { error } = adFormSchema.safeParse(buildValues(overrides));
  expect(error?.issues.flatMap(issue => issue.path)).toEqual(
    Object.keys(overrides)
  );
});
