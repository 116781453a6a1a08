/** Turns Nominatim's `jsonv2` replies into our places and addresses. */
import { z } from 'zod';

import { type Bounds, contains } from '@/core/geo/bounds';
import { distanceM, type LatLon } from '@/core/geo/point';
import type { PlaceKind, PlaceResult } from '@/core/model/place';
import { latSchema, lonSchema } from '@/core/model/point';
import { addressLine, streetLine } from '@/server/places/addressLine';
import { describeTags, kindOf } from '@/server/places/describeTags';

/** Beyond this, the nearest thing that Nominatim knows is not the point's own address. */
const ADDRESS_REACH_M = 100;

const lat = z.string().min(1).transform(Number).pipe(latSchema);
const lon = z.string().min(1).transform(Number).pipe(lonSchema);
const tagsSchema = z.record(z.string(), z.string()).catch({});

const entrySchema = z.object({
  // Postcodes, and countries that it knows only in outline, have no OpenStreetMap object.
  osm_type: z.string().optional(),
  osm_id: z.number().optional(),
  lat,
  lon,
  category: z.string().default('place'),
  type: z.string().default(''),
  place_rank: z.number().default(30),
  addresstype: z.string().default(''),
  name: z.string().catch(''),
  display_name: z.string(),
  address: tagsSchema,
  extratags: tagsSchema,
  boundingbox: z.tuple([lat, lat, lon, lon]).optional().catch(undefined),
});
type Entry = z.infer<typeof entrySchema>;

const reverseSchema = z.union([entrySchema, z.object({ error: z.literal('Unable to geocode') })]);

/** A place across the date line comes with a box round the whole earth, which frames nothing. */
function boundsOfEntry({ boundingbox }: Entry): Bounds | undefined {
  if (!boundingbox) return undefined;
  const [south, north, west, east] = boundingbox;
  return east - west < 180 ? { west, south, east, north } : undefined;
}

/** Borders and postcodes don't say in their tags what they enclose; Nominatim's ranking does. */
function areaKind({ type, addresstype, place_rank: rank }: Entry): PlaceKind | undefined {
  if (type !== 'administrative' && !type.startsWith('post')) return undefined;
  const kind = kindOf({ place: addresstype });
  if (kind !== 'poi') return kind;
  return rank <= 12 ? 'state' : 'district';
}

/** The street, district, town, state and country, as far as they are known. */
function addressParts({ address }: Entry): (string | undefined)[] {
  const road = address.road ?? address.pedestrian ?? address.square ?? address.place;
  return [
    road && streetLine(road, address.house_number, address.country_code),
    address.suburb ?? address.quarter ?? address.neighbourhood ?? address.hamlet,
    address.village ?? address.town ?? address.city ?? address.municipality ?? address.county,
    address.state ?? address.province,
    address.country,
  ];
}

function toPlace(entry: Entry): PlaceResult {
  const { lat, lon, osm_type: osmType, osm_id: osmId } = entry;
  const parts = addressParts(entry);
  const described = describeTags({
    ...entry.extratags,
    [entry.category]: entry.type,
    ...(entry.name && { name: entry.name }),
  });
  const name = described.name || (parts.find(Boolean) ?? entry.display_name);
  const ownPart = parts.indexOf(name);
  const bounds = boundsOfEntry(entry);
  return {
    ...described,
    placeRef: osmType && osmId ? `${osmType}/${osmId}` : `${lat},${lon}`,
    name,
    address: addressLine(...parts.filter((_, index) => index !== ownPart)),
    kind: areaKind(entry) ?? described.kind,
    lat,
    lon,
    ...(bounds && { bounds }),
  };
}

/** Throws on a malformed reply. */
export const placesFromNominatim = (body: unknown): PlaceResult[] =>
  z.array(entrySchema).parse(body).map(toPlace);

/** Null where there is no address, which Nominatim reports as an error. Throws on any other. */
export function addressFromNominatim(body: unknown, point: LatLon): string | null {
  const entry = reverseSchema.parse(body);
  if ('error' in entry) return null;
  const parts = addressParts(entry);
  const line = parts.some(Boolean) ? addressLine(entry.name, ...parts) : entry.display_name;
  const bounds = boundsOfEntry(entry);
  const isThere = !bounds || contains(bounds, point) || distanceM(entry, point) <= ADDRESS_REACH_M;
  return isThere ? line : `Near ${line}`;
}
