import { describeTags, kindOf } from './describeTags';
import { isSamePlace } from './samePlace';

test.each([
  [{ place: 'city' }, 'city'],
  [{ highway: 'residential' }, 'street'],
  [{ highway: 'bus_stop' }, 'poi'],
  [{ natural: 'volcano' }, 'peak'],
  [{ leisure: 'park' }, 'nature'],
  [{ historic: 'castle' }, 'landmark'],
  [{ shop: 'bakery' }, 'poi'],
])('%j is a %s', (tags, kind) => expect(kindOf(tags)).toBe(kind));

test('the house number goes where the country puts it', () => {
  const tags = { 'addr:street': 'Städtle', 'addr:housenumber': '5', 'addr:city': 'Vaduz' };
  expect(describeTags(tags, { countryCode: 'li' })).toEqual({
    name: 'Städtle 5',
    address: 'Vaduz',
    kind: 'address',
  });
  expect(describeTags({ ...tags, name: 'Post' }, { countryCode: 'FR' }).address).toBe(
    '5 Städtle, Vaduz',
  );
});

test.each([
  ['example.org/menu', 'https://example.org/menu'],
  ['http://example.org; http://example.com', 'http://example.org'],
  ['javascript:alert(1)', undefined],
  ['tel:123', undefined],
  ['ask at the bar', undefined],
])('the website %j becomes %j', (website, expected) => {
  expect(describeTags({ name: 'Bar', website }).website).toBe(expected);
});

describe('the same place', () => {
  const place = (name, kind, lat, more = {}) => ({
    placeRef: `${name} ${kind} ${lat}`,
    name,
    address: '',
    kind,
    lat,
    lon: 0,
    ...more,
  });

  test.each([
    [true, place('Mount Everest', 'peak', 0), place('Everest', 'peak', 0.01)],
    [true, place('New York City', 'city', 0), place('New York', 'town', 0.1)],
    [true, place('Eiffel Tower', 'landmark', 0), place('Eiffel Tower', 'poi', 0.001)],
    [false, place('Paris', 'city', 0), place('Paris', 'town', 15)],
    [false, place('Monaco', 'country', 0), place('Monaco', 'city', 0)],
    [false, place('Eiger', 'peak', 0), place('Eiger', 'poi', 0.01, { category: 'cafes' })],
    [
      false,
      place('Bean', 'poi', 0, { category: 'cafes' }),
      place('Bean', 'poi', 0.001, { category: 'cafes' }),
    ],
    [false, place('Park Hotel', 'poi', 0), place('Hotel', 'poi', 0)],
    [false, place('City Park', 'nature', 0), place('National Park', 'nature', 0)],
  ])('is %s for case %#', (expected, a, b) => {
    expect(isSamePlace(a, b)).toBe(expected);
    expect(isSamePlace(b, a)).toBe(expected);
  });
});
