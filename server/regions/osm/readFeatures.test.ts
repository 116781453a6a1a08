import { createSketch, square } from '@/server/regions/testing/sketch';
import { scratchPaths } from '@/server/regions/testing/scratch';

import { readFeatures } from './readFeatures';
import { writeExtract } from './writeExtract';

const scratch = scratchPaths();
const ABSENT_WAY = { type: 'way', id: 999 };

/** The geometries of what `draw` draws, in an extract that lacks the nodes that it returns. */
function geometriesOf(draw) {
  const sketch = createSketch({ lat: 50, lon: 10 });
  const dropped = [draw(sketch)].flat().filter((object) => object?.type === 'node');
  const file = scratch();
  writeExtract(
    file,
    sketch.objects().filter((object) => !dropped.includes(object)),
  );
  const geometries = [];
  readFeatures(file, ({ geometry }) => geometries.push(geometry));
  return geometries;
}

test.each([
  [{ building: 'yes' }, 'Polygon'],
  [{ leisure: 'park', barrier: 'fence' }, 'Polygon'],
  [{ highway: 'pedestrian', area: 'yes' }, 'Polygon'],
  [{ waterway: 'riverbank' }, 'Polygon'],
  [{ highway: 'primary', junction: 'roundabout' }, 'LineString'],
  [{ barrier: 'fence' }, 'LineString'],
  [{ natural: 'coastline', place: 'islet' }, 'LineString'],
  [{ leisure: 'track', area: 'no' }, 'LineString'],
])('a closed way tagged %j is a %s', (tags, type) => {
  expect(geometriesOf(({ way }) => way(square(0, 0, 50), tags))).toMatchObject([{ type }]);
});

test('a road is broken, not short-cut, where the extract lacks its nodes', () => {
  const [road] = geometriesOf(({ way, node }) => {
    way(
      [0, 10, 20, 30, 40].map((eastM) => [eastM, 0]),
      { highway: 'primary' },
    );
    return node([20, 0]);
  });
  expect(road.type).toBe('MultiLineString');
  expect(road.coordinates.map(({ length }) => length)).toEqual([2, 2]);
});

test('an area that lacks a node is closed along the cut', () => {
  const [wood] = geometriesOf(({ way, node }) => {
    way(square(0, 0, 50), { natural: 'wood' });
    return node([0, 0]);
  });
  expect(wood).toMatchObject({ type: 'Polygon', coordinates: [{ length: 4 }] });
});

describe('a multipolygon', () => {
  const tags = { type: 'multipolygon', natural: 'water' };
  const [a, b, c, d] = square(0, 0, 500);

  test('has its holes, and what lies in them, whatever the roles say', () => {
    const [lake] = geometriesOf(({ way, relation }) => {
      const members = [way(square(200, 200, 50)), way([a, b, c]), way(square(100, 100, 300))];
      relation(
        [...members, way([a, d, c])].map((member) => ['', member]),
        tags,
      );
    });
    expect(lake.coordinates.map(({ length }) => length)).toEqual([2, 1]);
  });

  test('survives a broken hole', () => {
    const [lake] = geometriesOf(({ way, relation }) => {
      const hole = way(square(100, 100, 50).slice(1));
      relation(
        [
          ['outer', way([a, b, c, d, a])],
          ['inner', hole],
        ],
        tags,
      );
    });
    expect(lake).toMatchObject({ type: 'MultiPolygon', coordinates: [{ length: 1 }] });
  });

  test('with part of its outline missing is lines, and its island is not taken for it', () => {
    const [lake] = geometriesOf(({ way, relation }) => {
      const island = way(square(100, 100, 50));
      relation(
        [
          ['outer', way([a, b, c])],
          ['outer', ABSENT_WAY],
          ['inner', island],
        ],
        tags,
      );
    });
    expect(lake).toMatchObject({ type: 'LineString', coordinates: { length: 3 } });
  });

  test('with no member in the extract is left out', () => {
    expect(geometriesOf(({ relation }) => relation([['outer', ABSENT_WAY]], tags))).toEqual([]);
  });
});
