import type { Health, PanoReply } from '@/core/api/replies';
import type { NearbyRequest, PanoRequest, RouteRequest, SearchRequest } from '@/core/api/requests';
import type { LatLon } from '@/core/geo/point';
import type { PlaceResult } from '@/core/model/place';
import type { Route } from '@/core/model/route';

export interface SearchAnswer {
  places: PlaceResult[];
  /** An online service failed, so these are the backend's own matches alone. */
  partial: boolean;
}

/** The app's only way to the backend. A call rejects on a refusal, a bad reply or a timeout. */
export interface PlacesApi {
  autocomplete(request: SearchRequest, signal?: AbortSignal): Promise<PlaceResult[]>;
  search(request: SearchRequest, signal?: AbortSignal): Promise<SearchAnswer>;
  nearby(request: NearbyRequest, signal?: AbortSignal): Promise<PlaceResult[]>;
  reverse(point: LatLon, signal?: AbortSignal): Promise<string | null>;
  routes(request: RouteRequest, signal?: AbortSignal): Promise<Route[]>;
  pano(request: PanoRequest, signal?: AbortSignal): Promise<PanoReply>;
  health(signal?: AbortSignal): Promise<Health>;
}
