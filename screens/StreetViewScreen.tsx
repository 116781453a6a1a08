import { useRoute, type RouteProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Panorama } from '@/components/streetview/Panorama';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Offline } from '@/components/ui/Offline';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { formatCoordinates } from '@/core/format/measures';
import type { LatLon } from '@/core/geo/point';
import { useAppNavigation, type ScreenParams } from '@/hooks/useAppNavigation';
import { useHealth } from '@/hooks/useHealth';
import { useStreetWalk } from '@/hooks/useStreetWalk';
import { addressQuery } from '@/services/selection/placeQueries';
import { layout } from '@/style/theme';
import { colors, radius, shadows, space } from '@/style/tokens';

export function StreetViewScreen() {
  const { params: start } = useRoute<RouteProp<ScreenParams, 'StreetView'>>();
  const needsKey = useHealth()?.streetView === false;
  if (!needsKey) return <Walk start={start} />;
  return (
    <Frame at={start}>
      <Card>
        <EmptyState
          icon="streetview"
          text="Street view needs a Google key"
          hint="Set STREET_VIEW_KEY on the backend to turn it on."
        />
      </Card>
    </Frame>
  );
}

function Walk({ start }: { start: LatLon }) {
  const { notices } = useServices();
  const navigation = useAppNavigation();
  const { status, wanted, shown, onPageEvent, retry } = useStreetWalk(start, (atStart) => {
    notices.show({ text: 'No street imagery here' });
    if (atStart) navigation.goBack();
  });
  return (
    <Frame at={shown ?? start} credit={shown?.copyright}>
      {wanted && <Panorama pano={wanted} onEvent={onPageEvent} />}
      <View style={[layout.overlay, styles.middle]}>
        {status === 'loading' && <Spinner size="large" color={colors.onAccent} />}
      </View>
      {status === 'failed' && (
        <Card>
          <Offline onRetry={retry} />
        </Card>
      )}
      {status === 'unsupported' && (
        <Card>
          <EmptyState icon="streetview" text="This device can't draw street view" />
        </Card>
      )}
    </Frame>
  );
}

/** The address, the credit and the close button, at the top: Google's own marks are at the foot. */
function Frame({ at, credit, children }: { at: LatLon; credit?: string; children: ReactNode }) {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const { data: address } = useQuery({
    ...addressQuery(useServices().api, at),
    // So that the title doesn't flicker through coordinates at each step.
    placeholderData: (previous) => previous,
  });
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {children}
      <View style={[layout.overlay, { top, padding: space.m }]}>
        <View style={[layout.panel, layout.row, styles.header]}>
          <View style={layout.fill}>
            <Text role="heading" variant="bodyMedium" numberOfLines={2}>
              {address ?? formatCoordinates(at)}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {credit ? `Google Street View · ${credit}` : 'Street view'}
            </Text>
          </View>
          <IconButton tone="field" icon="close" label="Close" onPress={() => navigation.goBack()} />
        </View>
      </View>
    </View>
  );
}

function Card({ children }: { children: ReactNode }) {
  return (
    <View style={[layout.overlay, styles.middle]}>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.space },
  header: {
    gap: space.s,
    padding: space.s,
    paddingLeft: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  middle: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: { minWidth: 240, borderRadius: radius.dialog, backgroundColor: colors.card },
});
