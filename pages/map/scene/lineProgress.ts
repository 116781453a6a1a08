/** Between a route's line and MapLibre's way of measuring along it. */
import { wrap180 } from '@/core/geo/angles';
import type { LatLon } from '@/core/geo/point';
import { mercatorX, mercatorY } from '@/core/map/mercator';
import { lastMarkAt, measureLine } from '@/core/route/line';

type Position = [lon: number, lat: number];

/** Longitudes run on past ±180, or a line over the date line would go the long way round. */
export function positionsOf(points: readonly LatLon[]): Position[] {
  let previous = points[0]?.lon ?? 0;
  return points.map(({ lat, lon }) => [(previous += wrap180(lon - previous)), lat]);
}

/** From metres travelled to `line-progress`, a share of the line's length on the flat map. */
export function progressAlong(points: readonly LatLon[]): (travelledM: number) => number {
  const { alongM } = measureLine(points);
  let length = 0;
  const alongMap = positionsOf(points).map(([lon, lat], index, positions) => {
    const [fromLon, fromLat] = positions[index - 1] ?? [lon, lat];
    length += Math.hypot(mercatorX(lon) - mercatorX(fromLon), mercatorY(lat) - mercatorY(fromLat));
    return length;
  });

  return (travelledM) => {
    const index = lastMarkAt(alongM, travelledM);
    const [from = 0, to] = alongMap.slice(index, index + 2);
    const [fromM = 0, toM = 0] = alongM.subarray(index, index + 2);
    if (to === undefined) return 1;
    return (from + ((to - from) * (travelledM - fromM)) / (toM - fromM)) / length;
  };
}
