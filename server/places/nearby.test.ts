import fc from 'fast-check';
import range from 'lodash/range';

import { distanceM } from '@/core/geo/point';
import { seededRandom } from '@/core/random';

import { at, node, openFixture, ORIGIN, street } from './testing/fixtures';

const random = seededRandom(7);
const CAFES = range(500).map((n) =>
  node({ amenity: 'cafe', name: `Café ${n}` }, random() * 8000 - 4000, random() * 8000 - 4000),
);

let fixture;
beforeAll(() => {
  fixture = openFixture([
    ...CAFES,
    street('Quai Nord', [0, 0], [500, 0]),
    node({ place: 'village', name: 'Portvieux' }, 0, 0),
    node({ amenity: 'atm' }, 100, 10),
    node({ amenity: 'bank', atm: 'yes', name: 'Banque Azur', phone: '+377 1;+377 2' }, 110, 15),
    node({ amenity: 'atm', operator: 'Crédit Rival' }, 120, 20),
    node({ amenity: 'bank', name: 'Banque Sans' }, 50, 10),
    node({ amenity: 'fuel', atm: 'yes', brand: 'Essor' }, 3000, 0),
    node({ amenity: 'parking', access: 'private' }, 10, 10),
    node({ amenity: 'parking', parking: 'underground' }, 200, 10),
    node({ amenity: 'parking' }, 220, 10),
  ]);
});
afterAll(() => fixture.dispose());

const nearby = (category, radiusM = 1500, center = ORIGIN) =>
  fixture.index.nearby({ category, center, radiusM });

test('check 8: the true 20 nearest, nearest first', () => {
  const offset = fc.integer({ min: -5000, max: 5000 });
  fc.assert(
    fc.property(offset, offset, fc.constantFrom(300, 1500, 5000), (eastM, northM, radiusM) => {
      const center = at(eastM, northM);
      const expected = CAFES.map(
        ({
          geometry: {
            coordinates: [lon, lat],
          },
        }) => distanceM(center, { lat, lon }),
      )
        .filter((awayM) => awayM <= radiusM)
        .sort((a, b) => a - b)
        .slice(0, 20);
      const found = nearby('cafes', radiusM, center);
      expect(found).toHaveLength(expected.length);
      found.forEach((place, rank) =>
        expect(Math.abs(place.distanceM - expected[rank])).toBeLessThan(1),
      );
    }),
  );
});

test("a bank and its ATM are one, while another bank's ATM next door is not", () => {
  expect(nearby('atms')).toMatchObject([
    { name: 'Banque Azur', phone: '+377 1', distanceM: 101 },
    { name: 'Crédit Rival' },
  ]);
});

test('a place in two categories is listed in each', () => {
  expect(nearby('gas', 5000)).toMatchObject([{ name: 'Essor', category: 'gas' }]);
  expect(nearby('atms', 5000).at(-1)).toMatchObject({ name: 'Essor', category: 'atms' });
});

test('private parking is dropped, and nameless parking says what and where it is', () => {
  expect(nearby('parking')).toMatchObject([
    { name: 'Underground parking', address: 'Quai Nord, Portvieux' },
    { name: 'Parking', address: 'Quai Nord, Portvieux' },
  ]);
});
