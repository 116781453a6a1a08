import sharp from 'sharp';

import { cameraAtRest, openAt, pointOnScreen } from './support/camera';
import { drawer, planRoute } from './support/places';
import { button, expect, MONTEVIDEO, openTab, test } from './support/test';

const inMap = (page, script, argument = undefined) => page.frame('map').evaluate(script, argument);

/** `[red, green, blue]` of the screen where a place is drawn. */
async function colorAt(page, place) {
  const [x, y] = await pointOnScreen(page, place);
  const picture = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  return [...(await sharp(picture).removeAlpha().raw().toBuffer())];
}

async function groundAt(page, place) {
  const [red, green, blue] = await colorAt(page, place);
  if (red < 80 && green < 130) return blue > green ? 'dark blue' : 'dark green';
  return blue > red + 50 ? 'water' : 'land';
}

const expectGround = (page, place, ground) => expect.poll(() => groundAt(page, place)).toBe(ground);

async function chooseLayer(page, name) {
  await button(page, 'Layers').click();
  await page.getByRole('radio', { name }).click();
}

test('check 2: Satellite layer shows imagery, and says so where that gives way', async ({
  page,
}) => {
  const [congo, atlantic] = [
    { lat: -1, lon: 22 },
    { lat: -12, lon: -5 },
  ];
  await openAt(page, { lat: 0, lon: 10 }, 2.5);
  await expectGround(page, atlantic, 'water');
  await chooseLayer(page, 'Satellite');
  await expectGround(page, congo, 'dark green');
  await expectGround(page, atlantic, 'dark blue');
  await expect(page.getByText(/© OpenStreetMap.*NASA/)).toBeVisible();

  await openAt(page, congo, 8);
  await expect(page.getByText(/imagery ends/)).toBeVisible();
  await expectGround(page, { lat: -1.3, lon: 21.8 }, 'land');
});

test('Montevideo’s sea is sea, its old town is dry, and 3D raises buildings', async ({ page }) => {
  await openAt(page, { lat: -34.91, lon: -56.207 }, 15);
  await expectGround(page, { lat: -34.915, lon: -56.207 }, 'water');
  await expectGround(page, { lat: -34.9078, lon: -56.2085 }, 'land');
  const drawn = (layer) =>
    inMap(
      page,
      (id) => window.map.getLayer(id) && window.map.queryRenderedFeatures({ layers: [id] }).length,
      layer,
    );
  await button(page, '3D').click();
  await expect.poll(async () => (await drawn('building-3d')) ?? 0).toBeGreaterThan(0);
});

test('without tiles the world is still drawn, and streets come once they can', async ({ page }) => {
  await page.route('**/tiles/**', (route) => route.abort());
  await openAt(page, { lat: 10, lon: -76 }, 5.2);
  await expectGround(page, { lat: 4.5, lon: -73 }, 'land');
  await expectGround(page, { lat: 12.5, lon: -79 }, 'water');

  await openAt(page, MONTEVIDEO, 16);
  await page.unroute('**/tiles/**');
  const roads = () =>
    inMap(page, () => window.map.queryRenderedFeatures({ layers: ['road-ground-fill'] }).length);
  await expect.poll(roads, { timeout: 40_000 }).toBeGreaterThan(0);
});

test('a mouse drops a pin, markup in its name stays text, and both survive a lost context', async ({
  page,
}) => {
  const name = '<img src=x onerror=alert(1)>';
  await openAt(page, MONTEVIDEO, 16);
  await page.mouse.click(180, 300, { delay: 1200 });
  await button(drawer(page, 'Place'), 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page.getByRole('dialog'), 'Save').click();
  await openTab(page, 'Saved');
  await page.getByRole('button', { name }).first().click();
  const map = page.frameLocator('iframe[name=map]');
  await expect(button(map, name)).toBeVisible();
  await expect(map.locator('img')).toHaveCount(0);

  const before = await cameraAtRest(page);
  const detached = page.waitForEvent('framedetached');
  await inMap(page, () => {
    const gl = window.map.getCanvas().getContext('webgl2');
    setTimeout(() => gl.getExtension('WEBGL_lose_context').loseContext());
  });
  await detached;
  const after = await cameraAtRest(page);
  expect(after.zoom).toBeCloseTo(before.zoom, 3);
  expect(after.center.lat).toBeCloseTo(before.center.lat, 6);
  await expect(button(map, name)).toBeVisible();
});

test('a tap on a grey line chooses its route, which a change of layer keeps', async ({ page }) => {
  await openAt(page, MONTEVIDEO, 14);
  await planRoute(page, { from: MONTEVIDEO, to: { lat: -34.885, lon: -56.15 } });
  await cameraAtRest(page);
  const chosenId = () =>
    inMap(
      page,
      () => window.map.queryRenderedFeatures({ layers: ['chosen-route-fill'] })[0]?.properties.id,
    );
  await expect.poll(chosenId).toBeDefined();

  // A spot on another route that no other line or marker is near.
  const other = await inMap(page, async () => {
    const { map } = window;
    const [{ geometry, properties }] = (await map.getSource('other-routes').getData()).features;
    const layers = ['chosen-route-outline', 'other-routes-outline'];
    const spot = geometry.coordinates
      .map((position) => map.project(position))
      .find(
        ({ x, y }) =>
          document.elementFromPoint(x, y) === map.getCanvas() &&
          map
            .queryRenderedFeatures(
              [
                [x - 4, y - 4],
                [x + 4, y + 4],
              ],
              { layers },
            )
            .every((line) => line.properties.id === properties.id),
      );
    return { id: properties.id, x: spot.x, y: spot.y };
  });
  await page.mouse.click(other.x, other.y);
  await expect.poll(chosenId).toBe(other.id);

  await openTab(page, 'Map');
  await chooseLayer(page, 'Terrain');
  await openTab(page, 'Route');
  await expect.poll(chosenId).toBe(other.id);
});
