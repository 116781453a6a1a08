/** Reads the built-in map's camera from MapLibre itself, in the app's terms. */
import { expect } from '@playwright/test';

const inMap = (page, script, argument = undefined) => page.frame('map').evaluate(script, argument);

export const readCamera = (page) =>
  inMap(page, () => ({
    center: { lat: window.map.getCenter().lat, lon: window.map.getCenter().wrap().lng },
    zoom: window.map.getZoom() + 1,
    bearingDeg: (window.map.getBearing() + 360) % 360,
    pitchDeg: window.map.getPitch(),
  }));

/** Where a place is drawn, as `[x, y]` on the page. */
export const pointOnScreen = (page, place) =>
  inMap(page, (place) => [window.map.project(place).x, window.map.project(place).y], place);

/** Waits until the map is showing and has been still for several frames, and returns its camera. */
export async function cameraAtRest(page) {
  const isShowing = () =>
    inMap(page, () => window.map?.getCanvas().style.opacity === '1').catch(() => false);
  await expect.poll(async () => !!page.frame('map') && isShowing(), { timeout: 60_000 }).toBe(true);
  await inMap(page, async () => {
    let [frames, since] = [0, performance.now()];
    const moves = window.map.on('move', () => ([frames, since] = [0, performance.now()]));
    while (window.map.isMoving() || frames++ < 4 || performance.now() - since < 400) {
      await new Promise(requestAnimationFrame);
    }
    moves.unsubscribe();
  });
  return readCamera(page);
}

/** Opens the app at a view, through its address. */
export async function openAt(page, { lat, lon }, zoom, bearingDeg = 0, pitchDeg = 0) {
  await page.goto(`/#${[zoom, lat, lon, bearingDeg, pitchDeg].join('/')}`);
  return cameraAtRest(page);
}
