/** OpenStreetMap's objects, as an extract holds them: nodes, then ways, then relations, each by id. */
import type { Tags } from '@/server/places/osmFeature';

export const OBJECT_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: (typeof OBJECT_TYPES)[number]; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmObject = OsmNode | OsmWay | OsmRelation;

/** OpenStreetMap keeps coordinates as whole numbers of these. */
export const UNITS_PER_DEGREE = 1e7;
/** The box in a file's header is finer. */
export const HEADER_UNITS_PER_DEGREE = 1e9;
