// The map fake: MapLibre over tiles that the dev server cuts from the loaded
// road network.

import 'maplibre-gl/dist/maplibre-gl.css';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import type { MapViewProps } from '../../src/platform';
import type { MapSize } from '../../src/platform/mapCamera';
import { MapContainer } from '../../src/platform/MapContainer';
import { useCameraMove } from '../../src/platform/useCameraMove';
import { BrowserMarker } from './BrowserMarker';
import { createMap, moveCamera } from './createMap';
import { isPaused, mountedMaps, pauseChanges } from './mapControls';
import { listenToMap } from './mapEvents';
import { createMapStyle, PALETTES } from './mapStyle';
import { createOverlayFeatures, OVERLAY_SOURCE } from './overlay';

export function BrowserMapView(props: MapViewProps) {
  return (
    <MapContainer
      {...props}
      renderMap={size => <MapCanvas {...props} size={size} />}
    />
  );
}

function MapCanvas(props: MapViewProps & { size: MapSize }) {
  const { isDark, lines, circles, markers, isInteractive = true } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const move = useCameraMove(props.camera, props.size);
  const activeMap = useSyncExternalStore(pauseChanges.subscribe, () =>
    isPaused() ? null : map
  );
  const getProps = useEffectEvent(() => props);
  const getMove = useEffectEvent(() => move);

  useEffect(() => {
    const newMap = createMap(containerRef.current!, getMove(), getProps());
    listenToMap(newMap, () => getProps());
    mountedMaps.set(newMap, () => getProps());
    newMap.once('style.load', () => setMap(newMap));
    return () => {
      mountedMaps.delete(newMap);
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(createMapStyle(isDark), { validate: false });
  }, [map, isDark]);

  // A new style empties the overlay, hence `isDark`.
  useEffect(() => {
    void activeMap
      ?.getSource<GeoJSONSource>(OVERLAY_SOURCE)
      ?.setData(createOverlayFeatures(lines, circles));
  }, [activeMap, isDark, lines, circles]);

  useEffect(() => {
    if (activeMap) {
      moveCamera(activeMap, move);
    }
  }, [activeMap, move]);

  return (
    <div
      ref={containerRef}
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: 0,
        background: PALETTES[isDark ? 'dark' : 'light'].land,
        pointerEvents: isInteractive || props.onPress ? 'auto' : 'none',
      }}
    >
      {map &&
        markers?.map(marker => (
          <BrowserMarker key={marker.id} map={map} marker={marker} />
        ))}
    </div>
  );
}
