import { Map as MapLibreMap } from 'maplibre-gl';

import type { MapCommand, MapEvent, MapLook } from '@/core/map/protocol';
import type { App } from '@/pages/bridge/connectToApp';

import { attachCamera } from './camera/attachCamera';
import { createSpaceLayer } from './earth/spaceLayer';
import { supplyTiles } from './earth/tileProtocols';
import { createMarkers } from './scene/markers';
import { createPosition } from './scene/position';
import { createSceneLines, withSceneSources } from './scene/sceneLines';
import { listenForTaps } from './scene/taps';
import { supplyIcons } from './style/icons';
import { mapStyle } from './style/mapStyle';

declare global {
  interface Window {
    /** For browser tests and the console. */
    map?: MapLibreMap;
  }
}

/** A phone takes the context from an app in the background, and would take a new one too. */
function whenVisible(run: () => void): void {
  if (document.hidden) document.addEventListener('visibilitychange', run, { once: true });
  else run();
}

/** Returns the handler of the app's commands. Throws where there is no WebGL. */
export function createMap(look: MapLook, app: App<MapEvent>): (command: MapCommand) => void {
  const map = new MapLibreMap({
    container: document.body,
    style: withSceneSources(undefined, mapStyle(look)),
    attributionControl: false,
    // A test checks the style, so that no start has to.
    validateStyle: false,
    fadeDuration: 150,
    locale: { 'Map.Title': 'Map. Arrow keys pan; plus and minus zoom.' },
  });
  window.map = map;
  supplyTiles(map);
  supplyIcons(map);
  // A lost context may never be given back, so a fresh page replaces MapLibre's own recovery.
  const startAgain = (event: Event) => {
    event.stopPropagation();
    whenVisible(() => app.restart());
  };
  map.getContainer().addEventListener('webglcontextlost', startAgain, { capture: true });

  const obeyCamera = attachCamera(map, (event) => app.emit({ type: 'camera', event }));
  const lines = createSceneLines(map);
  const markers = [createMarkers(map), createPosition(map)];
  const styled = map.once('style.load').then(() => {
    // Over the globe, and under the routes and names.
    map.addLayer(createSpaceLayer(), 'other-routes-outline');
    listenForTaps(map, (tap) => app.emit({ type: 'tap', tap }));
  });

  return (command) => {
    if (command.type === 'camera') return obeyCamera(command.command);
    void styled.then(() => {
      if (command.type === 'scene') {
        for (const draw of [lines.draw, ...markers]) draw(command.parts);
      } else if (command.type === 'look') {
        map.setStyle(withSceneSources(map.getStyle(), mapStyle(command.look)), { validate: false });
        lines.repaint();
      }
    });
  };
}
