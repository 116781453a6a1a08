import fc from 'fast-check';

import { seededRandom } from '@/core/random';

import { ringOf } from './shapes/geometry';
import { scratchPaths } from './testing/scratch';
import { areasAt, featuresAround } from './testing/tiles';
import { createTileWriter, openTileStore } from './tileStore';

const scratch = scratchPaths();
const ZOOMS = { min: 8, max: 13 };
const HERE = { lat: 10, lon: 20 };

const dot = ({ lat, lon }, name, more = {}) => ({
  layer: 'dots',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties: { name },
  ...more,
});
const patch = ({ lat, lon }, deg, more = {}) => ({
  layer: 'patches',
  geometry: {
    type: 'Polygon',
    coordinates: [ringOf({ west: lon - deg, south: lat - deg, east: lon + deg, north: lat + deg })],
  },
  properties: { deg },
  ...more,
});

function write(features, bounds?) {
  const file = scratch();
  const writer = createTileWriter(file, ZOOMS, bounds);
  features.forEach((feature) => writer.add(feature));
  writer.finish();
  return file;
}
const namesAround = (read, point, z) =>
  featuresAround(read, point, 'dots', z).map(({ properties }) => properties.name);

test('a point anywhere on the map is in its tile at every zoom', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(85), lon: degrees(179.9999) }), (point) => {
      const { read, close } = openTileStore([write([dot(point, 'a')])]);
      for (let z = ZOOMS.min; z <= ZOOMS.max; z++)
        expect(namesAround(read, point, z)).toEqual(['a']);
      close();
    }),
    { numRuns: 20 },
  );
});

test('a feature shows only between its zooms', () => {
  const { read } = openTileStore([write([dot(HERE, 'a', { minZoom: 9.5, maxZoom: 11 })])]);
  const shown = [8, 9, 10, 11, 12, 13].filter((z) => namesAround(read, HERE, z).length > 0);
  expect(shown).toEqual([10, 11]);
});

test('an area fills tiles that hold none of its corners', () => {
  const { read } = openTileStore([write([patch(HERE, 0.4)])]);
  expect(areasAt(read, HERE, 'patches', 13)).toEqual([{ deg: 0.4 }]);
});

test('nothing is kept outside the bounds', () => {
  const far = { lat: 10, lon: 25 };
  const bounds = { west: 19, south: 9, east: 21, north: 11 };
  const { read } = openTileStore([write([dot(HERE, 'in'), dot(far, 'out')], bounds)]);
  expect([namesAround(read, HERE, 12), namesAround(read, far, 12)]).toEqual([['in'], []]);
});

test('regions that share a tile both show in it', () => {
  const files = [write([dot(HERE, 'a'), patch(HERE, 0.01)]), write([dot(HERE, 'b')])];
  const { read } = openTileStore(files);
  expect(namesAround(read, HERE, 10)).toEqual(['a', 'b']);
  expect(areasAt(read, HERE, 'patches', 10)).toHaveLength(1);
});

test('an address off the map gives no tile, not another one', () => {
  const { read } = openTileStore([write([dot({ lat: 0.01, lon: 0.01 }, 'a')])]);
  expect(read(8, 128, 127)).toBeDefined();
  expect(read(8, 128 + 256, 126)).toBeUndefined();
  expect(read(8, 128 - 256, 128)).toBeUndefined();
  expect(read(40, 128, 127)).toBeUndefined();
});

test('an overweight tile sheds its smallest areas, which deeper tiles still have', () => {
  const random = seededRandom(1);
  const specks = Array.from({ length: 30_000 }, () => {
    const point = { lat: 0.001 + random() * 0.08, lon: 0.001 + random() * 0.08 };
    return patch(point, 0.0001 + random() * 0.0002, { minZoom: 12 });
  });
  const middle = { lat: 0.02, lon: 0.02 };
  const { read } = openTileStore([write([patch(middle, 0.01, { minZoom: 9 }), ...specks])]);
  expect(read(12, 2048, 2047).length).toBeLessThan(200_000);
  expect(featuresAround(read, middle, 'patches', 12)).toHaveLength(1);
  expect(featuresAround(read, middle, 'patches', 13).length).toBeGreaterThan(7000);
});
