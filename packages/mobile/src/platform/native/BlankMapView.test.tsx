import { fireEvent, render, screen } from '@testing-library/react-native';
import type { MapViewProps } from '..';
import { selectMapView } from './BlankMapView';

const CENTER = { lat: 33.45, lng: -112.074 };

function renderMap(canShowMap: boolean, props: Partial<MapViewProps> = {}) {
  const NativeMapView = jest.fn(() => null);
  const MapView = selectMapView(
    { canShowMap: () => canShowMap },
    NativeMapView
  );
  render(
    <MapView
      camera={{ mode: 'center', center: CENTER, zoom: 10 }}
      isDark={false}
      {...props}
    />
  );
  return NativeMapView;
}

function layOutMap() {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

it('shows a grey area and mounts no native map without a Maps key', () => {
  const NativeMapView = renderMap(false);
  layOutMap();

  expect(screen.getByTestId('blank-map')).toBeOnTheScreen();
  expect(NativeMapView).not.toHaveBeenCalled();
});

it('reports a viewport for the lists without a Maps key', () => {
  const onViewportChange = jest.fn();
  renderMap(false, { onViewportChange });
  layOutMap();

  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({ zoom: 10 })
  );
});

it('mounts the native map with a Maps key', () => {
  expect(renderMap(true)).toHaveBeenCalled();
});
