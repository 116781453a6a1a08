import fc from 'fast-check';

import { beginGesture, continueGesture } from './gesture';
import { engineFor } from './handover';
import { globeRadiusPx, projectOnGlobe, unprojectFlat } from './projection';
import { rollGlobe } from './roll';
import { anyCamera, between, cameraAt, PHONE } from './testing/arbitraries';

const START = cameraAt(45, 7, 16, 0, 40);
const moved = (x, changes = {}) => ({
  ...START,
  center: unprojectFlat({ x, y: 0 }, START, PHONE),
  ...changes,
});

function kindsOf(...cameras) {
  const gesture = cameras.slice(1).reduce(continueGesture, beginGesture(cameras[0]));
  return Object.keys(gesture).filter((kind) => gesture[kind] === true);
}

test.each([
  ['a nudge', [moved(10)], []],
  ['a drag', [moved(20), moved(40)], ['panned']],
  ['a drag there and back', [moved(80), moved(0)], ['panned']],
  ['a pinch off centre', [moved(40, { zoom: 16.4 }), moved(80, { zoom: 17 })], ['zoomed']],
  ['a pinch with a slight twist', [moved(0, { zoom: 17, bearingDeg: 357 })], ['zoomed']],
  [
    'a pinch and then a drag',
    [moved(0, { zoom: 17 }), moved(40, { zoom: 17 })],
    ['zoomed', 'panned'],
  ],
  ['a pinch out that levels the map', [moved(0, { zoom: 6, pitchDeg: 12 })], ['zoomed']],
  ['a tilt', [moved(0, { pitchDeg: 55 })], ['tilted']],
  ['a twist', [moved(0, { bearingDeg: 30 })], ['turned']],
])('it recognises %s', (_, cameras, kinds) => expect(kindsOf(START, ...cameras)).toEqual(kinds));

test('spinning the globe northwards is a pan, although its zoom changes', () => {
  const globe = cameraAt(30, 0, 2.5);
  expect(kindsOf(globe, rollGlobe(globe, { x: 0, y: 100 }))).toEqual(['panned']);
});

describe('rolling the globe', () => {
  test('goes over the pole and down the other side', () => {
    const start = cameraAt(80, 10, 0);
    const y = (globeRadiusPx(0, 80) * 20 * Math.PI) / 180;
    const { center, zoom, bearingDeg } = rollGlobe(start, { x: 0, y });
    expect([center.lat, center.lon, zoom, bearingDeg]).toEqual(
      [80, -170, 0, 180].map((value) => expect.closeTo(value)),
    );
  });

  test('keeps the ground under the finger', () => {
    fc.assert(
      fc.property(anyCamera, between(-10, 10), between(-10, 10), (any, x, y) => {
        const camera = { ...any, zoom: 2.5, pitchDeg: 0 };
        const spot = projectOnGlobe(camera.center, rollGlobe(camera, { x, y }), PHONE);
        expect(spot).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
      }),
    );
  });
});

describe('the handover', () => {
  test('gives the globe the far views and the poles', () => {
    expect(engineFor(cameraAt(0, 0, 3), 'google')).toBe('builtIn');
    expect(engineFor(cameraAt(86, 0, 12), 'google')).toBe('builtIn');
    expect(engineFor(cameraAt(60, 0, 5), 'builtIn')).toBe('google');
  });

  test('is never undone by a small move', () => {
    fc.assert(
      fc.property(
        between(2, 7),
        between(-0.5, 0.5),
        fc.constantFrom('google', 'builtIn'),
        (zoom, wobble, before) => {
          const after = engineFor(cameraAt(0, 0, zoom), before);
          if (after !== before) expect(engineFor(cameraAt(0, 0, zoom + wobble), after)).toBe(after);
        },
      ),
    );
  });
});
