// The declarative map. Zoom levels use 256 pt tiles, as Google Maps does: 10
// shows the metro area, 13 a few miles and 16 a few blocks.

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LatLng } from './types';

/** How far down the map the followed position sits, as a share of its height. */
export const FOLLOW_ANCHOR_Y = 0.7;

/** The closest zoom that a `fit` camera uses. */
export const MAX_FIT_ZOOM = 16;

/**
 * Each line is a native view, and two with a casing. Join neighbors of one
 * color and stay at a few hundred lines.
 */
export interface MapLine {
  id: string;
  points: LatLng[];
  color: string;
  width: number;
  /** Draws an outline, beneath all lines of the same `zIndex`. */
  casingColor?: string;
  /** Higher values draw on top; 0 by default. Ties keep the array order. */
  zIndex?: number;
  onPress?: () => void;
}

export interface MapMarker {
  id: string;
  point: LatLng;
  /** A static view with its own size. Android draws it as a bitmap. */
  content: ReactNode;
  /** The part of `content` that sits on `point`; `center` by default. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export interface MapCircle {
  id: string;
  center: LatLng;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

/** Space covered by other views, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * The map moves when the camera's values change, not on every render, so the
 * user can pan in between. Change `revision` to move to the same values again.
 */
export type MapCamera = { revision?: number } & (
  | { mode: 'fit'; points: LatLng[]; padding: MapPadding }
  | { mode: 'center'; center: LatLng; zoom: number; padding?: MapPadding }
  /** Turns to the heading and glides for one second, the interval of fixes. */
  | { mode: 'follow'; center: LatLng; zoom: number; headingDeg: number }
);

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapViewport {
  bounds: MapBounds;
  center: LatLng;
  zoom: number;
}

export interface MapViewProps {
  camera: MapCamera;
  isDark: boolean;
  lines?: MapLine[];
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** The car. A `follow` camera keeps it upright at `FOLLOW_ANCHOR_Y`. */
  followMarker?: ReactNode;
  /** Whether the user can pan and zoom; true by default. */
  isInteractive?: boolean;
  accessibilityLabel?: string;
  /** Without a style the map is positioned to fill its parent. */
  style?: StyleProp<ViewStyle>;
  /** Not called for a press on a marker or line that has its own `onPress`. */
  onPress?: (point: LatLng) => void;
  onLongPress?: (point: LatLng) => void;
  /** Called when the user starts to drag the map. */
  onPan?: () => void;
  /** Called after the first layout and whenever the map comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
}
