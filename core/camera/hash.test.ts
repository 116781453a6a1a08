import fc from 'fast-check';

import { formatHash, parseHash } from './hash';
import { projectFlat } from './projection';
import { anyCamera, cameraAt, PHONE } from './testing/arbitraries';

test.each([
  [cameraAt(48.8584, 2.2945, 17.5, 90, 60), '#17.5/48.8584/2.2945/90/60'],
  [cameraAt(-0.00000001, 100, 10, 359.99), '#10/0/100/0/0'],
  [cameraAt(0.0000001, 0, 20), '#20/0.0000001/0/0/0'],
  [cameraAt(89.9, -56.19981, -6.789), '#-6.79/89.9/-56.2/0/0'],
])('%j is written as %s', (camera, hash) => expect(formatHash(camera)).toBe(hash));

test.each([
  ['#17.5/48.8584/2.2945/90/60', cameraAt(48.8584, 2.2945, 17.5, 90, 60)],
  ['#12/-34.9/-56.2', cameraAt(-34.9, -56.2, 12)],
  ['#12/-34.9/-56.2/-90/', cameraAt(-34.9, -56.2, 12, 270)],
  ['#map=15/43.73/7.42', cameraAt(43.73, 7.42, 15)],
])('%s is read', (hash, camera) => expect(parseHash(hash)).toEqual(camera));

test.each([
  '',
  '#',
  '#12/48',
  '#12//',
  '#12//2/0',
  '#12/95/10',
  '#12/0/181',
  '#a/b/c',
  '#0x10/1/1',
  '#1e999/1/1',
  '#1/2/3/4/5/6',
  `#${'9'.repeat(30)}/1/1`,
])('%p is not a view', (hash) => expect(parseHash(hash)).toBeNull());

test('a link reopens any view to within a point', () => {
  fc.assert(
    fc.property(anyCamera, (camera) => {
      const reopened = parseHash(formatHash(camera));
      const { x, y } = projectFlat(camera.center, reopened, PHONE);
      expect(Math.hypot(x, y)).toBeLessThan(1);
      expect(Math.abs(reopened.zoom - camera.zoom)).toBeLessThan(0.01);
    }),
  );
});
