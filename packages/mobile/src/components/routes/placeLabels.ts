// Chooses where each route's time label sits on a map of alternates.
import { findMinimum } from '../../helpers/collections';
import { getDistanceMi, type Point } from '../../helpers/geometry';
import { getPointAtOffset, type MeasuredLine } from '../../helpers/polyline';
import { offsetPoint } from '../../platform/mapCamera';

const SAMPLE_COUNT = 30;

/** Sizes in points, with a margin. */
const LABEL_SIZE = { width: 72, height: 32 };
const MARKER_SIZE = { width: 30, height: 30 };

interface Box {
  center: Point;
  width: number;
  height: number;
}

/** Returns evenly spaced points of `line`, starting with its middle. */
function sampleLine(line: MeasuredLine): Point[] {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    getPointAtOffset(line, line.lengthMi * ((0.5 + index / SAMPLE_COUNT) % 1))
  );
}

/** Returns the area, in square points, that two boxes share at `zoom`. */
function measureOverlap(first: Box, second: Box, zoom: number): number {
  const { center } = first;
  const unit = offsetPoint(center, zoom, 1, 1);
  const gapX = (second.center.lng - center.lng) / (unit.lng - center.lng);
  const gapY = (second.center.lat - center.lat) / (unit.lat - center.lat);
  return (
    Math.max(0, (first.width + second.width) / 2 - Math.abs(gapX)) *
    Math.max(0, (first.height + second.height) / 2 - Math.abs(gapY))
  );
}

/**
 * Returns the center of a label on each of `lines`. Of the points where it
 * covers the least of the markers and the earlier labels at `zoom`, it takes the
 * one farthest from the other lines.
 */
export function placeLabels(
  lines: readonly MeasuredLine[],
  markerPoints: readonly Point[],
  zoom: number
): Point[] {
  const obstacles = markerPoints.map(center => ({ center, ...MARKER_SIZE }));
  const samples = lines.map(sampleLine);
  return samples.flatMap(candidates => {
    const otherPoints = samples.filter(other => other !== candidates).flat();
    const overlaps = candidates.map(center =>
      obstacles.reduce(
        (sum, box) =>
          sum + measureOverlap({ center, ...LABEL_SIZE }, box, zoom),
        0
      )
    );
    const minOverlap = Math.min(...overlaps);
    const center = findMinimum(
      candidates.filter((_, index) => overlaps[index] === minOverlap),
      point =>
        -Math.min(...otherPoints.map(other => getDistanceMi(point, other)))
    );
    if (center) obstacles.push({ center, ...LABEL_SIZE });
    return center ?? [];
  });
}
