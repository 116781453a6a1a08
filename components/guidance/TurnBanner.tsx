import { StyleSheet, View } from 'react-native';

import { ManeuverIcon } from '@/components/route/ManeuverIcon';
import { Text } from '@/components/ui/Text';
import { countdown } from '@/core/guidance/wording';
import { stepSentence, stepSoonAfter } from '@/core/route/steps';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useTrip } from '@/hooks/useTrip';
import { useUnits } from '@/hooks/useUnits';
import { layout } from '@/style/theme';
import { colors, radius, shadows, size, space } from '@/style/tokens';

import { Lanes } from './Lanes';
import { StatusStrip } from './StatusStrip';

/** Lanes show this close to their junction. Sooner, they could be taken for an earlier one's. */
const LANES_WITHIN_M = 500;
const DISC_SIZE = 60;

/** The coming turn: how far, which way, in which lane, and what follows soon after. */
export function TurnBanner() {
  const units = useUnits();
  const banner = useTrip(({ route, trip, progress, ground, signal, status }) => {
    const turnIndex = progress.stepIndex + 1;
    const turn = route.steps[turnIndex];
    const onCourse = status === 'following';
    return {
      turn,
      label: trip.destination.label,
      distance: countdown(progress.toTurnM, units),
      estimated: signal === 'estimated',
      stale: !onCourse || signal === 'lost',
      lanes: onCourse && progress.toTurnM <= LANES_WITHIN_M ? turn?.lanes : undefined,
      then: onCourse ? stepSoonAfter(route, turnIndex, ground.limits.prepareM) : undefined,
    };
  });
  const sentence = banner?.turn && stepSentence(banner.turn, banner.label);
  const live = useLiveRegion(sentence);
  if (!banner?.turn) return null;

  const { turn, label, distance, estimated, stale, lanes, then } = banner;
  const ink = stale ? colors.textSecondary : colors.accent;
  return (
    <View role="region" aria-label="Next turn" style={styles.shadow}>
      <View style={styles.card}>
        <View style={styles.turn}>
          <View style={[styles.disc, stale && styles.staleDisc]}>
            <ManeuverIcon maneuver={turn.maneuver} size={size.turnIcon + space.xs} color={ink} />
          </View>
          <View style={layout.fill}>
            <Text variant="display" color={ink} numberOfLines={1} adjustsFontSizeToFit>
              {estimated ? `About ${distance}` : distance}
            </Text>
            <Text {...live} variant="heading" numberOfLines={3}>
              {sentence}
            </Text>
          </View>
        </View>
        {lanes && <Lanes lanes={lanes} turn={turn.maneuver} />}
        {then && (
          <View style={styles.then}>
            <Text>Then</Text>
            <ManeuverIcon maneuver={then.maneuver} size={size.rowIcon} color={colors.text} />
            <Text variant="bodyMedium" numberOfLines={1} style={layout.fill}>
              {stepSentence(then, label)}
            </Text>
          </View>
        )}
        <StatusStrip />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipping the strips to the corners would clip the shadow too, so that has a view of its own.
  shadow: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.floating },
  card: { borderRadius: radius.card, overflow: 'hidden' },
  turn: { flexDirection: 'row', alignItems: 'center', gap: space.l, padding: space.m },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  staleDisc: { backgroundColor: colors.field },
  then: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.field,
  },
});
