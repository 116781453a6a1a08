import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { MapScene, MapTap } from '@/core/map/scene';

/** Draws one part of the scene while mounted. Memoise `value`: a new identity redraws it. */
export function useMapDrawing<Part extends keyof MapScene>(
  part: Part,
  value: MapScene[Part],
): void {
  const { scene } = useServices();
  useEffect(() => {
    scene.draw({ [part]: value });
    return () => scene.erase({ [part]: value });
  }, [scene, part, value]);
}

export function useMapTap(listener: (tap: MapTap) => void): void {
  const { scene } = useServices();
  const onTap = useEffectEvent(listener);
  useEffect(() => scene.onTap((tap) => onTap(tap)), [scene]);
}
