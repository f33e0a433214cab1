// The box around a map implementation: measures it and pins the followed car.

import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { FOLLOW_ANCHOR_Y, type MapViewProps } from './map';
import type { MapSize } from './mapCamera';

const FOLLOW_MARKER_BOX_SIZE = 200;

interface MapContainerProps extends MapViewProps {
  renderMap: (size: MapSize) => ReactNode;
}

export function MapContainer(props: MapContainerProps) {
  const [size, setSize] = useState<MapSize | null>(null);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  };

  return (
    <View
      testID="map"
      accessibilityLabel={props.accessibilityLabel}
      style={[styles.container, props.style ?? StyleSheet.absoluteFill]}
      onLayout={handleLayout}
    >
      {size && props.renderMap(size)}
      {props.camera.mode === 'follow' && (
        <View style={styles.followMarker}>{props.followMarker}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  followMarker: {
    position: 'absolute',
    top: `${FOLLOW_ANCHOR_Y * 100}%`,
    left: 0,
    right: 0,
    height: FOLLOW_MARKER_BOX_SIZE,
    marginTop: -FOLLOW_MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
