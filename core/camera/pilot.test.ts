import fc from 'fast-check';

import { NO_INSETS } from './camera';
import { paddingFor } from './padding';
import { createPilot } from './pilot';
import { projectFlat, unprojectFlat } from './projection';
import { anyCamera, anyViewport, between, cameraAt, PHONE } from './testing/arbitraries';

const HOME = cameraAt(-34.9, -56.2, 15);
const AWAY = cameraAt(51.13, 71.43, 15);
const SHEET = { ...NO_INSETS, bottom: 300 };

function fly(start = HOME) {
  const [frames, events] = [[], []];
  let [nowMs, id, steps] = [0, 0, []];
  const pilot = createPilot({
    size: () => PHONE,
    draw: (camera, padding) => frames.push({ camera, padding, atMs: nowMs }),
    emit: (event) => events.push(event),
    nowMs: () => nowMs,
    requestFrame: (step) => steps.push(step),
  });
  function move(to, style = 'fly', padding = NO_INSETS) {
    const touchesHeard = events.filter(({ type }) => type === 'touched').length;
    const motion = { style, durationMs: 1000 };
    pilot.obey({ type: 'move', id: ++id, to, padding, motion, touchesHeard });
  }
  const pad = (padding) => pilot.obey({ type: 'pad', id: ++id, padding });
  function wait(durationMs) {
    for (const endMs = nowMs + durationMs; nowMs < endMs;) {
      nowMs += 10;
      steps.splice(0).forEach((step) => step());
    }
  }
  move(start, 'jump');
  return { pilot, frames, events, move, pad, wait, camera: () => frames.at(-1).camera };
}

/** Where a frame draws a place, down from the top of the map. */
const heightOf = (place, { camera, padding }) =>
  (PHONE.height + padding.top - padding.bottom) / 2 + projectFlat(place, camera, PHONE).y;

test('a touch ends a flight at once', () => {
  const { pilot, move, wait, frames, events } = fly();
  move(AWAY);
  wait(500);
  pilot.fingerDown();
  const drawn = frames.length;
  pilot.fingersUp();
  wait(3000);
  expect(frames).toHaveLength(drawn);
  expect(events.slice(-2).map(({ type }) => type)).toEqual(['touched', 'rested']);
});

test('a move waits for a resting finger to lift, and is dropped if it drags', () => {
  const { pilot, move, wait, camera } = fly();
  pilot.fingerDown();
  move(AWAY);
  wait(3000);
  expect(camera()).toEqual(HOME);
  pilot.fingersUp();
  wait(3000);
  expect(camera()).toEqual(AWAY);

  pilot.fingerDown();
  move(HOME);
  pilot.handMoved(AWAY);
  pilot.fingersUp();
  pilot.handRested();
  wait(3000);
  expect(camera()).toEqual(AWAY);
});

test('a drawer that resizes in mid-flight neither stalls it nor makes it longer', () => {
  const { move, wait, frames } = fly();
  move(AWAY);
  wait(800);
  move(AWAY, 'reframe', SHEET);
  wait(3000);
  const [a, b, c] = [790, 800, 810].map((ms) => frames.find(({ atMs }) => atMs === ms).camera.zoom);
  expect((c - b) / (b - a)).toBeCloseTo(1, 0);
  expect(frames.at(-1)).toEqual({ camera: AWAY, padding: SHEET, atMs: 3000 });
});

test('a glide keeps a steady speed', () => {
  const { move, wait, camera } = fly(cameraAt(0, 0, 17));
  move(cameraAt(0, 0.0004, 17), 'glide');
  for (const lon of [0.0001, 0.0002, 0.0003, 0.0004]) {
    wait(250);
    expect(camera().center.lon).toBeCloseTo(lon, 9);
  }
});

test.each([0, 60])('a new padding leaves the picture where it is, tilted by %d°', (pitchDeg) => {
  const start = { ...HOME, pitchDeg };
  const { pad, wait, frames } = fly(start);
  const place = unprojectFlat({ x: 0, y: -150 }, start, PHONE);
  pad(SHEET);
  wait(1000);
  const heights = frames.map((frame) => heightOf(place, frame));
  expect(frames.at(-1).padding).toEqual(SHEET);
  expect(heights.at(-1)).toBeCloseTo(heights[0]);
  expect(
    Math.max(...heights.slice(1).map((y, index) => Math.abs(y - heights[index]))),
  ).toBeLessThan(4);
});

test('whatever happens, it never draws under a finger and always comes to rest', () => {
  const action = fc.tuple(
    fc.constantFrom('fly', 'ease', 'reframe', 'glide', 'pad', 'down', 'drag', 'up'),
    anyCamera,
    between(0, 1500),
  );
  fc.assert(
    fc.property(fc.array(action, { maxLength: 12 }), (actions) => {
      const { pilot, move, pad, wait, frames, events, camera } = fly();
      const lift = () => (pilot.fingersUp(), pilot.handRested());
      let isHeld = false;
      for (const [kind, to, pauseMs] of actions) {
        const drawn = frames.length;
        if (kind === 'pad') pad({ ...NO_INSETS, bottom: pauseMs / 3 });
        else if (kind === 'down') pilot.fingerDown();
        else if (kind === 'drag') pilot.handMoved(to);
        else if (kind === 'up') lift();
        else move(to, kind);
        wait(pauseMs);
        isHeld = kind === 'down' || (isHeld && kind !== 'up');
        if (isHeld) expect(frames).toHaveLength(drawn);
      }
      lift();
      wait(4000);
      expect(events.at(-1).type).toBe('rested');
      expect(JSON.stringify(camera())).not.toContain('null');
    }),
  );
});

test('however much is covered, the camera keeps a strip to work in', () => {
  fc.assert(
    fc.property(
      anyViewport,
      between(0, 2000),
      between(0, 2000),
      fc.boolean(),
      (size, top, bottom, low) => {
        const padding = paddingFor({ ...NO_INSETS, top, bottom }, size, low);
        expect(size.height - padding.top - padding.bottom).toBeGreaterThanOrEqual(95);
      },
    ),
  );
});
