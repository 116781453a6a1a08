import fc from 'fast-check';

import { surveyExtract } from '@/server/regions/survey/surveyExtract';
import { scratchPaths } from '@/server/regions/testing/scratch';
import { createSketch, square } from '@/server/regions/testing/sketch';
import { areasAt, featuresAround, surfaceAt } from '@/server/regions/testing/tiles';
import { tinyTown } from '@/server/regions/testing/tinyTown';
import { openTileStore } from '@/server/regions/tileStore';

import { buildStreetTiles } from './buildStreetTiles';
import { drawFeature } from './drawFeature';
import { createGround } from './ground';
import { heightOf } from './tagRules';

const scratch = scratchPaths();

function tilesOf(sketch) {
  const [extract, file] = [sketch.write(scratch()), scratch()];
  buildStreetTiles(extract, surveyExtract(extract).bounds, file);
  return openTileStore([file]).read;
}

describe('a seaside town', () => {
  const town = tinyTown();
  town.way(square(60, 660, 40), { natural: 'wood' });
  town.way(square(-10, 590, 300), { landuse: 'residential' });
  const read = tilesOf(town);
  const propertiesAround = (layer, point, z) =>
    featuresAround(read, point, layer, z).map(({ properties }) => properties);

  test.each([
    ['harbour', 400, -120, 'water'],
    ['open sea', 400, -3000, 'water'],
    ['quay', 250, -120, 'land'],
    ['island', 650, -400, 'land'],
    ['pond', 650, 650, 'water'],
    ["pond's island", 700, 700, 'land'],
    ['hinterland', 400, 3000, 'uncovered'],
    ["ferry's far end", 400, -80_000, 'uncovered'],
  ])('has its %s right', (_, eastM, northM, surface) => {
    expect(surfaceAt(read, town.at(eastM, northM))).toBe(surface);
  });

  test('has its sea at every zoom', () => {
    for (let z = 8; z < 15; z++) expect(surfaceAt(read, town.at(400, -1500), z)).toBe('water');
  });

  test('draws small areas over large ones', () => {
    const classes = areasAt(read, town.at(80, 680), 'landcover').map((area) => area.class);
    expect(classes).toEqual(['built', 'park', 'wood']);
  });

  test('keeps buildings and side streets for close zooms', () => {
    const house = town.at(435, 425);
    expect(areasAt(read, house, 'building')).toEqual([{ heightM: 12 }]);
    expect(propertiesAround('building', house, 12)).toEqual([]);
    expect(propertiesAround('road', house, 12)).toContainEqual({
      class: 'minor',
      name: 'Mill Street',
    });
    expect(new Set(propertiesAround('road', house, 9).map(({ name }) => name))).toEqual(
      new Set(['Market Street']),
    );
  });

  test('is labelled from far, and its shops and houses from near', () => {
    const labels = (z, ...position) => propertiesAround('label', town.at(...position), z);
    expect(labels(9, 390, 390)).toMatchObject([{ class: 'town', name: 'Tinyport' }]);
    expect(labels(15, 220, 215)).toContainEqual(
      expect.objectContaining({ name: 'Café Gull', category: 'cafes' }),
    );
    expect(labels(15, 435, 425)).toContainEqual(
      expect.objectContaining({ class: 'house', name: '12' }),
    );
  });
});

test('a town across the date line has its sea on both sides', () => {
  const sketch = createSketch({ lat: -16.8, lon: 180 });
  for (const [fromM, toM] of [
    [-900, -1],
    [1, 900],
  ]) {
    sketch.way(
      [
        [fromM, 100],
        [toM, 100],
      ],
      { highway: 'primary' },
    );
    sketch.way(
      [
        [fromM * 3, 0],
        [toM * 3, 0],
      ],
      { natural: 'coastline' },
    );
  }
  const read = tilesOf(sketch);
  for (const eastM of [-500, 500]) {
    const surfaces = [200, -200].map((northM) => surfaceAt(read, sketch.at(eastM, northM)));
    expect(surfaces).toEqual(['land', 'water']);
  }
});

describe('a large lake that the extract holds only a shore of', () => {
  function lakeside(shore) {
    const sketch = createSketch({ lat: 46, lon: 6 });
    for (let northM = 50; northM < 2000; northM += 50) {
      sketch.way(
        [
          [0, northM],
          [3000, northM],
        ],
        { highway: 'residential' },
      );
    }
    const members = [
      ['outer', sketch.way(shore)],
      ['outer', { type: 'way', id: 999 }],
    ];
    sketch.relation(members, { type: 'multipolygon', natural: 'water' });
    const read = tilesOf(sketch);
    return (northM) => surfaceAt(read, sketch.at(1500, northM));
  }
  const shoreAt = (northM) => [-800, 1000, 2000, 3800].map((eastM) => [eastM, northM]);

  test.each([
    ['east', shoreAt(0)],
    ['west', shoreAt(0).reverse()],
  ])('is water on the side away from the streets, when drawn %swards', (_, shore) => {
    expect([-300, 300].map(lakeside(shore))).toEqual(['water', 'land']);
  });

  test('is left out rather than put over streets', () => {
    expect([500, 1500].map(lakeside(shoreAt(1000)))).toEqual(['land', 'land']);
  });
});

test('no tangle of coastlines stops an import', () => {
  // prettier-ignore
  const NEEDLES = [
    [[-1e-7, 0], [0, -0.0218212], [-1e-7, 0], [0, 0]],
    [[-0.0038889, -0.0028988], [0, -0.0200001], [0, -0.0005821]],
  ];
  const degrees = fc.integer({ min: -300_000, max: 300_000 }).map((units) => units / 1e7);
  const lines = fc.array(fc.array(fc.tuple(degrees, degrees), { minLength: 2 }), { maxLength: 5 });
  fc.assert(
    fc.property(lines, (coastlines) => {
      const ground = createGround({ west: -0.02, south: -0.02, east: 0.02, north: 0.02 });
      for (const coordinates of coastlines) {
        ground.add({
          tags: { natural: 'coastline' },
          geometry: { type: 'LineString', coordinates },
        });
      }
      const { land, water } = ground.shapes();
      expect([land, water].flat(4).every(Number.isFinite)).toBe(true);
    }),
    { numRuns: 8, examples: [[NEEDLES]] },
  );
});

test('a street that is one-way against its nodes is turned round', () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [0, 0],
      [1, 0],
    ],
  };
  const [road] = drawFeature({ type: 'way', tags: { highway: 'primary', oneway: '-1' }, geometry });
  expect(road.properties.oneway).toBe(true);
  expect(road.geometry.coordinates[0][0]).toEqual([1, 0]);
});

test.each([
  [{ height: '21.5 m' }, 22],
  [{ height: '7,5' }, 8],
  [{ height: "100'" }, 31],
  [{ height: 'tall', 'building:levels': '5' }, 15],
  [{ height: '12000' }, 6],
  [{ building: 'garage' }, 3],
])('a building tagged %j is %d m high', (tags, heightM) => {
  expect(heightOf(tags)).toBe(heightM);
});
