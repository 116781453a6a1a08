import { movePoint } from '@/core/geo/point';
import { decodePolyline } from '@/core/geo/polyline';
import { FAR_TOWN, osrmReply, startOsrmStandIn } from '@/server/testing/osmStandIns';
import { between, closedAfterTest, startTestBackend } from '@/server/testing/testBackend';

const TWO_KM_NORTH = movePoint(FAR_TOWN, 0, 2000);
const noRoute = (code) => ({ status: 400, body: { code, message: 'No.' } });

async function start() {
  const car = await closedAfterTest(startOsrmStandIn(11));
  const foot = await closedAfterTest(startOsrmStandIn(1.4));
  const { get } = await startTestBackend({ OSRM_CAR_URL: car.url, OSRM_FOOT_URL: foot.url });
  return { car, route: (rest) => get(`/route?${between(FAR_TOWN, TWO_KM_NORTH)}&${rest}`) };
}

it('asks longitude first, for three routes in full, within a snapping radius', async () => {
  const { car, route } = await start();
  const { body } = await route('mode=drive');
  expect(car.requests[0].target).toBe(
    '/route/v1/driving/10.000000,50.000000;10.000000,50.017986' +
      '?alternatives=2&steps=true&overview=full&geometries=polyline&radiuses=5000;5000',
  );
  expect(decodePolyline(body[0].polyline)[0]).toEqual(FAR_TOWN);
});

it('sends a walk to the foot server, so 2 km takes 24 minutes and not 3', async () => {
  const { car, route } = await start();
  expect((await route('mode=walk')).body[0].durationS / 60).toBeCloseTo(24, 0);
  expect((await route('mode=bicycle')).body).toEqual([]);
  expect(car.requests).toEqual([]);
});

it.each(['NoRoute', 'NoSegment'])('takes %s as no route, not as a failure', async (code) => {
  const { car, route } = await start();
  car.behave(() => noRoute(code));
  expect(await route('mode=drive')).toMatchObject({ status: 200, body: [] });
  expect(car.requests).toHaveLength(1);
});

it('has no route to a point that was snapped to a far coast', async () => {
  const { car, route } = await start();
  car.behave(() => ({ body: osrmReply(FAR_TOWN, TWO_KM_NORTH, { snapM: 4_488_000 }) }));
  expect((await route('mode=drive')).body).toEqual([]);
});

it('starts facing the heading, and asks once more without it when no road does', async () => {
  const { car, route } = await start();
  car.behave((asked) =>
    asked.target.includes('bearings') ? noRoute('NoSegment') : car.normal(asked),
  );
  expect((await route('mode=drive&heading=89.6')).body).toHaveLength(1);
  expect(car.requests.map(({ url }) => url.searchParams.get('bearings'))).toEqual(['90,45;', null]);
});

it('starts from the nearest road, not from a far one that has the heading', async () => {
  const { car, route } = await start();
  const fromFarRoad = {
    ...osrmReply(movePoint(FAR_TOWN, 90, 900), TWO_KM_NORTH),
    waypoints: [{ distance: 900 }, { distance: 3 }],
  };
  car.behave((asked) =>
    asked.target.includes('bearings') ? { body: fromFarRoad } : car.normal(asked),
  );
  const { body } = await route('mode=drive&heading=90');
  expect(decodePolyline(body[0].polyline)[0]).toEqual(FAR_TOWN);
});
