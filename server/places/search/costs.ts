/**
 * A result's score is its weight, plus its nearness, less the cost of each way in which it differs
 * from the query. All three share one scale: a point is worth ten times the population.
 */

export interface Costs {
  /** The query is only part of the name. */
  partial: number;
  /** Instead of `partial`, where a word is cut short. */
  unfinished: number;
  typo: number;
}

/** While typing, "par" means Paris more often than the village of Par. Once submitted it doesn't. */
export const TYPING_COSTS: Costs = { partial: 1, unfinished: 1, typo: 3 };
export const SUBMITTED_COSTS: Costs = { partial: 3.2, unfinished: 4.2, typo: 4.2 };

export const COST = {
  /** Instead of `partial`, where only words such as "Mount" or "Rue de" are left out. */
  untypedTitle: 0.8,
  untypedWord: 0.25,
  untypedLetter: 0.02,
  /** The query starts in the middle of the name. */
  lateStart: 0.5,
  reordered: 0.3,
  /** Part of one of a place's many other names matches by chance more often than not. */
  partOfOtherName: 1,
  synonym: 0.2,
  /** A word before the last is cut short. */
  abbreviation: 1.5,
  /** Some words name the town or country rather than the place. */
  context: 0.7,
  unfinishedContext: 0.7,
  /** A space too many or too few, or a linking word or postcode that the name lacks. */
  rewording: 1.5,
  /** 12a for 12. */
  similarHouse: 0.8,
  /** The street, since it has no such number. */
  missingHouse: 1.6,
} as const;

/** About the weight of the best-known places: no match can score more without being near. */
export const TOP_WEIGHT = 7.5;
/** The weight of a sizeable town. */
export const TOWN_WEIGHT = 5.5;

/** 4.5 on the spot, 3.9 at 1 km, 2.9 at 10 km, 1.7 at 100 km and nothing past 2,800 km. */
export const nearness = (distanceM: number): number =>
  Math.max(0, 4.5 - 1.2 * Math.log10(1 + distanceM / 500));
