/**
 * Panoramas from Google's Street View Metadata and Static APIs. Google's terms forbid keeping what
 * they return, so nothing is cached. Its addresses hold the key, so none is ever logged or shown.
 */
import { z } from 'zod';

import type { PanoFace, PanoReply } from '@/core/api/replies';
import type { PanoRequest } from '@/core/api/requests';
import { wrap360 } from '@/core/geo/angles';
import { distanceM } from '@/core/geo/point';
import { latSchema, lonSchema } from '@/core/model/point';
import { Failure } from '@/server/failure';
import { Lookups } from '@/server/providers/lookups';
import { Upstream, type UpstreamReply } from '@/server/providers/upstream';
import type { StreetViewSettings } from '@/server/settings/settings';
import type { StreetView } from '@/server/sources';

import { openDailyCap } from './dailyCap';
import { findLinks, type FindShot, headingTo, type Shot } from './links';
import { signatureOf } from './signature';

const SEARCH_RADIUS_M = 50;
/** A pin this close to the camera gives no direction to look in. */
const SAME_SPOT_M = 2;

const FACE_VIEWS: Record<PanoFace, { heading: string; pitch: string }> = {
  north: { heading: '0', pitch: '0' },
  east: { heading: '90', pitch: '0' },
  south: { heading: '180', pitch: '0' },
  west: { heading: '270', pitch: '0' },
  up: { heading: '0', pitch: '90' },
  down: { heading: '0', pitch: '-90' },
};

const metadataSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('OK'),
    pano_id: z.string(),
    location: z.object({ lat: latSchema, lng: lonSchema }),
    copyright: z.string().default('© Google'),
  }),
  z.object({ status: z.enum(['ZERO_RESULTS', 'NOT_FOUND']) }),
  z.object({
    status: z.enum(['INVALID_REQUEST', 'REQUEST_DENIED', 'OVER_QUERY_LIMIT', 'UNKNOWN_ERROR']),
  }),
]);

export function createStreetView(
  { url, key, secret, dailyImages }: StreetViewSettings,
  { dataDir, deadlineMs }: { dataDir: string; deadlineMs: number },
): StreetView {
  const upstream = new Upstream('Street View', {});
  const panos = new Lookups<PanoReply>(upstream.name, { deadlineMs });
  const images = new Lookups<UpstreamReply>(upstream.name, { deadlineMs });
  const cap = openDailyCap(dataDir, dailyImages);

  function ask(api: '' | '/metadata', params: Record<string, string>, signal: AbortSignal) {
    const path = `/maps/api/streetview${api}?${new URLSearchParams({ ...params, key })}`;
    const signature = secret ? `&signature=${signatureOf(path, secret)}` : '';
    return upstream.send({ url: url + path + signature, signal });
  }

  async function askMetadata(
    params: Record<string, string>,
    signal: AbortSignal,
  ): Promise<Shot | undefined> {
    const reply = await ask('/metadata', params, signal);
    const metadata = upstream.readJson(reply, (body) => metadataSchema.parse(body));
    if (metadata.status === 'ZERO_RESULTS' || metadata.status === 'NOT_FOUND') return undefined;
    if (metadata.status !== 'OK') throw upstream.failure(`answered ${metadata.status}`);
    const { pano_id: panoId, location, copyright } = metadata;
    return { panoId, lat: location.lat, lon: location.lng, copyright };
  }

  async function loadPano(request: PanoRequest, signal: AbortSignal): Promise<PanoReply> {
    const findShot: FindShot = ({ lat, lon }, radiusM) => {
      const location = `${lat.toFixed(7)},${lon.toFixed(7)}`;
      return askMetadata({ location, radius: String(radiusM), source: 'outdoor' }, signal);
    };
    const shotWithId = async (pano?: string) => (pano ? askMetadata({ pano }, signal) : undefined);

    const [shot, cameFrom] = await Promise.all(
      'id' in request
        ? [shotWithId(request.id), shotWithId(request.from)]
        : [findShot(request, SEARCH_RADIUS_M)],
    );
    if (!shot) return { none: true };

    const links = await findLinks(shot, findShot, cameFrom);
    // Look at the pin, or on in the direction of the last step, or else along the street.
    let heading = links[0]?.heading ?? 0;
    if (cameFrom) heading = wrap360(headingTo(shot, cameFrom) + 180);
    if ('lat' in request && distanceM(shot, request) > SAME_SPOT_M)
      heading = headingTo(shot, request);
    return { ...shot, heading, links };
  }

  async function loadImage(
    pano: string,
    face: PanoFace,
    signal: AbortSignal,
  ): Promise<UpstreamReply> {
    const refund = cap.spend();
    // Without return_error_code, a missing panorama is a grey picture with HTTP 200.
    const params = {
      pano,
      size: '640x640',
      fov: '90',
      ...FACE_VIEWS[face],
      return_error_code: 'true',
    };
    const reply = await ask('', params, signal).catch((error: unknown) => {
      if (error instanceof Failure && error.code === 'provider_busy') refund();
      throw error;
    });
    if (reply.status === 200) {
      if (/^image\/(jpeg|png)\b/.test(reply.contentType)) return reply;
      throw upstream.failure('sent something that is not a picture');
    }
    refund();
    throw reply.status === 404
      ? new Failure('not_found', 'There is no panorama with this id.')
      : upstream.failure(`answered HTTP ${reply.status}`);
  }

  return {
    async pano(request, caller) {
      // Better said now than after opening a panorama whose faces can't be fetched.
      cap.failIfSpent();
      return panos.get(JSON.stringify(request), caller, (signal) => loadPano(request, signal));
    },
    image: (panoId, face, caller) =>
      images.get(`${panoId} ${face}`, caller, (signal) => loadImage(panoId, face, signal)),
  };
}
