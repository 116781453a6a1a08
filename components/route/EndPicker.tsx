import { useEffect, useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerHeader } from '@/components/ui/DrawerHeader';
import { useServices } from '@/contexts/ServicesContext';
import type { LatLon } from '@/core/geo/point';
import { useMapDrawing, useMapTap } from '@/hooks/useMapScene';
import { usePlaceName } from '@/hooks/usePlaceName';
import { type EndName, placeEnd, type Plan, type RouteEnd } from '@/services/planner/plan';
import { endPins } from '@/services/planner/planScene';

import { END_LOOKS } from './endLooks';

interface Props {
  plan: Plan;
  name: EndName;
  firstPoint: LatLon;
  onChoose: (end: RouteEnd) => void;
  onCancel: () => void;
}

/** Lets one end of the trip be put anywhere on the map. */
export function EndPicker({ plan, name, firstPoint, onChoose, onCancel }: Props) {
  const { camera } = useServices();
  const [point, setPoint] = useState(firstPoint);
  const { label } = usePlaceName(point);
  const end = useMemo(() => placeEnd({ label, ...point }), [label, point]);
  const pins = useMemo(
    () => (name === 'origin' ? endPins(end, plan.destination) : endPins(plan.origin, end)),
    [plan, name, end],
  );

  useMapDrawing('pins', pins);
  useMapTap((tap) => 'point' in tap && setPoint(tap.point));
  useEffect(() => camera.reveal(point), [camera, point]);

  return (
    <Drawer label="Choose on map" onClose={onCancel}>
      <DrawerHeader title={label} subtitle="Tap the map to move the pin" onClose={onCancel} />
      <Button label={END_LOOKS[name].confirm} onPress={() => onChoose(end)} />
    </Drawer>
  );
}
