import { containsPoint, getBearingDeg } from '../helpers/geometry';
import { MAX_FIT_ZOOM } from './map';
import {
  getViewport,
  interpolateCamera,
  offsetPoint,
  resolveCamera,
} from './mapCamera';

const SIZE = { width: 390, height: 844 };
const CHANDLER = { lat: 33.301, lng: -111.859 };
const DOWNTOWN = { lat: 33.45, lng: -112.074 };
const SHEET_PADDING = { top: 60, right: 20, bottom: 500, left: 20 };

function fit(points: (typeof CHANDLER)[], padding = SHEET_PADDING) {
  return resolveCamera({ mode: 'fit', points, padding }, SIZE);
}

describe('a fit camera', () => {
  it('puts the lowest point at the top of a sheet', () => {
    const position = fit([CHANDLER, DOWNTOWN]);

    const sheetTopPt = SIZE.height / 2 - SHEET_PADDING.bottom;
    const sheetTop = offsetPoint(position, position.zoom, 0, sheetTopPt);
    expect(sheetTop.lat).toBeCloseTo(CHANDLER.lat, 6);
  });

  it('stops zooming in on a single point', () => {
    expect(fit([CHANDLER]).zoom).toBe(MAX_FIT_ZOOM);
  });

  it('shows the metro area when there are no points', () => {
    const { bounds } = getViewport(fit([]), SIZE);

    expect(containsPoint(bounds, DOWNTOWN)).toBe(true);
  });

  it('has a finite zoom when the padding exceeds the map', () => {
    const padding = { ...SHEET_PADDING, bottom: 2 * SIZE.height };

    expect(fit([CHANDLER, DOWNTOWN], padding).zoom).toBeGreaterThan(6);
  });
});

it('centers a follow camera ahead of the car', () => {
  const position = resolveCamera(
    { mode: 'follow', center: CHANDLER, zoom: 15, headingDeg: 250 },
    SIZE
  );

  expect(getBearingDeg(CHANDLER, position)).toBeCloseTo(250, 1);
});

it('turns the shorter way across north', () => {
  const from = { ...CHANDLER, zoom: 15, headingDeg: 350 };
  const to = { ...from, headingDeg: 30 };

  expect(interpolateCamera(from, to, 0.5).headingDeg).toBe(10);
});
