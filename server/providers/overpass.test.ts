import { movePoint } from '@/core/geo/point';
import { FAR_TOWN, overpassQueryOf, startOverpassStandIn } from '@/server/testing/osmStandIns';
import { at, closedAfterTest, startTestBackend } from '@/server/testing/testBackend';

async function start() {
  const overpass = await closedAfterTest(startOverpassStandIn());
  const { get } = await startTestBackend({ OVERPASS_URL: `${overpass.url}/api/interpreter` });
  const nearby = (category, point = FAR_TOWN) => get(`/search?category=${category}&${at(point)}`);
  return { overpass, nearby };
}

it('posts a query of numbers and fixed tags, with no limit', async () => {
  const { overpass, nearby } = await start();
  await nearby('atms', { lat: 1e-7, lon: -0.5 });
  const around = '(around:1500,0.00000,-0.50000)';
  expect(overpass.requests).toMatchObject([{ method: 'POST', target: '/api/interpreter' }]);
  expect(overpassQueryOf(overpass.requests[0])).toBe(
    `[out:json][timeout:8];(nwr["amenity"="atm"]${around};nwr["atm"="yes"]${around};);out center;`,
  );
});

it('check 8: Nearby search gives the 20 nearest, nearest first, whatever order they come in', async () => {
  const { body } = await (await start()).nearby('atms');
  expect(body.map(({ distanceM }) => distanceM)).toEqual(
    Array.from({ length: 20 }, (_, index) => 50 * (index + 1)),
  );
});

it('places areas at their centre, names the nameless and leaves out private parking', async () => {
  const { overpass, nearby } = await start();
  const parking = { amenity: 'parking' };
  const elements = [
    { type: 'way', id: 1, center: movePoint(FAR_TOWN, 0, 300), tags: parking },
    {
      type: 'node',
      id: 1,
      ...movePoint(FAR_TOWN, 0, 100),
      tags: { ...parking, operator: 'Parkhaus AG' },
    },
    { type: 'node', id: 2, ...FAR_TOWN, tags: { ...parking, access: 'private' } },
    { type: 'relation', id: 3, tags: parking },
  ];
  overpass.behave(() => ({ body: { elements } }));
  expect((await nearby('parking')).body).toMatchObject([
    { placeRef: 'node/1', name: 'Parkhaus AG', category: 'parking' },
    { placeRef: 'way/1', name: 'Parking', distanceM: 300 },
  ]);
});

it('takes a query that ran out of time as a failure, even with some places', async () => {
  const { overpass, nearby } = await start();
  const remark = 'runtime error: Query timed out in "query" at line 1 after 9 seconds.';
  overpass.behave(async (asked) => ({ body: { ...(await overpass.normal(asked)).body, remark } }));
  expect((await nearby('cafes')).status).toBe(502);
  overpass.behave();
  expect((await nearby('cafes')).body).toHaveLength(20);
});
