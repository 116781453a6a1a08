/** Planning, laid over the map: the two ends, the choices between them, and their steps. */
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { CornerZoom } from '@/components/map/CornerZoom';
import { EndPicker } from '@/components/route/EndPicker';
import { EndSearch } from '@/components/route/EndSearch';
import { PlanOnMap } from '@/components/route/PlanOnMap';
import { PlanStatus } from '@/components/route/PlanStatus';
import { RouteCaveats } from '@/components/route/RouteCaveats';
import { RouteChoices } from '@/components/route/RouteChoices';
import { RouteHeader } from '@/components/route/RouteHeader';
import { StepsDrawer } from '@/components/route/StepsDrawer';
import { TripActions } from '@/components/route/TripActions';
import { Drawer } from '@/components/ui/Drawer';
import { useServices } from '@/contexts/ServicesContext';
import { addWorldOffset, worldSizePx } from '@/core/camera/projection';
import { distanceM, type LatLon } from '@/core/geo/point';
import { useMapTap } from '@/hooks/useMapScene';
import { useNamedPlan } from '@/hooks/useNamedPlan';
import { usePlannedRoutes } from '@/hooks/usePlannedRoutes';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { type EndName, isComplete, type RouteEnd } from '@/services/planner/plan';
import { layout } from '@/style/theme';

const DRAWER_SHARE = 0.55;
const BESIDE_PX = 64;

type Panel =
  | { type: 'choices' | 'steps' }
  | { type: 'search'; name: EndName }
  | { type: 'map'; name: EndName; point: LatLon };

export function RouteScreen() {
  const { planner, camera } = useServices();
  const plan = useNamedPlan();
  const planned = usePlannedRoutes(plan);
  const { wide } = useScreenRoom();
  const [panel, setPanel] = useState<Panel>({ type: 'choices' });
  useEffect(() => planner.refresh(), [planner]);

  const back = () => setPanel({ type: 'choices' });
  const search = (name: EndName) => setPanel({ type: 'search', name });
  /** The map's centre, or beside it when the other end's pin stands there. */
  function freeSpot(): LatLon {
    const { center, zoom } = camera.view.getState();
    const taken = [plan.origin, plan.destination].some(
      (end) => end?.point && distanceM(end.point, center) < 1,
    );
    return taken ? addWorldOffset(center, { x: -BESIDE_PX / worldSizePx(zoom), y: 0 }) : center;
  }
  const pickOnMap = (name: EndName, point = plan[name]?.point ?? freeSpot()) =>
    setPanel({ type: 'map', name, point });
  const choose = (name: EndName) => (end: RouteEnd) => {
    planner.setEnd(name, end);
    back();
  };
  useMapTap((tap) => {
    if (tap.type !== 'longPress' || panel.type !== 'choices') return;
    pickOnMap(plan.destination && !plan.origin ? 'origin' : 'destination', tap.point);
  });

  if (panel.type === 'search') {
    const { name } = panel;
    return (
      <EndSearch
        name={name}
        onChoose={choose(name)}
        onUseMap={() => pickOnMap(name)}
        onCancel={back}
      />
    );
  }
  if (panel.type === 'map') {
    const { name, point } = panel;
    return (
      <>
        {wide && <CornerZoom />}
        <EndPicker
          plan={plan}
          name={name}
          firstPoint={point}
          onChoose={choose(name)}
          onCancel={back}
        />
      </>
    );
  }

  const ready = planned.status === 'found' && isComplete(plan) && { plan, route: planned.chosen };
  const showingSteps = panel.type === 'steps' && ready;
  return (
    <View style={layout.overlay}>
      {wide && <CornerZoom />}
      <PlanOnMap plan={plan} planned={planned} showingSteps={!!showingSteps} />
      {showingSteps ? (
        <StepsDrawer {...showingSteps} onClose={back} />
      ) : (
        <>
          <RouteHeader plan={plan} onEdit={search} />
          <Drawer label="Route" maxShare={DRAWER_SHARE}>
            {planned.status === 'found' ? (
              <RouteChoices
                routes={planned.routes}
                chosen={planned.chosen}
                onChoose={(route) => planner.choose(route)}
                onSteps={() => setPanel({ type: 'steps' })}
              />
            ) : (
              <PlanStatus plan={plan} planned={planned} onSearch={search} onUseMap={pickOnMap} />
            )}
            {ready && <RouteCaveats origin={ready.plan.origin} route={ready.route} />}
            {ready && <TripActions {...ready} />}
          </Drawer>
        </>
      )}
    </View>
  );
}
