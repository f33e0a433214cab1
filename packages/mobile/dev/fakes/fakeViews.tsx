// Fakes of the native views, built from core components so that Jest can
// render them.

import { useMemo } from 'react';
import { Pressable, TextInput, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import type {
  GradientProps,
  MapViewProps,
  SafeAreaProviderProps,
  TimePickerProps,
} from '../../src/platform';

const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_PHONE_HEIGHT = 700;

export function FakeSafeAreaProvider({ children }: SafeAreaProviderProps) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets =
    height < MIN_NOTCHED_PHONE_HEIGHT
      ? SMALL_PHONE_INSETS
      : NOTCHED_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

/**
 * Renders the markers only. Read the rest with
 * `screen.UNSAFE_getByType(FakeMapView).props`, and press the map with
 * `fireEvent(screen.getByTestId('map'), 'press', point)`.
 */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" accessibilityLabel={props.accessibilityLabel}>
      {props.markers?.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole={marker.onPress ? 'button' : 'image'}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
      {props.followMarker}
    </View>
  );
}

export function FakeGradient({ style, children }: GradientProps) {
  return <View style={style}>{children}</View>;
}

/** Stands in for both pickers; set a value with `fireEvent.changeText`. */
export function FakePicker(props: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      value={props.value}
      onChangeText={props.onChange}
    />
  );
}

export function FakeStatusBar() {
  return null;
}
