import fc from 'fast-check';
import pointInPolygon from 'point-in-polygon-hao';

import { closeCoast } from './coast';
import { isRing, ringOf } from './geometry';
import { joinLines } from './rings';

const FRAME = { west: -1, south: -1, east: 1, north: 1 };
const OPEN_FRAME = { west: -2, south: -2, east: 2, north: 2 };

/** A line from "x,y x,y …". */
const line = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

function seaOf(...coastlines) {
  const { waters, islands } = closeCoast(coastlines, FRAME, OPEN_FRAME);
  const within = (rings, point) => rings.some((ring) => pointInPolygon(point, [ring]));
  return (...point) => within(waters, point) && !within(islands, point);
}

const inPieces = (positions) => positions.slice(1).map((to, index) => [positions[index], to]);

test('the water is on the right of a jagged coast, whichever way it runs and however it is cut up', () => {
  const share = fc.integer({ min: -90, max: 90 }).map((n) => n / 100);
  fc.assert(
    fc.property(
      fc.array(share, { minLength: 12, maxLength: 12 }),
      fc.nat(359),
      fc.record({ x: share, y: share }),
      (wobbles, turnDeg, { x, y }) => {
        const [cos, sin] = [Math.cos, Math.sin].map((f) => f((turnDeg * Math.PI) / 180));
        const turned = ([east, north]) => [east * cos - north * sin, east * sin + north * cos];
        const coast = wobbles.map((wobble, index) => [index * 0.3 - 1.65, wobble / 2]);
        const probe = [x * 0.7, y * 0.7 + 0.0003];
        const southOfCoast = [...coast, [2, -3], [-2, -3], coast[0]];
        const isSea = seaOf(...inPieces(coast.map(turned)).reverse());
        expect(isSea(...turned(probe))).toBe(pointInPolygon(probe, [southOfCoast]));
      },
    ),
    { numRuns: 300 },
  );
});

test('a strait has land on both sides', () => {
  const isSea = seaOf(line('-3,0.2 3,0.2'), line('3,-0.2 -3,-0.2'));
  expect([isSea(0, 0.5), isSea(0, 0), isSea(0, -0.5)]).toEqual([false, true, false]);
});

test('an isthmus has sea on both sides', () => {
  const isSea = seaOf(line('3,0.2 -3,0.2'), line('-3,-0.2 3,-0.2'));
  expect([isSea(0, 0.5), isSea(0, 0), isSea(0, -0.5)]).toEqual([true, false, true]);
});

test('an island on its own is in open sea', () => {
  const isSea = seaOf(line('0,0 0.5,0 0.5,0.5 0,0.5 0,0'));
  expect([isSea(0.2, 0.2), isSea(-0.5, 0), isSea(1.5, 1.5)]).toEqual([false, true, true]);
});

test('an enclosed sea does not flood what is around it', () => {
  const isSea = seaOf(ringOf({ west: 0, south: 0, east: 0.5, north: 0.5 }));
  expect([isSea(0.2, 0.2), isSea(-0.5, 0)]).toEqual([true, false]);
});

test('a break in the coast is bridged', () => {
  const isSea = seaOf(line('-3,0.1 -0.1,0.1'), line('0.1,0.1 3,0.1'));
  expect([isSea(0, 0.5), isSea(0, -0.5)]).toEqual([false, true]);
});

test('a coast that stops short carries on the way it was going', () => {
  const isSea = seaOf(line('-0.5,-0.4 0.01,0 0.5,0.4'));
  expect([isSea(0.8, 0.5), isSea(0.6, 0.7), isSea(-0.8, -0.5)]).toEqual([true, false, false]);
});

test('the sea carries on past an open side of the frame, but not past one that the coast meets', () => {
  const isSea = seaOf(line('-3,0 3,0'));
  expect([isSea(0, -1.5), isSea(1.5, -0.5)]).toEqual([true, false]);
});

test('with no coast in the frame there is no sea', () => {
  expect(closeCoast([line('5,5 6,6')], FRAME, OPEN_FRAME)).toEqual({ waters: [], islands: [] });
});

test('the pieces of a ring join in any order and direction', () => {
  const pieces = inPieces(line('0,0 1,0 2,1 2,2 1,3 0,2 0,0'));
  fc.assert(
    fc.property(
      fc.shuffledSubarray(pieces, { minLength: pieces.length }),
      fc.nat(63),
      (shuffled, flips) => {
        const mixed = shuffled.map((piece, i) => (flips & (1 << i) ? [...piece].reverse() : piece));
        const [ring, ...others] = joinLines(mixed, { reversible: true });
        expect([isRing(ring), ring.length, others]).toEqual([true, 7, []]);
      },
    ),
  );
});
