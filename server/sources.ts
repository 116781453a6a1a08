/** The seams between the HTTP layer and the local data behind it. */
import type { RegionInfo } from '@/core/api/replies';
import type { NearbyRequest, RouteRequest, SearchRequest } from '@/core/api/requests';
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
  /** Empty when no road joins the ends, and wherever `info.routing` is false. */
  routes(request: RouteRequest<RoutedMode>): Promise<Route[]>;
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
