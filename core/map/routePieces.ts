/** Cuts a route's line into pieces, so that progress along it redraws only the piece under way. */
import type { Line } from '@/core/route/line';

const MIN_POINTS_PER_PIECE = 64;

/** Metres from the start to each cut, both ends included. Pieces and their sizes grow alike. */
export function pieceEndsM({ alongM, lengthM }: Line): Float64Array {
  const step = Math.max(MIN_POINTS_PER_PIECE, Math.ceil(Math.sqrt(alongM.length)));
  const starts = alongM.filter(
    (atM, index) => index === 0 || (index % step === 0 && atM < lengthM),
  );
  return Float64Array.from([...starts, lengthM]);
}
