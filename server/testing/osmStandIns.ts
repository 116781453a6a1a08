/** Stand-ins for Nominatim, Overpass and OSRM, which answer for a made-up town in their formats. */
import { distanceM, type LatLon, movePoint } from '@/core/geo/point';
import { encodePolyline } from '@/core/geo/polyline';

import { type Asked, startStandIn } from './standIn';

/** Outside every region of the tests. */
export const FAR_TOWN = { lat: 50, lon: 10 };

export const nominatimEntry = (fields: object = {}) => ({
  place_id: 7,
  osm_type: 'way',
  osm_id: 42,
  lat: '50.0000000',
  lon: '10.0000000',
  category: 'tourism',
  type: 'hotel',
  place_rank: 30,
  addresstype: 'tourism',
  name: 'Hotel Linde',
  display_name: 'Hotel Linde, 5, Marktstraße, Altstadt, Fernstadt, 97000, Deutschland',
  address: {
    tourism: 'Hotel Linde',
    house_number: '5',
    road: 'Marktstraße',
    suburb: 'Altstadt',
    town: 'Fernstadt',
    postcode: '97000',
    country: 'Deutschland',
    country_code: 'de',
  },
  extratags: null,
  boundingbox: ['49.9998000', '50.0002000', '9.9997000', '10.0003000'],
  ...fields,
});

export const startNominatimStandIn = () =>
  startStandIn(({ url: { pathname, searchParams: params } }) => {
    if (params.get('format') !== 'jsonv2') return { body: '<html>Nominatim</html>' };
    if (pathname === '/search') {
      return { body: /linde/i.test(params.get('q')!) ? [nominatimEntry()] : [] };
    }
    const point = { lat: Number(params.get('lat')), lon: Number(params.get('lon')) };
    const inTown = distanceM(point, FAR_TOWN) < 2000;
    return { body: inTown ? nominatimEntry() : { error: 'Unable to geocode' } };
  });

export const overpassQueryOf = ({ body }: Asked) => new URLSearchParams(body).get('data')!;

/** Finds 25 places with the first tag asked for, 50 m apart going north, the farthest first. */
export const startOverpassStandIn = () =>
  startStandIn((asked) => {
    const statement = /\["(.+?)"="(.+?)"\]\(around:\d+,(.+?),(.+?)\)/.exec(overpassQueryOf(asked));
    if (!statement) return { status: 400, body: '<html>parse error</html>' };
    const [, key, value, lat, lon] = statement;
    const elements = Array.from({ length: 25 }, (_, index) => ({
      type: 'node',
      id: 1000 + index,
      ...movePoint({ lat: Number(lat), lon: Number(lon) }, 0, (25 - index) * 50),
      tags: { [key!]: value, name: `Online ${25 - index}` },
    }));
    return { body: { version: 0.6, elements } };
  });

export function osrmReply(from: LatLon, to: LatLon, { speedMps = 10, snapM = 3 } = {}) {
  const distance = distanceM(from, to);
  const step = (type: string, line: LatLon[], length: number) => ({
    distance: length,
    duration: length / speedMps,
    geometry: encodePolyline(line),
    name: 'Marktstraße',
    mode: 'driving',
    driving_side: 'right',
    maneuver: { type, location: [line[0]!.lon, line[0]!.lat], bearing_after: 0 },
  });
  const steps = [step('depart', [from, to], distance), step('arrive', [to, to], 0)];
  return {
    code: 'Ok',
    waypoints: [{ distance: 3 }, { distance: snapM }],
    routes: [{ distance, duration: distance / speedMps, legs: [{ summary: '', steps }] }],
  };
}

/** Like the real one, it has one speed and ignores the profile in the address. */
export const startOsrmStandIn = (speedMps: number) =>
  startStandIn(({ url }) => {
    const ends = url.pathname.split('/').at(-1)!.split(';');
    const [from, to] = ends.map((pair) => {
      const [lon, lat] = pair.split(',').map(Number);
      return { lat: lat!, lon: lon! };
    });
    return { body: osrmReply(from!, to!, { speedMps }) };
  });
