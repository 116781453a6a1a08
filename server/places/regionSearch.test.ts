import range from 'lodash/range';

import { contains } from '@/core/geo/bounds';
import { distanceM } from '@/core/geo/point';

import { area, at, house, node, openFixture, ORIGIN, street, way } from './testing/fixtures';

// prettier-ignore
const FEATURES = [
  house('Rue Grimaldi', '12', 100, 15),
  house('Rue Grimaldi', '12 bis', 200, 15),
  house('Rue Grimaldi', '20;22', 300, 15),
  house('Rue Grimaldi', '31a', 380, -15),
  street('Rue Grimaldi', [0, 0], [400, 0]),
  street('Rue Grimaldi', [400, 0], [400, 600]),
  node({ highway: 'bus_stop', name: 'Rue Grimaldi' }, 250, 5),
  street('Rue des Écoles', [0, 210], [100, 210]),
  street('Rue des Écoles', [18_000, 0], [18_100, 0]),
  house('Rue des Écoles', '7', 18_050, 10),
  ...range(0, 18_000, 1000).map((eastM) => street('Corniche', [eastM, -900], [eastM + 1000, -900])),
  street('Avenue du 18 Juin', [0, 2000], [500, 2000]),
  house('Avenue du 18 Juin', '18', 400, 2010),
  house('Hameau Perdu', '3', -3000, 0),
  way({ highway: 'primary', name: 'Кенесары көшесі', 'name:ru': 'улица Кенесары' }, [0, 3000], [500, 3000]),
  house('улица Кенесары', '40Б', 100, 3010),
  node({ tourism: 'attraction', name: 'Ақорда' }, 0, 3100),
  street('Mühlestrasse', [0, 4000], [100, 4000]),
  node({ place: 'town', name: 'Portvieux', 'addr:country': 'FR' }, 0, 100),
  node({ place: 'town', name: 'Hautbourg' }, 18_000, 100),
  node({ tourism: 'museum', name: 'Musée Océanographique', 'name:en': 'Oceanographic Museum', opening_hours: 'Mo-Su 10:00-18:00' }, 150, -20),
  node({ tourism: 'hotel', name: 'Hermitage' }, 50, 30),
  area({ tourism: 'hotel', name: 'Hermitage' }, [40, 20], [70, 20], [70, 50], [40, 50]),
  area({ leisure: 'park', name: 'Parc Creux' }, [1000, 0], [1300, 0], [1300, 300], [1250, 300], [1250, 50], [1050, 50], [1050, 300], [1000, 300]),
  ...range(60).map((n) => node({ amenity: 'fast_food', name: "McDonald's" }, -20_000 + n * 300, 5000)),
  ...range(60).map((n) => node({ shop: 'mall', name: `Soleil ${n}` }, n * 200, 9000)),
  node({ shop: 'bakery', name: 'Soleil' }, -9000, -9000),
];

let fixture;
beforeAll(() => {
  fixture = openFixture(FEATURES);
});
afterAll(() => fixture.dispose());

const search = (text, near = ORIGIN) => fixture.index.search({ text, near });

describe('search', () => {
  test('an unfinished last word keeps the place, with its street, town and hours', () => {
    expect(search('Musée Océano')[0]).toMatchObject({
      name: 'Musée Océanographique',
      address: 'Rue Grimaldi, Portvieux',
      kind: 'landmark',
      hours: 'Mo-Su 10:00-18:00',
    });
  });

  test('the same street name at 210 m comes before the one at 18 km', () => {
    const towns = (near) => search('rue des ecoles', near).map(({ address }) => address);
    expect(towns(ORIGIN)).toEqual(['Portvieux', 'Hautbourg']);
    expect(towns(at(17_000, 0))).toEqual(['Hautbourg', 'Portvieux']);
  });

  test('a street appears once, at a point on it, with its extent', () => {
    const places = search('rue grimaldi');
    expect(places).toHaveLength(1);
    expect(distanceM(places[0], at(400, 300))).toBeLessThan(2);
    expect(contains(places[0].bounds, at(10, 590))).toBe(true);
  });

  test('a street through two towns appears once, in the town that was asked for', () => {
    expect(search('corniche').map(({ address }) => address)).toEqual(['Portvieux']);
    expect(search('corniche, hautbourg')[0].address).toBe('Hautbourg');
  });

  test.each([
    ['12 Rue Grimaldi', '12 Rue Grimaldi'],
    ['rue grimaldi 12', '12 Rue Grimaldi'],
    ['12 rue grim', '12 Rue Grimaldi'],
    ['12 rue grimladi', '12 Rue Grimaldi'],
    ['12, rue Grimaldi, 98000 Portvieux, France', '12 Rue Grimaldi'],
    ['12 rue Grimaldi, apt 4b', '12 Rue Grimaldi'],
    ['12bis grimaldi', '12 bis Rue Grimaldi'],
    ['rue grimaldi 12 bis', '12 bis Rue Grimaldi'],
    ['22 rue grimaldi', '22 Rue Grimaldi'],
    ['31 rue grimaldi', '31a Rue Grimaldi'],
    ['999 rue grimaldi', 'Rue Grimaldi'],
    ['av du 18 juin', 'Avenue du 18 Juin'],
    ['av du 18 juin 18', '18 Avenue du 18 Juin'],
    ['3 hameau perdu', '3 Hameau Perdu'],
    ['kenesary 40b', '40Б улица Кенесары'],
    ['aqorda', 'Ақорда'],
    ['akorda', 'Ақорда'],
    ['акорда', 'Ақорда'],
    ['muehlestrasse', 'Mühlestrasse'],
    ['Mühlestr.', 'Mühlestrasse'],
    ['museum oceanographic', 'Musée Océanographique'],
    ['the hermitage hotel, portvieux', 'Hermitage'],
  ])('"%s" finds %s', (text, name) => {
    expect(search(text)[0].name).toBe(name);
  });

  test('a place mapped as a point and as a building appears once', () => {
    expect(search('hermitage').filter(({ category }) => category === 'hotels')).toHaveLength(1);
  });

  test('the nearest of many branches comes first', () => {
    const near = at(-20_000 + 47 * 300, 5010);
    expect(search('mcdonalds', near)[0].distanceM).toBe(10);
  });

  test('an exact name is not crowded out by better-known ones that contain it', () => {
    expect(search('soleil')[0].name).toBe('Soleil');
  });

  test("a U-shaped park's point is inside it", () => {
    const [park] = search('parc creux');
    expect(Math.min(distanceM(park, at(1025, 150)), distanceM(park, at(1275, 150)))).toBeLessThan(
      2,
    );
  });

  test('a region that is left out gives nothing', () => {
    expect(fixture.index.search({ text: 'rue grimaldi' }, () => false)).toEqual([]);
  });
});

describe('addresses', () => {
  test.each([
    ['beside a house', at(105, 10), '12 Rue Grimaldi, Portvieux'],
    ['beside a house with two numbers', at(300, 12), '20 Rue Grimaldi, Portvieux'],
    ['on a street with no house near', at(402, 400), 'Rue Grimaldi, Portvieux'],
    ['in the next town', at(18_050, 8), '7 Rue des Écoles, Hautbourg'],
    ['far from any street', at(-8000, -3000), null],
    ['outside the region', { lat: 0, lon: 0 }, null],
  ])('%s', (_, point, address) => {
    expect(fixture.index.addressAt(point)).toBe(address);
  });
});
