/** Reading a route's steps. */
import sumBy from 'lodash/sumBy';

import type { Route, RouteStep } from '@/core/model/route';

/** Whether a step only leaves the roundabout whose exit the step before has already named. */
export function exitsRoundabout({ steps }: Route, stepIndex: number): boolean {
  const [entry, step] = [steps[stepIndex - 1], steps[stepIndex]];
  return entry?.exit !== undefined && step?.maneuver === entry.maneuver && step.exit === undefined;
}

/** A destination's label, fit for a sentence: nobody wants coordinates read out. */
export const destinationName = (label: string): string =>
  /^-?\d+\.\d+, -?\d+\.\d+$/.test(label) ? 'your destination' : label;

/** The step's sentence, with the destination called by its name. */
export const stepSentence = (step: RouteStep, destinationLabel: string): string =>
  step.maneuver === 'arrive'
    ? `Arrive at ${destinationName(destinationLabel)}${step.side ? `, on the ${step.side}` : ''}`
    : step.instruction;

/** The maneuver after `turnIndex`, if it follows within `withinM`. */
export function stepSoonAfter(
  route: Route,
  turnIndex: number,
  withinM: number,
): RouteStep | undefined {
  const lastIndex = exitsRoundabout(route, turnIndex + 1) ? turnIndex + 1 : turnIndex;
  const gapM = sumBy(route.steps.slice(turnIndex, lastIndex + 1), 'distanceM');
  return gapM <= withinM ? route.steps[lastIndex + 1] : undefined;
}
