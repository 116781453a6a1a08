import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { GROUND_FADE } from '@/core/map/coverage';
import { useCoveredInsets } from '@/hooks/useCoveredInsets';
import { layout } from '@/style/theme';
import { size, space } from '@/style/tokens';

/** The longer of the two lines, with its margins. */
const WIDTH_PX = 310;

/** Who made the data on the built-in map: in the corner, or on a drawer that leaves it no room. */
export function MapCredits() {
  const { camera } = useServices();
  const showsPictures = useStore(camera.view, ({ zoom }) => zoom < GROUND_FADE[1]);
  const { left } = useSafeAreaInsets();
  const drawerPx = useCoveredInsets().bottom;
  const besideDrawerPx = Math.max(0, useWindowDimensions().width - size.panelWidth) / 2;
  const onDrawer = drawerPx > 0 && besideDrawerPx < left + WIDTH_PX;
  const place = onDrawer ? { bottom: drawerPx, left: besideDrawerPx } : { left };
  return (
    <View style={[layout.overlay, styles.corner, place]}>
      <Text numberOfLines={1} maxFontSizeMultiplier={1} variant="caption" style={styles.credits}>
        {showsPictures
          ? '© OpenStreetMap · NASA · Natural Earth · GeoNames'
          : '© OpenStreetMap contributors · GeoNames'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { justifyContent: 'flex-end', alignItems: 'flex-start', padding: space.xs },
  credits: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: 'rgba(255, 255, 255, 0.8)',
    pointerEvents: 'none',
  },
});
