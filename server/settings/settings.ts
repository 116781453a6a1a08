/** The backend's settings, checked once at start. docs/deployment.md describes each. */
import path from 'node:path';

import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import {
  addressRange,
  filePath,
  hostName,
  listOf,
  optional,
  webAddress,
  wholeNumber,
} from './values';

export type Environment = Record<string, string | undefined>;

/** Used only when the operator gives OSM_CONTACT. */
const PUBLIC_SERVERS = {
  NOMINATIM_URL: 'https://nominatim.openstreetmap.org',
  OVERPASS_URL: 'https://overpass-api.de/api/interpreter',
  OSRM_CAR_URL: 'https://routing.openstreetmap.de/routed-car',
  OSRM_FOOT_URL: 'https://routing.openstreetmap.de/routed-foot',
  OSRM_BIKE_URL: 'https://routing.openstreetmap.de/routed-bike',
};
/** Their usage policies also hold when the operator types one of these in as a URL. */
const PUBLIC_HOSTS =
  /(^|\.)(openstreetmap\.(org|de)|osm\.org|overpass-api\.de|project-osrm\.org)\.?$/;

/** Typing sends at most 200 suggestions a minute, one per 300 ms pause. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 600;
/** Stays within the 10,000 images a month that Google doesn't bill. */
const DEFAULT_DAILY_IMAGES = 300;

const environmentSchema = z.object({
  PORT: optional(wholeNumber('must be a whole number from 0 to 65535', 65_535)),
  HOST: optional(hostName),
  DATA_DIR: optional(filePath),
  REGION_FILES: optional(listOf(filePath)),
  OSM_CONTACT: optional(z.email('must be an e-mail address')),
  ...mapValues(PUBLIC_SERVERS, () => optional(webAddress)),
  STREET_VIEW_KEY: optional(
    z.string().regex(/^[!-~]+$/, 'must be a key in plain ASCII, with no spaces'),
  ),
  STREET_VIEW_SECRET: optional(
    z.string().regex(/^[\w+/-]+={0,2}$/, "must be Google's URL signing secret, in base64"),
  ),
  STREET_VIEW_DAILY_IMAGES: optional(
    z.union(
      [
        z
          .string()
          .regex(/^off$/i)
          .transform(() => Infinity),
        wholeNumber(''),
      ],
      {
        error: 'must be a whole number, or "off" for no cap',
      },
    ),
  ),
  STREET_VIEW_URL: optional(webAddress),
  RATE_LIMIT_PER_MINUTE: optional(wholeNumber('must be a whole number, or 0 for no limit')),
  TRUST_PROXY: optional(listOf(addressRange)),
});

export const SETTING_NAMES = Object.keys(environmentSchema.shape);

export interface ServerAddress {
  url: string;
  /** Run by volunteers for everyone, so requests to it are paced. */
  isPublic: boolean;
}

export interface StreetViewSettings {
  url: string;
  key: string;
  secret?: string;
  dailyImages: number;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  regionFiles: string[];
  /** 0 for no limit. */
  rateLimitPerMinute: number;
  /** Reverse proxies whose `X-Forwarded-For` names the real client. */
  trustedProxies: string[];
  contact?: string;
  servers: Partial<Record<'nominatim' | 'overpass' | 'drive' | 'walk' | 'bicycle', ServerAddress>>;
  streetView?: StreetViewSettings;
}

/** Throws an error that names each wrong setting. It never repeats a value, which may be secret. */
export function parseSettings(environment: Environment): Settings {
  const { data: values, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new Error([...new Set(problems)].join('\n'));
  }

  const server = (name: keyof typeof PUBLIC_SERVERS): ServerAddress | undefined => {
    const url = values[name] ?? (values.OSM_CONTACT && PUBLIC_SERVERS[name]);
    if (!url) return undefined;
    const isPublic = PUBLIC_HOSTS.test(new URL(url).hostname);
    if (isPublic && !values.OSM_CONTACT) {
      throw new Error(`${name} is a public server, which needs your e-mail in OSM_CONTACT.`);
    }
    return { url, isPublic };
  };

  return {
    port: values.PORT ?? 8080,
    host: values.HOST ?? '127.0.0.1',
    dataDir: values.DATA_DIR ?? path.resolve('.data'),
    regionFiles: values.REGION_FILES ?? [],
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE ?? DEFAULT_RATE_LIMIT_PER_MINUTE,
    trustedProxies: values.TRUST_PROXY ?? [],
    contact: values.OSM_CONTACT,
    servers: {
      nominatim: server('NOMINATIM_URL'),
      overpass: server('OVERPASS_URL'),
      drive: server('OSRM_CAR_URL'),
      walk: server('OSRM_FOOT_URL'),
      bicycle: server('OSRM_BIKE_URL'),
    },
    streetView: values.STREET_VIEW_KEY
      ? {
          url: values.STREET_VIEW_URL ?? 'https://maps.googleapis.com',
          key: values.STREET_VIEW_KEY,
          secret: values.STREET_VIEW_SECRET,
          dailyImages: values.STREET_VIEW_DAILY_IMAGES ?? DEFAULT_DAILY_IMAGES,
        }
      : undefined,
  };
}
