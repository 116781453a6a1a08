/** Reads OpenStreetMap QA tiles, and mends the ways that the tiles' edges cut apart. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { classifyRings, VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import polygonClipping from 'polygon-clipping';

import { latAtMercatorY } from '@/core/map/mercator';
import type { Tags } from '@/server/places/osmFeature';
import { boxOf, endsOf, type Pair, type Rings } from '@/server/regions/shapes/geometry';
import { joinLines } from '@/server/regions/shapes/rings';

const EXTENT = 2 ** 20;
const WORLD_SIZE = 2 ** 12 * EXTENT;
/** Two tiles may round the same cut this many units (of under 1 cm) apart. */
const CUT_TOLERANCE = 64;

/** Positions are whole tile units until the pieces are joined. */
interface Pieces {
  tags: Tags;
  lines: Pair[][];
  polygons: Rings[];
}

const toLonLat = ([x, y]: Pair): Pair => [
  (x / WORLD_SIZE - 0.5) * 360,
  latAtMercatorY(y / WORLD_SIZE),
];

/** Fields that start with @ are about the edit and its author, and are not tags. */
function tagsOf(properties: Record<string, string | number | boolean>): Tags {
  const tags: Record<string, string> = {};
  for (const key in properties) if (!key.startsWith('@')) tags[key] = String(properties[key]);
  return tags;
}

/** A way's lines and outlines, with its pieces joined again. */
function mend({ lines, polygons }: Pieces): Pair[][] {
  const cuts: Pair[] = [];
  const snapCut = (position: Pair): Pair => {
    const [x, y] = position;
    if (x % EXTENT !== 0 && y % EXTENT !== 0) return position;
    const twin = cuts.find((cut) => Math.hypot(cut[0] - x, cut[1] - y) <= CUT_TOLERANCE);
    if (!twin) cuts.push(position);
    return twin ?? position;
  };
  const snapped = (shape: Pair[][]) => shape.map((line) => line.map(snapCut));
  const areas = polygons.length > 1 ? polygonClipping.union(polygons.map(snapped)) : polygons;
  const outlines = areas.map((rings) => endsOf(rings)[0]);
  return [...(lines.length > 1 ? joinLines(snapped(lines)) : lines), ...outlines];
}

export function readQaTiles(folder: string) {
  const nodes = new Map<number, { tags: Tags; at: Pair }>();
  const pieces = new Map<number, Pieces>();
  const corners: Pair[] = [];

  for (const name of readdirSync(folder).sort()) {
    const [, column = 0, row = 0] = name.split('-').map((part) => parseInt(part));
    const [left, top] = [column * EXTENT, row * EXTENT];
    corners.push(toLonLat([left, top]), toLonLat([left + EXTENT, top + EXTENT]));
    const layer = new VectorTile(new PbfReader(readFileSync(path.join(folder, name)))).layers.osm;
    for (let index = 0; layer && index < layer.length; index++) {
      const feature = layer.feature(index);
      const id = Number(feature.properties['@id']);
      const tags = tagsOf(feature.properties);
      const place = (line: { x: number; y: number }[]) =>
        line.map(({ x, y }): Pair => [left + x, top + y]);
      const shape = feature.loadGeometry();
      if (feature.type === 1) {
        nodes.set(id, { tags, at: toLonLat(endsOf(place(shape.flat()))[0]) });
        continue;
      }
      const way = pieces.get(id) ?? { tags, lines: [], polygons: [] };
      pieces.set(id, way);
      if (feature.type === 2) way.lines.push(...shape.map(place));
      else way.polygons.push(...classifyRings(shape).map((rings) => rings.map(place)));
    }
  }

  const ways = [...pieces].map(([id, way]) => ({
    id,
    tags: way.tags,
    lines: mend(way).map((line) => line.map(toLonLat)),
  }));
  return { nodes, ways, box: boxOf([corners]) };
}
