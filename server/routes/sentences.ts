/** English sentences for OSRM's steps: osrm-text-instructions, with its gaps filled. */
import lowerFirst from 'lodash/lowerFirst';
import instructionsFor from 'osrm-text-instructions';

import { boardedAt, isKnownModifier } from './maneuvers';
import type { OsrmStep } from './osrmSchema';

const instructions = instructionsFor('v5');

const WORDED_TYPES = new Set([
  'arrive',
  'continue',
  'depart',
  'end of road',
  'exit rotary',
  'exit roundabout',
  'fork',
  'merge',
  'new name',
  'notification',
  'off ramp',
  'on ramp',
  'rotary',
  'roundabout',
  'roundabout turn',
]);

/** Valhalla lists every name of a road, as "Main Street; High Street". */
const withFirstName = (step: OsrmStep): OsrmStep => ({
  ...step,
  name: step.name.split(';')[0]?.trim() ?? '',
});

/** The library throws on a turn without a modifier, and logs types that it doesn't know. */
function wordable({ maneuver }: OsrmStep): OsrmStep['maneuver'] {
  const type = maneuver.type === 'ramp' ? 'on ramp' : maneuver.type;
  const fallback = type === 'arrive' ? undefined : 'straight';
  return {
    ...maneuver,
    type: WORDED_TYPES.has(type) ? type : 'turn',
    modifier: isKnownModifier(maneuver.modifier) ? maneuver.modifier : fallback,
  };
}

export const streetOf = (step: OsrmStep): string =>
  instructions.getWayName('en', withFirstName(step));

export function sentenceOf(
  step: OsrmStep,
  previous: OsrmStep | undefined,
  leg: { legIndex: number; legCount: number },
): string {
  const boarded = boardedAt(step, previous);
  const compiled = instructions.compile(
    'en',
    { ...withFirstName(step), maneuver: wordable(step), mode: boarded && 'ferry' },
    {
      ...leg,
      // Its ordinals stop at the 10th.
      formatToken: (token, value) =>
        token === 'exit_number' && !value ? `${step.maneuver.exit}th` : value,
    },
  );
  const sentence = compiled.replace(/^(Turn|Continue) slight /, '$1 slightly ');
  if (boarded) return sentence.replace('ferry', boarded);
  // Steps are read before they are reached.
  if (step.maneuver.type === 'arrive') return sentence.replace('You have arrived', 'Arrive');
  if (step.maneuver.type === 'roundabout turn') return `At the roundabout, ${lowerFirst(sentence)}`;
  const dismounts = step.mode === 'pushing bike' && previous?.mode !== step.mode;
  return dismounts ? `${sentence}, walking your bike` : sentence;
}
