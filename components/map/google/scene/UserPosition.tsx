import { Circle as GroundCircle } from 'react-native-maps';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { blendDeg } from '@/core/geo/angles';
import { blendPoints } from '@/core/geo/point';
import type { Traveller, UserDot } from '@/core/map/scene';
import { ARROW_PATH, CONE_PATH, halo, travellerColor } from '@/style/mapScene';
import { colors } from '@/style/tokens';

import { DrawnMarker } from './DrawnMarker';
import { toLatLng } from './latLng';
import { MARKER_LEVELS } from './stacking';
import { useGlide } from './useGlide';
import { useScenePart } from './useScenePart';

const SQUARE = { width: 72, height: 72 };
const MIDDLE = { cx: 36, cy: 36 };
const WHITE_RING = { stroke: colors.card, strokeWidth: 3 };

const DOT = (
  <Svg width={24} height={24}>
    <Circle cx={12} cy={12} r={9.5} fill={colors.mapAccent} {...WHITE_RING} />
  </Svg>
);

const CONE = (
  <Svg {...SQUARE}>
    <Defs>
      <RadialGradient id="fade" gradientUnits="userSpaceOnUse" r={36} {...MIDDLE}>
        <Stop offset={0.2} stopColor={colors.mapAccent} stopOpacity={0.65} />
        <Stop offset={1} stopColor={colors.mapAccent} stopOpacity={0} />
      </RadialGradient>
    </Defs>
    <Path d={CONE_PATH} fill="url(#fade)" />
  </Svg>
);

const arrow = (color: string) => (
  <Svg {...SQUARE}>
    <Circle {...MIDDLE} r={34} fill={color} opacity={0.16} />
    <Circle {...MIDDLE} r={20.5} fill={color} {...WHITE_RING} />
    <Path d={ARROW_PATH} fill={colors.card} />
  </Svg>
);
// Made once, so that a frame of a glide renders only the marker around them.
const ARROWS = { sure: arrow(travellerColor(false)), estimated: arrow(travellerColor(true)) };

function Dot({ accuracyM, headingDeg, ...point }: UserDot) {
  const coordinate = toLatLng(point);
  return (
    <>
      {!!accuracyM && (
        <GroundCircle
          center={coordinate}
          radius={accuracyM}
          fillColor={halo.fill}
          strokeColor={halo.edge}
        />
      )}
      {headingDeg !== undefined && (
        <DrawnMarker
          flat
          tappable={false}
          coordinate={coordinate}
          rotation={headingDeg}
          zIndex={MARKER_LEVELS.cone}
        >
          {CONE}
        </DrawnMarker>
      )}
      <DrawnMarker
        tappable={false}
        coordinate={coordinate}
        accessibilityLabel="Your position"
        zIndex={MARKER_LEVELS.dot}
      >
        {DOT}
      </DrawnMarker>
    </>
  );
}

const blendTravellers = (from: Traveller, to: Traveller, share: number): Traveller => ({
  ...to,
  ...blendPoints(from, to, share),
  bearingDeg: blendDeg(from.bearingDeg, to.bearingDeg, share),
});

function Arrow({ target }: { target: Traveller }) {
  const shown = useGlide(target, target.glideMs, blendTravellers);
  const look = target.estimated ? 'estimated' : 'sure';
  return (
    <DrawnMarker
      key={look}
      flat
      tappable={false}
      coordinate={toLatLng(shown)}
      rotation={shown.bearingDeg}
      accessibilityLabel="Your position"
      zIndex={MARKER_LEVELS.traveller}
    >
      {ARROWS[look]}
    </DrawnMarker>
  );
}

/** A dot with its halo and cone, or follow mode's arrow. */
export function UserPosition() {
  const dot = useScenePart('dot');
  const traveller = useScenePart('traveller');
  if (traveller) return <Arrow target={traveller} />;
  return dot && <Dot {...dot} />;
}
