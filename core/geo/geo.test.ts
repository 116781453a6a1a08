import fc from 'fast-check';

import { blendDeg, compassPoint, turnDeg, wrap360 } from './angles';
import { boundsOf, centerOf, contains, lonSpanDeg } from './bounds';
import { bearingDeg, distanceM, movePoint } from './point';
import { decodePolyline, encodePolyline } from './polyline';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: between(-85, 85), lon: between(-180, 180) });

test('a turn from 359° to 1° goes through north', () => {
  expect(turnDeg(359, 1)).toBe(2);
  expect(blendDeg(359, 1, 0.5)).toBe(0);
  expect(compassPoint(359)).toBe('north');
});

test('any angle wraps into one turn', () => {
  fc.assert(fc.property(between(-1e4, 1e4), (deg) => wrap360(deg) >= 0 && wrap360(deg) < 360));
});

test('Paris to London is 343.6 km', () => {
  const km = distanceM({ lat: 48.8566, lon: 2.3522 }, { lat: 51.5074, lon: -0.1278 }) / 1000;
  expect(km).toBeCloseTo(343.6, 1);
});

test('a move ends at the distance and bearing that it was given', () => {
  fc.assert(
    fc.property(point, between(0, 359), between(1, 400_000), (from, direction, lengthM) => {
      const to = movePoint(from, direction, lengthM);
      expect(distanceM(from, to)).toBeCloseTo(lengthM, 2);
      expect(turnDeg(bearingDeg(from, to), direction)).toBeCloseTo(0, 2);
    }),
  );
});

test('bounds across the date line stay narrow', () => {
  const bounds = boundsOf([
    { lat: -17, lon: 178 },
    { lat: -16, lon: -179 },
  ]);
  expect(centerOf(bounds)).toEqual({ lat: -16.5, lon: 179.5 });
  expect(lonSpanDeg(bounds)).toBe(3);
});

test('bounds hold every point that they were made from', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) =>
      points.every((each) => contains(boundsOf(points), each)),
    ),
  );
});

test('a polyline comes back within a metre', () => {
  fc.assert(
    fc.property(fc.array(point), (points) => {
      const back = decodePolyline(encodePolyline(points));
      return back.length === points.length && back.every((p, i) => distanceM(p, points[i]) < 1);
    }),
  );
});
