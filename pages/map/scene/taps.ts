/** Presses and long presses, by finger or mouse, and taps on what the scene draws. */
import type { Map as MapLibreMap } from 'maplibre-gl';

import { wrap180 } from '@/core/geo/angles';
import type { MapTap } from '@/core/map/scene';

type Pixel = [x: number, y: number];

const LONG_PRESS_MS = 500;
/** A press waits this long, in case it is half of a double tap. */
const DOUBLE_TAP_MS = 250;
const SLOP_PX = 10;
/** Tried in turn, so that the nearer of two lines is the one tapped. */
const LINE_REACHES_PX = [2, 10, 18];

/** Nothing for a press in space, which MapLibre would put on the horizon. */
function groundTap(
  map: MapLibreMap,
  type: 'press' | 'longPress',
  pixel: Pixel,
): MapTap | undefined {
  const place = map.unproject(pixel);
  const { x, y } = map.project(place);
  if (Math.hypot(x - pixel[0], y - pixel[1]) > 2) return undefined;
  return { type, point: { lat: place.lat, lon: wrap180(place.lng) } };
}

function routeTap(map: MapLibreMap, [x, y]: Pixel): MapTap | undefined {
  for (const reach of LINE_REACHES_PX) {
    const [topmost] = map.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      { layers: ['chosen-route-outline', 'other-routes-outline'] },
    );
    if (topmost) return { type: 'route', id: String(topmost.properties.id) };
  }
  return undefined;
}

function markerTap({ target }: Event): MapTap | undefined {
  const { type, id } = (target as Element).closest<HTMLElement>('[data-id]')?.dataset ?? {};
  return id !== undefined && (type === 'pin' || type === 'label') ? { type, id } : undefined;
}

export function listenForTaps(map: MapLibreMap, report: (tap: MapTap) => void): void {
  const surface = map.getCanvasContainer();
  const pixelOf = ({ clientX, clientY }: MouseEvent): Pixel => [clientX, clientY];
  let start: Pixel = [0, 0];
  /** Whether the pointer that is down has been used up, by a long press, a drag or a double tap. */
  let spent = false;
  let holding: number | undefined;
  let waiting: number | undefined;

  function spend() {
    spent = true;
    clearTimeout(holding);
  }

  surface.addEventListener('pointerdown', (event) => {
    const followsTap = waiting !== undefined;
    clearTimeout(waiting);
    waiting = undefined;
    spend();
    if (followsTap || !event.isPrimary || event.button !== 0 || event.ctrlKey) return;
    spent = false;
    start = pixelOf(event);
    holding = window.setTimeout(() => {
      spend();
      const tap = groundTap(map, 'longPress', start);
      if (tap) report(tap);
    }, LONG_PRESS_MS);
  });
  window.addEventListener('pointermove', ({ buttons, clientX, clientY }) => {
    if (buttons && Math.hypot(clientX - start[0], clientY - start[1]) > SLOP_PX) spend();
  });
  window.addEventListener('pointercancel', spend);
  window.addEventListener('pointerup', (event) => {
    clearTimeout(holding);
    if (spent || markerTap(event)) return;
    spent = true;
    const tap = routeTap(map, start) ?? groundTap(map, 'press', start);
    waiting = window.setTimeout(() => {
      waiting = undefined;
      if (tap) report(tap);
    }, DOUBLE_TAP_MS);
  });

  // Markers are buttons, so keys and screen readers click them too, with no pointer.
  surface.addEventListener('click', (event) => {
    const tap = markerTap(event);
    if (tap && (!spent || event.detail === 0)) report(tap);
  });
}
