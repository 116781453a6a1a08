import fc from 'fast-check';

import { fitName, nameSchema } from './saved';

test('an offered name that fits is kept, on one line', () => {
  expect(fitName(' Lake\nview ')).toBe('Lake view');
  expect(fitName('x'.repeat(60))).toHaveLength(60);
});

test('any offered name can be saved as it is, with no character split', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' }), (text) => {
      const name = fitName(`A${text}`);
      expect(nameSchema.parse(name)).toBe(name);
      expect(name.isWellFormed()).toBe(true);
    }),
  );
});
