/** Gives an extract's tagged objects their geometry. */
import type { OsmFeature, Tags } from '@/server/places/osmFeature';
import { endsOf, isRing, type Geometry, type Pair } from '@/server/regions/shapes/geometry';
import { joinLines, nestRings } from '@/server/regions/shapes/rings';

import type { OsmRelation, OsmWay } from './objects';
import { readObjects } from './readExtract';
import { ShapeTable } from './shapeTable';

/** Things that are lines even when they end where they start, like a roundabout or a fence. */
const LINE_VALUES: Record<string, RegExp> = {
  highway: /^(?!services|rest_area|platform)/,
  railway: /^(?!station|platform)/,
  waterway: /^(?!riverbank|dock|boatyard)/,
  aeroway: /^(runway|taxiway)$/,
  natural: /^(coastline|cliff|ridge|arete|tree_row)$/,
  route: /^/,
};
const OUTLINE_KEYS = ['barrier', 'boundary'];
const AREA_KEYS = ['building', 'landuse', 'leisure', 'amenity', 'natural', 'tourism', 'place'];

function isArea(tags: Tags): boolean {
  if (tags.area) return tags.area !== 'no';
  if (tags.building) return true;
  for (const key in LINE_VALUES) {
    if (tags[key] && LINE_VALUES[key]?.test(tags[key])) return false;
  }
  return !OUTLINE_KEYS.some((key) => tags[key]) || AREA_KEYS.some((key) => tags[key]);
}

function linesGeometry(lines: Pair[][]): Geometry | undefined {
  if (lines.length > 1) return { type: 'MultiLineString', coordinates: lines };
  return lines[0] && { type: 'LineString', coordinates: lines[0] };
}

function wayGeometry({ id, refs }: OsmWay, tags: Tags, shapes: ShapeTable): Geometry | undefined {
  const runs = shapes.runsOf(id);
  if (refs[0] !== refs.at(-1) || runs.length === 0 || !isArea(tags)) return linesGeometry(runs);
  // An area that the extract's edge cuts through is closed along the cut.
  const ring = runs.length > 1 ? runs.flat() : endsOf(runs)[0];
  if (!isRing(ring)) ring.push(endsOf(ring)[0]);
  return isRing(ring) ? { type: 'Polygon', coordinates: [ring] } : linesGeometry(runs);
}

/** An area if its outline is all there; otherwise the lines of the members that are. */
function relationGeometry(
  { members }: OsmRelation,
  tags: Tags,
  shapes: ShapeTable,
): Geometry | undefined {
  const roles = new Map(
    members.flatMap(({ type, ref, role }) => (type === 'way' ? [[ref, role]] : [])),
  );
  const linesWhere = (test: (role: string) => boolean) =>
    [...roles].flatMap(([ref, role]) => (test(role) ? shapes.runsOf(ref) : []));
  if (tags.type !== 'multipolygon' && tags.type !== 'boundary') {
    return linesGeometry(linesWhere(() => true));
  }
  const chains = joinLines(
    linesWhere((role) => /^(outer|inner|)$/.test(role)),
    { reversible: true },
  );
  const rings = chains.filter(isRing);
  const outline = joinLines(
    linesWhere((role) => /^(outer|)$/.test(role)),
    { reversible: true },
  );
  const isWhole = rings.length === chains.length || outline.every(isRing);
  if (outline.length === 0 || rings.length === 0 || !isWhole) return linesGeometry(outline);
  return { type: 'MultiPolygon', coordinates: nestRings(rings) };
}

/** Visits each tagged object that has a shape, once. `onProgress` gets the share of the file read. */
export function readFeatures(
  file: string,
  visit: (feature: OsmFeature) => void,
  onProgress?: (share: number) => void,
): void {
  const shapes = new ShapeTable();
  for (const object of readObjects(file, onProgress)) {
    if (object.type === 'node') shapes.addNode(object);
    if (object.type === 'way') shapes.addWay(object);
    const { type, id, tags } = object;
    if (!tags) continue;
    let geometry: Geometry | undefined;
    if (object.type === 'node') geometry = { type: 'Point', coordinates: [object.lon, object.lat] };
    else if (object.type === 'way') geometry = wayGeometry(object, tags, shapes);
    else geometry = relationGeometry(object, tags, shapes);
    if (geometry) visit({ type, id, tags, geometry });
  }
}
