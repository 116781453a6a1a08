import Flatbush from 'flatbush';

import type { Bounds } from '@/core/geo/bounds';
import type { LatLon } from '@/core/geo/point';

interface BoxIndex<Box> {
  /** The boxes that may hold the point, in the order given. */
  at(point: LatLon): Box[];
  /** The nearest boxes, measured in degrees. */
  near(point: LatLon, count: number): Box[];
}

/** Keeps an import's time in step with its size, where scanning a list would square it. */
export function indexBoxes<Box extends { bounds: Bounds }>(boxes: readonly Box[]): BoxIndex<Box> {
  if (boxes.length === 0) return { at: () => [], near: () => [] };
  const index = new Flatbush(boxes.length);
  for (const { west, south, east, north } of boxes.map(({ bounds }) => bounds)) {
    // A box across the date line is listed at every longitude.
    if (west > east) index.add(-180, south, 180, north);
    else index.add(west, south, east, north);
  }
  index.finish();
  const boxesAt = (places: number[]) => places.flatMap((place) => boxes[place] ?? []);
  return {
    at: ({ lat, lon }) => boxesAt(index.search(lon, lat, lon, lat).sort((a, b) => a - b)),
    near: ({ lat, lon }, count) => boxesAt(index.neighbors(lon, lat, count)),
  };
}
