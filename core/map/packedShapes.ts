/** The world's shapes as short strings, to about a kilometre, for the map page to carry. */
import { decode, encode } from '@googlemaps/polyline-codec';

import type { WorldShapes } from './worldTiles';

const DECIMALS = 2;

export interface PackedShapes {
  water: string[][];
  borders: string[];
}

export const packShapes = ({ water, borders }: WorldShapes): PackedShapes => ({
  water: water.map((rings) => rings.map((ring) => encode(ring, DECIMALS))),
  borders: borders.map((line) => encode(line, DECIMALS)),
});

export const unpackShapes = ({ water, borders }: PackedShapes): WorldShapes => ({
  water: water.map((rings) => rings.map((ring) => decode(ring, DECIMALS))),
  borders: borders.map((line) => decode(line, DECIMALS)),
});
