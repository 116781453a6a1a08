/** Pins and labels. As elements they have names, take the focus and need no trip to a worker. */
import { Marker, type Map as MapLibreMap, type MarkerOptions } from 'maplibre-gl';

import type { MapLabel, MapPin, MapScene } from '@/core/map/scene';

import { labelElement, pinElement } from './markerArt';

export const createMarker = (element: HTMLElement, options?: MarkerOptions): Marker =>
  new Marker({ element, opacityWhenCovered: 0, subpixelPositioning: true, ...options });

/** Returns a function that shows a list, keeping the markers of items that have not changed. */
function markerList<Item extends MapPin | MapLabel>(
  map: MapLibreMap,
  type: 'pin' | 'label',
  create: (item: Item) => Marker,
) {
  let shown = new Map<string, Marker>();
  return (items: readonly Item[]) => {
    const next = new Map<string, Marker>();
    for (const item of items) {
      const key = JSON.stringify(item);
      const marker = next.get(key) ?? shown.get(key) ?? create(item).setLngLat(item).addTo(map);
      Object.assign(marker.getElement().dataset, { type, id: item.id });
      next.set(key, marker);
    }
    shown.forEach((marker, key) => next.has(key) || marker.remove());
    shown = next;
  };
}

export function createMarkers(map: MapLibreMap): (parts: Partial<MapScene>) => void {
  const showPins = markerList<MapPin>(map, 'pin', (pin) =>
    createMarker(pinElement(pin), pin.shape === 'pin' ? { anchor: 'bottom', offset: [0, 2] } : {}),
  );
  const showLabels = markerList<MapLabel>(map, 'label', (label) =>
    createMarker(labelElement(label), { anchor: 'bottom', offset: [0, 2] }),
  );
  return ({ pins, labels }) => {
    if (pins) showPins(pins);
    if (labels) showLabels(labels);
  };
}
