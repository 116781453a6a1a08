import { cameraSuite } from '../testing/cameraSuite';
import { cameraAtRest, openAt, pointOnScreen } from './support/camera';
import { cameraDriver } from './support/cameraDriver';
import { button, expect, MONTEVIDEO, test } from './support/test';
import { drag, longPress } from './support/touch';

cameraSuite((name, run) => test(name, ({ page, gps }) => run(cameraDriver(page, gps))), expect);

test('the first view faces the first region, and offers the regions in one tap', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Explore Astana')).toBeVisible();
  expect((await cameraAtRest(page)).center.lon).toBeCloseTo(MONTEVIDEO.lon, 0);
  await expect(button(page, 'Zoom out')).toBeDisabled();

  await button(page, 'Explore Astana').click();
  expect(await cameraAtRest(page)).toMatchObject({
    center: { lat: expect.closeTo(51.1, 0), lon: expect.closeTo(71.4, 0) },
    zoom: expect.closeTo(15),
  });
});

test('the least zoom shows the whole globe on any screen shape', async ({ page }) => {
  await openAt(page, { lat: 0, lon: 0 }, 6);
  await button(page, 'Whole globe').click();
  for (const [width, height] of [
    [390, 844],
    [320, 568],
    [900, 520],
  ]) {
    await page.setViewportSize({ width, height });
    await cameraAtRest(page);
    const rim = [
      { lat: 75, lon: 0 },
      { lat: -75, lon: 0 },
      { lat: 0, lon: -75 },
      { lat: 0, lon: 75 },
    ];
    const [[, top], [, bottom], [left], [right]] = await Promise.all(
      rim.map((place) => pointOnScreen(page, place)),
    );
    const map = await page.getByTestId('map-host').boundingBox();
    expect(Math.min(top - 64, left, map.height - bottom, map.width - right)).toBeGreaterThan(5);
    expect((right - left) / Math.min(map.width, map.height - 64)).toBeGreaterThan(0.8);
    await expect(button(page, 'Zoom out')).toBeDisabled();
  }
});

test('the globe spins across the date line and over the pole', async ({ page }) => {
  await openAt(page, { lat: 0, lon: 170 }, 0);
  await drag(page, [240, 430], [-90, 0]);
  const { center } = await cameraAtRest(page);
  expect(center.lon).toBeGreaterThan(-175);
  expect(center.lon).toBeLessThan(-150);

  await openAt(page, { lat: 65, lon: 10 }, 0);
  await drag(page, [195, 340], [0, 180]);
  const beyond = await cameraAtRest(page);
  expect(beyond.center.lat).toBeLessThan(80);
  expect(Math.abs(beyond.center.lon + 170)).toBeLessThan(15);
  expect(Math.abs(beyond.bearingDeg - 180)).toBeLessThan(15);
  await expect(button(page, 'Zoom out')).toBeDisabled();
});

test('the wheel zooms, a right-drag turns and tilts, and the keys pan and zoom', async ({
  page,
}) => {
  await openAt(page, MONTEVIDEO, 14);
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, -600);
  const { zoom } = await cameraAtRest(page);
  expect(zoom).toBeGreaterThan(14.3);

  await page.mouse.down({ button: 'right' });
  await page.mouse.move(260, 440, { steps: 6 });
  await page.mouse.up({ button: 'right' });
  const turned = await cameraAtRest(page);
  expect(Math.abs(turned.bearingDeg - 180)).toBeLessThan(165);
  expect(turned.pitchDeg).toBeGreaterThan(15);

  await page.keyboard.press('ArrowRight');
  await cameraAtRest(page);
  expect((await pointOnScreen(page, turned.center))[0]).toBeCloseTo(195 - 100, 0);
  await page.keyboard.press('-');
  expect((await cameraAtRest(page)).zoom).toBeLessThan(zoom - 0.4);
});

test('the address holds the view, and a new address moves the map', async ({ page }) => {
  await openAt(page, MONTEVIDEO, 15.5, 30, 45);
  await button(page, 'Zoom in').click();
  await expect(page).toHaveURL(/#16\.5\/-34\.9065\/-56\.1998\/30\/45$/);

  const linked = await openAt(page, { lat: 51.1282, lon: 71.4304 }, 12);
  expect(linked).toMatchObject({ zoom: expect.closeTo(12), bearingDeg: 0, pitchDeg: 0 });
  expect(linked.center).toEqual({
    lat: expect.closeTo(51.1282, 5),
    lon: expect.closeTo(71.4304, 5),
  });

  await page.goto('/#12/95/10');
  expect(await cameraAtRest(page)).toEqual(linked);
});

test('a sheet opens and closes without moving the map, unless it would hide the pin', async ({
  page,
}) => {
  await openAt(page, MONTEVIDEO, 16);
  const before = await pointOnScreen(page, MONTEVIDEO);
  const drift = async () => {
    await cameraAtRest(page);
    return (await pointOnScreen(page, MONTEVIDEO))[1] - before[1];
  };
  const sheet = page.getByRole('region', { name: 'Place' });
  await longPress(page, [150, 300]);
  await expect(sheet).toBeVisible();
  expect(await drift()).toBeCloseTo(0, 0);
  await sheet.getByRole('button', { name: 'Close' }).click();
  expect(await drift()).toBeCloseTo(0, 0);

  await longPress(page, [150, 660]);
  await expect(sheet).toBeVisible();
  const clearance = -(660 + (await drift())) + (await sheet.boundingBox()).y;
  expect(clearance).toBeGreaterThan(40);
  expect(clearance).toBeLessThan(80);
});

test('on the smallest screen, every control is whole, apart and big enough for a thumb', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAt(page, MONTEVIDEO, 15);
  await button(page, 'My location').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  const names = [
    'Zoom in',
    'Zoom out',
    'Reset north',
    'Whole globe',
    'Layers',
    '3D',
    'Traffic',
    'My location',
    'Coordinates',
    'Street view pin',
  ];
  const boxes = [];
  for (const name of names) boxes.push(await button(page, name).boundingBox());
  const overlap = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
  for (const box of boxes) {
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    expect(Math.min(box.x, 320 - box.x - box.width)).toBeGreaterThan(0);
    expect(boxes.filter((other) => overlap(box, other))).toEqual([box]);
  }
});
