import attempt from 'lodash/attempt';

import type { LatLon } from '@/core/geo/point';

import { readDegrees } from './degrees';
import { readLink } from './links';

export const COORDINATES_ERROR = 'Enter coordinates as lat, lon';

const MAX_LINK_LENGTH = 2000;
const MAX_POINT_LENGTH = 80;
const MAX_LINK_ZOOM = 23;

/** What keyboards, word processors and web pages put in place of the plain characters. */
const plainText = (text: string) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`ʹ]/g, "'")
    .replace(/[″“”ʺ]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

const LABELLED = /^lat(?:itude)? ?[:=]? ?(.+?) ?[,;]? ?(?:longitude|long|lon|lng) ?[:=]? ?(.+)$/;

function readPoint(text: string): LatLon | null {
  if (text.length > MAX_POINT_LENGTH) return null;
  const bare = text
    .trim()
    .replace(/^[(["'] ?(.*?) ?[)\]"']$/, '$1')
    .replace(/[.,;]$/, '')
    .replace(LABELLED, '$1; $2');
  const point = readDegrees(bare);
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}

/** A link writes spaces as plus signs, and its "48,2" is never one number with a decimal comma. */
const linkedText = (place: string) =>
  place.replace(/[+ ]+/g, ' ').replace(/^(-?\d+),(\d+)$/, '$1, $2');

/** The point that typed or pasted text names, with a link's zoom. Null for anything else. */
export function parseCoordinates(text: string): (LatLon & { zoom?: number }) | null {
  if (text.length > MAX_LINK_LENGTH) return null;
  const decoded = attempt(decodeURIComponent, text);
  const plain = plainText(typeof decoded === 'string' ? decoded : text);
  const link = readLink(plain);
  if (!link) return readPoint(plain);

  const point = link.places.map((place) => place && readPoint(linkedText(place))).find(Boolean);
  const zoom = Number(link.zoom);
  if (!point) return null;
  return zoom >= 0 && zoom <= MAX_LINK_ZOOM ? { ...point, zoom } : point;
}
