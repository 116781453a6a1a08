/** The world's shapes as short strings, to about a kilometre, for the map page to carry. */
import { decode, encode } from '@googlemaps/polyline-codec';
import type { Position } from 'geojson';

import type { WorldShapes } from './worldTiles';

const DECIMALS = 2;

export interface PackedShapes {
  land: string[][];
  lakes: string[][];
  borders: string[];
}

const pack = (lines: Position[][]) => lines.map((line) => encode(line, DECIMALS));
const unpack = (lines: string[]) => lines.map((line) => decode(line, DECIMALS));

export const packShapes = ({ land, lakes, borders }: WorldShapes): PackedShapes => ({
  land: land.map(pack),
  lakes: lakes.map(pack),
  borders: pack(borders),
});

export const unpackShapes = ({ land, lakes, borders }: PackedShapes): WorldShapes => ({
  land: land.map(unpack),
  lakes: lakes.map(unpack),
  borders: unpack(borders),
});
