/** Which letters of a name a query matched, for showing them in bold. */
import { foldedWords, foldLetters } from './fold';

/** Offsets into the name, as `slice` takes them. */
interface TextRange {
  start: number;
  end: number;
}

interface Letter extends TextRange {
  folded: string;
  startsWord: boolean;
}

/** A misspelt word is marked up to the slip, if at least this much of it is right. */
const MIN_PARTIAL_LETTERS = 3;

/** The folded letters of a name, each with the part of the name that it came from. */
function lettersOf(name: string): Letter[] {
  const letters: Letter[] = [];
  let start = 0;
  let startsWord = true;
  for (const character of name) {
    const end = start + character.length;
    const foldedText = foldLetters(character);
    const previous = letters[letters.length - 1];
    // A combining accent belongs to the letter before it.
    if (!foldedText && previous?.end === start) previous.end = end;
    for (const folded of foldedText) {
      if (folded !== ' ') letters.push({ folded, start, end, startsWord });
      startsWord = folded === ' ';
    }
    start = end;
  }
  return letters;
}

/** The longest run of letters that starts a word and spells `word`; a whole word wins a tie. */
function bestRun(letters: Letter[], word: string, taken: Set<Letter>): Letter[] {
  let best: Letter[] = [];
  let bestScore = 0;
  letters.forEach(({ startsWord }, first) => {
    if (!startsWord) return;
    const run: Letter[] = [];
    for (const letter of letters.slice(first, first + word.length)) {
      if (taken.has(letter) || letter.folded !== word[run.length]) break;
      run.push(letter);
    }
    const endsWord = letters[first + run.length]?.startsWord ?? true;
    const score = run.length + (endsWord ? 0.5 : 0);
    if (score > bestScore) [best, bestScore] = [run, score];
  });
  return best.length >= Math.min(word.length, MIN_PARTIAL_LETTERS) ? best : [];
}

/** In order and apart from each other. Query words match the starts of words, in any order. */
export function matchedRanges(name: string, query: string): TextRange[] {
  const letters = lettersOf(name);
  const taken = new Set<Letter>();
  for (const word of foldedWords(query)) {
    for (const letter of bestRun(letters, word, taken)) taken.add(letter);
  }

  const ranges: TextRange[] = [];
  letters.forEach((letter, index) => {
    if (!taken.has(letter)) return;
    const open = ranges[ranges.length - 1];
    const previous = letters[index - 1];
    if (open && ((previous && taken.has(previous)) || letter.start < open.end)) {
      open.end = letter.end;
    } else {
      ranges.push({ start: letter.start, end: letter.end });
    }
  });
  return ranges;
}
