// Splits map lines into the strokes that draw them.

import type { MapLine } from './map';

/** How far a casing extends on each side of its line. */
const CASING_WIDTH = 1.5;

interface MapStroke {
  key: string;
  line: MapLine;
  color: string;
  width: number;
}

/** Returns strokes bottom first: per `zIndex`, the casings, then the lines. */
export function createStrokes(lines: MapLine[]): MapStroke[] {
  const casings = lines.flatMap(line =>
    line.casingColor === undefined
      ? []
      : {
          key: `casing:${line.id}`,
          line,
          color: line.casingColor,
          width: line.width + 2 * CASING_WIDTH,
        }
  );
  const fills = lines.map(line => ({
    key: `line:${line.id}`,
    line,
    color: line.color,
    width: line.width,
  }));
  return [...casings, ...fills].sort(
    (a, b) => (a.line.zIndex ?? 0) - (b.line.zIndex ?? 0)
  );
}

/**
 * Apple Maps has no z-index: it draws a new or changed line on top. These keys
 * change with every stroke beneath, so the strokes above are added again.
 */
export function withStackingKeys(strokes: MapStroke[]): MapStroke[] {
  let hash = 0;
  return strokes.map(stroke => {
    const { points } = stroke.line;
    const outline = [points.length, points[0], points.at(-1)];
    const signature = [stroke.key, stroke.color, stroke.width, outline];
    for (const character of JSON.stringify(signature)) {
      hash = (Math.imul(hash, 31) + character.charCodeAt(0)) | 0;
    }
    return { ...stroke, key: `${stroke.key}:${hash}` };
  });
}
