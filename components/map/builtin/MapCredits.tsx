import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { GROUND_FADE } from '@/core/map/coverage';
import { space } from '@/style/tokens';

/** Who made the data on the built-in map. */
export function MapCredits() {
  const { camera } = useServices();
  const showsPictures = useStore(camera.view, ({ zoom }) => zoom < GROUND_FADE[1]);
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={1} variant="caption" style={styles.credits}>
      {showsPictures
        ? '© OpenStreetMap · NASA · Natural Earth · GeoNames'
        : '© OpenStreetMap contributors · GeoNames'}
    </Text>
  );
}

const styles = StyleSheet.create({
  credits: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: 'rgba(255, 255, 255, 0.8)',
    pointerEvents: 'none',
  },
});
