import fc from 'fast-check';

import { languagesOf } from './languages';

it.each([
  [undefined, []],
  ['*', []],
  ['es-UY', ['es-UY']],
  ['pt_BR', ['pt-BR']],
  ['en;q=0.5, zh-Hant-TW, fr;q=0, de ; q=0.8', ['zh-Hant-TW', 'de', 'en']],
  ['fr&format=xml, it', ['it']],
])('reads Accept-Language %j as %j', (header, languages) => {
  expect(languagesOf(header)).toEqual(languages);
});

it('lets nothing but a few language tags through', () => {
  const entry = fc.oneof(fc.string(), fc.constantFrom('en', 'de-CH;q=0.3'));
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      expect(languagesOf(entries.join(',')).join(' ')).toMatch(/^([a-z0-9-]{2,21}( |$)){0,3}$/i);
    }),
  );
});
