import { TestDrive } from '../../../../test/drive/TestDrive';
import { buildFreeway } from '../../../../test/drive/testRoutes';
import { buildIncident, buildRoute } from '../../../../test/fixtures';
import { summarizeTrip } from '../../../drive/tripSummary';
import {
  describeReportEffect,
  describeRouteChoice,
  describeTripTime,
} from './tripWording';

/** The route's usual time is 10 minutes. */
function summarizeDrive(offsetMi: number, mph: number, alternateMin = 20) {
  const drive = new TestDrive(buildFreeway(10));
  const alternate = buildRoute({
    name: 'Price Freeway',
    estimateMin: alternateMin,
  });
  drive.state = {
    ...drive.state,
    departureEstimates: [drive.state.active.route, alternate],
  };
  drive.driveTo(offsetMi, { mph });
  return summarizeTrip(drive.state);
}

describe('Trip summary wording', () => {
  it.each([
    [10, 75, '8 min, 2 under usual'],
    [10, 60, '10 min, as usual'],
    [10, 40, '15 min, 5 over usual'],
    [8, 60, '8 min on the road'],
  ])('calls %d of 10 miles at %d mph "%s"', (offsetMi, mph, expected) => {
    expect(describeTripTime(summarizeDrive(offsetMi, mph))).toBe(expected);
  });

  it.each([
    [20, 'You picked the right route'],
    [11, 'Either route would have done'],
    [7, 'Another route looked faster'],
  ])(
    'against an alternate of %d minutes says "%s"',
    (alternateMin, expected) => {
      expect(
        describeRouteChoice(summarizeDrive(10, 60, alternateMin))?.title
      ).toBe(expected);
    }
  );

  it('does not compare part of a route with a whole alternate', () => {
    expect(describeRouteChoice(summarizeDrive(5, 60))).toBeNull();
  });

  it('counts the drivers that a report warned', () => {
    const incident = buildIncident({ type: 'debris', confirms: 3 });
    expect(describeReportEffect({ incident, warnedCount: 14 })).toEqual({
      title: 'Your report warned 14 drivers',
      subtitle: 'Debris on I-10 West · 3 confirmed it',
    });
  });
});
