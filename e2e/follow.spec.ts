import { turnDeg } from '@/core/geo/angles';
import { distanceM, movePoint } from '@/core/geo/point';
import { bearingAt, lineOf, pointAt } from '@/core/route/line';

import { cameraAtRest, openAt, pointOnScreen, readCamera } from './support/camera';
import { drawer, planRoute } from './support/places';
import { button, expect, test } from './support/test';
import { drag, twoFingers } from './support/touch';

// A few blocks apart in the sample city's centre.
const FROM = { lat: -34.9046, lon: -56.1902 };
const TO = { lat: -34.9012, lon: -56.1862 };

const SPEEDS_MPS = { Drive: 10, Bicycle: 4.5, Walk: 1.4 };
/** The trips are played much faster than they would be travelled. */
const STRIDE_M = 20;
const STRIDE_MS = 250;
const STRAY_M = 120;

/** Stands between the app and the real backend, to note its routes and to cut the line. */
async function watchRoutes(page) {
  const seen = { requests: [], route: undefined, cut: false };
  await page.route('**/route?*', async (call) => {
    seen.requests.push(new URL(call.request().url()).searchParams);
    if (seen.cut) return call.abort();
    // A sample driving route would only be previewed.
    const routes = (await (await call.fetch()).json()).map(({ sample, ...route }) => route);
    // The planner offers the quickest first.
    [seen.route] = routes.sort((a, b) => a.durationS - b.durationS);
    return call.fulfill({ json: routes });
  });
  return seen;
}

async function startTrip({ page, gps }, mode) {
  const routes = await watchRoutes(page);
  await gps(FROM);
  await openAt(page, FROM, 16);
  await planRoute(page, { to: TO, mode });
  await expect(drawer(page, 'Route')).toContainText(/\d+ min/);
  await button(page, 'Start').click();
  await expect(button(page, 'Stop')).toBeVisible();
  return routes;
}

async function travel({ page, gps }, route, toM, speedMps) {
  const line = lineOf(route);
  for (let atM = 0; atM < toM + STRIDE_M; atM += STRIDE_M) {
    const hereM = Math.min(atM, toM);
    await gps({ ...pointAt(line, hereM), speedMps, courseDeg: bearingAt(line, hereM, 1, 1) });
    await page.waitForTimeout(STRIDE_MS);
  }
  return pointAt(line, toM);
}

function clearestWayFrom(point, route) {
  const line = lineOf(route);
  const marks = Array.from({ length: line.lengthM / 10 }, (_, index) => pointAt(line, index * 10));
  const clearanceM = (deg) =>
    Math.min(...marks.map((mark) => distanceM(mark, movePoint(point, deg, STRAY_M))));
  return [0, 45, 90, 135, 180, 225, 270, 315].sort((a, b) => clearanceM(b) - clearanceM(a))[0];
}

test('check 9: Route, Walk and Start show the next step', async ({ page, gps }) => {
  const { route } = await startTrip({ page, gps }, 'Walk');
  await expect(drawer(page, 'Next turn')).toContainText(route.steps[1].instruction);
  await expect(drawer(page, 'Trip')).toContainText(/\d+ min.*Arrive \d/);
  await button(page, 'Steps').click();
  await expect(drawer(page, 'Steps')).toContainText(route.steps[0].instruction);
  await button(page, 'Close').click();
  await button(page, 'Stop').click();
  await expect(button(page, 'Start')).toBeVisible();
});

for (const [mode, speedMps] of Object.entries(SPEEDS_MPS)) {
  test(`${mode}: a wrong turn, a failed reroute, a new route and arrival`, async ({
    page,
    gps,
  }) => {
    test.slow();
    const routes = await startTrip({ page, gps }, mode);
    const planned = routes.route;
    const banner = drawer(page, 'Next turn');
    const leftAt = await travel({ page, gps }, planned, 140, speedMps);
    expect(routes.requests.filter((query) => query.has('heading'))).toEqual([]);

    routes.cut = true;
    const courseDeg = clearestWayFrom(leftAt, planned);
    for (let awayM = STRIDE_M; awayM <= STRAY_M; awayM += STRIDE_M) {
      await gps({ ...movePoint(leftAt, courseDeg, awayM), speedMps, courseDeg });
      await page.waitForTimeout(STRIDE_MS);
    }
    await expect(banner).toContainText("Can't get a new route", { timeout: 30_000 });
    expect(Number(routes.requests.at(-1).get('heading'))).toBe(courseDeg);

    routes.cut = false;
    await expect(banner).not.toContainText("Can't get a new route", { timeout: 30_000 });
    expect(routes.route).not.toEqual(planned);
    const asked = routes.requests.length;

    await travel({ page, gps }, routes.route, lineOf(routes.route).lengthM, speedMps);
    await expect(drawer(page, 'Arrival')).toContainText('You have arrived');
    expect(routes.requests).toHaveLength(asked);
    await button(page, 'Done').click();
    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  });
}

test('the camera follows heading-up, keeps a pinch, and yields to a pan', async ({ page, gps }) => {
  const { route } = await startTrip({ page, gps }, 'Drive');
  const here = await travel({ page, gps }, route, 40, 10);
  await gps({ ...here, speedMps: 0 });
  const following = await cameraAtRest(page);
  expect(following.pitchDeg).toBeCloseTo(55, 0);
  expect(
    Math.abs(turnDeg(following.bearingDeg, bearingAt(lineOf(route), 50, 10, 10))),
  ).toBeLessThan(30);
  expect((await pointOnScreen(page, here))[1]).toBeGreaterThan(page.viewportSize().height / 2);

  await twoFingers(page, [180, 420], { scale: 0.4 });
  const pinched = await cameraAtRest(page);
  expect(pinched.zoom).toBeLessThan(following.zoom - 0.5);
  await gps({ ...pointAt(lineOf(route), 60), speedMps: 0 });
  await expect
    .poll(async () => distanceM((await readCamera(page)).center, pinched.center))
    .toBeGreaterThan(10);
  expect((await cameraAtRest(page)).zoom).toBeCloseTo(pinched.zoom, 1);
  await expect(button(page, 'Re-centre')).toBeHidden();

  await drag(page, [150, 350], [250, 480]);
  await button(page, 'Re-centre').click();
  await expect(button(page, 'Re-centre')).toBeHidden();
  await expect.poll(async () => (await readCamera(page)).zoom).toBeCloseTo(following.zoom, 0);
});

test('after a reload it offers to resume the trip', async ({ page, gps }) => {
  const { route } = await startTrip({ page, gps }, 'Bicycle');
  await page.reload();
  await button(page, 'Resume').click();
  await expect(drawer(page, 'Next turn')).toContainText(route.steps[1].instruction);
});

test('Start on a sample driving route plays the Preview to its end', async ({ page, gps }) => {
  await gps(FROM);
  await openAt(page, FROM, 16);
  await planRoute(page, { to: TO });
  await button(page, 'Start').click();
  await expect(page.getByText(/sample roads lack turn restrictions/)).toBeVisible();
  await page.getByRole('radio', { name: '16× speed' }).click();
  await expect(drawer(page, 'Arrival')).toContainText('You have arrived', { timeout: 60_000 });
});
