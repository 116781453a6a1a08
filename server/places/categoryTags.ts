/** The OpenStreetMap tags behind each nearby category, for regions and Overpass alike. */
import { CATEGORIES, type Category } from '@/core/model/place';

import type { Tags } from './osmFeature';

/** A place is in a category when any one key has any one of its values. */
export const CATEGORY_TAGS: Record<Category, Readonly<Record<string, readonly string[]>>> = {
  restaurants: { amenity: ['restaurant', 'fast_food', 'food_court'] },
  hotels: { tourism: ['hotel', 'motel', 'hostel', 'guest_house'] },
  atms: { amenity: ['atm'], atm: ['yes'] },
  gas: { amenity: ['fuel'] },
  cafes: { amenity: ['cafe'] },
  hospitals: { amenity: ['hospital'], healthcare: ['hospital'] },
  parking: { amenity: ['parking'] },
  pharmacies: { amenity: ['pharmacy'], healthcare: ['pharmacy'] },
};

const isClosedToPublic = ({ access }: Tags) => access === 'private' || access === 'no';

/** Private parking is in no category. */
export function isInCategory(tags: Tags, category: Category): boolean {
  if (category === 'parking' && isClosedToPublic(tags)) return false;
  const valuesByKey = CATEGORY_TAGS[category];
  for (const key in valuesByKey) if (valuesByKey[key]?.includes(tags[key] ?? '')) return true;
  return false;
}

/** The main one first: a gas station with an ATM is a gas station. */
export const categoriesOf = (tags: Tags): Category[] =>
  CATEGORIES.filter((category) => isInCategory(tags, category)).sort(
    (a, b) => Number(a === 'atms') - Number(b === 'atms'),
  );
