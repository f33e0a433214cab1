// Converts between the app's map types and those of react-native-maps.

import type { Camera, LatLng as Coordinate, Region } from 'react-native-maps';
import type { LatLng, MapViewport } from '..';
import {
  getViewport,
  offsetPoint,
  TILE_SIZE,
  type CameraPosition,
  type MapSize,
} from '../mapCamera';

const EQUATOR_LENGTH_M = 40_075_017;

/** Half of MapKit's vertical field of view of 30 degrees. */
const HALF_FIELD_OF_VIEW_RAD = Math.PI / 12;

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

/** Google Maps reads the zoom and Apple Maps the altitude. */
export function toCamera(position: CameraPosition, size: MapSize): Camera {
  const parallelLengthM =
    EQUATOR_LENGTH_M * Math.cos((position.lat * Math.PI) / 180);
  const metersPerPoint = parallelLengthM / (TILE_SIZE * 2 ** position.zoom);
  const halfHeightM = (metersPerPoint * size.height) / 2;
  return {
    center: toCoordinate(position),
    heading: position.headingDeg,
    pitch: 0,
    zoom: position.zoom,
    altitude: halfHeightM / Math.tan(HALF_FIELD_OF_VIEW_RAD),
  };
}

/** Returns the region of the part of the map above `bottomInset`. */
export function toRegion(
  position: CameraPosition,
  { width, height }: MapSize,
  bottomInset: number
): Region {
  const center = offsetPoint(position, position.zoom, 0, -bottomInset / 2);
  const { bounds } = getViewport(
    { ...position, ...center },
    { width, height: height - bottomInset }
  );
  return {
    ...toCoordinate(center),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function fromRegion(region: Region, { width }: MapSize): MapViewport {
  const { latitude, latitudeDelta, longitude, longitudeDelta } = region;
  return {
    bounds: {
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    },
    center: fromCoordinate(region),
    zoom: Math.log2((360 * width) / (longitudeDelta * TILE_SIZE)),
  };
}
