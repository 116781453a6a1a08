import AxeBuilder from '@axe-core/playwright';

import { cameraAtRest, openAt, pointOnScreen } from './support/camera';
import { drawer, resultRow, searchField, searchFor } from './support/places';
import { button, expect, MONTEVIDEO, openTab, test } from './support/test';
import { drag, tap } from './support/touch';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const routeButtons = (page) => page.getByRole('button', { name: /^Route to / });

/** The listed distances in metres, after checking that each is in one of `units`. */
async function distancesM(page, units) {
  await routeButtons(page).first().waitFor();
  const texts = await page.getByText(/^[\d.]+ (m|km|ft|mi)$/).allTextContents();
  return texts.map((text) => {
    const [amount, unit] = text.split(' ');
    expect(Object.keys(units)).toContain(unit);
    return amount * units[unit];
  });
}

test('check 8: Nearby search lists up to 20, nearest first', async ({ page, gps }) => {
  await gps(MONTEVIDEO);
  await page.goto('/');
  await openTab(page, 'Search');
  await button(page, 'ATMs').click();

  const distances = await distancesM(page, { m: 1, km: 1000 });
  expect(distances.length).toBeGreaterThan(5);
  expect(distances.length).toBeLessThanOrEqual(20);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  await expect(page.getByRole('heading', { name: 'Near you' })).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
});

test('check 11: Permission denied still finds places around the map centre', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await cameraAtRest(page);
  await openTab(page, 'Search');
  await button(page, 'Restaurants').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Near the map centre' })).toBeVisible();
  await expect(routeButtons(page)).toHaveCount(20);
});

test('nearby results are pins, and a pan offers to search again', async ({ page, gps }) => {
  await gps(MONTEVIDEO);
  await openAt(page, MONTEVIDEO, 14);
  await openTab(page, 'Search');
  await searchField(page).fill('petrol');
  const reply = page.waitForResponse(/category=gas/);
  await button(page, /^Gas stations nearby/).click();
  const [nearest] = await (await reply).json();
  await button(page, 'Show on map').click();
  await cameraAtRest(page);

  await tap(page, await pointOnScreen(page, nearest));
  await expect(drawer(page, 'Place').getByRole('heading')).toHaveText(nearest.name);
  await button(page, 'Close').click();
  await cameraAtRest(page);

  await drag(page, [260, 330], [-150, 0]);
  const again = page.waitForRequest(/category=gas/);
  await button(page, 'Search this area').click();
  expect(Number(new URL((await again).url()).searchParams.get('lon'))).toBeGreaterThan(
    MONTEVIDEO.lon,
  );
});

test('half a word finds a town, markup stays text, and offline offers Retry', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Search');
  await searchField(page).fill('zrenjani');
  await expect(resultRow(page, 'Zrenjanin')).toBeVisible();

  const markup = '<b>"x"*</b>';
  await searchField(page).fill(markup);
  await expect(button(page, `Search for “${markup}”`)).toBeVisible();

  await page.route('**/search?*', (route) => route.abort());
  await searchField(page).fill('paris');
  await page.keyboard.press('Enter');
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(resultRow(page, 'Paris')).toContainText('France');
});

test('coordinates go to the clipboard where there is no share sheet', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await searchFor(page, 'eiffel tower', 'Eiffel Tower');
  await button(page, 'Share coordinates').click();
  await expect(page.getByText('Coordinates copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^48\.858\d+, 2\.294\d+$/,
  );
});
