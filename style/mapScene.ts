/** How routes and markers look, on both map engines. Sizes are in points. */
import { colors } from './tokens';

export interface OutlinedLine {
  fill: string;
  outline: string;
  width: number;
}

export const OUTLINE_WIDTH = 1.25;

export const lines = {
  chosen: { fill: colors.mapAccent, outline: '#0052B4', width: 6.5 },
  travelled: { fill: '#B4BAC3', outline: '#868D98', width: 6.5 },
  other: { fill: '#B4BAC3', outline: '#7B828D', width: 4.5 },
  turnArrow: { fill: colors.card, outline: '#17263C', width: 6 },
} satisfies Record<string, OutlinedLine>;

export const connector = { color: '#FF6B35', width: 3.5 } as const;

export const halo = { fill: 'rgba(0, 122, 255, 0.12)', edge: 'rgba(0, 122, 255, 0.35)' } as const;

/** The traveller's disc turns grey while its position is an estimate. */
export const travellerColor = (estimated: boolean): string =>
  estimated ? '#6B7280' : colors.accent;

/** SVG paths in a square 72 wide, pointing north from its middle. */
export const ARROW_PATH = 'M36 24.5 45 45.5 36 41 27 45.5Z';
export const CONE_PATH = 'M36 36 17 5A36.4 36.4 0 0 1 55 5Z';
