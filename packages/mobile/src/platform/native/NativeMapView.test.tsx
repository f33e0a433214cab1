import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { MapCamera, MapViewProps } from '..';
import { FOLLOW_DURATION_MS } from '../useCameraMove';
import { NativeMapView } from './NativeMapView';

const mockCommands = { animateToRegion: jest.fn(), setCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockCommands);
    return <View testID="native-map" {...props} />;
  }
  const Polyline = (props: object) => <View testID="polyline" {...props} />;
  return { __esModule: true, default: MapView, Polyline };
});

const CENTER = { lat: 33.45, lng: -112.074 };
const CAMERA: MapCamera = { mode: 'center', center: CENTER, zoom: 12 };
const PRESS_EVENT = {
  nativeEvent: { coordinate: { latitude: CENTER.lat, longitude: CENTER.lng } },
};

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<NativeMapView camera={CAMERA} isDark={false} {...props} />);
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  jest.clearAllMocks();
}

function setCamera(camera: MapCamera) {
  screen.rerender(<NativeMapView camera={camera} isDark={false} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

it('stays where the user panned when an equal camera is rendered', () => {
  renderMap();

  setCamera({ ...CAMERA });

  expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
});

it('moves back when the revision changes', () => {
  renderMap();

  setCamera({ ...CAMERA, revision: 1 });

  expect(mockCommands.animateToRegion).toHaveBeenCalledTimes(1);
});

it('turns gradually to the heading of a follow camera', () => {
  renderMap();

  setCamera({ mode: 'follow', center: CENTER, zoom: 12, headingDeg: 80 });
  jest.advanceTimersByTime(FOLLOW_DURATION_MS / 2);

  expect(mockCommands.setCamera.mock.lastCall[0].heading).toBeCloseTo(40, -1);
});

it('follows without animation frames in the background', () => {
  renderMap();
  AppState.currentState = 'background';

  setCamera({ mode: 'follow', center: CENTER, zoom: 12, headingDeg: 80 });
  jest.advanceTimersByTime(FOLLOW_DURATION_MS);

  expect(mockCommands.setCamera).toHaveBeenCalledTimes(1);
});

it('reports a press on the map with its position', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent.press(screen.getByTestId('native-map'), PRESS_EVENT);

  expect(onPress).toHaveBeenCalledWith(CENTER);
});

it('does not report a press on a line as a press on the map', () => {
  const onPress = jest.fn();
  const line = { id: 'route', points: [], color: 'green', width: 5 };
  const onLinePress = jest.fn();
  renderMap({ onPress, lines: [{ ...line, onPress: onLinePress }] });

  fireEvent.press(screen.getByTestId('polyline'));
  fireEvent.press(screen.getByTestId('native-map'), PRESS_EVENT);

  expect(onLinePress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});
