/**
 * Plays Google's Street View Metadata and Static APIs as documented, with one straight street of
 * panoramas. It is our reading of that documentation, not a recording of the real service.
 */
import { createHmac } from 'node:crypto';

import sharp from 'sharp';

import { distanceM, movePoint, type LatLon } from '@/core/geo/point';

import { type Asked, type Reply, startStandIn } from './standIn';

const KEY = 'stand-in-street-view-key';
const SECRET = 'c3RhbmQtaW4tc2lnbmluZy1zZWNyZXQ_';

/** The street runs east and west through this point, which is panorama `street-30`. */
export const STREET_MIDDLE = { lat: -34.9065, lon: -56.1998 };

const PANORAMAS = Array.from({ length: 61 }, (_, index) => ({
  id: `street-${index}`,
  ...movePoint(STREET_MIDDLE, 90, (index - 30) * 10),
}));

function isAuthorised({ url, target }: Asked) {
  const [signed, signature] = target.split('&signature=');
  const expected = createHmac('sha1', Buffer.from(SECRET, 'base64'))
    .update(signed!)
    .digest('base64')
    .replaceAll('+', '-')
    .replaceAll('/', '_');
  // Google accepts unsigned requests, up to a quota, but never a wrong signature.
  return url.searchParams.get('key') === KEY && (signature ?? expected) === expected;
}

function findPanorama(params: URLSearchParams) {
  if (params.has('pano')) return PANORAMAS.find(({ id }) => id === params.get('pano'));
  const [lat, lon] = params.get('location')!.split(',').map(Number);
  const awayM = (panorama: LatLon) => distanceM(panorama, { lat: lat!, lon: lon! });
  const nearest = PANORAMAS.reduce((a, b) => (awayM(a) <= awayM(b) ? a : b));
  return awayM(nearest) <= Number(params.get('radius') ?? 50) ? nearest : undefined;
}

function metadata(asked: Asked) {
  const params = asked.url.searchParams;
  if (!isAuthorised(asked)) {
    return { status: 'REQUEST_DENIED', error_message: `The key ${params.get('key')} is invalid.` };
  }
  if (!params.has('pano') && !params.has('location')) return { status: 'INVALID_REQUEST' };
  const panorama = findPanorama(params);
  if (!panorama) return { status: params.has('pano') ? 'NOT_FOUND' : 'ZERO_RESULTS' };
  const { id, lat, lon } = panorama;
  return {
    status: 'OK',
    pano_id: id,
    location: { lat, lng: lon },
    date: '2024-05',
    copyright: '© Google',
  };
}

/** Each face's label and colour, by heading and pitch. */
const FACES: Record<string, [string, string]> = {
  '0 0': ['NORTH', '#c62828'],
  '90 0': ['EAST', '#2e7d32'],
  '180 0': ['SOUTH', '#1565c0'],
  '270 0': ['WEST', '#ef6c00'],
  '0 90': ['UP', '#4fa3d9'],
  '0 -90': ['DOWN', '#555555'],
};

async function picture(label: string, caption: string, colour: string): Promise<Reply> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="640">
    <rect width="640" height="640" fill="${colour}" stroke="white" stroke-width="6"/>
    <g fill="white" font-family="sans-serif" text-anchor="middle">
      <text x="320" y="300" font-size="80">${label}</text>
      <text x="320" y="370" font-size="44">${caption}</text>
    </g></svg>`;
  const body = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { headers: { 'content-type': 'image/jpeg' }, body };
}

function image(asked: Asked): Reply | Promise<Reply> {
  const params = asked.url.searchParams;
  if (!isAuthorised(asked)) return { status: 403, body: `Rejected: ${asked.target}` };
  if (!params.has('size') || !params.has('pano')) return { status: 400, body: 'Invalid request.' };
  const panorama = findPanorama(params);
  if (!panorama) {
    const withCode = params.get('return_error_code') === 'true';
    return withCode ? { status: 404, body: '' } : picture('', 'No imagery', '#e4e3df');
  }
  const [label, colour] = FACES[`${params.get('heading')} ${params.get('pitch')}`] ?? [
    '?',
    'black',
  ];
  return picture(label, panorama.id, colour);
}

/** `env` holds the settings that point a backend at it. */
export async function startStreetViewStandIn(port = 0) {
  const standIn = await startStandIn((asked) => {
    if (asked.url.pathname === '/maps/api/streetview/metadata') return { body: metadata(asked) };
    if (asked.url.pathname === '/maps/api/streetview') return image(asked);
    return { status: 404, body: 'Not found' };
  }, port);
  const env = { STREET_VIEW_URL: standIn.url, STREET_VIEW_KEY: KEY, STREET_VIEW_SECRET: SECRET };
  return { ...standIn, env };
}
