import fc from 'fast-check';

import { distanceM } from '@/core/geo/point';
import { at, routeThrough } from '@/core/guidance/testing/trips';

import { bearingAt, lineOf, measureLine, pointAt, sliceLine } from './line';
import { segmentsNear } from './segmentsNear';
import { arrowHead, turnArrow } from './turnArrow';

const metres = fc.integer({ min: -600, max: 600 });
const anyLine = fc
  .array(fc.tuple(metres, metres), { minLength: 2, maxLength: 30 })
  .map((pairs) => measureLine(pairs.map(([x, y]) => at(x, y))));
const share = fc.double({ min: 0, max: 1, noNaN: true });

test('a distance gives a point and a direction, and stops at the ends', () => {
  const line = lineOf(routeThrough('0,0 0,100 200,100'));
  expect(distanceM(pointAt(line, 150), at(50, 100))).toBeLessThan(1);
  expect([pointAt(line, -5), pointAt(line, 999)]).toEqual([line.points[0], line.points[2]]);
  expect([0, 150, 999].map((atM) => Math.round(bearingAt(line, atM)))).toEqual([0, 90, 90]);
});

test('a slice is as long as the distances that it is cut at', () => {
  fc.assert(
    fc.property(anyLine, share, share, (line, a, b) => {
      const [fromM, toM] = [Math.min(a, b) * line.lengthM, Math.max(a, b) * line.lengthM];
      expect(measureLine(sliceLine(line, fromM, toM)).lengthM).toBeCloseTo(toM - fromM, 1);
    }),
  );
});

test('skipping ahead misses no part of the line that is near, and adds none that is not', () => {
  fc.assert(
    fc.property(anyLine, metres, metres, (line, x, y) => {
      const found = segmentsNear(line, at(x, y), 150);
      for (let atM = 0; atM <= line.lengthM; atM += 40) {
        const gapM = distanceM(pointAt(line, atM), at(x, y));
        const listed = found.some(({ fromM, toM }) => atM >= fromM && atM <= toM);
        if (Math.abs(gapM - 150) > 0.5) expect(listed).toBe(gapM < 150);
      }
    }),
  );
});

describe('the turn arrow', () => {
  test('bends round the turn and points the way on', () => {
    const shaft = turnArrow(routeThrough('0,0 0,100 200,100'), 1);
    const wanted = [at(0, 75), at(0, 100), at(25, 100)];
    expect(shaft.map((point, i) => Math.round(distanceM(point, wanted[i])))).toEqual([0, 0, 0]);
    const [left, tip, right] = arrowHead(shaft);
    expect(Math.max(left.lon, right.lon)).toBeLessThan(tip.lon);
  });

  test("runs on to a roundabout's exit", () => {
    const steps = {
      1: { maneuver: 'roundabout-right', exit: 2 },
      2: { maneuver: 'roundabout-right' },
    };
    const shaft = turnArrow(routeThrough('0,0 0,100 40,100 40,300', { steps }), 1);
    expect(distanceM(shaft.at(-1), at(40, 125))).toBeLessThan(1);
  });

  test('is left out on arrival', () => {
    expect(turnArrow(routeThrough('0,0 0,100'), 1)).toEqual([]);
  });
});
