import fc from 'fast-check';

import { categoryFor } from './categoryWords';
import { fold } from './fold';
import { matchedRanges } from './highlight';

const anyText = fc.string({ unit: 'grapheme' });

describe('folding', () => {
  test.each([
    ['  Saint-Étienne ', 'saint etienne'],
    ['E\u0301cole', 'ecole'],
    ['Große Straße', 'grosse strasse'],
    ['ŁÓDŹ', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['L’Œuf', 'l oeuf'],
    ['ΑΘΉΝΑΣ', 'αθηνασ'],
    ['Ақтөбе', 'актобе'],
    ['Ｔｏｋｙｏ、東京', 'tokyo 東京'],
    ['"café*" ☕ 😀', 'cafe'],
  ])('%j gives %j', (text, folded) => expect(fold(text)).toBe(folded));

  test('leaves nothing that FTS5 or markup would read, and is stable', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(fold(text)).not.toMatch(/["'*<>_#@^:()]| {2}/);
        expect(fold(fold(text)).normalize()).toBe(fold(text).normalize());
      }),
    );
  });
});

describe('matched letters', () => {
  const marked = (name, query) =>
    matchedRanges(name, query).reduceRight(
      (text, { start, end }) =>
        `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`,
      name,
    );

  test.each([
    ['Musée Océanographique', 'musee oce', '[Musée Océ]anographique'],
    ['Rue Grimaldi', 'grim rue', '[Rue Grim]aldi'],
    ['Große Straße', 'strass', 'Große [Straß]e'],
    ['E\u0301cole', 'e', '[E\u0301]cole'],
    ['😀 Bar', 'bar', '😀 [Bar]'],
    ["McDonald's", 'mcdonalds', "[McDonald's]"],
    ['Deauville de Paris', 'de', 'Deauville [de] Paris'],
    ['Barcelona', 'barcleona', '[Barc]elona'],
    ['Comparison', 'paris', 'Comparison'],
    ['Paris', '*', 'Paris'],
  ])('%j for %j is %j', (name, query, expected) => expect(marked(name, query)).toBe(expected));

  test('ranges are in order, apart and inside the name', () => {
    fc.assert(
      fc.property(anyText, fc.nat(8), (name, cut) => {
        const edges = matchedRanges(name, name.slice(cut)).flatMap(({ start, end }) => [
          start,
          end,
        ]);
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
        expect(edges.at(-1) ?? 0).toBeLessThanOrEqual(name.length);
      }),
    );
  });
});

test.each([
  ['ATM', 'atms'],
  ['atms near me', 'atms'],
  ['gas', 'gas'],
  ['nearest petrol station', 'gas'],
  ['Cafés', 'cafes'],
  ['chemist’s', 'pharmacies'],
  ['Аптека', 'pharmacies'],
  ['Hotel de Paris', undefined],
  ['constructor', undefined],
  ['', undefined],
])('%j names the category %s', (text, category) => expect(categoryFor(text)).toBe(category));
