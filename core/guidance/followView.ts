/** Where follow mode puts the traveller's arrow, and how closely the camera looks at it. */
import clamp from 'lodash/clamp';

import { distanceM, type LatLon, pointOf } from '@/core/geo/point';
import type { RoutedMode } from '@/core/model/route';
import { bearingAt, pointAt } from '@/core/route/line';

import type { Travelling } from './state';
import { RULES } from './thresholds';
import { NOT_OPPOSED } from './tracking';

export interface FollowView {
  point: LatLon;
  bearingDeg: number;
  zoom: number;
  pitchDeg: number;
}

/** `zoom` is for low speeds and for turns; each doubling past `slowMps` backs out one level. */
const FRAMING: Record<RoutedMode, { zoom: number; slowMps: number; pitchDeg: number }> = {
  drive: { zoom: 17.8, slowMps: 7, pitchDeg: 55 },
  bicycle: { zoom: 18.2, slowMps: 4.5, pitchDeg: 50 },
  walk: { zoom: 18.5, slowMps: 2.5, pitchDeg: 45 },
};
const WIDEST_ZOOM = 15;
/** The camera closes in between these many seconds before a turn. */
const CLOSING_FROM_S = 25;
const CLOSED_BY_S = 6;
/** Any faster, and the map would pump with every touch of the brake. */
const MAX_ZOOM_STEP = 0.2;
/** Standing, the position wanders by this much, and the view must not turn with it. */
const WANDER_M = 20;

function zoomFor(mode: RoutedMode, speedMps: number, toTurnM: number): number {
  const { zoom, slowMps } = FRAMING[mode];
  const cruising = Math.max(WIDEST_ZOOM, zoom - Math.log2(Math.max(1, speedMps / slowMps)));
  const toTurnS = toTurnM / Math.max(speedMps, RULES.movingMps);
  const closeness = clamp((CLOSING_FROM_S - toTurnS) / (CLOSING_FROM_S - CLOSED_BY_S), 0, 1);
  return cruising + (zoom - cruising) * closeness;
}

/** The view to reach in `leadS` seconds. It aims that far ahead, so the glide adds no lag. */
export function followView(
  { trip, ground, tracking, progress, signal }: Travelling,
  previous: FollowView | undefined,
  leadS: number,
): FollowView {
  const here = tracking.filter.believed;
  const [best] = tracking.guesses;
  const onLine =
    !here ||
    (tracking.onRoute && best && best.gapM <= ground.limits.snapM && best.alignment > NOT_OPPOSED);
  const speedMps = here && signal !== 'lost' ? here.speedMps : 0;
  const moving = speedMps >= RULES.movingMps;

  const atM = progress.alongM + (moving && here?.measured ? speedMps * leadS : 0);
  const point = onLine ? pointAt(ground.line, atM) : pointOf(here);
  const stays = previous && !moving && distanceM(previous.point, point) < WANDER_M;
  // As far behind as ahead: a map that turned early would show a turn as straight on.
  const armM = 5 + speedMps / 2;
  const wayDeg = onLine ? bearingAt(ground.line, atM, armM, armM) : here.courseDeg;

  const wanted = zoomFor(trip.mode, speedMps, onLine ? progress.toTurnM : 0);
  const from = previous?.zoom ?? wanted;
  return {
    point,
    bearingDeg: (stays ? undefined : wayDeg) ?? previous?.bearingDeg ?? 0,
    zoom: clamp(wanted, from - MAX_ZOOM_STEP, from + MAX_ZOOM_STEP),
    pitchDeg: FRAMING[trip.mode].pitchDeg,
  };
}
