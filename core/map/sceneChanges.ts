import pickBy from 'lodash/pickBy';

import type { MapScene } from './scene';

/** The parts that an engine must redraw, so that a fix never resends the route line. */
export const sceneChanges = (scene: MapScene, before: MapScene): Partial<MapScene> =>
  pickBy(scene, (value, part) => value !== before[part as keyof MapScene]);
