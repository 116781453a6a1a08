import sharp from 'sharp';

import { refuse } from '@/server/testing/standIn';
import { startStreetViewStandIn, STREET_MIDDLE } from '@/server/testing/streetViewStandIn';

import { startBackend } from './support/backend';
import { openAt, pointOnScreen } from './support/camera';
import { button, expect, test } from './support/test';
import { drag, tap } from './support/touch';

/** The stand-in's faces, by colour. */
const FACES = { north: 'c62828', east: '2e7d32', south: '1565c0', west: 'ef6c00' };
const SOUTH_OF_STREET = { ...STREET_MIDDLE, lat: STREET_MIDDLE.lat - 0.0002 };

const panorama = (page) => page.frameLocator('iframe[name=panorama]');

async function dropPin(page, point) {
  await openAt(page, point, 17);
  await button(page, 'Street view pin').click();
  await tap(page, await pointOnScreen(page, point));
}

/** The face that is drawn in the middle of the screen, above its label. */
async function faceAhead(page) {
  const picture = await page.screenshot({ clip: { x: 195, y: 220, width: 1, height: 1 } });
  const pixel = await sharp(picture).raw().toBuffer();
  return Object.keys(FACES).find((face) =>
    Buffer.from(FACES[face], 'hex').every((value, index) => Math.abs(value - pixel[index]) < 12),
  );
}

test('without a key it says that street view needs one', async ({ page }) => {
  await dropPin(page, STREET_MIDDLE);
  await expect(page.getByText('Street view needs a Google key')).toBeVisible();
});

test.describe('with a key', () => {
  let google, backend;
  test.beforeAll(async () => {
    google = await startStreetViewStandIn();
    backend = await startBackend({ ...google.env, STREET_VIEW_DAILY_IMAGES: 'off' });
  });
  test.afterAll(() => Promise.all([backend.stop(), google.close()]));
  test.beforeEach(() => {
    google.behave();
    google.requests.length = 0;
  });
  // Playwright also reads this for `beforeAll`, when there is no backend yet.
  // eslint-disable-next-line no-empty-pattern -- a fixture must destructure its first argument
  test.use({ baseURL: async ({}, provide) => provide(backend?.url) });

  const picturesAsked = () =>
    google.requests
      .filter(({ url }) => url.searchParams.has('size'))
      .map(({ url }) => url.searchParams.get('pano'));

  test('check 6: Street view available: it opens, turns and moves along', async ({ page }) => {
    await dropPin(page, SOUTH_OF_STREET);
    await expect.poll(() => faceAhead(page)).toBe('south');
    await expect(page.getByText('© Google')).toBeVisible();
    await expect(page.getByRole('heading')).toContainText('Montevideo');

    await drag(page, [40, 400], [300, 0]);
    await drag(page, [40, 400], [200, 0]);
    await expect.poll(() => faceAhead(page)).toBe('east');

    await button(panorama(page), 'Move east').click();
    const six = (id) => Array(6).fill(id);
    await expect.poll(picturesAsked).toEqual([...six('street-30'), ...six('street-31')]);
    await expect(page.getByRole('progressbar')).toBeHidden();
    expect(await faceAhead(page)).toBe('east');

    await button(page, 'Close').click();
    await expect(button(page, 'Street view pin')).toBeVisible();
  });

  test('Escape leaves it, also after a click on the picture', async ({ page }) => {
    await dropPin(page, SOUTH_OF_STREET);
    await expect.poll(() => faceAhead(page)).toBe('south');
    await page.mouse.click(60, 300);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Street view pin')).toBeVisible();
  });

  test('check 7: Street view unavailable: mid-ocean returns to the map', async ({ page }) => {
    await dropPin(page, { lat: -30, lon: -20 });
    await expect(page.getByText('No street imagery here')).toBeVisible();
    await expect(button(page, 'Street view pin')).toBeVisible();
  });

  test('refused pictures show Retry, which recovers', async ({ page }) => {
    google.behave((asked) =>
      asked.url.searchParams.has('size') ? refuse(403)(asked) : google.normal(asked),
    );
    await dropPin(page, SOUTH_OF_STREET);
    await expect(page.getByText("You're offline")).toBeVisible();
    google.behave();
    await button(page, 'Retry').click();
    await expect.poll(() => faceAhead(page)).toBe('south');
  });
});
