/** A made-up region beside Monaco, and a small world of real towns, written as real index files. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { movePoint } from '@/core/geo/point';
import { boundsAround } from '@/server/places/extent';
import { openPlaceIndex } from '@/server/places/placeIndex';
import { createRegionIndexWriter } from '@/server/places/regionIndexWriter';
import { readGazetteer } from '@/server/places/world/gazetteer';
import { buildWorldIndex } from '@/server/places/worldIndex';

export const ORIGIN = { lat: 43.74, lon: 7.42 };

/** Metres east and north of the origin. */
export const at = (eastM, northM) => movePoint(movePoint(ORIGIN, 0, northM), 90, eastM);

const position = ([eastM, northM]) => [at(eastM, northM).lon, at(eastM, northM).lat];
let nextId = 1;
const feature = (type, tags, geometry) => ({ type, id: nextId++, tags, geometry });

export const node = (tags, ...place) =>
  feature('node', tags, { type: 'Point', coordinates: position(place) });
export const way = (tags, ...places) =>
  feature('way', tags, { type: 'LineString', coordinates: places.map(position) });
export const area = (tags, ...places) =>
  feature('way', tags, { type: 'Polygon', coordinates: [[...places, places[0]].map(position)] });
export const street = (name, ...places) => way({ highway: 'residential', name }, ...places);
export const house = (streetName, number, ...place) =>
  node({ 'addr:street': streetName, 'addr:housenumber': number }, ...place);

const NO_WORLD = {
  towns: [],
  countries: new Map(),
  countryAreas: new Map(),
  stateAreas: new Map(),
};

/** Opens an index of `features`. The world holds the real towns that pass `keepTown`, if given. */
export function openFixture(features, keepTown?) {
  // The folder's name checks that a path survives being turned into SQLite's URI.
  const folder = mkdtempSync(path.join(tmpdir(), 'places 100% #?'));
  const [worldFile, file] = ['world', 'region'].map((name) => path.join(folder, name));
  const gazetteer = keepTown ? readGazetteer() : NO_WORLD;
  buildWorldIndex(worldFile, { ...gazetteer, towns: gazetteer.towns.filter(keepTown ?? Boolean) });

  const writer = createRegionIndexWriter(file);
  for (const each of features) writer.add(each);
  writer.finish();

  const bounds = boundsAround(ORIGIN, 30_000);
  const index = openPlaceIndex({ worldFile, regions: [{ id: 'test', file, bounds }] });
  return {
    index,
    dispose() {
      index.close();
      rmSync(folder, { recursive: true });
    },
  };
}
