/** How every router starts a route in the direction of travel. */
import type { Route } from '@/core/model/route';

/** A road counts as going the traveller's way within this angle. */
export const HEADING_TOLERANCE_DEG = 45;
/** A fix may be this far from the road that the traveller is on, and nearer to another. */
export const HEADING_REACH_M = 35;

/** A heading rules roads out, perhaps all that are in reach. Then it is asked again without one. */
export async function preferringHeading(
  headingDeg: number | undefined,
  ask: (wholeDeg?: number) => Promise<Route[]>,
): Promise<Route[]> {
  const facing = headingDeg === undefined ? [] : await ask(Math.round(headingDeg));
  return facing.length > 0 ? facing : ask();
}
