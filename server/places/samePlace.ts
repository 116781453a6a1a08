/** Decides whether two results, from the same source or from different ones, are one place. */
import { contains } from '@/core/geo/bounds';
import { distanceM } from '@/core/geo/point';
import type { PlaceKind, PlaceResult } from '@/core/model/place';
import { fold, foldedWords } from '@/core/search/fold';

type Family = 'water' | 'country' | 'state' | 'settlement' | 'street' | 'address' | 'sight';

/** Sources disagree on kinds within a family, and on where a place's centre is by up to `reachM`. */
const LIKENESS: Record<PlaceKind, { family: Family; reachM: number }> = {
  ocean: { family: 'water', reachM: 10_000_000 },
  sea: { family: 'water', reachM: 1_000_000 },
  country: { family: 'country', reachM: 3_000_000 },
  state: { family: 'state', reachM: 500_000 },
  city: { family: 'settlement', reachM: 20_000 },
  town: { family: 'settlement', reachM: 6000 },
  village: { family: 'settlement', reachM: 3000 },
  district: { family: 'settlement', reachM: 2000 },
  airport: { family: 'sight', reachM: 4000 },
  peak: { family: 'sight', reachM: 3000 },
  nature: { family: 'sight', reachM: 2000 },
  landmark: { family: 'sight', reachM: 1000 },
  poi: { family: 'sight', reachM: 150 },
  street: { family: 'street', reachM: 500 },
  address: { family: 'address', reachM: 100 },
};

/** Two branches of a chain can be a block apart. */
const BRANCH_REACH_M = 60;

/** Whether one name has all the words of the other: "Everest" and "Mount Everest". */
export function namesOverlap(a: string, b: string): boolean {
  const [wordsA, wordsB] = [foldedWords(a), foldedWords(b)];
  const within = (part: string[], whole: string[]) =>
    part.length > 0 && part.every((word) => whole.includes(word));
  return within(wordsA, wordsB) || within(wordsB, wordsA);
}

/** Words that one source adds to a name and another leaves out. */
const TITLES = /^(the|mount|mt) | (city|national park|(international )?airport)$/g;

const essentialName = (name: string) => fold(name).replace(TITLES, '').split(' ').sort().join(' ');

/** Whether two places are of a sort, and close enough, to be one if their names agree. */
export function couldBeSamePlace(a: PlaceResult, b: PlaceResult): boolean {
  const [likeA, likeB] = [LIKENESS[a.kind], LIKENESS[b.kind]];
  if (likeA.family !== likeB.family) return false;
  // A café named after the peak above it is still a café.
  if (a.kind !== b.kind && (a.category ?? b.category)) return false;
  const reachM = a.category && b.category ? BRANCH_REACH_M : Math.max(likeA.reachM, likeB.reachM);
  if (distanceM(a, b) <= reachM) return true;
  const covers = ({ bounds }: PlaceResult, other: PlaceResult) =>
    bounds !== undefined && contains(bounds, other);
  return a.kind === b.kind && (covers(a, b) || covers(b, a));
}

export const isSamePlace = (a: PlaceResult, b: PlaceResult): boolean =>
  a.placeRef === b.placeRef ||
  (couldBeSamePlace(a, b) && essentialName(a.name) === essentialName(b.name));
