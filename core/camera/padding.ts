/** The part of the map that the camera works in. */
import type { Insets, Size } from './camera';

/** However much is covered, the camera keeps a strip of this size to work in. */
const MIN_FREE_PX = 96;

/** A traveller is this far down the free part, which leaves most of it for the road ahead. */
const TRAVELLER_SHARE = 0.72;

/** The second edge gives way last: Google's logo sits at the bottom left. */
function squeeze(first: number, second: number, length: number): [number, number] {
  const room = Math.max(0, length - MIN_FREE_PX);
  const kept = Math.min(second, room);
  return [Math.round(Math.min(first, room - kept)), Math.round(kept)];
}

/** With `lowCentre`, the camera's centre sits low on the screen, as in follow mode. */
export function paddingFor(covered: Insets, { width, height }: Size, lowCentre: boolean): Insets {
  const freeHeight = Math.max(0, height - covered.top - covered.bottom);
  const drop = lowCentre ? (2 * TRAVELLER_SHARE - 1) * freeHeight : 0;
  const [top, bottom] = squeeze(covered.top + drop, covered.bottom, height);
  const [right, left] = squeeze(covered.right, covered.left, width);
  return { top, right, bottom, left };
}
