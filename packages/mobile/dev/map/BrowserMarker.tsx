// Renders a marker's React content into a MapLibre marker.

import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../src/platform';

interface BrowserMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export function BrowserMarker({ map, marker }: BrowserMarkerProps) {
  const { anchor, onPress, point, zIndex = 0 } = marker;
  const mapMarker = useMemo(() => {
    const element = document.createElement('div');
    // Otherwise MapLibre makes the element a button named "Map marker".
    element.setAttribute('role', 'none');
    element.setAttribute('aria-label', '');
    element.style.zIndex = String(zIndex);
    return new Marker({ element, anchor }).setLngLat([0, 0]);
  }, [anchor, zIndex]);

  useEffect(() => {
    mapMarker.addTo(map);
    return () => void mapMarker.remove();
  }, [map, mapMarker]);

  useEffect(() => {
    mapMarker.setLngLat([point.lng, point.lat]);
  }, [mapMarker, point.lat, point.lng]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      data-pressable-marker={onPress && true}
      style={{ display: 'flex', cursor: onPress && 'pointer' }}
      onClick={onPress}
    >
      {marker.content}
    </div>,
    mapMarker.getElement()
  );
}
