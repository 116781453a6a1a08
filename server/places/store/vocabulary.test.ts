import fc from 'fast-check';

import { packVocabulary, Vocabulary } from './vocabulary';

const vocabularyOf = (weights) => new Vocabulary(packVocabulary(new Map(weights)));
const word = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 1, maxLength: 5 });

/** The optimal string alignment distance, by its definition. */
function editsBetween(a, b) {
  if (!a || !b) return a.length + b.length;
  const isSwap = a.length > 1 && a[0] === b[1] && a[1] === b[0];
  return Math.min(
    editsBetween(a.slice(1), b.slice(1)) + Number(a[0] !== b[0]),
    editsBetween(a.slice(1), b) + 1,
    editsBetween(a, b.slice(1)) + 1,
    isSwap ? editsBetween(a.slice(2), b.slice(2)) + 1 : Infinity,
  );
}

test('corrections are exactly the words within reach', () => {
  fc.assert(
    fc.property(fc.uniqueArray(word), word, fc.constantFrom(1, 2), (words, typed, maxEdits) => {
      const found = vocabularyOf(words.map((each) => [each, 3])).corrections(typed, {
        maxEdits,
        unfinished: false,
        minWeight: 0,
      });
      const expected = words
        .map((each) => [each, editsBetween(typed, each)])
        .filter(([, edits]) => edits > 0 && edits <= maxEdits);
      expect(found.map((fix) => [fix.word, fix.edits]).sort()).toEqual(expected.sort());
    }),
  );
});

test('completions are exactly the words with the prefix, up to a limit', () => {
  fc.assert(
    fc.property(fc.uniqueArray(word), word, (words, prefix) => {
      const expected = words.filter((each) => each.startsWith(prefix)).sort();
      const found = vocabularyOf(words.map((each) => [each, 3])).completions(prefix, 3);
      expect(found).toEqual(expected.length > 3 ? undefined : expected);
    }),
  );
});

test('weights tell words from prefixes, and leave out minor corrections', () => {
  const vocabulary = vocabularyOf([
    ['paris', 7],
    ['parts', 2],
    ['париж', 5],
  ]);
  expect(['paris', 'par', 'париж', 'x'].map((each) => vocabulary.weightOf(each))).toEqual([
    7, 0, 5, 0,
  ]);
  expect(vocabulary.bestWeightFrom('par')).toBe(7);
  const fixes = vocabulary.corrections('pars', { maxEdits: 1, unfinished: false, minWeight: 3 });
  expect(fixes.map((fix) => fix.word)).toEqual(['paris']);
});
