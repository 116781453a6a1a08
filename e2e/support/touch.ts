/** Real multi-touch, through Chromium's own input pipeline. Points are `[x, y]` on the page. */
import { setTimeout } from 'node:timers/promises';

const MOVES = 12;
const sessions = new WeakMap();

/** Sets the fingers that are on the screen: one of touchStart, touchMove and touchEnd. */
export async function touch(page, type, fingers = [], timestamp = undefined) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
  await (
    await sessions.get(page)
  ).send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
}

/** Sends `[atMs, type, fingers]` steps stamped with those times, so slow frames can't stretch them. */
export async function timedTouches(page, steps) {
  const startMs = Date.now();
  for (const [atMs, type, fingers] of steps)
    await touch(page, type, fingers, (startMs + atMs) / 1000);
}

/** `fingersAt(share)` gives the fingers from 0 to 1. They rest before lifting, so nothing coasts. */
export async function gesture(page, fingersAt, { alreadyDown = false } = {}) {
  if (!alreadyDown) await touch(page, 'touchStart', fingersAt(0));
  for (let move = 1; move <= MOVES; move++) await touch(page, 'touchMove', fingersAt(move / MOVES));
  await page.frame('map').evaluate(() => new Promise(requestAnimationFrame));
  await setTimeout(400);
  await touch(page, 'touchEnd');
}

export const drag = (page, [x, y], [dx, dy]) =>
  gesture(page, (share) => [[x + dx * share, y + dy * share]]);

/** Two fingers about a point: they spread by `scale`, turn clockwise, and slide by `dy`. */
export const twoFingers = (page, [x, y], { scale = 1, twistDeg = 0, dy = 0 }) =>
  gesture(page, (share) => {
    const radius = (scale < 1 ? 110 : 55) * scale ** share;
    const angle = (twistDeg * share * Math.PI) / 180;
    return [-radius, radius].map((reach) => [
      x + reach * Math.cos(angle),
      y + reach * Math.sin(angle) + dy * share,
    ]);
  });

/** Both events are sent at once, so that a slow frame can't stretch a tap into a long press. */
export async function tap(page, ...fingers) {
  await Promise.all([touch(page, 'touchStart', fingers), touch(page, 'touchEnd')]);
}

export async function longPress(page, point) {
  await touch(page, 'touchStart', [point]);
  await page.waitForTimeout(1200);
  // A phone sends no click after a long press. Here a lift would, onto the sheet that has opened.
  await touch(page, 'touchCancel');
}
