/**
 * The path between two cameras, for both engines. The arc is that of van Wijk and Nuij, "Smooth
 * and efficient zooming and panning" (2003), whose symbols are used: w is the width in view, u
 * the distance covered, rho the steepness of the arc and S the length of the path.
 */
import clamp from 'lodash/clamp';

import { blendDeg, turnDeg } from '@/core/geo/angles';

import { freeSize, type Camera, type Viewport } from './camera';
import { addWorldOffset, worldOffset, worldSizePx } from './projection';

export interface Path {
  /** How long the path takes at a comfortable pace. */
  durationMs: number;
  /** The camera a `share` (0..1) of the way along. */
  at(share: number): Camera;
}

const MAX_FLIGHT_MS = 3000;
export const EASE_MS = 300;

/** The steepness that the paper's users liked best. */
const RHO = 1.42;
/** Within this share of the view, an arc would only be a wobble. */
const NEARBY_SHARE = 0.75;
const MS_PER_UNIT_OF_PATH = 260;
const MS_PER_DEGREE = 2.5;

export const blend = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

/** `progress` gives the share of the ground covered, and the zoom, at a share of the path. */
function trace(
  from: Camera,
  to: Camera,
  progress: (share: number) => { covered: number; zoom: number },
): Path['at'] {
  const { x, y } = worldOffset(from.center, to.center);
  return (share) => {
    if (share <= 0) return from;
    if (share >= 1) return to;
    const { covered, zoom } = progress(share);
    return {
      center: addWorldOffset(from.center, { x: x * covered, y: y * covered }),
      zoom,
      bearingDeg: blendDeg(from.bearingDeg, to.bearingDeg, share),
      pitchDeg: blend(from.pitchDeg, to.pitchDeg, share),
    };
  };
}

function turnMs(from: Camera, to: Camera): number {
  const turn = Math.abs(turnDeg(from.bearingDeg, to.bearingDeg));
  return MS_PER_DEGREE * Math.max(turn, Math.abs(to.pitchDeg - from.pitchDeg));
}

/** Centre, zoom, bearing and pitch all change evenly, together. */
export const planStraight = (from: Camera, to: Camera): Path => ({
  durationMs: EASE_MS + turnMs(from, to),
  at: trace(from, to, (share) => ({ covered: share, zoom: blend(from.zoom, to.zoom, share) })),
});

/** Out and in again, as far as it takes for the ground to pass at an even pace. */
export function planFlight(from: Camera, to: Camera, viewport: Viewport): Path {
  const { width, height } = freeSize(viewport);
  const w0 = Math.max(width, height);
  const w1 = w0 * 2 ** (from.zoom - to.zoom);
  const { x, y } = worldOffset(from.center, to.center);
  const u1 = Math.hypot(x, y) * worldSizePx(from.zoom);
  const timeFor = (S: number) =>
    clamp(EASE_MS + Math.max(S * MS_PER_UNIT_OF_PATH, turnMs(from, to)), 0, MAX_FLIGHT_MS);

  if (u1 < NEARBY_SHARE * Math.min(w0, w1)) {
    const length = Math.hypot(Math.log(w1 / w0) / RHO, u1 / w0);
    return { ...planStraight(from, to), durationMs: timeFor(length) };
  }

  const r = (w: number, sign: number) =>
    -Math.asinh((w1 ** 2 - w0 ** 2 + sign * RHO ** 4 * u1 ** 2) / (2 * w * RHO ** 2 * u1));
  const r0 = r(w0, 1);
  const S = (r(w1, -1) - r0) / RHO;
  return {
    durationMs: timeFor(S),
    at: trace(from, to, (share) => {
      const rhoS = RHO * S * share;
      // The paper's u(s), rearranged so that no two large terms cancel on a long flight.
      const u = (w0 * Math.sinh(rhoS)) / (RHO ** 2 * Math.cosh(rhoS + r0));
      return { covered: u / u1, zoom: from.zoom + Math.log2(Math.cosh(rhoS + r0) / Math.cosh(r0)) };
    }),
  };
}

/**
 * The share of a path covered at a share of its time. It ends at rest, and sets out at
 * `startSpeed` times its average speed (0..3), so that one move can take over from another.
 */
export const easeOut = (time: number, startSpeed: number): number =>
  time * time * (3 - 2 * time) + startSpeed * time * (1 - time) ** 2;
