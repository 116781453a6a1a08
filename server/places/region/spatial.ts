/** The parts of a region's file that are found by position or by house number. */
import minBy from 'lodash/minBy';

import type { NearbyRequest } from '@/core/api/requests';
import type { Bounds } from '@/core/geo/bounds';
import { distanceM, type LatLon, METRES_PER_DEGREE } from '@/core/geo/point';
import { CATEGORIES, MAX_NEARBY_RESULTS, type PlaceResult } from '@/core/model/place';
import { addressLine, streetLine } from '@/server/places/addressLine';
import { boundsAround } from '@/server/places/extent';
import type { HouseMatch } from '@/server/places/search/findMatches';
import { type Database, jsonQuery } from '@/server/places/store/database';
import { metresPerDegreeEast, type Pair } from '@/server/regions/shapes/geometry';

import { leadingDigits, listedNumbers, typedNumber } from './houseNumbers';
import { closestOnLines } from './shape';

/** Each R*Tree carries its rows' JSON, so a look-up needs no join. */
export const SPATIAL_SCHEMA = `
  CREATE VIRTUAL TABLE road_boxes USING rtree(id, west, east, south, north, +json);
  CREATE VIRTUAL TABLE house_boxes USING rtree(id, west, east, south, north, +json);
  CREATE VIRTUAL TABLE amenity_points USING rtree(
    id, west, east, south, north, category, category_end, +json
  );
  CREATE TABLE house_numbers (
    street INTEGER, digits INTEGER, house INTEGER, PRIMARY KEY (street, digits, house)
  ) WITHOUT ROWID;`;

export type RoadRow = [name: string, town: string, lines: Pair[][]];
export type HouseRow = [
  placeRef: string,
  numbers: string,
  street: string,
  town: string,
  lat: number,
  lon: number,
  countryCode: string,
];

/** A house further off than this is no longer the address of a point. */
const HOUSE_REACH_M = 40;
const STREET_REACH_M = 200;
/** A house is mapped at its door or its middle, so it is nearer than its point suggests. */
const HOUSE_RADIUS_M = 20;
/** Enough for 20 to be left once duplicates are merged. */
const NEARBY_ROWS = 3 * MAX_NEARBY_RESULTS;

const OVERLAPS = 'east >= ?1 AND west <= ?2 AND north >= ?3 AND south <= ?4';

export const boxValues = ({ west, east, south, north }: Bounds): number[] => [
  west,
  east,
  south,
  north,
];

/** An R*Tree knows nothing of the date line, so a box across it keeps the side that the point is on. */
function boxAround(point: LatLon, radiusM: number): number[] {
  const bounds = boundsAround(point, radiusM);
  if (bounds.west <= bounds.east) return boxValues(bounds);
  return boxValues(point.lon > 0 ? { ...bounds, east: 180 } : { ...bounds, west: -180 });
}

export function createSpatialReader(db: Database) {
  const roadsIn = jsonQuery<RoadRow>(db, `SELECT json FROM road_boxes WHERE ${OVERLAPS}`);
  const housesIn = jsonQuery<[HouseRow, 0 | 1]>(
    db,
    `SELECT '[' || json || ',' || (?5 BETWEEN west AND east AND ?6 BETWEEN south AND north) || ']' AS json
     FROM house_boxes WHERE ${OVERLAPS}`,
  );
  const housesNumbered = jsonQuery<HouseRow>(
    db,
    `SELECT json FROM house_numbers CROSS JOIN house_boxes ON id = house
     WHERE street = ? AND digits = ?`,
  );
  const amenitiesIn = jsonQuery<PlaceResult>(
    db,
    `SELECT json FROM amenity_points WHERE ${OVERLAPS} AND category <= ?5 AND category_end >= ?5
     ORDER BY (west - ?6) * (west - ?6) * ?8 + (south - ?7) * (south - ?7) LIMIT ${NEARBY_ROWS}`,
  );

  function streetNear(point: LatLon, reachM: number) {
    const roads = roadsIn(...boxAround(point, reachM)).map(([name, town, lines]) => ({
      name,
      town,
      awayM: closestOnLines(lines, point).awayM,
    }));
    const nearest = minBy(roads, 'awayM');
    return nearest && nearest.awayM <= reachM ? nearest : undefined;
  }

  return {
    streetNear,

    /** The nearest house, or the nearest street where that is clearly nearer. */
    addressAt(point: LatLon): string | null {
      const houses = housesIn(...boxAround(point, HOUSE_REACH_M), point.lon, point.lat).map(
        ([[, numbers, street, town, lat, lon, countryCode], isWithin]) => {
          const name = streetLine(street, listedNumbers(numbers)[0], countryCode);
          const awayM = distanceM(point, { lat, lon });
          return {
            name,
            town,
            awayM: isWithin ? Math.min(awayM, HOUSE_RADIUS_M + awayM / 100) : awayM,
          };
        },
      );
      const house = minBy(houses, 'awayM');
      const street = streetNear(point, STREET_REACH_M);
      const houseFits =
        house &&
        house.awayM <= HOUSE_REACH_M &&
        (!street ||
          house.name.includes(street.name) ||
          house.awayM - HOUSE_RADIUS_M <= street.awayM);
      const found = houseFits ? house : street;
      return found ? addressLine(found.name, found.town) : null;
    },

    house(streetPlaceId: number, numberWords: readonly string[]): HouseMatch | undefined {
      const [digits] = leadingDigits(numberWords[0] ?? '');
      if (digits === undefined) return undefined;
      const houses = housesNumbered(streetPlaceId, digits);
      const row = houses.find(([, numbers]) => typedNumber(numbers, numberWords)) ?? houses[0];
      if (!row) return undefined;
      const [placeRef, numbers, street, address, lat, lon, countryCode] = row;
      const typed = typedNumber(numbers, numberWords);
      const number =
        typed ?? listedNumbers(numbers).find((each) => leadingDigits(each).includes(digits));
      const name = streetLine(street, number, countryCode);
      return { place: { placeRef, name, address, kind: 'address', lat, lon }, isExact: !!typed };
    },

    /** The nearest few dozen in a category, unmerged and without distances. */
    amenities({ category, center, radiusM }: NearbyRequest): PlaceResult[] {
      const lonScale = metresPerDegreeEast(center.lat) / METRES_PER_DEGREE;
      const box = boxAround(center, radiusM);
      return amenitiesIn(
        ...box,
        CATEGORIES.indexOf(category),
        center.lon,
        center.lat,
        lonScale ** 2,
      );
    },
  };
}
