// The lines of the Drive map: the road behind, the road ahead and a suggestion.
import { buildTrafficLines } from '../../../components';
import { listTrafficRuns } from '../../../drive/driveRoute';
import type { DriveRoute, DriveState } from '../../../drive/types';
import type { Point } from '../../../helpers/geometry';
import { measureLine, sliceLine } from '../../../helpers/polyline';
import type { MapLine } from '../../../platform';
import type { Colors } from '../../../theme';
import { driveColors } from '../../../theme/driveColors';

const ROUTE_WIDTH = 10;
const SUGGESTION_WIDTH = 7;

export function buildDriveLines(
  route: DriveRoute,
  drivenMi: number,
  suggestedPoints: Point[] | undefined,
  colors: Colors
): MapLine[] {
  const { line } = route;
  const lineAhead = measureLine(sliceLine(line, drivenMi, line.lengthMi));
  const lines: MapLine[] = [
    {
      id: 'driven',
      points: sliceLine(line, 0, drivenMi),
      color: driveColors.drivenRoute,
      width: ROUTE_WIDTH,
    },
    ...buildTrafficLines(lineAhead, listTrafficRuns(route, drivenMi), colors, {
      width: ROUTE_WIDTH,
      casingColor: driveColors.routeCasing,
      zIndex: 2,
    }),
  ];
  if (!suggestedPoints) return lines;
  return [
    ...lines,
    {
      id: 'suggestion',
      points: suggestedPoints,
      color: colors.action,
      casingColor: colors.routeCasing,
      width: SUGGESTION_WIDTH,
      zIndex: 1,
    },
  ];
}

/** Returns the advised alternate from its divergence point on. */
export function listAdvisedPoints({ advice, alternates }: DriveState) {
  const alternate = alternates.find(
    ({ route }) => route.id === advice?.alternateId
  );
  if (!advice || !alternate) return undefined;
  return sliceLine(
    alternate.line,
    advice.alternateOffsetMi,
    alternate.line.lengthMi
  );
}
