import { readFileSync } from 'node:fs';

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import { feature } from 'topojson-client';

import { contains } from '@/core/geo/bounds';
import { distanceM } from '@/core/geo/point';
import { fold } from '@/core/search/fold';
import { closestOnLines, isInside } from '@/server/places/region/shape';
import { packageFile } from '@/server/regions/packageFile';
import { boxOf, linesOf } from '@/server/regions/shapes/geometry';

import { readCountries } from './countries';
import { LANDMARKS } from './landmarks';
import { readTowns } from './towns';

const atlas = JSON.parse(readFileSync(packageFile('world-atlas', 'countries-10m.json'), 'utf8'));
const shapes = groupBy(feature(atlas, atlas.objects.countries).features, 'id');
const countries = readCountries();
const TOWN_BAND_DEG = 2;
const townsByBand = groupBy(readTowns(), ({ lat }) => Math.round(lat / TOWN_BAND_DEG));
const ON_LAND = LANDMARKS.filter(({ countryCode }) => countryCode);

/** The atlas lacks these islets, and draws the land that Russia leases as a country of its own. */
const OFF_THE_ATLAS = ['Krakatoa', 'Great Blue Hole', 'Phi Phi Islands', 'Baikonur Cosmodrome'];

const townsAround = ({ lat, lon }) =>
  [-1, 0, 1].flatMap((step) =>
    (townsByBand[Math.round(lat / TOWN_BAND_DEG) + step] ?? []).filter(
      (town) => Math.abs(town.lon - lon) < 8,
    ),
  );
const ringsOf = memoize((code) =>
  (shapes[countries.get(code).ccn3] ?? []).flatMap(({ geometry }) => linesOf(geometry)),
);

test('there are over 400, each named once', () => {
  expect(LANDMARKS.length).toBeGreaterThan(400);
  expect(new Set(LANDMARKS.map(({ name }) => fold(name))).size).toBe(LANDMARKS.length);
});

test('only seas, continents and polar places have no country', () => {
  const stateless = LANDMARKS.filter(
    ({ countryCode, kind, lat, radiusKm = 0 }) =>
      !countryCode && !['ocean', 'sea'].includes(kind) && Math.abs(lat) < 70 && radiusKm < 2000,
  );
  expect(stateless).toEqual([]);
});

test('each land entry is in its country, or on its border or shore', () => {
  const strays = ON_LAND.filter((landmark) => {
    const rings = ringsOf(landmark.countryCode);
    if (isInside(rings, landmark)) return false;
    return closestOnLines(rings, landmark).awayM > 12_000 + (landmark.radiusKm ?? 0) * 1000;
  });
  expect(strays.map(({ name }) => name)).toEqual(OFF_THE_ATLAS);
});

test('each land entry is about as near to its town as to the nearest town', () => {
  const strays = ON_LAND.filter((landmark) => {
    const towns = townsAround(landmark).map((town) => ({ town, awayM: distanceM(town, landmark) }));
    const slackKm = (landmark.kind === 'landmark' ? 35 : 100) + (landmark.radiusKm ?? 0);
    const reachM = minBy(towns, 'awayM').awayM + slackKm * 1000;
    const wanted = fold(landmark.town);
    return !towns.some(({ town, awayM }) => awayM <= reachM && fold(town.name) === wanted);
  });
  expect(strays.map(({ name }) => name)).toEqual([]);
});

test('each sea is in the water', () => {
  // Rings that cross the date line are drawn the long way round, so only the rest can be judged.
  const coasts = Object.values(shapes)
    .flat()
    .flatMap(({ geometry }) => (geometry ? linesOf(geometry) : []))
    .map((ring) => ({ ring, box: boxOf([ring]) }))
    .filter(({ box }) => box.east - box.west < 180);
  const dry = LANDMARKS.filter(({ kind }) => kind === 'ocean' || kind === 'sea').filter((sea) =>
    isInside(
      coasts.filter(({ box }) => contains(box, sea)).map(({ ring }) => ring),
      sea,
    ),
  );
  expect(dry.map(({ name }) => name)).toEqual([]);
});
