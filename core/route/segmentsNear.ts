/** Finds the parts of a line near a point without an index, and without visiting most of it. */
import { toRadians, wrap180 } from '@/core/geo/angles';
import { distanceM, type LatLon, METRES_PER_DEGREE } from '@/core/geo/point';

import { lastMarkAt, type Line } from './line';

/** A straight piece of the line, as seen from the point. Distances run along the line. */
export interface NearSegment {
  /** The stretch of it that is within reach. */
  fromM: number;
  toM: number;
  /** Where the perpendicular from the point meets it, or its extension. */
  footM: number;
  /** The length of that perpendicular. */
  sideM: number;
  /** Its direction, as a unit vector. */
  east: number;
  north: number;
}

/** The segments between `fromM` and `toM` that come within `radiusM` of `point`, in order. */
export function segmentsNear(
  { points, alongM }: Line,
  point: LatLon,
  radiusM: number,
  fromM = 0,
  toM = Infinity,
): NearSegment[] {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(toRadians(point.lat));
  const found: NearSegment[] = [];
  let index = lastMarkAt(alongM, fromM);
  for (;;) {
    const start = points[index];
    const end = points[index + 1];
    const startM = alongM[index] ?? Infinity;
    const endM = alongM[index + 1] ?? Infinity;
    if (!start || !end || startM > toM) return found;

    const eastM = wrap180(end.lon - start.lon) * metresPerLon;
    const northM = (end.lat - start.lat) * METRES_PER_DEGREE;
    const flatM = Math.sqrt(eastM * eastM + northM * northM);
    const east = flatM > 0 ? eastM / flatM : 0;
    const north = flatM > 0 ? northM / flatM : 1;
    const pointEastM = wrap180(point.lon - start.lon) * metresPerLon;
    const pointNorthM = (point.lat - start.lat) * METRES_PER_DEGREE;
    const footM = startM + pointEastM * east + pointNorthM * north;
    const sideM = Math.abs(pointEastM * north - pointNorthM * east);

    if (sideM <= radiusM) {
      const halfChordM = Math.sqrt(radiusM * radiusM - sideM * sideM);
      const nearFromM = Math.max(startM, fromM, footM - halfChordM);
      const nearToM = Math.min(endM, toM, footM + halfChordM);
      if (nearFromM <= nearToM) {
        found.push({ fromM: nearFromM, toM: nearToM, footM, sideM, east, north });
        index++;
        continue;
      }
    }
    // A line that is 5 km away needs at least 5 km of its length to come back.
    const backAtM = endM + distanceM(point, end) - radiusM;
    index = Math.max(index + 1, lastMarkAt(alongM, backAtM));
  }
}
