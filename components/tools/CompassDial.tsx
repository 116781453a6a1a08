import range from 'lodash/range';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { turnDeg } from '@/core/geo/angles';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { colors, fonts } from '@/style/tokens';

const TURN_MS = 200;
const VIEW_BOX = '-100 -100 200 200';
const CARDINALS: Record<number, string> = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };

/** A card that turns under a fixed mark. Without a heading it is faint and still. */
export function CompassDial({ headingDeg }: { headingDeg: number | undefined }) {
  const { short } = useScreenRoom();
  // Never wrapped, so that going from 359° to 1° turns the card by 2°.
  const unwrappedDeg = useRef(0);
  const shownDeg = useSharedValue(0);
  useEffect(() => {
    if (headingDeg === undefined) return;
    unwrappedDeg.current += turnDeg(unwrappedDeg.current, headingDeg);
    shownDeg.set(withTiming(unwrappedDeg.current, { duration: TURN_MS }));
  }, [headingDeg, shownDeg]);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-shownDeg.get()}deg` }] }));

  return (
    <View
      aria-hidden
      style={[styles.dial, short && styles.small, headingDeg === undefined && styles.faint]}
    >
      <Animated.View testID="compass-card" style={[StyleSheet.absoluteFill, turned]}>
        <Card />
      </Animated.View>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path d="M-6 -100H6L0 -87Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}

const Card = memo(function Card() {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={92} fill={colors.row} stroke={colors.divider} />
      {range(0, 360, 5).map((deg) => (
        <Line
          key={deg}
          y1={-88}
          y2={deg % 30 === 0 ? -79 : -83}
          stroke={deg % 30 === 0 ? colors.text : colors.handle}
          transform={`rotate(${deg})`}
        />
      ))}
      {range(0, 360, 30).map((deg) => (
        <SvgText
          key={deg}
          y={deg in CARDINALS ? -62 : -67}
          textAnchor="middle"
          fontFamily={deg in CARDINALS ? fonts.bold : fonts.regular}
          fontSize={deg in CARDINALS ? 16 : 9}
          fill={deg === 0 ? colors.danger : colors.text}
          transform={`rotate(${deg})`}
        >
          {CARDINALS[deg] ?? deg}
        </SvgText>
      ))}
      <Path d="M0 -50L10 0H-10Z" fill={colors.danger} />
      <Path d="M0 50L10 0H-10Z" fill={colors.disabled} />
      <Circle r={4} fill={colors.card} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  dial: { width: '85%', maxWidth: 320, aspectRatio: 1, alignSelf: 'center', overflow: 'hidden' },
  // Leaves speed and altitude in sight.
  small: { width: '66%' },
  faint: { opacity: 0.35 },
});
