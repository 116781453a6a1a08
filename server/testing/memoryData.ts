/** Local data without an import: a world of one city, a user's own region and a sample city. */
import { gzipSync } from 'node:zlib';

import { contains } from '@/core/geo/bounds';
import { distanceM, type LatLon, movePoint } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import { nearestPlaces } from '@/server/places/nearestPlaces';
import { routesFromOsrm } from '@/server/routes/osrmReply';
import type { LocalData, Region } from '@/server/sources';

import { osrmReply } from './osmStandIns';

/** Each region reaches 0.1° (11 km) north and south of its centre. */
export const OWN_TOWN = { lat: 40, lon: 5 };
export const SAMPLE_TOWN = { lat: -30, lon: -50 };
export const MID_OCEAN = { lat: 30, lon: -40 };

export const LINDEN: PlaceResult = {
  placeRef: 'town/1',
  name: 'Linden',
  address: 'Guyana',
  kind: 'city',
  lat: 6,
  lon: -58,
};

function region(id: string, center: LatLon): Region {
  const { lat, lon } = center;
  const bounds = { west: lon - 0.1, south: lat - 0.1, east: lon + 0.1, north: lat + 0.1 };
  return {
    info: { id, name: id, bounds, center, sample: id === 'sample', routing: true },
    routes: async ({ from, to }) =>
      routesFromOsrm(osrmReply(from, to), 5).map((route) => ({
        ...route,
        summary: `${id} road`,
        ...(id === 'sample' && { sample: true }),
      })),
  };
}

const cafe = (id: number, name: string, point: LatLon): PlaceResult => ({
  placeRef: `node/${id}`,
  name,
  address: '',
  kind: 'poi',
  category: 'cafes',
  ...point,
});

export function memoryData(): LocalData {
  const regions = [region('own', OWN_TOWN), region('sample', SAMPLE_TOWN)];
  const regionAt = (point: LatLon) => regions.find(({ info }) => contains(info.bounds, point));
  const places = [
    cafe(1, 'Own Café', OWN_TOWN),
    cafe(2, 'Border Café', movePoint(OWN_TOWN, 0, 10_900)),
    cafe(3, 'Sample Café', SAMPLE_TOWN),
    LINDEN,
  ];
  const tile = (text: string) => (z: number) => (z === 1 ? gzipSync(text) : undefined);

  return {
    regions,
    places: {
      search: ({ text }, inRegion = () => true) =>
        places.filter((place) => {
          const id = regionAt(place)?.info.id;
          return place.name.toLowerCase().includes(text.toLowerCase()) && (!id || inRegion(id));
        }),
      nearby: (request) =>
        nearestPlaces(
          places.filter(({ category }) => category === request.category),
          request,
        ),
      addressAt: (point) => (regionAt(point) ? `1 ${regionAt(point)!.info.id} street` : null),
      townNear: (point) => (distanceM(point, LINDEN) < 50_000 ? 'Near Linden, Guyana' : null),
      close() {},
    },
    streetTile: tile('streets'),
    worldTile: tile('world'),
    close() {},
  };
}
