/** Turns raw OpenStreetMap tags into what a result shows, for regions and online services alike. */
import type { Category, PlaceKind, PlaceResult } from '@/core/model/place';

import { addressLine, streetLine } from './addressLine';
import { categoriesOf } from './categoryTags';
import type { Tags } from './osmFeature';

type PlaceDescription = Pick<
  PlaceResult,
  'name' | 'address' | 'kind' | 'category' | 'hours' | 'phone' | 'website'
>;

interface DescribeOptions {
  /** The category that was asked for, since a place can be in several. */
  category?: Category;
  /** What is known of the surroundings, used where the tags don't say. */
  street?: string;
  town?: string;
  countryCode?: string;
}

/** The first key that matches decides. `*` stands for any other value. */
const KINDS: Record<string, Partial<Record<PlaceKind, string>>> = {
  place: {
    ocean: 'ocean',
    sea: 'sea',
    country: 'country continent',
    state: 'state region province county',
    city: 'city',
    town: 'town municipality',
    village: 'village hamlet isolated_dwelling farm',
    district: 'borough suburb quarter neighbourhood locality',
    nature: 'island islet archipelago',
    street: 'square',
  },
  aeroway: { airport: 'aerodrome' },
  highway: {
    poi: 'bus_stop platform services rest_area elevator speed_camera motorway_junction',
    street: '*',
  },
  natural: { peak: 'peak volcano hill saddle', poi: 'tree', nature: '*' },
  waterway: { nature: 'river stream canal waterfall' },
  leisure: { nature: 'park garden nature_reserve', landmark: 'stadium' },
  boundary: { nature: 'national_park protected_area' },
  landuse: { nature: 'forest' },
  tourism: { landmark: 'attraction museum viewpoint zoo aquarium theme_park' },
  historic: { landmark: 'castle monument fort ruins archaeological_site palace' },
  building: { landmark: 'cathedral' },
};

const KIND_BY_TAG = new Map(
  Object.entries(KINDS).flatMap(([key, kinds]) =>
    Object.entries(kinds).flatMap(([kind, values]) =>
      values.split(' ').map((value) => [`${key}=${value}`, kind as PlaceKind] as const),
    ),
  ),
);

export function kindOf(tags: Tags): PlaceKind {
  for (const key in KINDS) {
    const kind =
      tags[key] && (KIND_BY_TAG.get(`${key}=${tags[key]}`) ?? KIND_BY_TAG.get(`${key}=*`));
    if (kind) return kind;
  }
  return 'poi';
}

const CATEGORY_NAMES: Record<Category, string> = {
  restaurants: 'Restaurant',
  hotels: 'Hotel',
  atms: 'ATM',
  gas: 'Gas station',
  cafes: 'Café',
  hospitals: 'Hospital',
  parking: 'Parking',
  pharmacies: 'Pharmacy',
};

/** More telling than the category's own name, where the tags allow. */
const FINER_NAMES: [Category, key: string, value: string, name: string][] = [
  ['restaurants', 'amenity', 'fast_food', 'Fast food'],
  ['restaurants', 'amenity', 'food_court', 'Food court'],
  ['hotels', 'tourism', 'motel', 'Motel'],
  ['hotels', 'tourism', 'hostel', 'Hostel'],
  ['hotels', 'tourism', 'guest_house', 'Guest house'],
  ['parking', 'access', 'customers', 'Customer parking'],
  ['parking', 'parking', 'underground', 'Underground parking'],
  ['parking', 'parking', 'multi-storey', 'Parking garage'],
  ['parking', 'parking', 'street_side', 'Street parking'],
];

const STAND_IN_NAMES = new Set([
  ...Object.values(CATEGORY_NAMES),
  ...FINER_NAMES.map(([, , , name]) => name),
]);

/** Whether a name only says what kind of place this is. */
export const isStandInName = (name: string): boolean => STAND_IN_NAMES.has(name);

function standInName(tags: Tags, category: Category): string {
  const finer = FINER_NAMES.find(([of, key, value]) => of === category && tags[key] === value);
  return finer?.[3] ?? CATEGORY_NAMES[category];
}

/** A tag can list several values with semicolons. */
const firstValue = (list?: string) => list?.split(';')[0]?.trim() || undefined;

/** Only web addresses, since the app opens this link and anyone can edit the map. */
function websiteOf(tags: Tags): string | undefined {
  const site = firstValue(tags.website ?? tags['contact:website']);
  if (!site) return undefined;
  const url = /^[a-z][a-z+-]*:/i.test(site) ? site : `https://${site}`;
  return /^https?:\/\/[^\s/]+\.\S+$/i.test(url) && URL.canParse(url) ? url : undefined;
}

/** The name is empty only for an object with no name, brand, operator, category or address. */
export function describeTags(tags: Tags, options: DescribeOptions = {}): PlaceDescription {
  const category = options.category ?? categoriesOf(tags)[0];
  const ownStreet = tags['addr:street'] ?? tags['addr:place'];
  const street = ownStreet
    ? streetLine(
        ownStreet,
        tags['addr:housenumber']?.split(/[;,]/)[0],
        tags['addr:country'] ?? options.countryCode,
      )
    : options.street;
  const town = tags['addr:city'] ?? options.town;
  const name =
    tags.name ??
    tags['name:en'] ??
    tags.brand ??
    tags.operator ??
    (category && standInName(tags, category));
  if (!name) return { name: street ?? '', address: addressLine(town), kind: 'address' };

  const hours = tags.opening_hours;
  const phone = firstValue(tags.phone ?? tags['contact:phone']);
  const website = websiteOf(tags);
  return {
    name,
    address: addressLine(street, town),
    kind: category ? 'poi' : kindOf(tags),
    ...(category && { category }),
    ...(hours && { hours }),
    ...(phone && { phone }),
    ...(website && { website }),
  };
}
