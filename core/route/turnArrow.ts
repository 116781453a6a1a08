/** The arrow drawn on the map over a step's turn. */
import { bearingDeg, type LatLon, movePoint } from '@/core/geo/point';
import type { Route } from '@/core/model/route';

import { lineOf, sliceLine, stepStartM } from './line';
import { exitsRoundabout } from './steps';

/** Close enough for a turn's arrow to be about a thumb long. */
export const TURN_ZOOM = 18;

const ARM_M = 25;
const BARB_M = 7;
const BARB_DEG = 145;
/** Longer than this, a roundabout's arrow would run off the screen. */
const MAX_ROUNDABOUT_M = 120;

/** The shaft, from tail to tip. Empty on arrival, where there is no way on to point along. */
export function turnArrow(route: Route, stepIndex: number): LatLon[] {
  const line = lineOf(route);
  const turnM = stepStartM(route, stepIndex);
  if (route.steps[stepIndex]?.maneuver === 'arrive' || turnM >= line.lengthM) return [];

  const nextM = stepStartM(route, stepIndex + 1);
  const leadsToExit = exitsRoundabout(route, stepIndex + 1) && nextM - turnM < MAX_ROUNDABOUT_M;
  return sliceLine(line, turnM - ARM_M, (leadsToExit ? nextM : turnM) + ARM_M);
}

/** The head for a shaft, as barb, tip and barb: for maps that can only draw lines. */
export function arrowHead(shaft: readonly LatLon[]): LatLon[] {
  const [before, tip] = shaft.slice(-2);
  if (!before || !tip) return [];
  const directionDeg = bearingDeg(before, tip);
  return [
    movePoint(tip, directionDeg - BARB_DEG, BARB_M),
    tip,
    movePoint(tip, directionDeg + BARB_DEG, BARB_M),
  ];
}
