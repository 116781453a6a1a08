/** The seams between the HTTP layer and what answers behind it: local data and online services. */
import type { PanoFace, PanoReply, RegionInfo } from '@/core/api/replies';
import type { NearbyRequest, PanoRequest, RouteRequest, SearchRequest } from '@/core/api/requests';
import type { LatLon } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import type { Route, RoutedMode } from '@/core/model/route';

/** A gzipped Mapbox vector tile, or nothing where the tile is empty. */
export type TileReader = (z: number, x: number, y: number) => Uint8Array | undefined;

/** The world index and every region's index, searched as one. */
export interface PlaceIndex {
  /** Best first. Only places in the world index and in regions whose id passes `inRegion`. */
  search(request: SearchRequest, inRegion?: (id: string) => boolean): PlaceResult[];
  /** The nearest places in any region, nearest first. */
  nearby(request: NearbyRequest): PlaceResult[];
  /** The street address at a point in a region. */
  addressAt(point: LatLon): string | null;
  /** "Near Paris, France": the last resort for an address; null far from any town. */
  townNear(point: LatLon): string | null;
  close(): void;
}

export interface Region {
  info: RegionInfo;
  /**
   * Empty when no road joins the ends, and wherever `info.routing` is false. A route that is still
   * waiting its turn when `signal` aborts is dropped.
   */
  routes: (request: RouteRequest<RoutedMode>, signal?: AbortSignal) => Promise<Route[]>;
}

/** Everything that the backend answers from its data folder. */
export interface LocalData {
  places: PlaceIndex;
  regions: Region[];
  streetTile: TileReader;
  worldTile: TileReader;
  close(): void;
}

export interface DataOptions {
  dataDir: string;
  /** Empty for the sample cities. */
  regionFiles: string[];
  onProgress: (message: string) => void;
}

/** Writes a line for the operator. */
export type Warn = (message: string) => void;

/** Who an online service is being asked for. */
export interface Caller {
  /** Language tags, best first. */
  languages: string[];
  /** Aborts when the client goes away. */
  signal: AbortSignal;
  /** By `performance.now()`. Deadlines count from here, as the client's own does. */
  arrivedAtMs: number;
}

export interface Geocoder {
  search(request: SearchRequest, caller: Caller): Promise<PlaceResult[]>;
  addressAt(point: LatLon, caller: Caller): Promise<string | null>;
}

export interface NearbyFinder {
  /** The nearest places, nearest first. */
  nearby(request: NearbyRequest, caller: Caller): Promise<PlaceResult[]>;
}

export interface Router {
  routes(request: RouteRequest<RoutedMode>, caller: Caller): Promise<Route[]>;
}

export interface StreetView {
  pano(request: PanoRequest, caller: Caller): Promise<PanoReply>;
  image(
    panoId: string,
    face: PanoFace,
    caller: Caller,
  ): Promise<{ contentType: string; body: Buffer }>;
}

/** The services that the settings turn on. Each rejects with a `Failure` when it can't answer. */
export interface OnlineServices {
  geocoder?: Geocoder;
  nearbyFinder?: NearbyFinder;
  routers: Partial<Record<RoutedMode, Router>>;
  streetView?: StreetView;
}
