import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import pointInPolygon from 'point-in-polygon-hao';

import { mercatorX, mercatorY } from '@/core/map/mercator';
import { linesOf, polygonsOf } from '@/server/regions/shapes/geometry';

import { spread } from './spread';

const ZOOM = 12;

/** A closed ring round 20° E 50° N, with a corner at each of these distances in degrees. */
function star(reaches) {
  const corners = reaches.map((reach, index) => {
    const angle = (2 * Math.PI * index) / reaches.length;
    return [20 + reach * Math.cos(angle), 50 + reach * Math.sin(angle)];
  });
  return [...corners, corners[0]];
}

function sharesOf(geometry) {
  const shares = new Map();
  spread(geometry, ZOOM, (address, share) => shares.set(String(address), share));
  return shares;
}

const tileAt = ([lon, lat]) =>
  String([ZOOM, ...[mercatorX(lon), mercatorY(lat)].map((at) => Math.floor(at * 2 ** ZOOM))]);
const thousandths = (min, max) => fc.integer({ min, max }).map((value) => value / 1000);
const stars = (min, max) =>
  fc.array(thousandths(min, max), { minLength: 12, maxLength: 80, size: 'max' }).map(star);

test("a tile's share of an area covers just what the area does there", () => {
  const point = fc.tuple(thousandths(19_500, 20_500), thousandths(49_500, 50_500));
  const points = fc.array(point, { minLength: 100, maxLength: 100 });
  fc.assert(
    fc.property(stars(200, 500), stars(20, 190), points, (outer, hole, samples) => {
      const shares = sharesOf({ type: 'Polygon', coordinates: [outer, hole] });
      const isInShare = (at) =>
        shares.has(tileAt(at)) &&
        polygonsOf(shares.get(tileAt(at))).some((rings) => pointInPolygon(at, rings));
      expect(samples.map(isInShare)).toEqual(
        samples.map((at) => !!pointInPolygon(at, [outer, hole])),
      );
    }),
  );
});

test('a tile keeps each corner of a line that is in it, with both its neighbours', () => {
  fc.assert(
    fc.property(stars(20, 500), (line) => {
      const shares = sharesOf({ type: 'LineString', coordinates: line });
      for (let index = 1; index < line.length - 1; index++) {
        const [kept] = linesOf(shares.get(tileAt(line[index])));
        expect(String(kept)).toContain(String(line.slice(index - 1, index + 2)));
      }
    }),
  );
});

test('a long coast is shared out among its tiles, not copied to each', () => {
  const coast = star(Array(20_000).fill(1));
  const shares = [...sharesOf({ type: 'Polygon', coordinates: [coast] }).values()];
  expect(shares.length).toBeGreaterThan(500);
  expect(sumBy(shares.flatMap(linesOf), 'length')).toBeLessThan(3 * coast.length);
});
