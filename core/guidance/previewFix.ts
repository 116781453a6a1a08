/** The positions that Preview plays: a traveller who keeps to each step's own time. */
import clamp from 'lodash/clamp';

import type { Fix } from '@/core/model/fix';
import type { Route } from '@/core/model/route';
import { bearingAt, lineOf, pointAt, stepStartM } from '@/core/route/line';

/** A step's time can include a long wait, at lights or for a ferry, which is no fun to watch. */
const SLOWEST_MPS = 1;
const FASTEST_MPS = 40;

function positionAfter(route: Route, elapsedS: number): { alongM: number; speedMps: number } {
  let leftS = elapsedS;
  for (const [index, { durationS }] of route.steps.entries()) {
    const fromM = stepStartM(route, index);
    const lengthM = stepStartM(route, index + 1) - fromM;
    if (lengthM === 0) continue;
    const speedMps = clamp(lengthM / durationS, SLOWEST_MPS, FASTEST_MPS);
    if (leftS < lengthM / speedMps) return { alongM: fromM + leftS * speedMps, speedMps };
    leftS -= lengthM / speedMps;
  }
  return { alongM: lineOf(route).lengthM, speedMps: 0 };
}

export function previewFix(route: Route, elapsedS: number): Omit<Fix, 'timeMs'> {
  const line = lineOf(route);
  const { alongM, speedMps } = positionAfter(route, elapsedS);
  const courseDeg = bearingAt(line, alongM, 0.5, 0.5);
  return { ...pointAt(line, alongM), accuracyM: 5, speedMps, courseDeg };
}
