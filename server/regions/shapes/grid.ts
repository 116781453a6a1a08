/** A bitmap over a box, for shapes that are easier to find in pixels: "within 500 m of a street". */
import { contours } from 'd3-contour';

import type { Bounds } from '@/core/geo/bounds';
import { METRES_PER_DEGREE } from '@/core/geo/point';

import { forEachSegment, metresPerDegreeEast, type Pair, type Rings } from './geometry';

/** Cells grow past the size asked for, to keep a grid within this many a side. */
const MAX_CELLS = 1800;

export class Grid {
  readonly width: number;
  readonly height: number;
  /** Row by row from the south-west corner; 1 where something is drawn. */
  readonly cells: Uint8Array;
  readonly cellM: number;

  constructor(
    private readonly box: Bounds,
    cellM: number,
  ) {
    const widthM = (box.east - box.west) * metresPerDegreeEast((box.south + box.north) / 2);
    const heightM = (box.north - box.south) * METRES_PER_DEGREE;
    this.cellM = Math.max(cellM, widthM / MAX_CELLS, heightM / MAX_CELLS);
    this.width = Math.ceil(widthM / this.cellM);
    this.height = Math.ceil(heightM / this.cellM);
    this.cells = new Uint8Array(this.width * this.height);
  }

  /** -1 outside the box. */
  cellAt(lon: number, lat: number): number {
    const { west, south, east, north } = this.box;
    const x = Math.floor(((lon - west) / (east - west)) * this.width);
    const y = Math.floor(((lat - south) / (north - south)) * this.height);
    return x < 0 || x >= this.width || y < 0 || y >= this.height ? -1 : y * this.width + x;
  }

  isDrawnAt([lon, lat]: Pair): boolean {
    return this.cells[this.cellAt(lon, lat)] === 1;
  }

  draw(line: readonly Pair[]): void {
    forEachSegment(line, ([lon, lat], [toLon, toLat]) => {
      const lengthM = Math.hypot(toLon - lon, toLat - lat) * METRES_PER_DEGREE;
      const steps = Math.ceil(lengthM / this.cellM) || 1;
      for (let step = 0; step <= steps; step++) {
        const share = step / steps;
        const cell = this.cellAt(lon + (toLon - lon) * share, lat + (toLat - lat) * share);
        if (cell >= 0) this.cells[cell] = 1;
      }
    });
  }

  /** How far each cell is from a drawn one (Borgefors's two-pass chamfer transform). */
  distancesM(): Float32Array {
    const { width, height, cellM } = this;
    const farM = (width + height) * cellM * 1000;
    const distances = new Float32Array(this.cells.length).map((_, cell) =>
      this.cells[cell] ? 0 : farM,
    );
    const at = (x: number, y: number) =>
      x < 0 || x >= width || y < 0 || y >= height ? farM : (distances[y * width + x] ?? farM);
    const relax = (x: number, y: number, back: number) => {
      distances[y * width + x] = Math.min(
        at(x, y),
        Math.min(at(x + back, y), at(x, y + back)) + cellM,
        Math.min(at(x - 1, y + back), at(x + 1, y + back)) + cellM * Math.SQRT2,
      );
    };
    for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) relax(x, y, -1);
    for (let y = height - 1; y >= 0; y--) for (let x = width - 1; x >= 0; x--) relax(x, y, 1);
    return distances;
  }

  /** The area within `reachM` of what is drawn. */
  surroundings(reachM: number): Rings[] {
    const { west, south, east, north } = this.box;
    const nearness = Array.from(this.distancesM(), (distanceM) => -distanceM);
    // Between two whole cells' distances, so that no corner of the outline falls on a cell's centre.
    const threshold = -(Math.round(reachM / this.cellM) + 0.55) * this.cellM;
    const { coordinates } = contours().size([this.width, this.height]).contour(nearness, threshold);
    return coordinates.map((polygon) =>
      polygon.map((ring) =>
        ring.map(([x = 0, y = 0]): Pair => [
          west + (x / this.width) * (east - west),
          south + (y / this.height) * (north - south),
        ]),
      ),
    );
  }
}
