import { DEFAULT_START_MS } from '../../dev/fakes';
import {
  buildFreeway,
  buildIncident,
  buildSpeeds,
} from '../../test/drive/testRoutes';
import { applySpeeds, createDriveRoute } from '../drive/driveRoute';
import { locateIncidents } from '../drive/incidentPasses';
import type { Incident, Route, SegmentSpeed } from '../drive/types';
import { MINUTE_MS } from '../helpers/time';
import { composeTrafficReport, type TrafficReportInput } from './trafficReport';

const freeway = buildFreeway(20);
const priceFreeway = { ...freeway.route, id: 'price', name: 'Price Freeway' };

interface Conditions extends Partial<TrafficReportInput> {
  route?: Partial<Route>;
  speeds?: SegmentSpeed[];
  incidents?: Incident[];
}

function composeTexts({
  route,
  speeds = buildSpeeds(freeway),
  incidents = [],
  ...input
}: Conditions) {
  return composeTrafficReport({
    driveRoute: {
      ...applySpeeds(createDriveRoute(freeway), speeds),
      route: { ...freeway.route, ...route },
      passes: locateIncidents(freeway, incidents),
    },
    alternates: [],
    displayName: '',
    nowMs: DEFAULT_START_MS,
    asOfMs: DEFAULT_START_MS,
    isOfficialDataDelayed: false,
    ...input,
  }).map(sentence => sentence.text);
}

describe('composeTrafficReport', () => {
  it('tells a rush hour in route order', () => {
    const actual = composeTexts({
      route: { estimateMin: 41, delayMin: 12, driversToday: 38 },
      speeds: buildSpeeds(
        freeway,
        { fromMi: 4, toMi: 6, mph: 14 },
        { fromMi: 15, toMi: 17, mph: 22 }
      ),
      incidents: [
        buildIncident(freeway, 9.1, { type: 'stalledVehicle' }),
        buildIncident(freeway, 6.1),
      ],
      alternates: [{ ...priceFreeway, estimateMin: 32 }],
    });
    expect(actual).toEqual([
      'Good morning. Your commute will take 41 minutes, 12 minutes longer than usual.',
      'A crash on I-10 West at Baseline Road has drivers down to 14 miles an hour.',
      'Farther on, watch for a stalled vehicle on I-10 West at Baseline Road.',
      'After that, I-10 West slows to 22 miles an hour for about 2 miles, starting at Baseline Road.',
      'Price Freeway would save you 9 minutes right now.',
      '38 drivers have shared your roads today.',
      "That's your traffic as of 7:00 AM.",
    ]);
  });

  it('keeps a quiet morning short', () => {
    expect(composeTexts({})).toEqual([
      'Good morning. Your commute will take 20 minutes, about the same as usual.',
      'No incidents are reported, and traffic is moving well.',
      "That's your traffic as of 7:00 AM.",
    ]);
  });

  it('does not pass off missing data as a clear road', () => {
    const actual = composeTexts({
      route: { liveShare: 0.2, delayMin: -6 },
      speeds: [],
    });
    expect(actual.join(' ')).not.toMatch(/less than usual|moving well/);
  });

  it.each([
    ['has little live data', { liveShare: 0.59 }],
    ['is closed', { isClosed: true }],
  ])('never recommends an alternate that %s', (_name, overrides) => {
    const actual = composeTexts({
      alternates: [{ ...priceFreeway, estimateMin: 10, ...overrides }],
    });
    expect(actual.join(' ')).not.toContain('Price Freeway');
  });

  it('keeps a closure and a crash when there is too much to tell', () => {
    const incidents = [
      ...[1, 2, 3, 4, 5].map(mile =>
        buildIncident(freeway, mile + 0.1, { type: 'police' })
      ),
      buildIncident(freeway, 12.1),
      buildIncident(freeway, 15.1, { isClosure: true }),
    ];
    expect(composeTexts({ incidents }).slice(4, 7)).toEqual([
      "Then there's a crash on I-10 West at Baseline Road.",
      'And finally, I-10 West is closed at Baseline Road.',
      'The map shows 2 more trouble spots.',
    ]);
  });

  it('leaves out city permit points', () => {
    const incidents = [
      buildIncident(freeway, 3.1, { type: 'roadwork', isSpoken: false }),
    ];
    expect(composeTexts({ incidents })).toEqual(composeTexts({}));
  });

  it('warns when the data is old', () => {
    expect(
      composeTexts({ asOfMs: DEFAULT_START_MS - 25 * MINUTE_MS }).at(-1)
    ).toBe('This was last updated 25 minutes ago, so things may have changed.');
  });
});
