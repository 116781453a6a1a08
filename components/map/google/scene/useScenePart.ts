import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { MapScene } from '@/core/map/scene';

/** Re-renders only when this part of the scene changes. */
export const useScenePart = <Part extends keyof MapScene>(part: Part): MapScene[Part] =>
  useStore(useServices().scene.store, (scene) => scene[part]);
