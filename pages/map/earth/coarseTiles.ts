/** World tiles cut from the page's own data: names for the globe, and everything when offline. */
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import once from 'lodash/once';

import { unpackShapes } from '@/core/map/packedShapes';
import { WORLD_TILE_ZOOMS } from '@/core/map/worldTiles';
import { embedded } from '@/pages/map/embedded';

import type { TileAddress } from './tileAddress';

const featureOf = (geometry: Geometry, properties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

const indexOf = (features: Feature[]) =>
  new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: WORLD_TILE_ZOOMS.max, indexMaxZoom: 0 },
  );

const names = once(() => ({
  label: indexOf(
    embedded.labels.map(({ lat, lon, ...label }) =>
      featureOf({ type: 'Point', coordinates: [lon, lat] }, label),
    ),
  ),
}));

const shapes = once(() => {
  const { land, lakes, borders } = unpackShapes(embedded.shapes);
  return {
    land: indexOf(land.map((coordinates) => featureOf({ type: 'Polygon', coordinates }))),
    lake: indexOf(lakes.map((coordinates) => featureOf({ type: 'Polygon', coordinates }))),
    border: indexOf([
      featureOf({ type: 'MultiLineString', coordinates: borders }, { class: 'country' }),
    ]),
  };
});

export function cutCoarseTile({ z, x, y }: TileAddress): ArrayBuffer {
  const indexes = z < WORLD_TILE_ZOOMS.min ? names() : { ...names(), ...shapes() };
  const layers = Object.entries(indexes).map(
    ([name, index]) => [name, index.getTile(z, x, y) ?? { features: [] }] as const,
  );
  return new Uint8Array(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 }))
    .buffer;
}
