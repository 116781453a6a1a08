/** A route's line, measured once, so that any place on it is one number: metres from the start. */
import clamp from 'lodash/clamp';

import { bearingDeg, blendPoints, distanceM, type LatLon } from '@/core/geo/point';
import { decodePolyline } from '@/core/geo/polyline';
import type { Route } from '@/core/model/route';

export interface Line {
  points: readonly LatLon[];
  /** Metres from the start to each point. */
  alongM: Float64Array;
  lengthM: number;
}

export function measureLine(points: readonly LatLon[]): Line {
  const alongM = new Float64Array(points.length);
  let lengthM = 0;
  points.forEach((point, index) => {
    lengthM += distanceM(points[index - 1] ?? point, point);
    alongM[index] = lengthM;
  });
  return { points, alongM, lengthM };
}

const measuredLines = new WeakMap<Route, Line>();

/** Decoded and measured on first use, and kept for as long as the route is. */
export function lineOf(route: Route): Line {
  const line = measuredLines.get(route) ?? measureLine(decodePolyline(route.polyline));
  measuredLines.set(route, line);
  return line;
}

/** The index of the last of the rising `marksM` that is at or before `atM`; 0 if none is. */
export function lastMarkAt(marksM: Float64Array, atM: number): number {
  let low = 0;
  let high = marksM.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if ((marksM[middle] ?? Infinity) <= atM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Distances beyond either end give that end. */
export function pointAt({ points, alongM }: Line, atM: number): LatLon {
  const index = lastMarkAt(alongM, atM);
  const from = points[index];
  const to = points[index + 1];
  if (!from) throw new RangeError('A line needs at least one point.');
  const fromM = alongM[index] ?? 0;
  if (!to || atM <= fromM) return from;
  return blendPoints(from, to, (atM - fromM) / ((alongM[index + 1] ?? Infinity) - fromM));
}

/** The line's direction over a stretch, which smooths out its small kinks. */
export function bearingAt(line: Line, atM: number, behindM = 2, aheadM = 8): number {
  const centreM = clamp(atM, 0, line.lengthM);
  return bearingDeg(pointAt(line, centreM - behindM), pointAt(line, centreM + aheadM));
}

/** The points between two distances, both ends included, so there are always two or more. */
export function sliceLine(line: Line, fromM: number, toM: number): LatLon[] {
  const last = lastMarkAt(line.alongM, toM);
  const endsOnPoint = (line.alongM[last] ?? 0) >= Math.min(toM, line.lengthM);
  const between = line.points.slice(
    lastMarkAt(line.alongM, fromM) + 1,
    endsOnPoint ? last : last + 1,
  );
  return [pointAt(line, fromM), ...between, pointAt(line, toM)];
}

/** Where a step's maneuver is. Past the last step, that is the route's end. */
export function stepStartM(route: Route, stepIndex: number): number {
  const { alongM, lengthM } = lineOf(route);
  const step = route.steps[stepIndex];
  return (step && alongM[step.pointIndex]) ?? lengthM;
}
