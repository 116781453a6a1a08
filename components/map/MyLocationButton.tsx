import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import type { CameraMode } from '@/services/camera/types';
import { colors } from '@/style/tokens';

const LOOKS: Record<CameraMode, { icon: IconName; following: boolean; hint: string }> = {
  free: { icon: 'location-searching', following: false, hint: 'Centres the map on you' },
  centred: { icon: 'my-location', following: false, hint: 'Follows you' },
  follow: { icon: 'my-location', following: true, hint: 'Turns the map the way you face' },
  followHeading: { icon: 'explore', following: true, hint: 'Stops following you' },
  trip: { icon: 'navigation', following: true, hint: 'Centres the map on you' },
};

export function MyLocationButton({ onPress }: { onPress: () => void }) {
  const { camera } = useServices();
  const { icon, following, hint } = useStore(camera.status, ({ mode }) => LOOKS[mode]);
  const locating = useStore(camera.status, (status) => status.locating);
  return (
    <View>
      <IconButton
        label="My location"
        icon={icon}
        tone={following ? 'filled' : 'floating'}
        color={locating ? 'transparent' : following ? undefined : colors.accent}
        accessibilityHint={hint}
        accessibilityState={{ selected: following }}
        aria-pressed={following}
        aria-busy={locating}
        onPress={() => {
          onPress();
          void camera.cycleMyLocation();
        }}
      />
      {locating && (
        <ActivityIndicator
          aria-label="Finding your position"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
