import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Edge } from '@/core/camera/camera';

/** Returns a setter for how much of the map a panel hides along an edge while it is mounted. */
export function useMapCover(edge: Edge): (sizePx: number) => void {
  const { camera } = useServices();
  const [sizePx, setSizePx] = useState(0);
  useEffect(() => (sizePx > 0 ? camera.cover(edge, sizePx) : undefined), [camera, edge, sizePx]);
  return setSizePx;
}
