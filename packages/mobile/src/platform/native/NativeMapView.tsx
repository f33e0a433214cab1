// The map through react-native-maps: Apple Maps on iOS, Google Maps on Android.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import MapView, { Circle, type MapPressEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '..';
import {
  getViewport,
  interpolateCamera,
  type CameraPosition,
  type MapSize,
} from '../mapCamera';
import { MapContainer } from '../MapContainer';
import {
  FOLLOW_DURATION_MS,
  MOVE_DURATION_MS,
  useCameraMove,
} from '../useCameraMove';
import {
  fromCoordinate,
  fromRegion,
  toCamera,
  toCoordinate,
  toRegion,
} from './mapConversions';
import { NativeMapLines, NativeMapMarker } from './NativeMapOverlays';

/** iOS follows a press on a line or marker with a press on the map. */
const OVERLAY_PRESS_WINDOW_MS = 400;

/** The inset never covers more than this share of the map. */
const MAX_BOTTOM_INSET_SHARE = 0.8;

export function NativeMapView(props: MapViewProps) {
  // Google Maps reads its color scheme only when it is created.
  const key = Platform.OS === 'android' ? String(props.isDark) : undefined;
  return (
    <MapContainer
      {...props}
      renderMap={size => <NativeMap key={key} {...props} size={size} />}
    />
  );
}

function NativeMap(props: MapViewProps & { size: MapSize }) {
  const { camera, isInteractive = true, size } = props;
  const mapRef = useRef<MapView>(null);
  const overlayPressedAtMs = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const move = useCameraMove(camera, size);
  const shownPosition = useRef<CameraPosition>(move);

  // Keeps the provider's logo and legal link above a sheet.
  const bottomInset = Math.min(
    camera.mode === 'follow' ? 0 : (camera.padding?.bottom ?? 0),
    size.height * MAX_BOTTOM_INSET_SHARE
  );

  const showPosition = useEffectEvent((position: CameraPosition) => {
    shownPosition.current = position;
    mapRef.current?.setCamera(toCamera(position, size));
  });

  const animateToPosition = useEffectEvent((position: CameraPosition) => {
    shownPosition.current = position;
    const region = toRegion(position, size, bottomInset);
    mapRef.current?.animateToRegion(region, moveDurationMs);
    // iOS sends no region event for some moves made in code.
    props.onViewportChange?.(getViewport(position, size));
  });

  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (!move.isFollowing) {
      return animateToPosition(move);
    }
    // In the background, iOS runs animation frames as timers without a delay.
    if (AppState.currentState === 'background') {
      return showPosition(move);
    }
    // animateCamera eases in and out, and ignores its duration on iOS.
    const from = shownPosition.current;
    const startMs = Date.now();
    let frame = requestAnimationFrame(function drawFrame() {
      const fraction = Math.min(1, (Date.now() - startMs) / FOLLOW_DURATION_MS);
      showPosition(interpolateCamera(from, move, fraction));
      if (fraction < 1) {
        frame = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [isReady, move]);

  const handleOverlayPress = (onPress: () => void) => {
    overlayPressedAtMs.current = Date.now();
    onPress();
  };

  const handlePress = ({ nativeEvent }: MapPressEvent) => {
    if (Date.now() - overlayPressedAtMs.current > OVERLAY_PRESS_WINDOW_MS) {
      props.onPress?.(fromCoordinate(nativeEvent.coordinate));
    }
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialCamera={toCamera(move, size)}
      mapPadding={
        isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined
      }
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={props.isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Apple Maps ignores a camera's heading while rotation is disabled.
      rotateEnabled={move.isFollowing}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) =>
        props.onLongPress?.(fromCoordinate(nativeEvent.coordinate))
      }
      onPanDrag={props.onPan}
      onRegionChangeComplete={region =>
        move.isFollowing || props.onViewportChange?.(fromRegion(region, size))
      }
    >
      {props.circles?.map(circle => (
        <Circle
          key={circle.id}
          center={toCoordinate(circle.center)}
          radius={circle.radiusM}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={2}
        />
      ))}
      <NativeMapLines lines={props.lines} onPress={handleOverlayPress} />
      {props.markers?.map(marker => (
        <NativeMapMarker
          key={marker.id}
          marker={marker}
          onPress={handleOverlayPress}
        />
      ))}
    </MapView>
  );
}
