// A grey area for an Android build without a Google Maps key, where mounting
// the native map crashes the app.

import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '..';
import { darkColors, lightColors } from '../../theme/colors';
import { getViewport, type MapSize } from '../mapCamera';
import { MapContainer } from '../MapContainer';
import { useCameraMove } from '../useCameraMove';
import type { Spec } from './specs/NativeCoveyDevice';

export function selectMapView(
  device: Pick<Spec, 'canShowMap'>,
  NativeMapView: ComponentType<MapViewProps>
): ComponentType<MapViewProps> {
  return device.canShowMap() ? NativeMapView : BlankMapView;
}

function BlankMapView(props: MapViewProps) {
  return (
    <MapContainer
      {...props}
      renderMap={size => <BlankMap {...props} size={size} />}
    />
  );
}

/** Still reports its viewport, because lists show what is in view. */
function BlankMap(props: MapViewProps & { size: MapSize }) {
  const move = useCameraMove(props.camera, props.size);
  const reportViewport = useEffectEvent(() =>
    props.onViewportChange?.(getViewport(move, props.size))
  );
  useEffect(() => reportViewport(), [move]);

  const { mapBackground } = props.isDark ? darkColors : lightColors;
  return (
    <View
      testID="blank-map"
      style={[StyleSheet.absoluteFill, { backgroundColor: mapBackground }]}
    />
  );
}
