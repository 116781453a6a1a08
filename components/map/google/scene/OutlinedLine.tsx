import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import type { LatLon } from '@/core/geo/point';
import { lines, OUTLINE_WIDTH } from '@/style/mapScene';

import { toLatLng } from './latLng';
import { LINE_LEVELS } from './stacking';

interface Props {
  points: readonly LatLon[];
  look: keyof typeof lines;
  onPress?: () => void;
}

export function OutlinedLine({ points, look, onPress }: Props) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  // Given no points, iOS would leave the old line drawn.
  if (coordinates.length < 2) return null;
  const { fill, outline, width } = lines[look];
  const shared = { coordinates, tappable: !!onPress, onPress };
  return (
    <>
      <Polyline
        {...shared}
        strokeColor={outline}
        strokeWidth={width + 2 * OUTLINE_WIDTH}
        zIndex={LINE_LEVELS[look]}
      />
      <Polyline {...shared} strokeColor={fill} strokeWidth={width} zIndex={LINE_LEVELS[look] + 1} />
    </>
  );
}
