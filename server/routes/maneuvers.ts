/** Which icon stands for each of OSRM's maneuvers and lanes. */
import type { Lane, Maneuver } from '@/core/model/route';

import type { OsrmStep } from './osrmSchema';

type Side = 'left' | 'right';

const TURNS = new Map<string | undefined, Maneuver>([
  ['sharp left', 'sharp-left'],
  ['left', 'turn-left'],
  ['slight left', 'slight-left'],
  ['straight', 'straight'],
  ['slight right', 'slight-right'],
  ['right', 'turn-right'],
  ['sharp right', 'sharp-right'],
]);

export const isKnownModifier = (modifier?: string): boolean =>
  modifier === 'uturn' || TURNS.has(modifier);

export function sideOf(modifier?: string): Side | undefined {
  if (modifier?.endsWith('left')) return 'left';
  return modifier?.endsWith('right') ? 'right' : undefined;
}

function turnOf(modifier: string | undefined, drivingSide: Side): Maneuver {
  // A U-turn crosses the oncoming traffic.
  if (modifier === 'uturn') return drivingSide === 'right' ? 'uturn-left' : 'uturn-right';
  return TURNS.get(modifier) ?? 'straight';
}

/** The ferry or train that is boarded at this step, if any. */
export function boardedAt(step: OsrmStep, previous?: OsrmStep): 'ferry' | 'train' | undefined {
  if (step.maneuver.type === 'arrive' || step.mode === previous?.mode) return undefined;
  return step.mode === 'ferry' || step.mode === 'train' ? step.mode : undefined;
}

export function maneuverOf(step: OsrmStep, previous?: OsrmStep): Maneuver {
  const boarded = boardedAt(step, previous);
  if (boarded) return boarded;
  const { type, modifier } = step.maneuver;
  const side = sideOf(modifier);
  const turn = turnOf(modifier, step.driving_side);
  switch (type) {
    case 'depart':
    case 'arrive':
      return type;
    case 'roundabout':
    case 'rotary':
    case 'exit roundabout':
    case 'exit rotary':
      return `roundabout-${step.driving_side}`;
    case 'merge':
      return modifier === 'uturn' ? turn : 'merge';
    case 'fork':
      return side ? `fork-${side}` : turn;
    case 'on ramp':
    case 'ramp':
      return side ? `ramp-${side}` : turn;
    case 'off ramp':
      return `ramp-${side ?? step.driving_side}`;
    default:
      return turn;
  }
}

/** Lanes are worth showing only when they tell the driver to pick some over others. */
export function lanesOf({ intersections, driving_side }: OsrmStep): Lane[] | undefined {
  const lanes = intersections[0]?.lanes ?? [];
  if (lanes.every(({ valid }) => valid) || !lanes.some(({ valid }) => valid)) return undefined;
  return lanes.map(({ indications, valid }) => ({
    maneuvers: indications.map((indication) => turnOf(indication, driving_side)),
    valid,
  }));
}
