import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ROW_FONT_SCALE, Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { formatDuration } from '@/core/format/measures';
import { countdown } from '@/core/guidance/wording';
import { useMapCover } from '@/hooks/useMapCover';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { useTrip } from '@/hooks/useTrip';
import { useUnits } from '@/hooks/useUnits';
import { layout } from '@/style/theme';
import { colors, radius, shadows, space } from '@/style/tokens';

import { clockTime } from './clockTime';
import { PreviewControls } from './PreviewControls';

/** The arrival time has to move on in a traffic jam too, when nothing else does. */
const CLOCK_REFRESH_MS = 10_000;

function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

function ProgressLine() {
  const percent = useTrip(({ earlierM, route, progress }) =>
    Math.round(100 - (100 * progress.remainingM) / Math.max(1, earlierM + route.distanceM)),
  );
  return (
    <View
      role="progressbar"
      aria-label="Trip progress"
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${Math.max(0, percent ?? 0)}%` }]} />
    </View>
  );
}

function Figures() {
  const units = useUnits();
  const nowMs = useNowMs();
  const left = useTrip(({ progress }) => ({
    time: formatDuration(progress.remainingS),
    distance: countdown(progress.remainingM, units),
    // To the same 10 s as the clock, so that the arrival time doesn't flicker between minutes.
    inMs: Math.ceil((progress.remainingS * 1000) / CLOCK_REFRESH_MS) * CLOCK_REFRESH_MS,
  }));
  if (!left) return null;
  return (
    <View style={layout.fill}>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {left.time}
      </Text>
      <Text
        variant="small"
        color={colors.textSecondary}
        numberOfLines={2}
        maxFontSizeMultiplier={ROW_FONT_SCALE}
      >
        {left.distance} · Arrive {clockTime(nowMs + left.inMs)}
      </Text>
    </View>
  );
}

/** Time, distance and arrival time, with the step list and Stop each one tap away. */
export function TripBar({ onShowSteps }: { onShowSteps: () => void }) {
  const { guidance } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { cramped } = useScreenRoom();
  const setCover = useMapCover('bottom');
  return (
    <View
      role="region"
      aria-label="Trip"
      style={[layout.panel, styles.bar, { paddingBottom: Math.max(bottom, space.m) }]}
      onLayout={(event) => setCover(Math.round(event.nativeEvent.layout.height))}
    >
      <PreviewControls />
      <ProgressLine />
      <View style={styles.row}>
        <Figures />
        <IconButton tone="tinted" icon="list" label="Steps" onPress={onShowSteps} />
        <Button
          pill
          tone="danger"
          icon={cramped ? undefined : 'close'}
          label="Stop"
          onPress={() => guidance.stop()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.m,
    paddingTop: space.m,
    paddingHorizontal: space.l,
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    backgroundColor: colors.card,
    boxShadow: shadows.drawer,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.divider },
  done: { height: 4, borderRadius: radius.round, backgroundColor: colors.mapAccent },
});
