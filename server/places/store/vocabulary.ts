/**
 * Every word of an index, as a trie in flat arrays that load without parsing. It tells whether a
 * word or prefix exists before SQLite is asked, and finds the words within a few edits of a typo.
 */

export interface Correction {
  word: string;
  edits: number;
  /** The weight of the most important place that has the word. */
  weight: number;
  /** The word is only the start of indexed words. */
  isPrefix: boolean;
}

export interface Tolerance {
  maxEdits: number;
  /** The starts of words count too. */
  unfinished: boolean;
  /** Words that only less important places have are skipped. */
  minWeight: number;
}

const ROOT = 0;
const NONE = -1;
/** Weights are stored in a byte, where 0 means no word. */
const WEIGHT_STEPS = 20;
const BYTES_PER_NODE = 8;

/** Nodes are in breadth-first order, so a node's children sit side by side, sorted by letter. */
function layOut(buffer: ArrayBufferLike) {
  const size = buffer.byteLength / BYTES_PER_NODE;
  return {
    firstChild: new Uint32Array(buffer, 0, size),
    letters: new Uint16Array(buffer, size * 4, size),
    wordWeights: new Uint8Array(buffer, size * 6, size),
    bestWeights: new Uint8Array(buffer, size * 7, size),
  };
}

export function packVocabulary(weights: ReadonlyMap<string, number>): Uint8Array {
  const words = [...weights.keys()].sort();
  // The root, and a last entry that ends the last node's children.
  let size = 2;
  words.forEach((word, index) => {
    const previous = words[index - 1] ?? '';
    let shared = 0;
    while (shared < previous.length && previous[shared] === word[shared]) shared++;
    size += word.length - shared;
  });

  const packed = new Uint8Array(size * BYTES_PER_NODE);
  const { firstChild, letters, wordWeights, bestWeights } = layOut(packed.buffer);
  // Each node stands for the run of sorted words that start with its path.
  const [runStarts, runEnds] = [new Uint32Array(size), new Uint32Array(size).fill(words.length)];
  const depths = new Uint16Array(size);
  let next = ROOT + 1;
  for (let node = ROOT; node < size - 1; node++) {
    firstChild[node] = next;
    const depth = depths[node]!;
    for (let index = runStarts[node]!; index < runEnds[node]!; index++) {
      const word = words[index]!;
      if (word.length === depth) {
        wordWeights[node] = Math.max(1, Math.round(weights.get(word)! * WEIGHT_STEPS));
        continue;
      }
      const letter = word.charCodeAt(depth);
      if (next === firstChild[node] || letters[next - 1] !== letter) {
        letters[next] = letter;
        runStarts[next] = index;
        depths[next++] = depth + 1;
      }
      runEnds[next - 1] = index + 1;
    }
  }
  firstChild[size - 1] = next;
  for (let node = size - 2; node >= ROOT; node--) {
    let best = wordWeights[node]!;
    for (let child = firstChild[node]!; child < firstChild[node + 1]!; child++) {
      best = Math.max(best, bestWeights[child]!);
    }
    bestWeights[node] = best;
  }
  return packed;
}

export class Vocabulary {
  private readonly nodes: ReturnType<typeof layOut>;

  constructor(packed: Uint8Array) {
    // The copy starts at the head of a buffer of its own, as the wider arrays need.
    this.nodes = layOut(new Uint8Array(packed).buffer);
  }

  /** The weight of the most important place with this word; 0 if there is none. */
  weightOf(word: string): number {
    return (this.nodes.wordWeights[this.descend(ROOT, word, 0)] ?? 0) / WEIGHT_STEPS;
  }

  /** The same among all words that start with `prefix`. */
  bestWeightFrom(prefix: string): number {
    return (this.nodes.bestWeights[this.descend(ROOT, prefix, 0)] ?? 0) / WEIGHT_STEPS;
  }

  /** The words that start with `prefix`, unless there are more than `limit`. */
  completions(prefix: string, limit: number): string[] | undefined {
    const { firstChild, letters, wordWeights } = this.nodes;
    const words: string[] = [];
    const collect = (node: number, path: string): boolean => {
      if (wordWeights[node] && words.push(path) > limit) return false;
      for (let child = firstChild[node]!; child < firstChild[node + 1]!; child++) {
        if (!collect(child, path + String.fromCharCode(letters[child]!))) return false;
      }
      return true;
    };
    const start = this.descend(ROOT, prefix, 0);
    return start === NONE || collect(start, prefix) ? words : undefined;
  }

  /**
   * The words that 1 to `maxEdits` slips turn into `typed`: a letter dropped, added, mistaken or
   * swapped with its neighbour.
   */
  corrections(typed: string, { maxEdits, unfinished, minWeight }: Tolerance): Correction[] {
    const minSteps = minWeight * WEIGHT_STEPS;
    const { firstChild, letters, wordWeights, bestWeights } = this.nodes;
    const found = new Map<string, Correction>();
    const path: number[] = [];

    const report = (node: number, depth: number, at: number, edits: number) => {
      const isPrefix = !wordWeights[node];
      if (isPrefix && !unfinished) return;
      const word = String.fromCharCode(...path.slice(0, depth)) + typed.slice(at);
      if (word === typed || (found.get(word)?.edits ?? Infinity) <= edits) return;
      const weight = (isPrefix ? bestWeights : wordWeights)[node]! / WEIGHT_STEPS;
      if (weight >= minWeight) found.set(word, { word, edits, weight, isPrefix });
    };

    /** `node` spells `path` up to `depth`, which accounts for `typed` up to `at`. */
    const walk = (node: number, depth: number, at: number, edits: number): void => {
      if (edits === maxEdits) {
        const end = this.descend(node, typed, at);
        if (end !== NONE) report(end, depth, at, edits);
        return;
      }
      const hasMore = at < typed.length;
      if (hasMore) walk(node, depth, at + 1, edits + 1);
      else report(node, depth, at, edits);

      // A slip stays in the word's own block of 256 letters, which skips every other script.
      const wanted = typed.charCodeAt(Math.min(at, typed.length - 1));
      const end = firstChild[node + 1]!;
      for (let child = this.seek(node, wanted & 0xff00); child < end; child++) {
        const letter = letters[child]!;
        if (letter > (wanted | 0xff)) break;
        if (bestWeights[child]! < minSteps) continue;
        path[depth] = letter;
        walk(child, depth + 1, at, edits + 1);
        if (!hasMore) continue;
        walk(child, depth + 1, at + 1, letter === wanted ? edits : edits + 1);
        const swapped = letter === typed.charCodeAt(at + 1) ? this.child(child, wanted) : NONE;
        if (swapped === NONE) continue;
        path[depth + 1] = wanted;
        walk(swapped, depth + 2, at + 2, edits + 1);
      }
    };

    walk(ROOT, 0, 0, 0);
    return [...found.values()];
  }

  /** The first child whose letter is not below `letter`, or the end of the children. */
  private seek(node: number, letter: number): number {
    const { firstChild, letters } = this.nodes;
    let low = firstChild[node]!;
    let high = firstChild[node + 1]!;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (letters[middle]! < letter) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private child(node: number, letter: number): number {
    const child = this.seek(node, letter);
    const { firstChild, letters } = this.nodes;
    return child < firstChild[node + 1]! && letters[child] === letter ? child : NONE;
  }

  private descend(from: number, text: string, start: number): number {
    let node = from;
    for (let at = start; at < text.length && node !== NONE; at++) {
      node = this.child(node, text.charCodeAt(at));
    }
    return node;
  }
}
