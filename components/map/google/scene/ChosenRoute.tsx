import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { memo, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { decodePolyline } from '@/core/geo/polyline';
import { pieceEndsM } from '@/core/map/routePieces';
import type { RouteLine } from '@/core/map/scene';
import { measureLine, sliceLine, type Line } from '@/core/route/line';

import { OutlinedLine } from './OutlinedLine';
import { useGlide } from './useGlide';
import { useScenePart } from './useScenePart';

/** The traveller's disc covers the ground that it gains in this time. */
const GREYING_INTERVAL_MS = 200;

const advance = (fromM: number, toM: number, share: number) =>
  toM < fromM ? toM : fromM + (toM - fromM) * share;

interface StretchProps {
  id: string;
  line: Line;
  fromM: number;
  toM: number;
  travelled: boolean;
}

const Stretch = memo(function Stretch({ id, line, fromM, toM, travelled }: StretchProps) {
  const { scene } = useServices();
  const points = useMemo(
    () => (toM > fromM ? sliceLine(line, fromM, toM) : []),
    [line, fromM, toM],
  );
  return (
    <OutlinedLine
      points={points}
      look={travelled ? 'travelled' : 'chosen'}
      onPress={() => scene.reportTap({ type: 'route', id })}
    />
  );
});

/** Drawn in pieces, so that progress resends only the piece that the traveller is on. */
export function ChosenRoute({ id, polyline }: RouteLine) {
  const line = useMemo(() => measureLine(decodePolyline(polyline)), [polyline]);
  const endsM = useMemo(() => pieceEndsM(line), [line]);
  const glideMs = useStore(useServices().scene.store, ({ traveller }) => traveller?.glideMs ?? 0);
  const greyM = useGlide(useScenePart('travelledM'), glideMs, advance, GREYING_INTERVAL_MS);

  return range(endsM.length - 1).flatMap((index) => {
    const [fromM = 0, toM = 0] = endsM.subarray(index);
    const cutM = clamp(greyM, fromM, toM);
    return [
      <Stretch key={`behind ${index}`} {...{ id, line, fromM }} toM={cutM} travelled />,
      <Stretch key={`ahead ${index}`} {...{ id, line, toM }} fromM={cutM} travelled={false} />,
    ];
  });
}
