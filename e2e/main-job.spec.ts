import { distanceM } from '@/core/geo/point';
import { measureLine, pointAt, bearingAt } from '@/core/route/line';
import { decodePolyline } from '@/core/geo/polyline';

import { cameraAtRest, openAt } from './support/camera';
import { drawer, resultRow, searchField, travelMode } from './support/places';
import { button, expect, MONTEVIDEO, test } from './support/test';
import { longPress } from './support/touch';

const MARKET = { lat: -34.9057, lon: -56.2117 };
const STRIDE_M = 25;

test('search for a place, route to it, follow the route and arrive', async ({ page, gps }) => {
  await gps(MONTEVIDEO);
  await page.goto('/');

  await page.getByRole('button', { name: 'Search places or addresses' }).click();
  await expect(searchField(page)).toBeFocused();
  await page.keyboard.type('mercado del pue');
  await resultRow(page, 'Mercado del Puerto').click();

  await expect(drawer(page, 'Place').getByRole('heading')).toHaveText('Mercado del Puerto');
  const camera = await cameraAtRest(page);
  expect(distanceM(camera.center, MARKET)).toBeLessThan(50);
  expect(camera.zoom).toBeGreaterThan(15);

  // A sample city's driving routes are only ever previewed, so this trip is a walk.
  await button(page, 'Route here').click();
  const reply = page.waitForResponse(/\/route\?.*mode=walk/);
  await travelMode(page, 'Walk').click();
  const routes = await (await reply).json();
  const [route] = routes.sort((a, b) => a.durationS - b.durationS);
  await expect(drawer(page, 'Route').getByRole('radio')).toHaveCount(routes.length);
  expect(routes.length).toBeLessThanOrEqual(3);

  await button(page, 'Steps').click();
  await expect(drawer(page, 'Steps')).toContainText(route.steps[1].instruction);

  await button(page, 'Start').click();
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(page.getByText(route.steps[1].instruction).first()).toBeVisible();

  const line = measureLine(decodePolyline(route.polyline));
  let walkedM = 0;
  await expect(async () => {
    walkedM = Math.min(walkedM + STRIDE_M, line.lengthM);
    await gps({ ...pointAt(line, walkedM), courseDeg: bearingAt(line, walkedM) });
    expect(await drawer(page, /Arriv/).count()).toBe(1);
  }).toPass({ intervals: [250], timeout: 120_000 });
  expect(walkedM).toBeGreaterThan(line.lengthM - 100);
  await expect(page.getByText('You have arrived')).toBeVisible();
});

test('a long press drops a pin with its address', async ({ page }) => {
  await openAt(page, { lat: -34.9058, lon: -56.1875 }, 17);
  await longPress(page, [195, 440]);
  await expect(drawer(page, 'Place')).toContainText(/Montevideo/);
  await expect(drawer(page, 'Place').getByRole('heading')).not.toHaveText('Dropped pin');
  await expect(drawer(page, 'Place')).toContainText(/-34\.90\d{4}, -56\.187\d{3}/);
});
