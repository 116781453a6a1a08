import { useEffect, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { pointOf } from '@/core/geo/point';
import type { Route } from '@/core/model/route';
import { TURN_ZOOM, turnArrow } from '@/core/route/turnArrow';

import { useMapDrawing } from './useMapScene';

/** Flies to a step's turn and draws its arrow. */
export function useStepOnMap(route: Route, stepIndex: number | null): void {
  const { camera } = useServices();
  const arrow = useMemo(() => {
    const shaft = stepIndex === null ? [] : turnArrow(route, stepIndex);
    return shaft.length > 0 ? shaft : null;
  }, [route, stepIndex]);
  useMapDrawing('turnArrow', arrow);

  const step = stepIndex === null ? undefined : route.steps[stepIndex];
  useEffect(() => {
    if (step) camera.show({ ...pointOf(step), zoom: TURN_ZOOM });
  }, [camera, step]);
}
