/** Countries, from the world-countries package (ODbL). */
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import type { Country } from 'world-countries';

import { type Bounds, boundsOf } from '@/core/geo/bounds';
import { foldedWords } from '@/core/search/fold';
import { gapM } from '@/server/places/extent';
import { readPackageJson } from '@/server/regions/packageFile';
import { latLonOf, outerAreaM2, polygonsOf } from '@/server/regions/shapes/geometry';

/** By two-letter code. */
export function readCountries(): Map<string, Country> {
  const countries = readPackageJson<Country[]>('world-countries', 'countries.json');
  return new Map(countries.map((country) => [country.cca2, country]));
}

const NICKNAMES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  GB: ['UK', 'Britain'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'America'],
};

export const nicknamesOf = ({ cca2 }: Country): string[] => NICKNAMES[cca2] ?? [];

const nativeNames = ({ name }: Country) => Object.values(name.native).map(({ common }) => common);

export const otherNamesOf = (country: Country): string[] => [
  country.name.official,
  ...nativeNames(country),
  ...Object.values(country.translations).map(({ common }) => common),
  ...country.altSpellings.filter((spelling) => spelling !== country.cca2),
];

/** What may follow a town's name to say that it is in this country. */
export function countryWords(country: Country): string[] {
  const { cca2, name } = country;
  const names = [name.common, cca2, ...nativeNames(country).slice(0, 3), ...nicknamesOf(country)];
  return [...new Set(names.flatMap(foldedWords))];
}

/** Islands this close to the rest of a country are framed with it. */
const HOME_ISLAND_REACH_M = 300_000;
/** So is a part at least this share of the largest, as each half of Malaysia is. */
const MAJOR_PART_SHARE = 0.3;

/** The box around a country without its far overseas parts: France without French Guiana. */
export function homelandBounds({ cca3 }: Country): Bounds | undefined {
  const { features } = readPackageJson<FeatureCollection<Polygon | MultiPolygon | null>>(
    'world-countries',
    `data/${cca3.toLowerCase()}.geo.json`,
  );
  const parts = features
    .flatMap(({ geometry }) => (geometry ? polygonsOf(geometry) : []))
    .map((rings) => {
      const outline = (rings[0] ?? []).map(latLonOf);
      return { outline, bounds: boundsOf(outline), areaM2: outerAreaM2(rings) };
    });
  if (parts.length === 0) return undefined;

  const largestM2 = Math.max(...parts.map(({ areaM2 }) => areaM2));
  const home = new Set(parts.filter(({ areaM2 }) => areaM2 >= largestM2 * MAJOR_PART_SHARE));
  // A set's iterator also visits what is added on the way, so chains of islands are followed.
  for (const { bounds } of home) {
    for (const part of parts) {
      if (!home.has(part) && gapM(bounds, part.bounds) < HOME_ISLAND_REACH_M) home.add(part);
    }
  }
  return boundsOf([...home].flatMap(({ outline }) => outline));
}
