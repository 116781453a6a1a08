/** The world map's names, and the tile zoom from which each has room. */
import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import type { Countries } from 'world-countries';

import { mercatorX, mercatorY } from '@/core/map/mercator';
import type { WorldLabel } from '@/core/map/worldTiles';
import { LANDMARKS, type Landmark } from '@/server/places/world/landmarks';
import { readTowns, type Town } from '@/server/places/world/towns';
import { readPackageJson } from '@/server/regions/packageFile';

type Unranked = Omit<WorldLabel, 'rank'>;

const CONTINENTS: [name: string, lat: number, lon: number][] = [
  ['Africa', 7, 21],
  ['Antarctica', -79, 30],
  ['Asia', 46, 90],
  ['Europe', 51, 18],
  ['North America', 45, -100],
  ['Oceania', -25, 135],
  ['South America', -13, -58],
];

/** The first zoom for a town of at least this many people, if no greater one stands too near. */
const TOWN_ZOOMS: [population: number, zoom: number][] = [
  [4e6, 2],
  [700e3, 3],
  [150e3, 4],
  [40e3, 5],
  [12e3, 6],
  [4e3, 7],
  [0, 8],
];
const MIN_POPULATION = 1000;
const LAST_TOWN_ZOOM = 11;
/** At each zoom a town claims one cell of a grid this fine, which keeps the map evenly named. */
const CELLS_ACROSS_TILE = 8;
const ROLE_WEIGHTS = { capital: 5, stateCapital: 1.5, town: 1, district: 0 };

/** The zoom at which something `widthKm` across is about as wide as its name. */
const zoomToName = (widthKm: number) => Math.round(Math.log2(5000 / widthKm));

function countryLabels(): Unranked[] {
  const countries = readPackageJson<Countries>('world-countries', 'countries.json');
  return sortBy(countries, ({ area }) => -area)
    .filter(({ cca2 }) => cca2 !== 'AQ')
    .map(({ name, latlng: [lat, lon], area, independent }) => ({
      class: 'country',
      name: name.common,
      lat,
      lon,
      minZoom: clamp(zoomToName(Math.sqrt(Math.max(1, area))) - 1, 2, independent ? 5 : 6),
    }));
}

function landmarkLabel({ name, lat, lon, kind, tier, radiusKm = 1 }: Landmark): Unranked {
  const minZoom = {
    ocean: 0,
    sea: clamp(zoomToName(radiusKm), 2, 9),
    nature: clamp(zoomToName(radiusKm), 3, 5 + tier),
    peak: 3 + tier,
    landmark: 10,
  }[kind];
  return { class: kind === 'ocean' ? 'sea' : kind, name, lat, lon, minZoom };
}

function townLabels(lastZoom: number): Unranked[] {
  const weightOf = ({ population, role }: Town) => population * ROLE_WEIGHTS[role];
  const towns = readTowns().filter(
    ({ role, population }) =>
      role === 'capital' || (role !== 'district' && population >= MIN_POPULATION),
  );
  const claimed = Array.from({ length: LAST_TOWN_ZOOM }, () => new Set<number>());

  return sortBy(towns, (town) => -weightOf(town)).flatMap((town) => {
    const { name, lat, lon, role } = town;
    const firstZoom = TOWN_ZOOMS.find(([population]) => weightOf(town) >= population)?.[1] ?? 0;
    if (firstZoom > lastZoom) return [];
    const [x, y] = [mercatorX(lon), mercatorY(lat)];
    let minZoom = LAST_TOWN_ZOOM;
    for (let zoom = LAST_TOWN_ZOOM - 1; zoom >= firstZoom; zoom--) {
      const cells = CELLS_ACROSS_TILE * 2 ** zoom;
      const cell = Math.floor(y * cells) * cells + Math.floor(x * cells);
      if (claimed[zoom]?.has(cell)) break;
      claimed[zoom]?.add(cell);
      minZoom = zoom;
    }
    return { class: role === 'capital' ? 'capital' : 'town', name, lat, lon, minZoom };
  });
}

/** The names that show by `lastZoom`, the most important first. */
export function readWorldLabels(lastZoom = Infinity): WorldLabel[] {
  const labels: Unranked[] = [
    ...CONTINENTS.map(([name, lat, lon]): Unranked => ({
      class: 'continent',
      name,
      lat,
      lon,
      minZoom: 0,
    })),
    ...countryLabels(),
    // A Mercator tile cannot hold the poles.
    ...LANDMARKS.filter(({ lat }) => Math.abs(lat) < 85).map(landmarkLabel),
    ...townLabels(lastZoom),
  ];
  return labels
    .map((label, rank) => ({ ...label, rank }))
    .filter(({ minZoom }) => minZoom <= lastZoom);
}
