/** Guesses a coastline for data that has none: the sea is the wide emptiness beside the town. */
import type { Bounds } from '@/core/geo/bounds';
import type { LatLon } from '@/core/geo/point';
import { padded, pairOf, signedAreaM2, type Pair } from '@/server/regions/shapes/geometry';
import { Grid } from '@/server/regions/shapes/grid';

const CELL_M = 20;
/** The sea gets into no gap narrower than twice this, which keeps parks and fields dry. */
const CLEARANCE_M = 440;
/** The shore is this far beyond the last street or beach. */
const VERGE_M = 40;

/** Coastlines with the land on their left. They close outside `box`, where no map shows it. */
export function guessShore(landLines: Iterable<Pair[]>, box: Bounds, openSea: LatLon): Pair[][] {
  const area = padded(box, 3 * CELL_M);
  const land = new Grid(area, CELL_M);
  for (const line of landLines) land.draw(line);
  const distancesM = land.distancesM();

  const sea = new Grid(area, CELL_M);
  const { width, cells } = sea;
  const waiting = [sea.cellAt(...pairOf(openSea))];
  for (let cell = waiting.pop(); cell !== undefined; cell = waiting.pop()) {
    if (cells[cell] !== 0 || (distancesM[cell] ?? 0) <= CLEARANCE_M) continue;
    cells[cell] = 1;
    waiting.push(cell - width, cell + width);
    if (cell % width > 0) waiting.push(cell - 1);
    if (cell % width < width - 1) waiting.push(cell + 1);
  }

  return sea.surroundings(CLEARANCE_M - VERGE_M).flatMap((rings) =>
    rings.map((ring, index) => {
      const isIsland = index > 0;
      return signedAreaM2(ring) > 0 === isIsland ? ring : ring.reverse();
    }),
  );
}
