import { contains, lonSpanDeg } from '@/core/geo/bounds';
import { distanceM } from '@/core/geo/point';
import { ringOf } from '@/server/regions/shapes/geometry';
import { scratchPaths } from '@/server/regions/testing/scratch';
import { createSketch, square } from '@/server/regions/testing/sketch';
import { tinyTown } from '@/server/regions/testing/tinyTown';

import { drivingSideOf } from './drivingSide';
import { surveyExtract } from './surveyExtract';

const scratch = scratchPaths();
const surveyOf = (sketch, box?) => surveyExtract(sketch.write(scratch(), box));

test('a region is named after its main town and opens among its shops', () => {
  const town = tinyTown();
  town.node([10, 10], { place: 'village', name: 'Smallby', population: '2000' });
  const { name, center } = surveyOf(town);
  expect(name).toBe('Tinyport');
  expect(distanceM(center, town.at(230, 215))).toBeLessThan(30);
});

test('the smallest administrative area that holds the streets names it instead', () => {
  const town = tinyTown();
  for (const [name, sideM] of [
    ['Ward', 500],
    ['County', 2000],
    ['State', 9000],
  ]) {
    const outline = town.way(square(-100, -100, sideM));
    town.relation([['outer', outline]], { type: 'boundary', boundary: 'administrative', name });
  }
  expect(surveyOf(town).name).toBe('County');
});

test('the bounds hold the streets, and not a ferry or a stray path', () => {
  const town = tinyTown();
  town.way(
    Array.from({ length: 500 }, (_, index) => [index, 850]),
    { highway: 'path' },
  );
  town.way(
    [
      [70_000, 0],
      [70_010, 0],
    ],
    { highway: 'path' },
  );
  const { bounds } = surveyOf(town);
  const points = [town.at(0, 0), town.at(800, 800), town.at(400, -2000), town.at(3000, 0)];
  expect(points.map((point) => contains(bounds, point))).toEqual([true, true, false, false]);
});

test("a header's box trims the bounds, unless it is wrong or too wide", () => {
  const town = tinyTown();
  const { bounds } = surveyOf(town);
  const cut = { ...bounds, north: town.at(0, 900).lat };
  expect(surveyOf(town, cut).bounds.north).toBeCloseTo(cut.north, 7);
  expect(surveyOf(town, { west: 0, south: 0, east: 1, north: 1 }).bounds).toEqual(bounds);
  const world = { west: -180, south: -90, east: 180, north: 90 };
  expect(surveyOf(town, world).bounds).toEqual(bounds);
});

test('a region across the date line has narrow bounds', () => {
  const { bounds } = surveyOf(tinyTown({ origin: { lat: -16.8, lon: 179.997 } }));
  expect(bounds.west).toBeGreaterThan(bounds.east);
  expect(lonSpanDeg(bounds)).toBeLessThan(0.02);
});

test('an extract with no streets is refused by name', () => {
  const sketch = createSketch({ lat: 0, lon: 0 });
  sketch.node([0, 0], { amenity: 'cafe' });
  const file = sketch.write(scratch());
  expect(() => surveyExtract(file)).toThrow(`${file} has no streets`);
});

test.each([
  ['London', 51.507, -0.128, 'left'],
  ['Calais', 50.96, 1.85, 'right'],
  ['Malé, which the world map barely has', 4.175, 73.509, 'left'],
  ['Suva', -18.14, 178.44, 'left'],
  ['Kyrenia', 35.33, 33.32, 'left'],
  ['Hong Kong', 22.28, 114.16, 'left'],
  ['Montevideo', -34.9065, -56.1998, 'right'],
  ['Maseru, inside another country', -29.36, 27.6, 'left'],
])('with no roundabouts, the country tells the driving side: %s', (_, lat, lon, side) => {
  expect(drivingSideOf([], { lat, lon }).side).toBe(side);
});

describe('roundabouts', () => {
  const calais = { lat: 50.96, lon: 1.85 };
  const clockwise = (id) => ({
    id,
    line: ringOf({ west: id, south: 0, east: id + 0.001, north: 0.001 }),
  });

  test('tell the driving side where there are enough', () => {
    const six = [1, 2, 3, 4, 5, 6].map(clockwise);
    expect(drivingSideOf(six, calais)).toEqual({ side: 'left', contraryWays: [] });
    expect(drivingSideOf([clockwise(1)], calais)).toEqual({ side: 'right', contraryWays: [1] });
  });

  test('that are mapped in pieces count once, and only when whole', () => {
    const { line } = clockwise(1);
    const arcs = [0, 1, 2, 3].map((id) => ({ id, line: line.slice(id, id + 2) }));
    expect(drivingSideOf(arcs, calais)).toEqual({ side: 'right', contraryWays: [0, 1, 2, 3] });
    expect(drivingSideOf(arcs.slice(1), calais).contraryWays).toEqual([]);
  });
});
