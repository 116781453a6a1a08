/** Drives the built-in map for the camera suite, with real touches. */
import { cameraAtRest, openAt, pointOnScreen, readCamera } from './camera';
import { button, expect } from './test';
import { drag, gesture, timedTouches, touch, twoFingers } from './touch';

export function cameraDriver(page, gps) {
  const inMap = (script, argument = undefined) => page.frame('map').evaluate(script, argument);
  const centre = async () => pointOnScreen(page, (await readCamera(page)).center);
  const fromCentre = async ([dx, dy]) => {
    const [x, y] = await centre();
    return [x + dx, y + dy];
  };
  /** Lets the page's clock gain 100 ms a frame at most, so a stall can't skip a whole flight. */
  const paceClock = () =>
    inMap(() => {
      let [nowMs, frameMs] = [performance.now(), Date.now()];
      performance.now = () => nowMs;
      (function tick() {
        nowMs += Math.min(100, Date.now() - frameMs);
        frameMs = Date.now();
        requestAnimationFrame(tick);
      })();
    });
  const tapAt = (point, atMs) => [
    [atMs, 'touchStart', [point]],
    [atMs + 30, 'touchEnd'],
  ];

  return {
    gps,
    open: (center, zoom, bearingDeg = 0) => openAt(page, center, zoom, bearingDeg),
    restart: async () => {
      await page.goto('about:blank');
      await page.goto('/');
    },
    reduceMotion: () => page.emulateMedia({ reducedMotion: 'reduce' }),
    rest: () => cameraAtRest(page),

    press: (name, times = 1) => button(page, name).click({ clickCount: times }),
    async holdUntilDisabled(name) {
      await button(page, name).hover();
      await page.mouse.down();
      await expect(button(page, name)).toBeDisabled();
      await page.mouse.up();
    },
    async goTo({ lat, lon }) {
      await button(page, 'Coordinates').click();
      await page.getByRole('textbox', { name: 'Coordinates' }).fill(`${lat}, ${lon}`);
      await page.keyboard.press('Enter');
    },

    drag: async (by) => drag(page, await centre(), by),
    async fling([dx, dy]) {
      const [x, y] = await centre();
      const at = (step) => [[x + (dx * step) / 8, y + (dy * step) / 8]];
      // MapLibre takes the speed from the page's clock, so that runs at 16 ms a move meanwhile.
      const tick = () =>
        inMap(async () => {
          const nowMs = performance.now() + 16;
          performance.now = () => nowMs;
          for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
        });
      await touch(page, 'touchStart', at(0));
      for (let step = 1; step <= 8; step++) {
        await touch(page, 'touchMove', at(step));
        await tick();
      }
      await touch(page, 'touchEnd');
      await tick();
      await inMap(() => delete performance.now);
    },
    twoFingers: async ({ at = [0, 0], ...how }) => twoFingers(page, await fromCentre(at), how),
    /** MapLibre ignores the start of a twist, so this twists until the map says it is there. */
    async turnByHandTo(bearingDeg) {
      const [x, y] = await centre();
      const fingersAt = (deg) =>
        [-70, 70].map((reach) => [
          x + reach * Math.cos((deg * Math.PI) / 180),
          y + reach * Math.sin((deg * Math.PI) / 180),
        ]);
      await touch(page, 'touchStart', fingersAt(0));
      for (const deg of [15, 30, 45]) await touch(page, 'touchMove', fingersAt(deg));
      await page.waitForTimeout(600);
      await touch(
        page,
        'touchMove',
        fingersAt(45 + (await readCamera(page)).bearingDeg - bearingDeg),
      );
      await expect.poll(async () => (await readCamera(page)).bearingDeg).toBeCloseTo(bearingDeg, 0);
      await page.waitForTimeout(400);
      await touch(page, 'touchEnd');
    },
    async doubleTap() {
      const point = await centre();
      await timedTouches(page, [...tapAt(point, 0), ...tapAt(point, 100)]);
    },
    async twoFingerTap() {
      const fingers = [await fromCentre([-40, 0]), await fromCentre([40, 0])];
      await timedTouches(page, [
        [0, 'touchStart', fingers],
        [30, 'touchEnd'],
      ]);
    },
    async tapAndDrag(dy) {
      const [x, y] = await centre();
      await timedTouches(page, [
        ...tapAt([x, y], 0),
        [100, 'touchStart', [[x, y]]],
        [120, 'touchMove', [[x, y + 20]]],
      ]);
      await gesture(page, (share) => [[x, y + 20 + (dy - 20) * share]], { alreadyDown: true });
    },
    /** The touch comes from inside the page, since a busy machine may deliver a real one too late. */
    async touchInFlight(start) {
      await paceClock();
      const touched = inMap(async () => {
        const from = window.map.getZoom();
        while (window.map.getZoom() > from - 0.5) await window.map.once('move');
        window.map.getCanvas().dispatchEvent(new MouseEvent('mousedown', { bubbles: true }));
        window.map.getCanvas().dispatchEvent(new MouseEvent('mouseup', { bubbles: true }));
        return { zoom: window.map.getZoom() + 1 };
      });
      await start();
      return touched;
    },

    async record(start) {
      await paceClock();
      await inMap(() => {
        window.cameras = [];
        window.map.on('move', () => {
          const { lat, lng } = window.map.getCenter().wrap();
          window.cameras.push({ center: { lat, lon: lng }, zoom: window.map.getZoom() + 1 });
        });
      });
      await start();
      await cameraAtRest(page);
      return inMap(() => window.cameras);
    },
    async offsetOf(place) {
      const [[x, y], [centreX, centreY]] = [await pointOnScreen(page, place), await centre()];
      return [x - centreX, y - centreY];
    },
    async placeAt(offset) {
      const { lat, lng } = await inMap(
        (point) => window.map.unproject(point),
        await fromCentre(offset),
      );
      return { lat, lon: lng };
    },
    async isCentredAboveSheet() {
      const pill = await button(page, 'Search places or addresses').boundingBox();
      const sheet = await page.getByRole('region', { name: 'Place' }).boundingBox();
      return Math.abs((await centre())[1] - (pill.y + pill.height + sheet.y) / 2) < 12;
    },
    async showsBuildings() {
      await expect.poll(() => inMap(() => window.map.loaded())).toBe(true);
      return inMap(() =>
        window.map.queryRenderedFeatures().some(({ layer }) => layer.type === 'fill-extrusion'),
      );
    },
    needleDeg: () =>
      page
        .getByTestId('compass-needle')
        .evaluate(({ style }) => parseFloat(style.transform.replace('rotate(', ''))),
    readout: async () =>
      /-?[\d.]+, -?[\d.]+/.exec(await button(page, 'Coordinates').innerText())[0],
    isDisabled: (name) => button(page, name).isDisabled(),
    isOn: async (name) => (await button(page, name).getAttribute('aria-pressed')) === 'true',
  };
}
