/**
 * Indexes streets and their houses. A street is stored as one stretch for each town that it runs
 * through, so that "Landstrasse, Triesen" finds the right part; a search lists only the best one.
 */
import groupBy from 'lodash/groupBy';

import type { Bounds } from '@/core/geo/bounds';
import { type LatLon, pointOf } from '@/core/geo/point';
import { fold } from '@/core/search/fold';
import { addressLine } from '@/server/places/addressLine';
import { boundsAround, roundedDeg } from '@/server/places/extent';
import { type OsmFeature, refOf } from '@/server/places/osmFeature';
import { type Database, jsonQuery } from '@/server/places/store/database';
import { ADDRESSES_ONLY } from '@/server/places/store/format';
import type { TextWriter } from '@/server/places/store/textWriter';
import { boxOf, linesOf, type Pair } from '@/server/regions/shapes/geometry';

import { leadingDigits } from './houseNumbers';
import type { Localities } from './localities';
import { contextWords, latinSpellings, otherNamesIn, withLatinSpellings } from './names';
import { streetWeight } from './prominence';
import { footprintOf, footprintOfLines } from './shape';
import { boxValues, type HouseRow, type RoadRow } from './spatial';
import { groupByNearness, nearestBoxFinder } from './streetGroups';

interface Way {
  placeRef: string;
  name: string;
  otherNames: string[];
  weight: number;
  isTunnel: boolean;
  lines: Pair[][];
  bounds: Bounds;
}

interface House extends LatLon {
  placeRef: string;
  street: string;
  number: string;
  city?: string;
  postcode?: string;
  bounds: Bounds;
}

interface Stretch {
  streetId: number;
  bounds: Bounds;
  ways: Way[];
  houses: House[];
}

export interface Surroundings {
  localities: Localities;
  countryCode?: string;
  countryWords: string[];
}

const roundedLines = (lines: Pair[][]) =>
  lines.map((line) => line.map(([lon, lat]): Pair => [roundedDeg(lon), roundedDeg(lat)]));

export function createStreetWriter(db: Database, text: TextWriter) {
  db.exec(`CREATE TABLE scratch.ways (street TEXT, json TEXT);
           CREATE TABLE scratch.houses (street TEXT, json TEXT)`);
  const stageWay = db.prepare('INSERT INTO scratch.ways VALUES (?, ?)');
  const stageHouse = db.prepare('INSERT INTO scratch.houses VALUES (?, ?)');
  const insertRoad = db.prepare('INSERT INTO road_boxes VALUES (NULL, ?, ?, ?, ?, ?)');
  const insertHouse = db.prepare('INSERT INTO house_boxes VALUES (?, ?, ?, ?, ?, ?)');
  const insertNumber = db.prepare('INSERT OR IGNORE INTO house_numbers VALUES (?, ?, ?)');
  /** Folded names. Addresses may call a street by its name in another language. */
  const wayNames = new Set<string>();
  const houseStreets = new Set<string>();
  const mainNames = new Map<string, string>();
  let streetCount = 0;
  let houseCount = 0;

  function writeStretch({ streetId, ways, houses }: Stretch, surroundings: Surroundings): void {
    const { localities, countryCode = '', countryWords } = surroundings;
    const [first] =
      ways.length > 0 ? ways : houses.map((house) => ({ ...house, name: house.street }));
    const footprint =
      ways.length > 0 ? footprintOfLines(ways.flatMap(({ lines }) => lines)) : houses[0];
    if (!first || !footprint) return;
    const { placeRef, name } = first;
    const { town = '', district, words } = localities.at(footprint);
    const postal = new Set(houses.flatMap(({ city, postcode }) => [city, postcode]));
    const placeId = text.add({
      place: {
        placeRef,
        name,
        address: addressLine(district, town),
        kind: 'street',
        ...pointOf(footprint),
        bounds: footprint.bounds,
      },
      weight: Math.max(streetWeight(), ...ways.map(({ weight }) => weight)),
      spellings: latinSpellings(name),
      otherNames: withLatinSpellings(ways.flatMap(({ otherNames }) => otherNames)),
      context: [...words, ...contextWords(...postal), ...countryWords],
      streetId,
    });

    for (const way of ways) {
      const row: RoadRow = [way.name, town, way.lines];
      if (!way.isTunnel) insertRoad.run([...boxValues(way.bounds), JSON.stringify(row)]);
    }
    for (const { placeRef: houseRef, street, number, city = town, lat, lon, bounds } of houses) {
      const row: HouseRow = [houseRef, number, street, city, lat, lon, countryCode];
      insertHouse.run([++houseCount, ...boxValues(bounds), JSON.stringify(row)]);
      for (const digits of leadingDigits(number)) insertNumber.run([placeId, digits, houseCount]);
    }
  }

  function stretchesOf(ways: Way[], houses: House[], localities: Localities): Stretch[] {
    const stretches = groupByNearness(ways).flatMap(({ parts }) => {
      const streetId = ++streetCount;
      const byTown = groupBy(parts, ({ lines }) => localities.at(footprintOfLines(lines)).town);
      return Object.values(byTown).map((own): Stretch => ({
        streetId,
        bounds: boxOf(own.flatMap(({ lines }) => lines)),
        ways: own,
        houses: [],
      }));
    });
    const strays: House[] = [];
    // Stretches' boxes can overlap, so where there are several the nearest way decides.
    const homes =
      stretches.length === 1
        ? stretches
        : stretches.flatMap((stretch) =>
            stretch.ways.map(({ bounds }) => ({ ...stretch, bounds })),
          );
    const homeNear = nearestBoxFinder(homes);
    for (const house of houses) (homeNear(house.bounds)?.houses ?? strays).push(house);
    return [
      ...stretches,
      ...groupByNearness(strays).map(({ bounds, parts }) => ({
        streetId: ADDRESSES_ONLY,
        bounds,
        ways: [],
        houses: parts,
      })),
    ];
  }

  return {
    hasStreet: (name: string): boolean => wayNames.has(fold(name)) || mainNames.has(fold(name)),

    addWay(feature: OsmFeature, name: string): void {
      const { tags, geometry } = feature;
      const lines = roundedLines(linesOf(geometry));
      const way: Way = {
        placeRef: refOf(feature),
        name,
        otherNames: otherNamesIn(tags),
        weight: streetWeight(tags.highway),
        isTunnel: tags.tunnel === 'yes',
        lines,
        bounds: boxOf(lines),
      };
      const street = fold(name);
      wayNames.add(street);
      for (const otherName of way.otherNames) mainNames.set(fold(otherName), street);
      stageWay.run([street, JSON.stringify(way)]);
    },

    addHouse(feature: OsmFeature, street: string, number: string): void {
      const { bounds, ...point } = footprintOf(feature.geometry);
      const { 'addr:city': city, 'addr:postcode': postcode, building } = feature.tags;
      const house: House = {
        placeRef: refOf(feature),
        street,
        number,
        city,
        postcode,
        ...point,
        bounds: (building && bounds) || boundsAround(point, 0),
      };
      const key = fold(street);
      houseStreets.add(key);
      stageHouse.run([key, JSON.stringify(house)]);
    },

    finish(surroundings: Surroundings): void {
      db.exec(`CREATE INDEX scratch.ways_by_street ON ways (street);
               CREATE INDEX scratch.houses_by_street ON houses (street)`);
      const waysOf = jsonQuery<Way>(db, 'SELECT json FROM scratch.ways WHERE street = ?');
      const housesOf = jsonQuery<House>(db, 'SELECT json FROM scratch.houses WHERE street = ?');
      const namesByStreet = groupBy([...new Set([...wayNames, ...houseStreets])], (name) =>
        wayNames.has(name) ? name : (mainNames.get(name) ?? name),
      );
      for (const [street, names] of Object.entries(namesByStreet)) {
        const houses = names.flatMap((name) => housesOf(name));
        for (const stretch of stretchesOf(waysOf(street), houses, surroundings.localities)) {
          writeStretch(stretch, surroundings);
        }
      }
    },
  };
}
