/** What a place on the route means to the traveller: the step, and what is left. */
import type { Route } from '@/core/model/route';
import { lastMarkAt, lineOf, stepStartM } from '@/core/route/line';

export interface Progress {
  alongM: number;
  /** The step being travelled. The coming turn is the next step's. */
  stepIndex: number;
  toTurnM: number;
  remainingM: number;
  remainingS: number;
}

/** Per step: where it starts on the line, and the router's distance and time from there on. */
export interface StepTable {
  startsM: Float64Array;
  remainingM: Float64Array;
  remainingS: Float64Array;
}

export function tabulateSteps(route: Route): StepTable {
  const remainingM = new Float64Array(route.steps.length + 1);
  const remainingS = new Float64Array(route.steps.length + 1);
  for (let index = route.steps.length - 1; index >= 0; index--) {
    remainingM[index] = (remainingM[index + 1] ?? 0) + (route.steps[index]?.distanceM ?? 0);
    remainingS[index] = (remainingS[index + 1] ?? 0) + (route.steps[index]?.durationS ?? 0);
  }
  const startsM = Float64Array.from(route.steps, (_, index) => stepStartM(route, index));
  return { startsM, remainingM, remainingS };
}

/** A step stays current until `turnDoneM` past its end. The arrival step never is. */
export function progressAt(
  route: Route,
  table: StepTable,
  alongM: number,
  turnDoneM: number,
): Progress {
  const lastTravelled = Math.max(0, route.steps.length - 2);
  const stepAt = (atM: number) => Math.min(lastMarkAt(table.startsM, atM), lastTravelled);
  const endOf = (index: number) => table.startsM[index + 1] ?? lineOf(route).lengthM;

  const index = stepAt(alongM);
  const stepLengthM = endOf(index) - (table.startsM[index] ?? 0);
  const shareLeft = stepLengthM > 0 ? Math.max(0, endOf(index) - alongM) / stepLengthM : 0;
  const left = (totals: Float64Array) => {
    const afterStep = totals[index + 1] ?? 0;
    return afterStep + shareLeft * ((totals[index] ?? 0) - afterStep);
  };
  const stepIndex = stepAt(alongM - turnDoneM);
  return {
    alongM,
    stepIndex,
    toTurnM: Math.max(0, endOf(stepIndex) - alongM),
    remainingM: left(table.remainingM),
    remainingS: left(table.remainingS),
  };
}
