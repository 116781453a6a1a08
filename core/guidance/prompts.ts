/** What to say, and when. Each turn has up to three prompts, in order, each said at most once. */
import lowerFirst from 'lodash/lowerFirst';

import type { Units } from '@/core/model/settings';
import { destinationName, stepSentence, stepSoonAfter } from '@/core/route/steps';

import type { Arrived, Following } from './state';
import { shortfallText, spokenDistance } from './wording';

/** Seconds before a turn, as in Organic Maps: time to change lane, and time to brake. */
const PREPARE_S = 30;
const ACT_S = 7;
/** A stretch this many times longer than the warning distance gets a "Continue for…". */
const LONG_STRETCH = 4;

const STAGES = ['setOff', 'prepare', 'act'] as const;

export interface Prompt {
  stage: (typeof STAGES)[number];
  /** The step being travelled. */
  stepIndex: number;
  /** Empty when this stage has nothing worth saying. */
  text: string;
}

const rankOf = ({ stepIndex, stage }: Omit<Prompt, 'text'>): number =>
  stepIndex * STAGES.length + STAGES.indexOf(stage);

/** The prompt that has come due since `last`, if any. */
export function nextPrompt(
  { route, trip, progress, ground, tracking }: Following,
  last: Prompt | undefined,
  units: Units,
): Prompt | undefined {
  const { stepIndex, toTurnM } = progress;
  const [step, turn] = [route.steps[stepIndex], route.steps[stepIndex + 1]];
  if (!step || !turn) return undefined;

  const { limits } = ground;
  const speedMps = tracking.filter.believed?.speedMps ?? 0;
  const actM = Math.max(limits.actM, ACT_S * speedMps);
  const prepareM = Math.max(limits.prepareM, PREPARE_S * speedMps);
  const setsOff = !last && stepIndex === 0;
  const nearness = toTurnM <= actM ? 'act' : toTurnM <= prepareM ? 'prepare' : 'setOff';
  const due = { stepIndex, stage: setsOff ? 'setOff' : nearness } as const;
  // Two steps back is no jitter: those turns are to be taken again.
  if (last && rankOf(due) <= rankOf(last) && stepIndex >= last.stepIndex - 1) return undefined;

  const sentence = stepSentence(turn, trip.destination.label);
  const distance = spokenDistance(toTurnM, units);
  const warning = `In ${distance}, ${lowerFirst(sentence)}`;
  switch (due.stage) {
    case 'setOff': {
      const isLong = toTurnM > LONG_STRETCH * prepareM;
      if (setsOff) return { ...due, text: step.instruction + (isLong ? ` for ${distance}` : '') };
      return { ...due, text: isLong ? `Continue for ${distance}` : '' };
    }
    case 'prepare':
      // Any closer, and it would be cut off by the last prompt.
      return { ...due, text: toTurnM > 1.8 * actM ? warning : '' };
    case 'act': {
      if (turn.maneuver === 'arrive') return { ...due, text: '' };
      const then = stepSoonAfter(route, stepIndex + 1, 1.5 * actM);
      const thenSentence = then && lowerFirst(stepSentence(then, trip.destination.label));
      return { ...due, text: thenSentence ? `${sentence}, then ${thenSentence}` : sentence };
    }
  }
}

export function arrivalPrompt({ trip, route, shortfall }: Arrived, units: Units): string {
  const label = destinationName(trip.destination.label);
  if (shortfall) {
    const way = shortfallText(shortfall, (distanceM) => spokenDistance(distanceM, units));
    return `The route ends here, and ${label} is ${way}`;
  }
  const side = route.steps.at(-1)?.side;
  return `You have arrived at ${label}${side ? `, on the ${side}` : ''}`;
}
