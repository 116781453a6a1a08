/** Where each node is and which nodes each way has, in typed arrays: a city has millions. */
import type { Pair } from '@/server/regions/shapes/geometry';

import { UNITS_PER_DEGREE, type OsmNode, type OsmWay } from './objects';

const PAGE_BITS = 16;
const PAGE_LENGTH = 1 << PAGE_BITS;

/** A list of numbers that grows a page at a time, so that it is never copied. */
class Column {
  length = 0;
  private readonly pages: (Float64Array | Int32Array)[] = [];

  constructor(private readonly Page: new (length: number) => Float64Array | Int32Array) {}

  push(value: number): void {
    const page = (this.pages[this.length >>> PAGE_BITS] ??= new this.Page(PAGE_LENGTH));
    page[this.length++ & (PAGE_LENGTH - 1)] = value;
  }

  at(index: number): number {
    return this.pages[index >>> PAGE_BITS]?.[index & (PAGE_LENGTH - 1)] ?? 0;
  }

  /** In an ascending column; -1 when the value is absent. */
  indexOf(value: number): number {
    let low = 0;
    let high = this.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.at(middle) < value) low = middle + 1;
      else high = middle;
    }
    return low < this.length && this.at(low) === value ? low : -1;
  }
}

/** Takes objects in an extract's sorted order. */
export class ShapeTable {
  private readonly nodeIds = new Column(Float64Array);
  private readonly lons = new Column(Int32Array);
  private readonly lats = new Column(Int32Array);
  private readonly wayIds = new Column(Float64Array);
  private readonly wayEnds = new Column(Int32Array);
  /** Every way's nodes, end to end, as rows of the node columns. */
  private readonly wayNodes = new Column(Int32Array);

  addNode({ id, lat, lon }: OsmNode): void {
    this.nodeIds.push(id);
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
  }

  addWay({ id, refs }: OsmWay): void {
    let row = -1;
    for (const ref of refs) {
      // Nodes drawn together have consecutive ids, which spares most searches.
      row = this.nodeIds.at(row + 1) === ref ? row + 1 : this.nodeIds.indexOf(ref);
      this.wayNodes.push(row);
    }
    this.wayIds.push(id);
    this.wayEnds.push(this.wayNodes.length);
  }

  /** The unbroken runs of a way: one when the extract has all its nodes, none without the way. */
  runsOf(wayId: number): Pair[][] {
    const way = this.wayIds.indexOf(wayId);
    if (way < 0) return [];
    let run: Pair[] = [];
    const runs = [run];
    for (let index = this.wayEnds.at(way - 1); index < this.wayEnds.at(way); index++) {
      const row = this.wayNodes.at(index);
      if (row < 0) runs.push((run = []));
      else run.push([this.lons.at(row) / UNITS_PER_DEGREE, this.lats.at(row) / UNITS_PER_DEGREE]);
    }
    return runs.filter(({ length }) => length > 1);
  }
}
