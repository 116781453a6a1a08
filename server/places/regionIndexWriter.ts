/** Builds a region's index from its OpenStreetMap objects, which may come in any order. */
import { pointOf } from '@/core/geo/point';
import { CATEGORIES, type Category, type PlaceResult } from '@/core/model/place';

import { wordsFor } from '@/core/search/categoryWords';

import { categoriesOf } from './categoryTags';
import { describeTags, kindOf } from './describeTags';
import { type OsmFeature, refOf, type Tags } from './osmFeature';
import { Localities } from './region/localities';
import { contextWords, latinSpellings, otherNamesIn, withLatinSpellings } from './region/names';
import { isStop, placeWeight } from './region/prominence';
import { type Footprint, footprintOf } from './region/shape';
import { createSpatialReader, SPATIAL_SCHEMA } from './region/spatial';
import { createStreetWriter, type Surroundings } from './region/streetWriter';
import { createDatabase, jsonRows } from './store/database';
import { createTextWriter } from './store/textWriter';
import { countryWords, readCountries } from './world/countries';

interface RegionIndexWriter {
  add(feature: OsmFeature): void;
  finish(): void;
}

interface Spot extends Footprint {
  placeRef: string;
  tags: Tags;
}

/** A place with no address of its own is said to be on a street this close. */
const OWN_STREET_REACH_M = 100;
/** Their values say what a place is, so "Hermitage hotel" finds the Hermitage. */
const TYPE_KEYS = [
  'amenity',
  'tourism',
  'shop',
  'leisure',
  'historic',
  'railway',
  'natural',
  'cuisine',
];
const UNBUILT_ROADS = new Set(['proposed', 'abandoned', 'razed']);

/** Bus lines, borders and the like are named, but nobody goes to them. */
function isDestination({ type, tags, geometry }: OsmFeature): boolean {
  if (tags.route ?? tags.highway === 'motorway_junction') return false;
  if (
    tags.boundary === 'administrative' ||
    ['country', 'state', 'continent'].includes(tags.place ?? '')
  )
    return false;
  if (!geometry.type.endsWith('LineString')) return true;
  return (
    type === 'way' && !tags.railway && !tags.power && !tags.boundary && tags.natural !== 'coastline'
  );
}

export function createRegionIndexWriter(file: string): RegionIndexWriter {
  const output = createDatabase(file);
  const { db } = output;
  db.exec(`${SPATIAL_SCHEMA} CREATE TABLE scratch.spots (json TEXT)`);
  const stageSpot = db.prepare('INSERT INTO scratch.spots VALUES (?)');
  const insertAmenity = db.prepare(
    'INSERT INTO amenity_points VALUES (NULL, ?1, ?1, ?2, ?2, ?3, ?3, ?4)',
  );
  const text = createTextWriter(db, 'region');
  const streets = createStreetWriter(db, text);
  const spatial = createSpatialReader(db);
  const localities = new Localities();

  function writeSpot(spot: Spot, { countryCode, countryWords: country }: Surroundings): void {
    const { placeRef, tags, bounds, lat, lon } = spot;
    const locality = localities.at(spot);
    const isOnStreet = ['poi', 'landmark'].includes(kindOf(tags));
    const street = isOnStreet ? spatial.streetNear(spot, OWN_STREET_REACH_M)?.name : undefined;
    const describe = (category?: Category): PlaceResult => {
      const description = describeTags(tags, {
        category,
        street,
        town: locality.town,
        countryCode,
      });
      return { placeRef, ...description, ...pointOf(spot), bounds };
    };

    for (const category of categoriesOf(tags)) {
      insertAmenity.run([
        lon,
        lat,
        CATEGORIES.indexOf(category),
        JSON.stringify(describe(category)),
      ]);
    }
    const place = describe();
    if (!(tags.name ?? tags['name:en'] ?? tags.brand ?? (place.category && tags.operator))) return;
    // A stop named after its street would list the street twice.
    if (isStop(tags) && streets.hasStreet(place.name)) return;
    const types = [...TYPE_KEYS.map((key) => tags[key]), ...categoriesOf(tags).flatMap(wordsFor)];
    text.add({
      place,
      weight: placeWeight(place.kind, tags),
      spellings: latinSpellings(place.name),
      otherNames: withLatinSpellings(otherNamesIn(tags)),
      context: [
        ...locality.words,
        ...contextWords(place.address, tags['addr:postcode'], ...types),
        ...country,
      ],
    });
  }

  return {
    add(feature) {
      const { tags, geometry } = feature;
      localities.add(feature);

      const houseStreet = tags['addr:street'] ?? tags['addr:place'];
      const houseNumber = tags['addr:housenumber'];
      if (houseStreet && houseNumber) streets.addHouse(feature, houseStreet, houseNumber);

      if (tags.highway && geometry.type !== 'Point' && kindOf(tags) === 'street') {
        const name = tags.name ?? tags.ref;
        if (name && !UNBUILT_ROADS.has(tags.highway)) streets.addWay(feature, name);
        return;
      }
      const isNamed = tags.name ?? tags['name:en'] ?? tags.brand;
      if (categoriesOf(tags).length > 0 || (isNamed && isDestination(feature))) {
        const spot: Spot = { placeRef: refOf(feature), tags, ...footprintOf(geometry) };
        stageSpot.run([JSON.stringify(spot)]);
      }
    },

    finish() {
      const { countryCode } = localities;
      const country = readCountries().get(countryCode ?? '');
      const surroundings = {
        localities,
        countryCode,
        countryWords: country ? countryWords(country) : [],
      };
      streets.finish(surroundings);
      for (const spot of jsonRows<Spot>(db, 'SELECT json FROM scratch.spots'))
        writeSpot(spot, surroundings);
      text.finish();
      output.finish();
    },
  };
}
