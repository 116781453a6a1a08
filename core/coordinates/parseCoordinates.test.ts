import fc from 'fast-check';

import { formatCoordinates } from '@/core/format/measures';

import { parseCoordinates } from './parseCoordinates';

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });

test.each([
  ['48.8584, 2.2945', 48.8584, 2.2945],
  ['48.8584,2.29', 48.8584, 2.29],
  ['48, 2', 48, 2],
  ['0, 0', 0, 0],
  ['-90, 180', -90, 180],
  ['  48.8584   2.2945\n', 48.8584, 2.2945],
  ['48.8584\t2.2945', 48.8584, 2.2945],
  ['48.8584; 2.2945', 48.8584, 2.2945],
  ['48.8584 / 2.2945', 48.8584, 2.2945],
  ['(48.8584, 2.2945)', 48.8584, 2.2945],
  ['“48.8584, 2.2945”', 48.8584, 2.2945],
  ['+48.8584, +2.2945.', 48.8584, 2.2945],
  ['Lat: 48.8584, Long: 2.2945', 48.8584, 2.2945],
  ['\u202a48.8584,\u00a02.2945\u202c', 48.8584, 2.2945],
  ['４８.８５８４，２.２９４５', 48.8584, 2.2945],
  ['−34.9065, –56.1998', -34.9065, -56.1998],
  ['20,739, -103,297', 20.739, -103.297],
  ['48,8584 2,2945', 48.8584, 2.2945],
  ['48,8584;2,2945', 48.8584, 2.2945],
  ['48,8584,2,2945', 48.8584, 2.2945],
  ['48.8584° N, 2.2945° E', 48.8584, 2.2945],
  ['34.9065S 56.1998W', -34.9065, -56.1998],
  ['S34.9065 W56.1998', -34.9065, -56.1998],
  ['2.2945 E, 48.8584 N', 48.8584, 2.2945],
  ['37 00 27.73 N 08 56 41.59 W', 37.007703, -8.944886],
  [`48°51'30.2"N 2°17'40.2"E`, 48.858389, 2.2945],
  ['48° 51′ 30,2″ N, 2° 17′ 40,2″ E', 48.858389, 2.2945],
  [`48º51’30.2’’N2º17’40.2”E`, 48.858389, 2.2945],
  [`N 48° 51.504' E 2° 17.670'`, 48.8584, 2.2945],
  [`-0°30', 10°15'`, -0.5, 10.25],
  ['48:51:30.2N 2:17:40.2E', 48.858389, 2.2945],
  ['geo:48.8584,2.2945', 48.8584, 2.2945],
  ['GEO:48.8584,2.2945,35;u=20', 48.8584, 2.2945],
  ['geo:0,0?q=48.8584,2.2945(Tower)', 48.8584, 2.2945],
  ['https://maps.google.com/?q=48,2', 48, 2],
  ['https://maps.google.com/?q=48.8584%2C2.2945', 48.8584, 2.2945],
  ['https://www.google.com/maps/search/?api=1&query=-34.9065,-56.1998', -34.9065, -56.1998],
  ['https://www.google.fr/maps/search/48.8584,+2.2945', 48.8584, 2.2945],
  [`google.com/maps/place/48%C2%B051'30.2%22N+2%C2%B017'40.2%22E`, 48.858389, 2.2945],
])('%j is a point', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual(near(lat, lon));
});

test.each([
  ['geo:48.8584,2.2945?z=17.5', 17.5],
  ['https://www.google.com/maps/@48.8584,2.2945,12z', 12],
  ['https://www.google.com/maps/place/X/@48.85,2.28,15z/data=!3d48.8584!4d2.2945', 15],
  ['/maps/place/X/@48.85,2.28,15z/data=!3d48.8584!4d2.2945', 15],
  ['https://www.openstreetmap.org/#map=16/48.8584/2.2945&layers=C', 16],
  ['https://www.openstreetmap.org/?mlat=48.8584&mlon=2.2945#map=14/48.85/2.28', 14],
])('%s gives its pin, not its view, and its zoom', (text, zoom) => {
  expect(parseCoordinates(text)).toEqual({ ...near(48.8584, 2.2945), zoom });
});

test.each([
  '',
  ',',
  '48.8584',
  '48.8584,',
  '95, 10',
  '10, 181',
  '10,20',
  '34/31',
  '48,85,2',
  '1, 2, 3',
  '48.85 2.29 35',
  '01 44 11 23 23',
  '1e1, 2',
  'NaN, NaN',
  '48 N, 2 S',
  '-48 N, 2 E',
  `48°61' N 2°17' E`,
  '10 Downing Street',
  '18 de Julio 1234',
  'geo:0,0?q=Eiffel+Tower',
  'geo:95,10',
  'https://maps.app.goo.gl/abc123',
  'https://www.google.com/maps/place/Paris',
  'https://example.com/@48.8584,2.2945',
  '1'.repeat(100_000),
])('refuses bad input %#', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('what the app shows reads back, also with decimal commas', () => {
  fc.assert(
    fc.property(point, (original) => {
      const text = formatCoordinates(original);
      expect(parseCoordinates(text)).toEqual(near(original.lat, original.lon));
      expect(parseCoordinates(text.replaceAll('.', ','))).toEqual(near(original.lat, original.lon));
    }),
  );
});

test('any text gives a point on the earth or nothing', () => {
  const piece = fc.constantFrom(...`0 1 48 95 . , ; - ° ' " N W % geo: ?q=`.split(' '), ' ');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      const found = parseCoordinates(text);
      return found === null || (Math.abs(found.lat) <= 90 && Math.abs(found.lon) <= 180);
    }),
    { numRuns: 2000 },
  );
});
