import { useRoute, type RouteProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
import { useBackButton } from '@/hooks/useBackButton';
import { useHealth } from '@/hooks/useHealth';
import { useStreetWalk } from '@/hooks/useStreetWalk';
import { addressQuery } from '@/services/selection/placeQueries';
import { layout } from '@/style/theme';
import { colors, radius, shadows, space } from '@/style/tokens';

/** A refused key or a spent quota shows the same Retry as a lost connection. */
const MAYBE_REFUSED = "If your connection is fine, Google isn't sending pictures just now.";

export function StreetViewScreen() {
  const { params: start } = useRoute<RouteProp<ScreenParams, 'StreetView'>>();
  const needsKey = useHealth()?.streetView === false;
  if (!needsKey) return <Walk start={start} />;
  return (
    <Frame
      at={start}
      message={
        <EmptyState
          icon="streetview"
          text="Street view needs a Google key"
          hint="This app's server has none, so there are no street photos."
          footnote="Running this server? Set STREET_VIEW_KEY."
        />
      }
    />
  );
}

function Walk({ start }: { start: LatLon }) {
  const { notices } = useServices();
  const navigation = useAppNavigation();
  const { status, wanted, shown, onPageEvent, retry } = useStreetWalk(start, (atStart) => {
    notices.show({ text: 'No street imagery here' });
    if (atStart) navigation.goBack();
  });
  const message =
    (status === 'failed' && <Offline hint={MAYBE_REFUSED} onRetry={retry} />) ||
    (status === 'unsupported' && (
      <EmptyState icon="streetview" text="This device can't draw street view" />
    ));
  return (
    <Frame at={shown ?? start} credit={shown?.copyright} message={message}>
      {wanted && <Panorama pano={wanted} onEvent={onPageEvent} />}
      <View style={[layout.overlay, styles.middle]}>
        {status === 'loading' && <Spinner size="large" color={colors.onAccent} />}
      </View>
    </Frame>
  );
}

interface FrameProps {
  at: LatLon;
  credit?: string;
  /** Shown on a card in the middle. */
  message?: ReactNode;
  children?: ReactNode;
}

/** The address, the credit and the close button, at the top: Google's own marks are at the foot. */
function Frame({ at, credit, message, children }: FrameProps) {
  const navigation = useAppNavigation();
  const close = () => navigation.goBack();
  useBackButton(close);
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
          <IconButton tone="field" icon="close" label="Close" onPress={close} />
        </View>
        {message && (
          <ScrollView contentContainerStyle={[styles.middle, styles.messageRoom]}>
            <View style={styles.card}>{message}</View>
          </ScrollView>
        )}
      </View>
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
  messageRoom: { flexGrow: 1 },
  card: { minWidth: 240, maxWidth: 400, borderRadius: radius.dialog, backgroundColor: colors.card },
});
