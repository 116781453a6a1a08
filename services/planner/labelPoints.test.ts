import fc from 'fast-check';

import { distanceM, movePoint } from '@/core/geo/point';
import { measureLine, pointAt } from '@/core/route/line';

import { labelPoints } from './labelPoints';

const at = (eastM, northM) => movePoint(movePoint({ lat: 45, lon: 7 }, 90, eastM), 0, northM);

/** 10 km east, leaving the main road for 2 km from `fromM`. */
const detour = (fromM, asideM) =>
  measureLine([
    at(0, 0),
    at(fromM, 0),
    at(fromM + 1000, asideM),
    at(fromM + 2000, 0),
    at(10_000, 0),
  ]);

it('puts the label of a lone route half way', () => {
  const line = detour(1000, 0);
  expect(labelPoints([line])).toEqual([pointAt(line, line.lengthM / 2)]);
});

it('puts each label where its route differs, and apart from the other', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 7000 }),
      fc.integer({ min: 300, max: 2000 }),
      (fromM, asideM) => {
        const labels = labelPoints([detour(fromM, 0), detour(fromM, asideM)]);
        const middle = at(fromM + 1000, 0).lon;
        const halfWidth = at(1000, 0).lon - at(0, 0).lon;
        labels.forEach(({ lon }) => expect(Math.abs(lon - middle)).toBeLessThan(halfWidth));
        expect(distanceM(labels[0], labels[1])).toBeGreaterThan(asideM / 2);
      },
    ),
    { numRuns: 20 },
  );
});

it('spreads the labels of routes that run side by side', () => {
  const lines = [-150, 0, 150].map((asideM) =>
    measureLine([at(0, 0), at(500, asideM), at(9500, asideM), at(10_000, 0)]),
  );
  const [west, middle, east] = labelPoints(lines).sort((a, b) => a.lon - b.lon);
  // A label is a quarter as wide as a small phone's map.
  expect(Math.min(distanceM(west, middle), distanceM(middle, east))).toBeGreaterThan(2500);
});

it('keeps labels from under the destination pin', () => {
  const end = at(10_000, 0);
  const lines = [0, 600].map((asideM) => measureLine([at(0, 0), at(9000, asideM), end]));
  for (const label of labelPoints(lines)) expect(distanceM(label, end)).toBeGreaterThan(2000);
});
