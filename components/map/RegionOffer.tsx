import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useHealth } from '@/hooks/useHealth';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { space } from '@/style/tokens';

/** Close enough for street names and buildings. */
const REGION_ZOOM = 15;

/** Offers the regions that the backend has streets and routes for. */
export function RegionOffer() {
  const { camera } = useServices();
  const regions = useHealth()?.regions;
  const { narrow } = useScreenRoom();
  if (!regions?.length) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.offers}
    >
      {regions.map(({ id, name, center }) => (
        <Button
          key={id}
          pill
          tone="floating"
          label={name}
          aria-label={`Explore ${name}`}
          compact={narrow}
          icon={narrow ? undefined : 'location-city'}
          style={styles.offer}
          onPress={() => camera.show({ ...center, zoom: REGION_ZOOM })}
        />
      ))}
    </ScrollView>
  );
}

// The padding keeps the buttons' shadows inside the strip, and the margin takes it back.
const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 1, margin: -space.s, marginRight: 0 },
  offers: { gap: space.s, padding: space.s },
  offer: { paddingHorizontal: space.m },
});
