/** Valhalla, the embedded routing engine. It is optional: some machines have no build of it. */
import type * as Valhalla from '@valhallajs/valhallajs';
import merge from 'lodash/merge';

// Valhalla's own defaults, cut down to what it insists on, with smaller caches.
import baseConfig from './valhalla.json';

export const ENGINE_PACKAGE = '@valhallajs/valhallajs';

export type Engine = typeof Valhalla;

export const loadEngine = (): Promise<Engine | undefined> =>
  import('@valhallajs/valhallajs').catch(() => undefined);

export const engineConfig = (graphFolder: string, mjolnir: object = {}): object =>
  merge({}, baseConfig, { mjolnir: { tile_dir: graphFolder, ...mjolnir } });
