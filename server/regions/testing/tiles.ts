/** Looks into tiles as the map would. */
import { gunzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import pointInPolygon from 'point-in-polygon-hao';

import { mercatorX, mercatorY } from '@/core/map/mercator';
import { pairOf, polygonsOf } from '@/server/regions/shapes/geometry';

/** As GeoJSON, a layer's features in the tile that holds a point. */
export function featuresAround(read, point, name, z = 15) {
  const [x, y] = [mercatorX(point.lon), mercatorY(point.lat)].map((at) => Math.floor(at * 2 ** z));
  const tile = read(z, x, y);
  const layer = tile && new VectorTile(new PbfReader(gunzipSync(tile))).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) => layer.feature(i).toGeoJSON(x, y, z));
}

/** The properties of a layer's areas at a point, bottom one first. */
export const areasAt = (read, point, name, z = 15) =>
  featuresAround(read, point, name, z)
    .filter(({ geometry }) => polygonsOf(geometry).some((at) => pointInPolygon(pairOf(point), at)))
    .map(({ properties }) => properties);

export function surfaceAt(read, point, z = 15) {
  if (areasAt(read, point, 'water', z).length > 0) return 'water';
  return areasAt(read, point, 'ground', z).length > 0 ? 'land' : 'uncovered';
}
