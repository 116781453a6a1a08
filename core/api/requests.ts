/** What the app may ask the backend, and what each of the backend's sources is asked in turn. */
import type { LatLon } from '@/core/geo/point';
import type { Category } from '@/core/model/place';
import type { TravelMode } from '@/core/model/route';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export interface SearchRequest {
  text: string;
  /** Favours nearby matches and gives each result a distance. */
  near?: LatLon;
  /** The text may be unfinished, so a famous completion can outrank an obscure exact name. */
  typing?: boolean;
}

export interface NearbyRequest {
  category: Category;
  center: LatLon;
  radiusM: number;
}

export interface RouteRequest<Mode extends TravelMode = TravelMode> {
  from: LatLon;
  to: LatLon;
  mode: Mode;
  /** The way the traveller is moving, so that a reroute starts in that direction. */
  headingDeg?: number;
}

/** `from` names the panorama just left, which then always gets a link back. */
export type PanoRequest = LatLon | { id: string; from?: string };
