import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CompassChip } from '@/components/map/CompassChip';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { useMapCover } from '@/hooks/useMapCover';
import { colors, size, space } from '@/style/tokens';

/** Room for a column of five round buttons. With less, a pinch has to do for the zoom buttons. */
const ROOM_FOR_ZOOM_PX = 5 * (size.control + space.s) + space.m + size.credits;

/** The buttons on the map between the banner and the trip bar. */
export function FollowButtons() {
  const { camera, guidance } = useServices();
  const { muted, northUp } = useStore(guidance.preferences, ({ value }) => value);
  const overview = useStore(guidance.status, ({ showing }) => showing === 'overview');
  const following = useStore(camera.status, ({ mode }) => mode === 'trip');
  const [roomy, setRoomy] = useState(true);
  // The whole route is fitted clear of the buttons, but the traveller stays in the middle.
  const setCover = useMapCover('right');
  useEffect(() => setCover(overview ? size.control : 0), [setCover, overview]);
  // A small screen needs that corner for the route, and the lit Overview switch leads back.
  const offersRecentre = !following && (roomy || !overview);

  return (
    <View
      style={styles.room}
      onLayout={(event) => setRoomy(event.nativeEvent.layout.height >= ROOM_FOR_ZOOM_PX)}
    >
      <View style={styles.switches}>
        <CompassChip
          label={northUp ? 'Turn heading up' : 'Turn north up'}
          onPress={() => guidance.prefer({ northUp: !northUp })}
        />
        <IconButton
          icon={muted ? 'volume-off' : 'volume-up'}
          label="Mute"
          role="switch"
          aria-checked={muted}
          color={muted ? colors.danger : undefined}
          onPress={() => guidance.prefer({ muted: !muted })}
        />
        <IconButton
          icon="route"
          label="Overview"
          role="switch"
          aria-checked={overview}
          tone={overview ? 'filled' : 'floating'}
          onPress={() => (overview ? guidance.showTraveller() : guidance.showOverview())}
        />
      </View>
      <View style={styles.bottom}>
        {offersRecentre && (
          <Button
            pill
            tone="floating"
            color={colors.accent}
            icon="my-location"
            label="Re-centre"
            onPress={() => guidance.showTraveller()}
            style={styles.recentre}
          />
        )}
        {roomy && <ZoomButtons />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: space.m,
    paddingBottom: size.credits,
    pointerEvents: 'box-none',
  },
  // On a short screen they wrap into a second column rather than run under the trip bar.
  switches: {
    position: 'absolute',
    inset: space.m,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  bottom: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  recentre: { marginRight: 'auto' },
});
