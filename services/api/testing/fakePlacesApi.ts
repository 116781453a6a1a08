/** A PlacesApi with fixed records, which can be set to delay, fail or come back empty. */
import { bearingDeg, distanceM, movePoint } from '@/core/geo/point';
import { encodePolyline } from '@/core/geo/polyline';

export const HOME = { lat: 48.8584, lon: 2.2945 };
export const ADDRESS = '24 Harbour Avenue, Alderton';

export const PLACES = [
  {
    placeRef: 'way/1',
    name: 'City Museum',
    address: '58 Park Lane, Alderton',
    kind: 'poi',
    ...movePoint(movePoint(HOME, 0, 600), 90, 400),
    hours: 'Tu-Su 10:00-18:00',
    phone: '+33 1 99 00 12 34',
    website: 'https://museum.example',
  },
  {
    placeRef: 'way/2',
    name: 'Museum Street',
    address: 'Alderton',
    kind: 'street',
    ...movePoint(HOME, 300, 900),
  },
];

export const HEALTH = {
  ready: true,
  regions: [
    {
      id: 'alderton',
      name: 'Alderton',
      bounds: { west: 2.2, south: 48.8, east: 2.4, north: 48.92 },
      center: HOME,
      sample: false,
      routing: true,
    },
  ],
  online: { search: false, nearby: false, drive: false, walk: false, bicycle: false },
  streetView: true,
};

export const PANO = {
  panoId: 'pano-1',
  ...HOME,
  heading: 90,
  links: [{ panoId: 'pano-2', heading: 0 }],
  copyright: '© Google',
};

const SPEEDS_MPS = { drive: 10, walk: 1.4, bicycle: 4.5 };

/** A route with one turn, at `corner`. */
export function routeVia(from, corner, to, mode = 'drive', streets = ['River Walk', 'Park Lane']) {
  const side = (bearingDeg(corner, to) - bearingDeg(from, corner) + 360) % 360 < 180;
  const turn = side ? 'right' : 'left';
  const points = [from, corner, to].map(({ lat, lon }) => ({ lat, lon }));
  const steps = [
    { maneuver: 'depart', instruction: `Head along ${streets[0]}`, street: streets[0] },
    {
      maneuver: `turn-${turn}`,
      instruction: `Turn ${turn} onto ${streets[1]}`,
      street: streets[1],
    },
    { maneuver: 'arrive', instruction: 'You have arrived at your destination', street: streets[1] },
  ].map((step, pointIndex) => {
    const lengthM = distanceM(points[pointIndex], points[pointIndex + 1] ?? to);
    const durationS = lengthM / SPEEDS_MPS[mode];
    return { ...step, ...points[pointIndex], pointIndex, distanceM: lengthM, durationS };
  });
  return {
    summary: streets.join(', '),
    distanceM: steps[0].distanceM + steps[1].distanceM,
    durationS: steps[0].durationS + steps[1].durationS,
    polyline: encodePolyline(points),
    steps,
  };
}

const twoRoutes = ({ from, to, mode }) => [
  routeVia(from, { lat: to.lat, lon: from.lon }, to, mode),
  routeVia(from, { lat: from.lat, lon: to.lon }, to, mode, ['Mill Street', 'Bridge Road']),
];

const threeNearby = ({ category, center }) =>
  [120, 430, 1200].map((lengthM, index) => ({
    placeRef: `node/${10 + index}`,
    name: ['Linden Corner', 'The Mill', 'Station Square'][index],
    address: `${index + 1} Mill Street`,
    kind: 'poi',
    category,
    distanceM: lengthM,
    ...movePoint(center, index * 100, lengthM),
  }));

/** Each method is a Jest mock. Change `behaviour` at any time to affect later calls. */
export function createFakePlacesApi(initial = {}) {
  const behaviour = { delayMs: 0, fail: false, empty: false, ...initial };
  const method = (full, empty) =>
    jest.fn(async (request) => {
      const now = { ...behaviour };
      if (now.delayMs) await new Promise((resolve) => setTimeout(resolve, now.delayMs));
      if (now.fail) throw new Error('Network Error');
      return now.empty ? empty : full(request);
    });
  return {
    behaviour,
    autocomplete: method(() => PLACES, []),
    search: method(() => ({ places: PLACES, partial: false }), { places: [], partial: false }),
    nearby: method(threeNearby, []),
    reverse: method(() => ADDRESS, null),
    routes: method((request) => (request.mode === 'transit' ? [] : twoRoutes(request)), []),
    pano: method(() => PANO, { none: true }),
    health: method(() => HEALTH, HEALTH),
  };
}
