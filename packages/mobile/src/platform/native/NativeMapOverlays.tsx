// The lines and markers of the native map.

import { useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import type { MapLine, MapMarker } from '..';
import { createStrokes, withStackingKeys } from '../mapStrokes';
import { toCoordinate } from './mapConversions';

interface OverlayProps {
  /** Receives the pressed overlay's own handler. */
  onPress: (handler: () => void) => void;
}

export function NativeMapLines(props: OverlayProps & { lines?: MapLine[] }) {
  const { lines, onPress } = props;
  const strokes = useMemo(() => {
    const strokes = createStrokes(lines ?? []);
    return (Platform.OS === 'ios' ? withStackingKeys(strokes) : strokes).map(
      stroke => ({
        ...stroke,
        coordinates: stroke.line.points.map(toCoordinate),
      })
    );
  }, [lines]);

  return strokes.map(({ key, line, color, width, coordinates }, index) => (
    <Polyline
      key={key}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={index}
      tappable={line.onPress !== undefined}
      onPress={() => line.onPress && onPress(line.onPress)}
    />
  ));
}

export function NativeMapMarker(props: OverlayProps & { marker: MapMarker }) {
  const { marker, onPress } = props;
  const [height, setHeight] = useState(0);
  const isBottomAnchored = marker.anchor === 'bottom';
  return (
    <Marker
      coordinate={toCoordinate(marker.point)}
      // Google Maps reads `anchor` and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -height / 2 : 0 }}
      zIndex={marker.zIndex}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress && onPress(marker.onPress)}
    >
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
