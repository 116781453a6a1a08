/** How far one name is from a query. */
import { LINKING_WORDS, TYPE_WORDS } from './commonWords';
import { COST, type Costs } from './costs';
import type { Term } from './terms';

interface NameMatch {
  cost: number;
  /** Every word of the name was typed in full, without a slip. */
  isExact: boolean;
}

const isTitle = (word: string) => LINKING_WORDS.has(word) || TYPE_WORDS.has(word);

/**
 * Pairs each word of the query with a word of the name. The index has already checked that a word
 * left over is in the place's context. Returns nothing where the two don't fit.
 */
export function matchName(
  name: string,
  isMainName: boolean,
  query: readonly (readonly Term[])[],
  costs: Costs,
): NameMatch | undefined {
  // Most names are one word, and `split` is slow.
  const words = name.includes(' ') ? name.split(' ') : [name];
  const typed = words.map(() => false);
  let cost = 0;
  let untypedLetters = 0;
  let hasSlip = false;
  let usesContext = false;
  let isReordered = false;
  let previous = -1;

  for (const terms of query) {
    let best: { index: number; term: Term; rank: number } | undefined;
    let contextCost = Infinity;
    for (const term of terms) {
      if (term.field === 'context') {
        contextCost = Math.min(contextCost, term.cost);
        continue;
      }
      for (let index = 0; index < words.length; index++) {
        const word = words[index]!;
        if (typed[index] || !(term.isPrefix ? word.startsWith(term.text) : word === term.text))
          continue;
        const rank = term.cost + (word === term.text ? 0 : 0.1) + (index > previous ? 0 : 0.15);
        if (!best || rank < best.rank) best = { index, term, rank };
      }
    }
    if (best) {
      typed[best.index] = true;
      cost += best.term.cost;
      hasSlip ||= best.term.cost > COST.synonym;
      untypedLetters += words[best.index]!.length - best.term.text.length;
      isReordered ||= best.index < previous;
      previous = best.index;
    } else if (contextCost < Infinity) {
      cost += contextCost;
      usesContext = true;
    } else {
      return undefined;
    }
  }

  const untyped = words.filter((_, index) => !typed[index]);
  const isPartial = untypedLetters > 0 || !untyped.every(isTitle);
  if (usesContext) {
    // "Rue de Monaco" doesn't ask for every "Rue de" in Monaco.
    if (isPartial && words.every((word, index) => !typed[index] || LINKING_WORDS.has(word)))
      return undefined;
    if (previous < 0) return undefined;
    cost += isPartial ? 2 * COST.context : COST.context;
  }
  if (isReordered) cost += COST.reordered;
  if (isPartial) {
    cost += untypedLetters > 0 ? costs.unfinished : costs.partial;
    cost += untyped.length * COST.untypedWord + untypedLetters * COST.untypedLetter;
    if (!typed[0]) cost += isTitle(words[0]!) ? COST.lateStart / 2 : COST.lateStart;
  } else if (untyped.length > 0) {
    cost += COST.untypedTitle;
  }
  const isWhole = !isPartial && untyped.length === 0;
  if (!isWhole && !isMainName) cost += COST.partOfOtherName;
  return { cost, isExact: isWhole && !hasSlip };
}
