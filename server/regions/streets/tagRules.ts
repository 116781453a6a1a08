/** What OpenStreetMap's tags mean on the drawn map, and from which tile zoom each thing shows. */
import type { StreetLayers } from '@/core/map/streetTiles';
import { categoriesOf } from '@/server/places/categoryTags';
import type { Tags } from '@/server/places/osmFeature';

type ClassOf<Layer extends 'road' | 'waterway' | 'landcover' | 'label'> =
  StreetLayers[Layer]['class'];

/** Makes a look-up from rows that start with "key=value value …". Earlier keys win. */
function rules<Meaning>(rows: [tags: string, meaning: Meaning][]) {
  const byKey = new Map<string, Map<string, Meaning>>();
  for (const [tags, meaning] of rows) {
    const [key = '', values = ''] = tags.split('=');
    const byValue = byKey.get(key) ?? new Map<string, Meaning>();
    for (const value of values.split(' ')) byValue.set(value, meaning);
    byKey.set(key, byValue);
  }
  return (tags: Tags): Meaning | undefined => {
    for (const [key, byValue] of byKey) {
      const value = tags[key];
      const meaning = value === undefined ? undefined : (byValue.get(value) ?? byValue.get('*'));
      if (meaning !== undefined) return meaning;
    }
    return undefined;
  };
}

export const roadOf = rules<[ClassOf<'road'>, minZoom: number]>([
  ['highway=motorway', ['motorway', 8]],
  ['highway=motorway_link', ['motorway', 11]],
  ['highway=trunk primary', ['main', 8]],
  ['highway=trunk_link primary_link', ['main', 12]],
  ['highway=secondary', ['secondary', 9]],
  ['highway=tertiary', ['secondary', 11]],
  ['highway=secondary_link tertiary_link', ['secondary', 12]],
  ['highway=residential unclassified living_street road', ['minor', 12]],
  ['highway=pedestrian service busway raceway', ['service', 13]],
  ['highway=track cycleway', ['path', 13]],
  ['highway=footway path steps bridleway', ['path', 14]],
  ['railway=rail narrow_gauge', ['rail', 10]],
  ['railway=light_rail tram funicular monorail', ['rail', 13]],
  ['aeroway=runway', ['minor', 11]],
  ['aeroway=taxiway', ['service', 13]],
  ['route=ferry', ['ferry', 10]],
]);

export const waterwayOf = rules<[ClassOf<'waterway'>, minZoom: number]>([
  ['waterway=river', ['river', 8]],
  ['waterway=canal', ['river', 11]],
  ['waterway=stream', ['stream', 13]],
  ['waterway=ditch drain', ['stream', 15]],
]);

/** Bays and marinas are not here: their outlines take in quays and islands. */
export const isWater = rules<true>([
  ['natural=water', true],
  ['waterway=riverbank dock', true],
  ['landuse=reservoir basin', true],
  ['leisure=swimming_pool', true],
]);

export const landcoverOf = rules<ClassOf<'landcover'>>([
  ['leisure=park garden golf_course pitch playground common dog_park', 'park'],
  ['natural=wood scrub', 'wood'],
  ['natural=grassland heath wetland', 'park'],
  ['natural=beach sand dune', 'sand'],
  ['natural=bare_rock scree shingle glacier', 'rock'],
  ['landuse=forest', 'wood'],
  ['landuse=grass village_green recreation_ground cemetery flowerbed', 'park'],
  ['landuse=farmland farm meadow orchard vineyard allotments', 'farm'],
  ['landuse=residential commercial retail industrial railway farmyard garages', 'built'],
  ['landuse=quarry', 'rock'],
  ['amenity=school university college hospital', 'built'],
  ['amenity=parking', 'paved'],
  ['highway=pedestrian footway service', 'paved'],
  ['aeroway=apron runway helipad', 'paved'],
  ['man_made=pier breakwater', 'paved'],
]);

/** The zoom is also the label's rank. An area's label waits until the area is large enough. */
export const labelOf = rules<[ClassOf<'label'>, minZoom: number]>([
  ['place=city', ['city', 8]],
  ['place=town', ['town', 9]],
  ['place=village', ['village', 11]],
  ['place=hamlet', ['village', 13]],
  ['place=borough suburb', ['district', 11]],
  ['place=quarter neighbourhood island islet', ['district', 13]],
  ['place=square', ['poi', 14]],
  ['natural=peak volcano', ['peak', 12]],
  ['natural=water bay', ['water', 11]],
  ['natural=wood beach', ['park', 13]],
  ['aeroway=aerodrome', ['poi', 11]],
  ['railway=station', ['poi', 13]],
  ['leisure=park garden nature_reserve golf_course', ['park', 12]],
  ['leisure=marina', ['water', 13]],
  ['leisure=stadium', ['poi', 14]],
  ['leisure=*', ['poi', 15]],
  ['tourism=attraction museum zoo aquarium theme_park', ['poi', 14]],
  ['tourism=hotel hostel motel guest_house gallery viewpoint camp_site alpine_hut', ['poi', 15]],
  ['amenity=hospital university townhall theatre casino ferry_terminal bus_station', ['poi', 14]],
  ['amenity=*', ['poi', 15]],
  ['historic=castle palace', ['poi', 14]],
  ['historic=*', ['poi', 15]],
  ['shop=mall', ['poi', 14]],
  ['shop=*', ['poi', 15]],
  ['landuse=forest cemetery', ['park', 13]],
]);

const otherCategoryOf = rules<StreetLayers['label']['category']>([
  ['railway=station', 'transit'],
  ['aeroway=aerodrome', 'transit'],
  ['amenity=bus_station ferry_terminal', 'transit'],
  ['amenity=place_of_worship theatre casino', 'sight'],
  ['tourism=attraction museum zoo aquarium theme_park gallery viewpoint', 'sight'],
  ['historic=*', 'sight'],
  ['shop=*', 'shop'],
]);

export const poiCategoryOf = (tags: Tags): StreetLayers['label']['category'] =>
  categoriesOf(tags)[0] ?? otherCategoryOf(tags);

const isSet = (value: string | undefined) => value !== undefined && value !== 'no';

export const isUnderground = (tags: Tags): boolean =>
  (isSet(tags.tunnel) && tags.tunnel !== 'building_passage') ||
  tags.location === 'underground' ||
  tags.parking === 'underground';

export const isBuilding = (tags: Tags): boolean => isSet(tags.building) && !isUnderground(tags);

export function levelOf(tags: Tags): StreetLayers['road']['level'] {
  if (isUnderground(tags)) return 'tunnel';
  return isSet(tags.bridge) ? 'bridge' : undefined;
}

/** 1 along the way's nodes, -1 against them, 0 for both directions. */
export function onewayOf({ oneway, highway, junction }: Tags): 1 | 0 | -1 {
  if (oneway === '-1') return -1;
  if (oneway) return /^(yes|true|1)$/.test(oneway) ? 1 : 0;
  return highway === 'motorway' || junction === 'roundabout' ? 1 : 0;
}

const STOREY_M = 3;
const FOOT_M = 0.3048;
/** Above the tallest building there is, a height is a typing slip. */
const MAX_HEIGHT_M = 1000;
const isLow = rules<true>([['building=garage garages shed hut roof carport kiosk cabin', true]]);

export function heightOf(tags: Tags): number {
  const number = (text = '') => parseFloat(text.replace(',', '.'));
  const stated = [
    number(tags.height) * (/ft|feet|'/.test(tags.height ?? '') ? FOOT_M : 1),
    number(tags['building:levels']) * STOREY_M,
  ].find((heightM) => heightM > 0 && heightM < MAX_HEIGHT_M);
  return Math.ceil(stated ?? (isLow(tags) ? 1 : 2) * STOREY_M);
}
