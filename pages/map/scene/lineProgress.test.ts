import { distanceM } from '@/core/geo/point';

import { positionsOf, progressAlong } from './lineProgress';

test('a line over the date line goes the short way', () => {
  expect(
    positionsOf([
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ]),
  ).toEqual([
    [179, 0],
    [181, 0],
  ]);
});

test('progress is measured on the flat map, which stretches the north', () => {
  const points = [0, 30, 60].map((lat) => ({ lat, lon: 0 }));
  const progressAt = progressAlong(points);
  expect(progressAt(0)).toBe(0);
  expect(progressAt(distanceM(points[0], points[1]))).toBeCloseTo(0.417, 3);
  expect(progressAt(1e8)).toBe(1);
});
