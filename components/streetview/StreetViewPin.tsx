import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { pointOf, type LatLon } from '@/core/geo/point';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackButton } from '@/hooks/useBackButton';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useMapTap } from '@/hooks/useMapScene';
import { colors, radius, shadows, size, space } from '@/style/tokens';

const HINT = 'Tap a street to look around.';

/** The map's round button. Tap it, then tap a street or bring one under the centre mark. */
export function StreetViewPin() {
  const { camera, scene } = useServices();
  const navigation = useAppNavigation();
  const [armed, setArmed] = useState(false);
  const live = useLiveRegion(armed ? HINT : undefined);

  function drop(point: LatLon) {
    setArmed(false);
    navigation.navigate('StreetView', pointOf(point));
  }

  useBackButton(armed ? () => setArmed(false) : undefined);
  useMapTap((tap) => {
    if (!armed) return;
    if ('point' in tap) return drop(tap.point);
    const pin = scene.store.getState().pins.find(({ id }) => id === tap.id);
    if (pin) drop(pin);
  });

  return (
    <View>
      <IconButton
        icon="streetview"
        label="Street view pin"
        aria-expanded={armed}
        tone={armed ? 'filled' : 'floating'}
        color={armed ? undefined : colors.orange}
        onPress={() => setArmed(!armed)}
      />
      {armed && (
        <View style={styles.hint}>
          <Text {...live} role="alert" variant="small">
            {HINT}
          </Text>
          <Button
            tone="tinted"
            label="Drop at map centre"
            onPress={() => drop(camera.view.getState().center)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: size.control + space.m,
    width: 216,
    gap: space.s,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
