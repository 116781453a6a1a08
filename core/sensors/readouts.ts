/** The figures on the Tools tab. */
import { formatDistance, METRES_PER_FOOT } from '@/core/format/measures';
import type { Fix } from '@/core/model/fix';
import type { Units } from '@/core/model/settings';

const MAX_ACCURACY_FOR_SPEED_M = 50;
/** Past this, as in a tunnel, the last speed says nothing about the present one. */
const MAX_AGE_FOR_SPEED_MS = 15_000;

const SPEED_UNITS = {
  metric: { perMps: 3.6, label: 'km/h' },
  imperial: { perMps: 2.237, label: 'mph' },
};

/** A figure, or why there is none: the fix lacks it, or is too poor to be believed. */
type Readout = { figure: string } | { reason: 'missing' | 'weakSignal' };

export function speedReadout(fix: Fix, units: Units, nowMs: number): Readout {
  if (fix.speedMps === undefined) return { reason: 'missing' };
  const coarse = (fix.accuracyM ?? 0) > MAX_ACCURACY_FOR_SPEED_M;
  if (coarse || nowMs - fix.timeMs > MAX_AGE_FOR_SPEED_MS) return { reason: 'weakSignal' };
  const { perMps, label } = SPEED_UNITS[units];
  return { figure: `${Math.round(fix.speedMps * perMps)} ${label}` };
}

export function altitudeReadout({ altitudeM }: Fix, units: Units): Readout {
  if (altitudeM === undefined) return { reason: 'missing' };
  return units === 'metric'
    ? { figure: `${Math.round(altitudeM)} m` }
    : { figure: `${Math.round(altitudeM / METRES_PER_FOOT)} ft` };
}

export const accuracyReadout = ({ accuracyM }: Fix, units: Units): Readout =>
  accuracyM === undefined
    ? { reason: 'missing' }
    : { figure: `±${formatDistance(accuracyM, units)}` };

/** Rounded first, so that 359.6° is 0°. */
export const formatHeading = (headingDeg: number): string => `${Math.round(headingDeg) % 360}°`;
