import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useCoveredInsets } from '@/hooks/useCoveredInsets';
import { colors } from '@/style/tokens';

const CROSS = 'M10 2v5M10 13v5M2 10h5M13 10h5';

/** Marks the point that the readout gives, unless the user's dot is there already. */
export function CentreMark() {
  const isFree = useStore(useServices().camera.status, ({ mode }) => mode === 'free');
  const covered = useCoveredInsets();
  if (!isFree) return null;
  return (
    <View aria-hidden style={[styles.area, covered]}>
      <Svg width={20} height={20} strokeLinecap="round">
        <Path d={CROSS} stroke={colors.card} strokeWidth={3.5} />
        <Path d={CROSS} stroke={colors.text} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
