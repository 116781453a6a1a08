import type { LineString, MultiLineString, MultiPolygon, Point, Polygon } from 'geojson';

export type Tags = Readonly<Record<string, string>>;

/** A tagged OpenStreetMap object with its geometry assembled. Each is handed over once. */
export interface OsmFeature {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags: Tags;
  geometry: Point | LineString | MultiLineString | Polygon | MultiPolygon;
}

export const refOf = ({ type, id }: Pick<OsmFeature, 'type' | 'id'>): string => `${type}/${id}`;
