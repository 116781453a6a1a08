/** How well known a region's streets and places are, on the scale of `Entry.weight`. */
import type { PlaceKind } from '@/core/model/place';
import type { Tags } from '@/server/places/osmFeature';

const MAIN_ROADS = new Set(['motorway', 'trunk', 'primary', 'secondary']);

export const streetWeight = (highway = ''): number => (MAIN_ROADS.has(highway) ? 2.9 : 2.6);

const KIND_WEIGHTS: Partial<Record<PlaceKind, number>> = {
  city: 5,
  town: 4,
  airport: 3.8,
  village: 3.2,
  district: 3,
  landmark: 2.9,
  peak: 2.7,
  nature: 2.6,
  street: 2.6,
};
const DEFAULT_WEIGHT = 2.3;
/** Stops and signs borrow the name of what they stand beside. */
const MINOR_WEIGHT = 1.7;
const HUB_WEIGHT = 3;
/** For a place that an encyclopedia has an article on. */
const NOTABLE_WEIGHT = 0.5;

export const isStop = ({ highway, railway, public_transport: transit }: Tags): boolean =>
  highway === 'bus_stop' ||
  railway === 'tram_stop' ||
  transit === 'platform' ||
  transit === 'stop_position';

const isHub = ({ railway, amenity, shop }: Tags) =>
  railway === 'station' ||
  shop === 'mall' ||
  ['hospital', 'university', 'bus_station'].includes(amenity ?? '');

export function placeWeight(kind: PlaceKind, tags: Tags): number {
  if (isStop(tags) || tags.information || tags.place === 'locality') return MINOR_WEIGHT;
  const population = tags.place ? Number(tags.population) : 0;
  if (population > 1000) return Math.log10(population);
  const weight = isHub(tags) ? HUB_WEIGHT : (KIND_WEIGHTS[kind] ?? DEFAULT_WEIGHT);
  return weight + (!tags.place && (tags.wikipedia ?? tags.wikidata) ? NOTABLE_WEIGHT : 0);
}
