/** Follow mode's distances and its last word, for the screen and for the voice. */
import { formatDistance, METRES_PER_FOOT } from '@/core/format/measures';
import { compassPoint } from '@/core/geo/angles';
import type { Units } from '@/core/model/settings';

import type { Arrived } from './state';

const UNIT_NAMES: Record<string, string> = { m: 'metre', km: 'kilometre', ft: 'feet', mi: 'mile' };

/** In round metres or feet: `nearStep` below 100, then `farStep`. Larger units are round already. */
function roundedDistance(distanceM: number, units: Units, nearStep: number, farStep: number) {
  const unitM = units === 'imperial' ? METRES_PER_FOOT : 1;
  const amount = distanceM / unitM;
  const step = amount < 100 ? nearStep : farStep;
  const roundedM = amount < 1000 ? Math.round(amount / step) * step * unitM : distanceM;
  return formatDistance(roundedM, units);
}

/** A distance that changes as we move, and has to be read at a glance. */
export const countdown = (distanceM: number, units: Units): string =>
  roundedDistance(distanceM, units, 5, 10);

export function spokenDistance(distanceM: number, units: Units): string {
  const [digits, symbol = ''] = roundedDistance(distanceM, units, 10, 50).split(' ');
  const amount = Number(digits);
  return `${amount} ${UNIT_NAMES[symbol]}${amount === 1 || symbol === 'ft' ? '' : 's'}`;
}

/** "120 m to the north-east" */
export const shortfallText = (
  { distanceM, bearingDeg }: NonNullable<Arrived['shortfall']>,
  write: (distanceM: number) => string,
): string => `${write(distanceM)} to the ${compassPoint(bearingDeg)}`;
