/** Works out a region's land and open water, which an extract has no whole shapes for. */
import sumBy from 'lodash/sumBy';
import pointInPolygon from 'point-in-polygon-hao';
import polygonClipping from 'polygon-clipping';

import { lonSpanDeg, type Bounds } from '@/core/geo/bounds';
import { bearingDeg, distanceM, movePoint } from '@/core/geo/point';
import type { OsmFeature, Tags } from '@/server/places/osmFeature';
import { closeCoast } from '@/server/regions/shapes/coast';
import {
  boxOf,
  forEachSegment,
  isRing,
  latLonOf,
  linesOf,
  padded,
  pairOf,
  ringOf,
  type Pair,
  type Rings,
} from '@/server/regions/shapes/geometry';
import { Grid } from '@/server/regions/shapes/grid';
import { encloses } from '@/server/regions/shapes/rings';

/** Water is drawn this far out, which is about how wrong the world map's shores can be. */
export const OFFSHORE_M = 4000;
/** Land counts as mapped this far from a street. */
const INLAND_M = 600;
const CELL_M = 60;
const MIN_SHORE_M = 2000;
/** How far to each side of a lake's shore to look for streets. */
const LOOK_M = [150, 300, 600];
/** Bridges and piers put a few streets in any water. With more, the guess has gone wrong. */
const MAX_STREET_SHARE = 0.1;
const SAMPLES_A_SIDE = 40;

/** Water on one side of a pond's or a river's bank would reach much too far. */
function isLargeLake({ natural, water = 'lake' }: Tags, shores: Pair[][]): boolean {
  const { west, south, east, north } = boxOf(shores);
  const spanM = distanceM({ lat: south, lon: west }, { lat: north, lon: east });
  return natural === 'water' && /^(lake|lagoon|reservoir)$/.test(water) && spanM > MIN_SHORE_M;
}

/** A lake's shore may be drawn either way round. This turns it so that the streets are on its left. */
function withLandOnLeft(shore: Pair[], streets: Grid): Pair[] {
  let lead = 0;
  forEachSegment(shore, (from, to) => {
    const heading = bearingDeg(latLonOf(from), latLonOf(to));
    const streetsAt = (turnDeg: number) =>
      sumBy(LOOK_M, (lookM) =>
        Number(streets.isDrawnAt(pairOf(movePoint(latLonOf(to), heading + turnDeg, lookM)))),
      );
    lead += streetsAt(-90) - streetsAt(90);
  });
  return lead >= 0 ? shore : [...shore].reverse();
}

function floodsStreets(water: Rings, streets: Grid): boolean {
  const { west, south, east, north } = boxOf(water);
  const wet = Array.from({ length: SAMPLES_A_SIDE ** 2 }, (_, index): Pair => [
    west + ((east - west) * ((index % SAMPLES_A_SIDE) + 0.5)) / SAMPLES_A_SIDE,
    south + ((north - south) * (index + 0.5)) / SAMPLES_A_SIDE ** 2,
  ]).filter((at) => pointInPolygon(at, water));
  return wet.filter((at) => streets.isDrawnAt(at)).length > wet.length * MAX_STREET_SHARE;
}

/** Clipping fails on some tangles of nearly parallel lines. Untrimmed shapes still draw well. */
function trimmed(shapes: Rings[], how: 'intersection' | 'difference', by: Rings[]): Rings[] {
  try {
    return polygonClipping[how](shapes, by);
  } catch {
    return shapes;
  }
}

export function createGround(bounds: Bounds) {
  const frame = { ...bounds, east: bounds.west + lonSpanDeg(bounds) };
  const openFrame = padded(frame, OFFSHORE_M);
  const streets = new Grid(openFrame, CELL_M);
  const coastlines: Pair[][] = [];
  /** The shores of each lake that the extract holds only part of. */
  const cutLakes: Pair[][][] = [];

  /** Across the date line, longitudes carry on past 180. */
  const unwrapped = (lines: Pair[][]) =>
    frame.east > 180
      ? lines.map((line) => line.map(([lon, lat]): Pair => [lon < 0 ? lon + 360 : lon, lat]))
      : lines;

  function waterBeside(shores: Pair[][]) {
    const { waters, islands } = closeCoast(shores, frame, openFrame);
    if (waters.length === 0) return { wet: [], shown: [], coastal: [], islands };
    const wet = waters.map((ring) => [ring]);
    const shoreGrid = new Grid(openFrame, 4 * CELL_M);
    shores.forEach((line) => shoreGrid.draw(line));
    const coastal = shoreGrid.surroundings(OFFSHORE_M);
    // Islands stay out of the clipping: an archipelago has too many points for it.
    const shown = trimmed(wet, 'intersection', coastal);
    for (const island of islands) {
      shown.find(([outer]) => outer && encloses(outer, island))?.push(island);
    }
    return { wet, shown, coastal, islands };
  }

  return {
    add({ tags, geometry }: OsmFeature): void {
      if (geometry.type === 'Point') return;
      const lines = () => unwrapped(linesOf(geometry));
      if (tags.highway) lines().forEach((line) => streets.draw(line));
      if (tags.natural === 'coastline') coastlines.push(...lines());
      const isCut = tags.type === 'multipolygon' && geometry.type !== 'MultiPolygon';
      if (isCut && isLargeLake(tags, lines())) {
        cutLakes.push(lines().filter((line) => !isRing(line)));
      }
    },

    shapes(): { land: Rings[]; water: Rings[] } {
      const sea = waterBeside(coastlines);
      const lakes = cutLakes
        .flatMap((shores) => waterBeside(shores.map((line) => withLandOnLeft(line, streets))).shown)
        .filter((lake) => !floodsStreets(lake, streets));
      const known = [...streets.surroundings(INLAND_M), ...sea.coastal];
      const mapped = trimmed([[ringOf(frame)]], 'intersection', known);
      const mainland = trimmed(mapped, 'difference', [...sea.wet, ...lakes]);
      return {
        land: [...mainland, ...sea.islands.map((ring) => [ring])],
        water: [...sea.shown, ...lakes],
      };
    },
  };
}
