import fc from 'fast-check';

import { seededRandom } from '@/core/random';

import { guide } from './machine';
import { at, movesAlong, routeThrough, SPEEDS_MPS, traveller } from './testing/trips';

const SHAPES = {
  'there and back': '0,0 0,600 0,0',
  'a loop': '0,0 0,400 400,400 400,0 8,0',
  'a figure of eight': '0,0 0,600 300,600 300,300 -300,300 -300,0',
  'a road beside itself': '0,0 0,700 14,700 14,100 300,100',
  hairpins: '0,0 250,12 0,24 250,36 0,48 0,300',
  'two laps of a block': '0,0 0,300 120,300 120,180 0,180 0,300 120,300 120,180 0,180 -300,180',
};

const SKIES = {
  'open sky': { scatterM: 3, accuracyM: 5, wildShare: 0, withinM: 25 },
  'tall streets': { scatterM: 9, accuracyM: 20, wildShare: 0.03, withinM: 50 },
};

/** What each kind of receiver makes of the true speed and course. */
const RECEIVERS = {
  satellite: (motion) => motion,
  'a browser': () => ({}),
  "Android's network": () => ({ speedMps: 0, courseDeg: 0 }),
};

/** Travels the whole route on drifting, noisy fixes, and gives the worst error in the place. */
function travel(t, path, { scatterM, accuracyM, wildShare }, seed, receiver = 'satellite') {
  const random = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let drift = [0, 0];
  let worstM = 0;
  for (const { x, y, alongM, speedMps, courseDeg } of movesAlong(path, SPEEDS_MPS[t.trip.mode])) {
    drift = drift.map((offsetM) => 0.92 * offsetM + 0.39 * scatterM * normal());
    const wildM = alongM > 50 && random() < wildShare ? 90 + 200 * random() : 0;
    const wildAngle = 2 * Math.PI * random();
    t.fix(x + drift[0] + wildM * Math.sin(wildAngle), y + drift[1] + wildM * Math.cos(wildAngle), {
      accuracyM,
      ...RECEIVERS[receiver]({
        speedMps: speedMps * (1 + 0.08 * normal()),
        courseDeg: (courseDeg + 360 + 10 * normal()) % 360,
      }),
    });
    if (t.state.status === 'arrived') return { worstM, leftM: t.trip.route.distanceM - alongM };
    worstM = Math.max(worstM, Math.abs(t.state.progress.alongM - alongM));
  }
  return { worstM, leftM: NaN };
}

describe.each(Object.entries(SHAPES))('%s', (_, path) => {
  test.each(Object.keys(SKIES).flatMap((sky) => Object.keys(SPEEDS_MPS).map((m) => [sky, m])))(
    'is followed to its end under %s: %s',
    (sky, mode) => {
      for (const seed of [1, 2, 3]) {
        const t = traveller(path, { mode });
        const { worstM, leftM } = travel(t, path, SKIES[sky], seed);
        expect(t.statuses()).toEqual(['following', 'arrived']);
        expect(worstM).toBeLessThan(SKIES[sky].withinM);
        expect(leftM).toBeLessThan(60);
      }
    },
  );

  test.each(['a browser', "Android's network"])('is followed on positions from %s', (receiver) => {
    for (const mode of Object.keys(SPEEDS_MPS)) {
      for (const sky of Object.values(SKIES)) {
        const t = traveller(path, { mode });
        const { worstM, leftM } = travel(t, path, sky, 1, receiver);
        expect(t.statuses()).toEqual(['following', 'arrived']);
        expect(worstM).toBeLessThan(2 * sky.withinM);
        expect(leftM).toBeLessThan(60);
      }
    }
  });
});

/** Any walk through a street grid, free to cross itself and to double back. */
const gridPath = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 1, max: 3 })), {
    minLength: 2,
    maxLength: 12,
  })
  .map((legs) => {
    const path = [[0, 0]];
    for (const [way, blocks] of legs) {
      const [x, y] = path.at(-1);
      path.push([x + [0, 90, 0, -90][way] * blocks, y + [90, 0, -90, 0][way] * blocks]);
    }
    return path;
  });

test('any route through a grid is followed without a reroute or a lost place', () => {
  fc.assert(
    fc.property(gridPath, fc.constantFrom('drive', 'bicycle'), fc.nat(), (path, mode, seed) => {
      const t = traveller(path, { mode });
      const { worstM, leftM } = travel(t, path, SKIES['open sky'], seed);
      expect(t.statuses().filter((status) => status !== 'following')).toEqual(['arrived']);
      expect(worstM).toBeLessThan(30);
      expect(leftM).toBeLessThan(165);
    }),
  );
});

test('whatever happens, the figures stay within the route and no state is changed in place', () => {
  const metres = fc.integer({ min: -400, max: 400 });
  const reading = (max) => fc.option(fc.integer({ min: 0, max }), { nil: undefined });
  const happening = fc.record({
    type: fc.constantFrom('fix', 'fix', 'fix', 'tick', 'rerouted', 'rerouteFailed'),
    afterMs: fc.constantFrom(0, 50, 1000, 4000, 90_000),
    place: fc.tuple(metres, metres),
    readings: fc.record({ accuracyM: reading(99), speedMps: reading(80), courseDeg: reading(359) }),
  });
  fc.assert(
    fc.property(gridPath, fc.array(happening, { maxLength: 60, size: 'max' }), (path, events) => {
      let { state, nowMs } = traveller(path);
      for (const { type, afterMs, place, readings } of events) {
        nowMs += afterMs;
        const fix = { ...at(...place), ...readings, timeMs: nowMs };
        const route = routeThrough([place, [0, 0], path.at(-1)]);
        const event = { type, nowMs, fix, route, request: state.request, failure: 'unreachable' };
        const before = state;
        const snapshot = JSON.stringify([before.tracking, before.progress]);
        state = guide(before, event);
        expect(JSON.stringify([before.tracking, before.progress])).toBe(snapshot);

        const { remainingM, remainingS, stepIndex, toTurnM } = state.progress;
        expect(Math.min(remainingM, remainingS, toTurnM, stepIndex)).toBeGreaterThanOrEqual(0);
        expect(remainingM).toBeLessThanOrEqual(state.route.distanceM + 1e-6);
        expect(stepIndex).toBeLessThan(state.route.steps.length - 1);
        expect(state.tracking.guesses.length).toBeLessThanOrEqual(5);
      }
    }),
    { numRuns: 50 },
  );
});
