/** Describes any point on land by a town near it. */
import minBy from 'lodash/minBy';

import { distanceM, type LatLon } from '@/core/geo/point';
import { addressLine } from '@/server/places/addressLine';
import { boundsAround } from '@/server/places/extent';
import { batchInsert, type Database, jsonQuery } from '@/server/places/store/database';

import type { Gazetteer } from './gazetteer';

type TownRow = [lat: number, lon: number, population: number, label: string];

/** The wide search runs only where the narrow one finds nothing. */
const REACHES_M = [15_000, 100_000];

export function writeTownPoints(db: Database, { towns, countryAreas }: Gazetteer): void {
  db.exec('CREATE TABLE towns (lat REAL, lon REAL, json TEXT)');
  const rows = batchInsert<TownRow>(
    db,
    'INSERT INTO towns SELECT value ->> 0, value ->> 1, value FROM json_each(?)',
  );
  for (const { name, lat, lon, population, countryCode, role } of towns) {
    if (role === 'district') continue;
    rows.add([lat, lon, population, addressLine(name, countryAreas.get(countryCode)?.name)]);
  }
  rows.flush();
  db.exec('CREATE INDEX towns_by_position ON towns (lat, lon)');
}

export function createTownFinder(db: Database): (point: LatLon) => string | null {
  const townsIn = jsonQuery<TownRow>(
    db,
    `SELECT json FROM towns WHERE lat BETWEEN ?1 AND ?2
     AND iif(?3 <= ?4, lon BETWEEN ?3 AND ?4, lon >= ?3 OR lon <= ?4)`,
  );
  return (point) => {
    for (const reachM of REACHES_M) {
      const { west, south, east, north } = boundsAround(point, reachM);
      const towns = townsIn(south, north, west, east)
        .map(([lat, lon, population, label]) => ({
          awayM: distanceM(point, { lat, lon }),
          population,
          label,
        }))
        .filter(({ awayM }) => awayM <= reachM);
      // A city spreads further from its centre than a village: the Eiffel Tower is near Paris.
      const town = minBy(towns, ({ awayM, population }) => awayM / Math.cbrt(population + 500));
      if (town) return `Near ${town.label}`;
    }
    return null;
  };
}
