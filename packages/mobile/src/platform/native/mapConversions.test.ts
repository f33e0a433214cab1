import { fromRegion, toRegion } from './mapConversions';

const SIZE = { width: 390, height: 844 };
const POSITION = { lat: 33.45, lng: -112.074, zoom: 12.5, headingDeg: 0 };

it('recovers the zoom from a region', () => {
  const viewport = fromRegion(toRegion(POSITION, SIZE, 0), SIZE);

  expect(viewport.zoom).toBeCloseTo(POSITION.zoom);
});

it('leaves the area under a bottom inset out of the region', () => {
  const region = toRegion(POSITION, SIZE, SIZE.height / 2);

  expect(fromRegion(region, SIZE).bounds.south).toBeCloseTo(POSITION.lat, 4);
});
