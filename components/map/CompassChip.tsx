import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { colors, radius, size } from '@/style/tokens';

// One element, so that a turning map re-renders the view around it and not the drawing.
const NEEDLE = (
  <Svg aria-hidden width={12} height={28} viewBox="0 0 12 28">
    <Path d="M6 0l5.5 14H.5z" fill={colors.danger} />
    <Path d="M6 28l5.5-14H.5z" fill={colors.textSecondary} />
  </Svg>
);

/** Its needle points north. A tap turns the map north up, unless it is given another job. */
export function CompassChip({
  label = 'Reset north',
  onPress,
}: {
  label?: string;
  onPress?: () => void;
}) {
  const { camera } = useServices();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress ?? (() => camera.resetNorth())}
      style={[styles.chip, TONES.floating.ground]}
    >
      <CompassNeedle />
    </Touchable>
  );
}

function CompassNeedle() {
  const bearingDeg = useStore(useServices().camera.view, (view) => Math.round(view.bearingDeg));
  return (
    <View testID="compass-needle" style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
      {NEEDLE}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: size.control,
    height: size.control,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
