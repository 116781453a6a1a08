/** The built-in map's page. */
import 'maplibre-gl/dist/maplibre-gl.css';
import './page.css';

import { GPUInitializationError, prewarm, setWorkerUrl } from 'maplibre-gl';

import type { MapCommand, MapEvent } from '@/core/map/protocol';
import { connectToApp } from '@/pages/bridge/connectToApp';
import { colors } from '@/style/tokens';

import { createMap } from './createMap';
import { embedded } from './embedded';

document.body.style.background = colors.space;

// Once bundled, MapLibre can't find its worker's file. The suffix asks for a classic worker.
const worker = new Blob([embedded.workerSource], { type: 'text/javascript' });
setWorkerUrl(`${URL.createObjectURL(worker)}#.cjs`);
prewarm();

let obey: ((command: MapCommand) => void) | undefined;

const app = connectToApp<MapCommand, MapEvent>((command) => {
  if (obey || command.type !== 'look') return obey?.(command);
  try {
    obey = createMap(command.look, app);
  } catch (error) {
    if (!(error instanceof GPUInitializationError)) throw error;
    app.emit({ type: 'noWebGl' });
  }
});
