import fc from 'fast-check';

import { packShapes, unpackShapes } from '@/core/map/packedShapes';

import { cutRing } from './dateLine';
import { readWorldLabels } from './worldLabels';
import { readWorldShapes } from './worldShapes';

const edgesOf = (ring) => ring.slice(1).map((to, index) => [ring[index], to]);

const encloses = (rings, [lon, lat]) =>
  rings
    .flatMap(edgesOf)
    .filter(
      ([[x1, y1], [x2, y2]]) =>
        y1 > lat !== y2 > lat && lon < x1 + ((x2 - x1) * (lat - y1)) / (y2 - y1),
    ).length %
    2 ===
  1;

test('a ring cut at the date line encloses what it did on the sphere', () => {
  const wrap = (lon) => ((lon + 540) % 360) - 180;
  fc.assert(
    fc.property(
      fc.integer({ min: -179, max: 179 }),
      fc.integer({ min: 1, max: 170 }),
      fc.integer({ min: 0, max: 359 }),
      (west, width, step) => {
        const ring = [
          [west, 0],
          [wrap(west + width), 0],
          [wrap(west + width), 10],
          [west, 10],
          [west, 0],
        ];
        expect(encloses(cutRing(ring), [wrap(west + step + 0.5), 5])).toBe(step < width);
      },
    ),
  );
});

describe.each([
  ['in the tiles', () => readWorldShapes('10m')],
  ['in the page', () => unpackShapes(packShapes(readWorldShapes('50m')))],
])('the shapes %s', (_, read) => {
  const { land, lakes } = read();
  const isDry = (point) =>
    land.some((rings) => encloses(rings, point)) && !lakes.some((rings) => encloses(rings, point));

  test.each([
    ['Chukotka west of the date line', 178, 67, true],
    ['Chukotka east of the date line', -177, 67, true],
    ['the Norwegian Sea, at its latitude', 0, 67, false],
    ['Vanua Levu in Fiji', 179.2, -16.6, true],
    ['the Atlantic, at its latitude', -20, -16.52, false],
    ['Antarctica', 100, -80, true],
    ['the Ross Sea', -179, -74, false],
    ['the Arctic Ocean', 10, 88, false],
    ['the Caspian Sea', 51, 41, false],
    ['Lake Victoria', 33, -1, false],
  ])('know land from water at %s', (_name, lon, lat, dry) => {
    expect(isDry([lon, lat])).toBe(dry);
  });
});

test('names appear from the greatest to the least', () => {
  const labels = readWorldLabels(6);
  const zooms = ['Africa', 'Brazil', 'Montevideo', 'Liechtenstein'].map(
    (name) => labels.find((label) => label.name === name).minZoom,
  );
  expect(zooms).toEqual([0, 2, 2, 5]);
  expect(labels.every(({ lat, minZoom }) => Math.abs(lat) < 85 && minZoom <= 6)).toBe(true);
});
