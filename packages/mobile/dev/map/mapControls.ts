// Lets the Playwright tests operate and read the map on screen.

import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapViewProps } from '../../src/platform';
import { Emitter } from '../../src/platform/Emitter';

/** Every mounted map, oldest first, with a getter for its current props. */
export const mountedMaps = new Map<MapLibreMap, () => MapViewProps>();

export const pauseChanges = new Emitter<void>();
let pauseCount = 0;

export function isPaused(): boolean {
  return pauseCount > 0;
}

/** Draws no map during `action`, since a software-rendered frame is slow. */
export async function pauseWhile(action: () => Promise<void>): Promise<void> {
  pauseCount++;
  pauseChanges.emit();
  try {
    await action();
  } finally {
    pauseCount--;
    pauseChanges.emit();
  }
}

function listVisibleMaps(): MapLibreMap[] {
  return [...mountedMaps.keys()].filter(map =>
    map.getContainer().checkVisibility()
  );
}

/** Returns the props of the newest visible map. */
export function getProps(): MapViewProps | undefined {
  const map = listVisibleMaps().at(-1);
  return map && mountedMaps.get(map)?.();
}

/** Whether every visible map has drawn all of its tiles and lines. */
export function isIdle(): boolean {
  const containers = [...document.querySelectorAll('[data-testid=map]')];
  const maps = listVisibleMaps();
  return (
    maps.length === containers.filter(node => node.checkVisibility()).length &&
    maps.every(map => map.loaded() && map.areTilesLoaded())
  );
}

/** Returns the text of the base map's labels that are on screen. */
export function listLabels(): string[] {
  const features = listVisibleMaps().at(-1)?.queryRenderedFeatures() ?? [];
  return features
    .filter(({ layer }) => layer.type === 'symbol')
    .map(({ properties }) => String(properties.name));
}
