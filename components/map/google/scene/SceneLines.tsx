import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { useServices } from '@/contexts/ServicesContext';
import { distanceM, type LatLon } from '@/core/geo/point';
import { decodePolyline } from '@/core/geo/polyline';
import type { RouteLine } from '@/core/map/scene';
import { arrowHead } from '@/core/route/turnArrow';
import { connector } from '@/style/mapScene';

import { ChosenRoute } from './ChosenRoute';
import { OutlinedLine } from './OutlinedLine';
import { toLatLng } from './latLng';
import { LINE_LEVELS } from './stacking';
import { useScenePart } from './useScenePart';

function OtherRoute({ id, polyline }: RouteLine) {
  const { scene } = useServices();
  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  return (
    <OutlinedLine
      points={points}
      look="other"
      onPress={() => scene.reportTap({ type: 'route', id })}
    />
  );
}

export function Routes() {
  return useScenePart('routes').map((route) =>
    // A new line starts with no progress to glide from.
    route.chosen ? (
      <ChosenRoute key={route.polyline} {...route} />
    ) : (
      <OtherRoute key={route.id} {...route} />
    ),
  );
}

/** iOS measures dashes in metres. Android draws dots, with gaps measured in pixels. */
function dashPattern(from: LatLon, to: LatLon): number[] {
  const dashM = Math.max(3, distanceM(from, to) / 25);
  return Platform.OS === 'ios' ? [dashM, dashM] : [1, 14];
}

export function Connectors() {
  return useScenePart('connectors').map((ends, index) => (
    <Polyline
      key={index}
      coordinates={ends.map(toLatLng)}
      strokeColor={connector.color}
      strokeWidth={connector.width}
      lineDashPattern={dashPattern(...ends)}
      zIndex={LINE_LEVELS.connector}
    />
  ));
}

export function TurnArrow() {
  const shaft = useScenePart('turnArrow');
  if (!shaft) return null;
  return (
    <>
      <OutlinedLine points={shaft} look="turnArrow" />
      <OutlinedLine points={arrowHead(shaft)} look="turnArrow" />
    </>
  );
}
