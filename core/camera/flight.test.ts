import fc from 'fast-check';
import range from 'lodash/range';

import { turnDeg } from '@/core/geo/angles';

import { easeOut, planFlight, planStraight } from './flight';
import { worldOffset, worldSizePx } from './projection';
import { anyCamera, between, cameraAt, PHONE } from './testing/arbitraries';

const MONTEVIDEO = cameraAt(-34.9, -56.2, 15);
const ASTANA = cameraAt(51.13, 71.43, 15);

const framesOf = (path, count = 200) => range(count + 1).map((frame) => path.at(frame / count));

function gapPx(a, b) {
  const { x, y } = worldOffset(a.center, b.center);
  return Math.hypot(x, y) * worldSizePx(Math.min(a.zoom, b.zoom));
}

test('a far move arcs out and in again', () => {
  const zooms = framesOf(planFlight(MONTEVIDEO, ASTANA, PHONE)).map(({ zoom }) => zoom);
  const apex = zooms.indexOf(Math.min(...zooms));
  expect(zooms[apex]).toBeLessThan(4);
  expect(zooms.slice(0, apex)).toEqual(zooms.slice(0, apex).sort((a, b) => b - a));
  expect(zooms.slice(apex)).toEqual(zooms.slice(apex).sort((a, b) => a - b));
});

test('a move within the screen keeps its zoom', () => {
  const path = planFlight(MONTEVIDEO, cameraAt(-34.905, -56.2, 15), PHONE);
  expect(new Set(framesOf(path).map(({ zoom }) => zoom))).toEqual(new Set([15]));
});

test('further takes longer, up to 3 s', () => {
  const durations = [0.001, 0.01, 0.1, 1, 10, 100].map(
    (deg) => planFlight(cameraAt(0, 0, 15), cameraAt(0, deg, 15), PHONE).durationMs,
  );
  expect(durations).toEqual([...new Set(durations)].sort((a, b) => a - b));
  expect(durations[0]).toBeLessThan(400);
  expect(durations.at(-1)).toBe(3000);
});

test('it crosses the date line the short way', () => {
  const path = planFlight(cameraAt(-17, 178, 10), cameraAt(-14, -172, 10), PHONE);
  for (const { center } of framesOf(path)) expect(Math.abs(center.lon)).toBeGreaterThanOrEqual(172);
});

test('from heading 359 to 1 it turns 2 degrees, through north', () => {
  const path = planStraight(cameraAt(0, 0, 17, 359), cameraAt(0, 0, 17, 1));
  expect(path.at(0.5).bearingDeg).toBeCloseTo(0);
  expect(path.at(0.75).bearingDeg).toBeCloseTo(0.5);
});

test('centre and bearing move in the same animation', () => {
  const { center, bearingDeg } = planStraight(cameraAt(0, 0, 17), cameraAt(0, 0.0001, 17, 90)).at(
    0.5,
  );
  expect([center.lon / 0.0001, bearingDeg / 90]).toEqual([
    expect.closeTo(0.5),
    expect.closeTo(0.5),
  ]);
});

test('any flight is smooth from end to end, and lands on its target', () => {
  fc.assert(
    fc.property(anyCamera, anyCamera, (from, to) => {
      const path = planFlight(from, to, PHONE);
      expect(path.durationMs).toBeLessThanOrEqual(3000);
      // Just short of each end, so that the formula is tested and not the ends themselves.
      for (const [share, end] of [
        [1e-9, from],
        [1 - 1e-9, to],
      ]) {
        expect(gapPx(path.at(share), end)).toBeLessThan(1);
        expect(Math.abs(path.at(share).zoom - end.zoom)).toBeLessThan(0.01);
      }
      const frames = framesOf(path);
      const steps = frames.slice(1).map((frame, index) => [frames[index], frame]);
      expect(Math.max(...steps.map(([a, b]) => gapPx(a, b)))).toBeLessThan(60);
      expect(Math.max(...steps.map(([a, b]) => Math.abs(a.zoom - b.zoom)))).toBeLessThan(0.25);
      expect(
        Math.max(...steps.map(([a, b]) => Math.abs(turnDeg(a.bearingDeg, b.bearingDeg)))),
      ).toBeLessThan(1);
    }),
  );
});

test('easing never goes backwards or past the end, at any starting speed', () => {
  fc.assert(
    fc.property(between(0, 3), between(0, 0.99), (speed, time) => {
      expect(easeOut(time + 0.01, speed)).toBeGreaterThan(easeOut(time, speed));
      expect([easeOut(0, speed), easeOut(1, speed)]).toEqual([0, 1]);
    }),
  );
});
