/** Cuts shapes that were drawn on a sphere at the date line, for a flat map. */
import type { Position } from 'geojson';
import clamp from 'lodash/clamp';

import { wrap180 } from '@/core/geo/angles';

/** The same line with longitudes that run on past ±180 instead of jumping. */
function unwrap(line: readonly Position[]): [lon: number, lat: number][] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lon = 0, lat = 0]) => {
    previous = lon + 360 * Math.round((previous + wrap180(lon - previous) - lon) / 360);
    return [previous, lat];
  });
}

/** A ring as one ring for each side of the date line that it reaches. */
export function cutRing(ring: readonly Position[]): Position[][] {
  const line = unwrap(ring);
  const [first, last] = [line[0], line[line.length - 1]];
  if (!first || !last) return [];
  // A ring that ends a full turn from its start goes round a pole, and is closed through it.
  if (Math.abs(last[0] - first[0]) > 180) {
    const pole = Math.sign(first[1]) * 90;
    line.push([last[0], pole], [first[0], pole], first);
  }
  return [-360, 0, 360]
    .filter((shift) => line.some(([lon]) => Math.abs(lon + shift) < 180))
    .map((shift) =>
      line
        .map(([lon, lat]): [number, number] => [clamp(lon + shift, -180, 180), lat])
        .filter((_, index, points) => !runsAlongEdge(points, index)),
    );
}

function runsAlongEdge(points: readonly [number, number][], index: number): boolean {
  const lon = points[index]?.[0] ?? 0;
  return Math.abs(lon) === 180 && points[index - 1]?.[0] === lon && points[index + 1]?.[0] === lon;
}
