import { buildRoute } from '../../test/fixtures';
import { movePoint } from './geometry';
import { findGroupingCandidate } from './routeEnds';
import { describeDelay, findBestRoute } from './routeRanking';

describe('findBestRoute', () => {
  const fastest = buildRoute({
    id: 'fastest',
    estimateMin: 30,
    incidentCount: 1,
  });

  test('gives a tie within 1 minute to fewer incidents', () => {
    expect(
      findBestRoute([fastest, buildRoute({ id: 'clear', estimateMin: 31 })])?.id
    ).toBe('clear');
  });

  test('takes the lowest estimate beyond the tie margin', () => {
    expect(findBestRoute([buildRoute({ estimateMin: 31.1 }), fastest])).toBe(
      fastest
    );
  });

  test('takes the lower estimate when incidents are equal', () => {
    expect(
      findBestRoute([
        buildRoute({ estimateMin: 30.5, incidentCount: 1 }),
        fastest,
      ])
    ).toBe(fastest);
  });

  test('never takes a closed route while another is open', () => {
    expect(
      findBestRoute([buildRoute({ estimateMin: 10, isClosed: true }), fastest])
    ).toBe(fastest);
  });

  test('takes a closed route when all are closed', () => {
    expect(
      findBestRoute([buildRoute({ id: 'closed', isClosed: true })])?.id
    ).toBe('closed');
  });
});

test.each([
  [-3, 'On time', 'success'],
  [4.4, '+4 min', 'success'],
  [5, '+5 min', 'warning'],
  [14.4, '+14 min', 'warning'],
  [15, '+15 min', 'danger'],
])(
  'a delay of %d minutes is shown as "%s" in the %s tone',
  (delayMin, label, tone) => {
    expect(describeDelay(delayMin)).toEqual({ label, tone });
  }
);

describe('findGroupingCandidate', () => {
  const saved = buildRoute({ id: 'saved' });

  test.each([
    [0.49, saved],
    [0.51, undefined],
  ])(
    'applies the half-mile rule to ends %d miles away',
    (distanceMi, expected) => {
      const waypoints = saved.waypoints.map(waypoint => ({
        ...waypoint,
        ...movePoint(waypoint, 90, distanceMi),
      }));
      expect(findGroupingCandidate(buildRoute({ waypoints }), [saved])).toBe(
        expected
      );
    }
  );

  test('does not offer the way back', () => {
    expect(
      findGroupingCandidate(
        buildRoute({ waypoints: [...saved.waypoints].reverse() }),
        [saved]
      )
    ).toBeUndefined();
  });
});
