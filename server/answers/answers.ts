/**
 * Decides who answers. The user's own regions answer inside their bounds, online services
 * elsewhere, and the sample cities only where no online service is set, or when it fails.
 */
import type { Health } from '@/core/api/replies';
import type { NearbyRequest, RouteRequest, SearchRequest } from '@/core/api/requests';
import { contains } from '@/core/geo/bounds';
import { type LatLon, movePoint } from '@/core/geo/point';
import { MAX_NEARBY_RESULTS, type PlaceResult } from '@/core/model/place';
import type { Route } from '@/core/model/route';
import { Failure } from '@/server/failure';
import { nearestPlaces } from '@/server/places/nearestPlaces';
import type { Caller, LocalData, OnlineServices, Region, StreetView, Warn } from '@/server/sources';

import { mergePlaces } from './mergePlaces';

export interface Answer<Value> {
  value: Value;
  /** An online service failed, and this is what local data has. */
  partial?: true;
}

/** Nominatim can match nothing else, and a public server's turns are scarce. */
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const covers = ({ info }: Region, points: LatLon[]) =>
  points.every((point) => contains(info.bounds, point));

export class Answers {
  readonly health: Health;
  readonly #local: LocalData;
  readonly #online: OnlineServices;
  readonly #ownRegions: Region[];
  readonly #warn: Warn;

  constructor(local: LocalData, online: OnlineServices, warn: Warn) {
    this.#local = local;
    this.#online = online;
    this.#ownRegions = local.regions.filter(({ info }) => !info.sample);
    this.#warn = warn;
    this.health = {
      ready: true,
      regions: local.regions.map(({ info }) => info),
      online: {
        search: !!online.geocoder,
        nearby: !!online.nearbyFinder,
        drive: !!online.routers.drive,
        walk: !!online.routers.walk,
        bicycle: !!online.routers.bicycle,
      },
      streetView: !!online.streetView,
    };
  }

  /** Always local: Nominatim can't match half a word, and its public server forbids trying. */
  suggest({ text, near }: SearchRequest): PlaceResult[] {
    return this.#local.places.search({ text, near, typing: true });
  }

  async search(request: SearchRequest, caller: Caller): Promise<Answer<PlaceResult[]>> {
    const { places } = this.#local;
    const { geocoder } = this.#online;
    if (!geocoder || !LETTER_OR_DIGIT.test(request.text)) return { value: places.search(request) };

    const isOwn = (id: string) => this.#ownRegions.some(({ info }) => info.id === id);
    const merged = geocoder
      .search(request, caller)
      .then((online) => mergePlaces(request.text, places.search(request, isOwn), online));
    return this.#orLocal(merged, () => places.search(request));
  }

  async nearby(request: NearbyRequest, caller: Caller): Promise<Answer<PlaceResult[]>> {
    const found = this.#local.places.nearby(request);
    const { nearbyFinder } = this.#online;
    if (!nearbyFinder || this.#ownRegionHasNearest(request, found)) return { value: found };

    const own = found.filter((place) => this.#inOwnRegion([place]));
    const merged = nearbyFinder
      .nearby(request, caller)
      .then((online) => nearestPlaces([...own, ...online], request));
    return this.#orLocal(merged, () => found);
  }

  async address(point: LatLon, caller: Caller): Promise<Answer<string | null>> {
    const { places } = this.#local;
    const { geocoder } = this.#online;
    const found = places.addressAt(point);
    const bestLocal = () => found ?? places.townNear(point);
    if (!geocoder || (found && this.#inOwnRegion([point]))) return { value: bestLocal() };

    const online = geocoder.addressAt(point, caller).then((line) => line ?? places.townNear(point));
    return this.#orLocal(online, bestLocal);
  }

  /** A sample city never stands in for a failed server: its old roads must not guide a real car. */
  async routes({ mode, ...trip }: RouteRequest, caller: Caller): Promise<Route[]> {
    if (mode === 'transit') return [];
    const request = { ...trip, mode };
    const router = this.#online.routers[mode];
    for (const region of router ? this.#ownRegions : this.#local.regions) {
      if (!covers(region, [trip.from, trip.to])) continue;
      const routes = await region.routes(request, caller.signal);
      if (routes.length > 0) return routes;
    }
    // Also reached when both ends are in a region, but the only way between them leaves it.
    return router?.routes(request, caller) ?? [];
  }

  streetView(): StreetView {
    if (this.#online.streetView) return this.#online.streetView;
    throw new Failure('not_configured', 'Street view needs a Google key in STREET_VIEW_KEY.');
  }

  #inOwnRegion(points: LatLon[]): boolean {
    return this.#ownRegions.some((region) => covers(region, points));
  }

  /** Finding nothing proves little, since an extract seldom fills the corners of its bounds. */
  #ownRegionHasNearest({ center, radiusM }: NearbyRequest, found: PlaceResult[]): boolean {
    const reachM = found[MAX_NEARBY_RESULTS - 1]?.distanceM ?? radiusM;
    const edges = [0, 90, 180, 270].map((direction) => movePoint(center, direction, reachM));
    return found.length > 0 && this.#inOwnRegion(edges);
  }

  /** With nothing local to show, a provider's failure stays a failure and is not an empty answer. */
  async #orLocal<Value extends PlaceResult[] | string | null>(
    online: Promise<Value>,
    local: () => Value,
  ): Promise<Answer<Value>> {
    try {
      return { value: await online };
    } catch (error) {
      if (!(error instanceof Failure) || !error.fromProvider) throw error;
      const value = local();
      if (!value?.length) throw error;
      this.#warn(error.message);
      return { value, partial: true };
    }
  }
}
