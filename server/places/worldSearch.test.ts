import fc from 'fast-check';

import { contains, lonSpanDeg } from '@/core/geo/bounds';
import { placeResultSchema } from '@/core/model/place';

import { openFixture } from './testing/fixtures';

const SMALL_TOWNS = [
  'Paris',
  'Par',
  'Zrenjanin',
  'Springfield',
  'Heathrow',
  'Labasa',
  'Versailles',
];
let fixture;
beforeAll(() => {
  fixture = openFixture(
    [],
    ({ name, population }) => population > 400_000 || SMALL_TOWNS.includes(name),
  );
});
afterAll(() => fixture.dispose());

const search = (text, options = {}) => fixture.index.search({ text, ...options });
const label = ({ name, address }) => `${name}, ${address}`;

test.each([
  ['PARIS', 'Paris, Île-de-France, France'],
  ['Paris, Texas', 'Paris, Texas, United States'],
  ['paris tx', 'Paris, Texas, United States'],
  ['texas paris', 'Paris, Texas, United States'],
  ['Paris, Tenn', 'Paris, Tennessee, United States'],
  ['Versailles, India', 'Versailles, Indiana, United States'],
  ['Springfield, Illinois, USA', 'Springfield, Illinois, United States'],
  ['75001 Paris', 'Paris, Île-de-France, France'],
  ['München, Deutschland', 'Munich, Bavaria, Germany'],
])('"%s" finds %s', (text, expected) => {
  expect(label(search(text)[0])).toBe(expected);
});

test.each([
  ['no accents', 'sao paulo', 'São Paulo'],
  ['another language', 'munchen', 'Munich'],
  ['Cyrillic', 'Москва', 'Moscow'],
  ['Chinese', '北京', 'Beijing'],
  ['half a word', 'zrenjani', 'Zrenjanin'],
  ['an abbreviation', 'st petersburg', 'Saint Petersburg'],
  ['a dropped apostrophe', 'xian', 'Xi’an'],
  ['dotted initials', 'U.S.A.', 'United States'],
  ['a dropped space', 'buenosaires', 'Buenos Aires'],
  ['an added space', 'amster dam', 'Amsterdam'],
  ['a dropped letter', 'lndon', 'London'],
  ['swapped letters', 'madird', 'Madrid'],
  ['a wrong first letter', 'varcelona', 'Barcelona'],
  ['two typos in a long word', 'johanesberg', 'Johannesburg'],
  ['a typo in an unfinished word', 'philedelp', 'Philadelphia'],
  ['an airport code', 'LAX', 'Los Angeles International Airport'],
  ['an airport without its city', 'heathrow', 'London Heathrow Airport'],
  ['a peak without its title', 'everest', 'Mount Everest'],
  ['a landmark in its own language', 'tour eiffel', 'Eiffel Tower'],
  ['a country in its own language', 'Deutschland', 'Germany'],
])('forgives %s: "%s"', (_, text, name) => {
  expect(search(text)[0].name).toBe(name);
  expect(search(text, { typing: true })[0].name).toBe(name);
});

test('a famous completion leads while typing, and the exact name once submitted', () => {
  const suggested = search('par', { typing: true }).map(({ name }) => name);
  expect(suggested[0]).toBe('Paris');
  expect(suggested.slice(0, 3)).toContain('Par');
  expect(search('par')[0].name).toBe('Par');
});

test('a near town beats a far namesake, and carries its distance', () => {
  const [first] = search('paris', { near: { lat: 33.7, lon: -95.5 } });
  expect(first.address).toBe('Texas, United States');
  expect(first.distanceM).toBeLessThan(10_000);
  expect(search('paris')[0].distanceM).toBeUndefined();
});

test('countries are framed by their homeland, also across the date line', () => {
  const [france, fiji, malaysia] = ['France', 'Fiji', 'Malaysia'].map(
    (name) => search(name)[0].bounds,
  );
  expect(lonSpanDeg(france)).toBeLessThan(16);
  expect(contains(france, { lat: 42, lon: 9 })).toBe(true);
  expect(fiji.west).toBeGreaterThan(fiji.east);
  expect(lonSpanDeg(fiji)).toBeLessThan(10);
  expect(contains(malaysia, { lat: 3.1, lon: 101.7 })).toBe(true);
});

test.each(['"paris"', 'paris*', "paris'; --", '(paris)', '^paris:', 'paris%', '\0paris\ud800'])(
  'syntax in %j is plain text',
  (text) => expect(search(text)[0].name).toBe('Paris'),
);

test('nonsense finds nothing', () => {
  for (const text of [
    '',
    '  ',
    '"*',
    'qzxwvk',
    'x'.repeat(200),
    'paris NOT qzxwvk',
    'constructor',
  ]) {
    expect(search(text)).toEqual([]);
  }
});

test('any text gives valid results, each listed once', () => {
  const word = fc.oneof(
    fc.constantFrom('san', 'de', 'OR', 'NEAR', '"', '*', 'new', '12', 's'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 5 }), fc.boolean(), (words, typing) => {
      const places = search(words.join(' '), { typing, near: { lat: -89.9, lon: 180 } });
      places.forEach((place) => placeResultSchema.parse(place));
      expect(new Set(places.map(({ placeRef }) => placeRef)).size).toBe(places.length);
    }),
  );
});

test.each([
  [48.8584, 2.2945, 'Near Paris, France'],
  [48.8049, 2.1204, 'Near Versailles, France'],
  [-16.6, -179.99, 'Near Labasa, Fiji'],
  [0, -30, null],
  [90, 0, null],
])('%f, %f is %s', (lat, lon, expected) => {
  expect(fixture.index.townNear({ lat, lon })).toBe(expected);
});
