/** The box that a region's streets fill. Ferries, borders and stray ways reach far outside it. */
import sumBy from 'lodash/sumBy';

import { wrap180 } from '@/core/geo/angles';
import { boundsOf, contains, type Bounds } from '@/core/geo/bounds';
import { boxOf, latLonOf, padded, ringOf, type Pair } from '@/server/regions/shapes/geometry';

/** Streets in touching cells of this size form one cluster. */
const CELL_DEG = 0.1;
const COLUMNS = 360 / CELL_DEG;
/** A cluster with a smaller share of the streets is a stray. */
const MIN_CLUSTER_SHARE = 0.005;
const MARGIN_M = 500;
/** A header's box is believed when it holds this share of the streets. */
const MIN_HEADER_SHARE = 0.9;

interface Cell {
  box: Bounds;
  points: number;
}

const pointsIn = (cells: Cell[]) => sumBy(cells, 'points');

function clustersOf(cells: ReadonlyMap<number, Cell>): Cell[][] {
  const unseen = new Set(cells.keys());
  const clusters: Cell[][] = [];
  for (const first of unseen) {
    unseen.delete(first);
    const keys = [first];
    for (const key of keys) {
      for (const row of [key - COLUMNS, key, key + COLUMNS]) {
        keys.push(...[row - 1, row, row + 1].filter((neighbour) => unseen.delete(neighbour)));
      }
    }
    clusters.push(keys.flatMap((key) => cells.get(key) ?? []));
  }
  return clusters;
}

export function createExtent(headerBox: Bounds | undefined) {
  const cells = new Map<number, Cell>();
  let pointsInHeader = 0;

  return {
    addStreet(line: readonly Pair[]): void {
      for (const position of line) {
        const [lon, lat] = position;
        const key = Math.floor(lat / CELL_DEG) * COLUMNS + Math.floor(lon / CELL_DEG);
        const cell = cells.get(key) ?? { box: boxOf([]), points: 0 };
        if (cell.points++ === 0) cells.set(key, cell);
        cell.box = boxOf([[position]], cell.box);
        if (headerBox && contains(headerBox, { lat, lon })) pointsInHeader++;
      }
    },

    /** Call it only once there is a street. */
    bounds(): Bounds {
      const total = pointsIn([...cells.values()]);
      const clusters = clustersOf(cells);
      const least = Math.min(total * MIN_CLUSTER_SHARE, Math.max(...clusters.map(pointsIn)));
      const kept = clusters.filter((cluster) => pointsIn(cluster) >= least).flat();
      const box = padded(boundsOf(kept.flatMap(({ box }) => ringOf(box).map(latLonOf))), MARGIN_M);
      const trusted = headerBox && pointsInHeader >= total * MIN_HEADER_SHARE;
      const limit =
        trusted && box.west < box.east && headerBox.west < headerBox.east ? headerBox : box;
      return {
        west: wrap180(Math.max(box.west, limit.west)),
        south: Math.max(box.south, limit.south, -90),
        east: wrap180(Math.min(box.east, limit.east)),
        north: Math.min(box.north, limit.north, 90),
      };
    },
  };
}
