import AxeBuilder from '@axe-core/playwright';

import { distanceM } from '@/core/geo/point';
import { decodePolyline } from '@/core/geo/polyline';

import { cameraAtRest, pointOnScreen } from './support/camera';
import { drawer, planRoute, resultRow, searchFor, travelMode } from './support/places';
import { button, expect, openTab, test } from './support/test';
import { tap } from './support/touch';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const CORDON = { lat: -34.903, lon: -56.175 };
const BERLIN = { lat: 52.52, lon: 13.405 };

const choices = (page) => drawer(page, 'Route').getByRole('radio');

/** Plans a drive across the city centre, and returns the choices in the order listed. */
async function planDrive(page, gps) {
  await gps(CORDON);
  await page.goto('/');
  const reply = page.waitForResponse(/\/route\?/);
  await planRoute(page, { to: 'Teatro Solís' });
  await cameraAtRest(page);
  return (await (await reply).json()).sort((a, b) => a.durationS - b.durationS);
}

test('a route is chosen by its line, and a step is shown on the map', async ({ page, gps }) => {
  const routes = await planDrive(page, gps);
  await expect(drawer(page, 'Route')).toContainText('Sample data');
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  const [last, ...others] = routes.map(({ polyline }) => decodePolyline(polyline)).reverse();
  const gapM = (point) => Math.min(...others.flat().map((other) => distanceM(point, other)));
  const [apart] = last.sort((a, b) => gapM(b) - gapM(a));
  await tap(page, await pointOnScreen(page, apart));
  await expect(choices(page).last()).toBeChecked();

  const turn = routes.at(-1).steps[2];
  await button(page, 'Steps').click();
  await resultRow(page, turn.instruction).click();
  await cameraAtRest(page);
  const [x, y] = await pointOnScreen(page, turn);
  expect(Math.abs(x - 195)).toBeLessThan(5);
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan((await drawer(page, 'Steps').boundingBox()).y);
});

test('on a small phone the choices, Save trip, Start and the route all show', async ({
  page,
  gps,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const [route] = await planDrive(page, gps);
  for (const control of [choices(page).last(), button(page, 'Save trip'), button(page, 'Start')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  const modes = await travelMode(page, 'Drive').boundingBox();
  const sheet = await drawer(page, 'Route').boundingBox();
  for (const step of route.steps) {
    const [, y] = await pointOnScreen(page, step);
    expect(y).toBeGreaterThan(modes.y + modes.height);
    expect(y).toBeLessThan(sheet.y);
  }
});

test('on a small phone "Where from?" leaves the whole destination pin in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await searchFor(page, 'Teatro Solís');
  await button(page, 'Route here').click();
  await expect(drawer(page, 'Route')).toContainText('Where from?');
  await cameraAtRest(page);
  const modes = await travelMode(page, 'Drive').boundingBox();
  const pin = await button(page.frame('map'), 'Teatro Solís').boundingBox();
  expect(pin.y).toBeGreaterThan(modes.y + modes.height);
});

test('on a desktop the credits and the zoom buttons keep their corners', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  const credits = page.getByText(/^© OpenStreetMap/);
  const { x, y } = await credits.boundingBox();
  await openTab(page, 'Route');
  await expect(drawer(page, 'Route')).toBeInViewport();
  await cameraAtRest(page);
  expect(await credits.boundingBox()).toMatchObject({ x, y });
  await expect(button(page, 'Zoom in')).toBeInViewport();
});

test('a newcomer far from the samples gets a route in one tap, and its preview', async ({
  page,
  gps,
}) => {
  await gps(BERLIN);
  await page.goto('/');
  await searchFor(page, 'Mercado del Puerto');
  await cameraAtRest(page);
  await button(page, 'Route here').click();
  await expect(drawer(page, 'Route')).toContainText("You're outside the covered area");
  await expect(button(page, 'Origin: Central Montevideo')).toBeVisible();

  await travelMode(page, 'Transit').click();
  await expect(drawer(page, 'Route')).toContainText('No routes found');
  await button(page, 'Walk instead').click();
  await button(page, 'Preview').click();
  await expect(button(page, 'Stop')).toBeVisible();
});

test('a saved trip reopens with its stored line when offline', async ({ page, gps }) => {
  await planDrive(page, gps);
  await button(page, 'Save trip').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('To the theatre');
  await button(page, 'Save').click();
  await expect(page.getByText('Trip saved')).toBeVisible();

  await page.route('**/route?*', (route) => route.abort());
  await page.reload();
  await openTab(page, 'Saved');
  await page.getByText('Trips').click();
  await resultRow(page, 'To the theatre').click();
  await expect(drawer(page, 'Route')).toContainText("You're offline");
  await expect(drawer(page, 'Route')).toContainText(/\d+ min · [\d.]+ km/);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, 'Start')).toBeVisible();
});
