import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { NearbyList } from '@/components/search/NearbyList';
import { CATEGORY_LOOKS } from '@/components/search/placeLooks';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerHeader } from '@/components/ui/DrawerHeader';
import { useServices } from '@/contexts/ServicesContext';
import { distanceM, type LatLon } from '@/core/geo/point';
import { useRouteTo } from '@/hooks/useRouteTo';
import type { NearbySearch } from '@/services/selection/placeQueries';
import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

const MAX_SHARE = 0.36;
/** A smaller pan would find the same places. */
const NEW_AREA_M = 50;
/** With the camera's own margin, this keeps pins clear of the buttons down each side of the map. */
const SIDE_BUTTONS_PX = 32;

/** The results whose pins are on the map, and the offer to search again after a pan. */
export function NearbyDrawer({ search }: { search: NearbySearch }) {
  const { selection, camera } = useServices();
  const routeTo = useRouteTo();
  const { top } = useSafeAreaInsets();
  const movedByHand = useStore(camera.status, (status) => status.movedByHand);
  const elsewhere = useStore(
    camera.view,
    ({ center }) => distanceM(center, search.center) > NEW_AREA_M,
  );
  useEffect(() => camera.cover('left', SIDE_BUTTONS_PX), [camera]);
  useEffect(() => camera.cover('right', SIDE_BUTTONS_PX), [camera]);
  const searchAround = (center: LatLon) => selection.showNearby({ ...search, center });
  const close = () => selection.closeNearby();

  return (
    <>
      {movedByHand && elsewhere && (
        <View style={[layout.overlay, styles.offer, { top }]}>
          <Button
            pill
            tone="floating"
            color={colors.accent}
            label="Search this area"
            onPress={() => searchAround(camera.view.getState().center)}
          />
        </View>
      )}
      <Drawer label="Nearby places" maxShare={MAX_SHARE} onClose={close}>
        <View style={styles.list}>
          <NearbyList
            search={search}
            heading={({ summary, loading }) => (
              <View style={styles.header}>
                <DrawerHeader
                  title={CATEGORY_LOOKS[search.category].label}
                  subtitle={loading ? 'Searching…' : summary}
                  onClose={close}
                />
              </View>
            )}
            onRegion={({ center }) => searchAround(center)}
            onPick={(place) => selection.pick(place)}
            onRoute={({ name, lat, lon }) => routeTo({ label: name, lat, lon })}
          />
        </View>
      </Drawer>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'center', paddingTop: size.bar + 2 * space.m },
  header: { paddingHorizontal: space.l },
  list: { marginHorizontal: -space.l },
});
