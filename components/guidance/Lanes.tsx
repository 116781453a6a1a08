import { StyleSheet, View } from 'react-native';

import { ManeuverIcon } from '@/components/route/ManeuverIcon';
import type { Lane, Maneuver } from '@/core/model/route';
import { colors, radius, size, space } from '@/style/tokens';

const sideOf = (maneuver: Maneuver) => /left|right/.exec(maneuver)?.[0];

/** A lane may allow several turns. It shows ours if it can. */
const arrowFor = ({ maneuvers }: Lane, turn: Maneuver): Maneuver =>
  maneuvers.find((maneuver) => maneuver === turn) ??
  maneuvers.find((maneuver) => sideOf(maneuver) === sideOf(turn)) ??
  maneuvers[0] ??
  'straight';

/** The road's lanes from left to right, with those that lead our way picked out. */
export function Lanes({ lanes, turn }: { lanes: readonly Lane[]; turn: Maneuver }) {
  const numbers = lanes.flatMap(({ valid }, index) => (valid ? [index + 1] : []));
  return (
    <View
      accessible
      role="img"
      aria-label={`Use lane ${numbers.join(' or ')} of ${lanes.length}, from the left`}
      style={styles.road}
    >
      {lanes.map((lane, index) => (
        <View key={index} style={[styles.lane, lane.valid && styles.ourLane]}>
          <ManeuverIcon
            maneuver={arrowFor(lane, turn)}
            size={size.icon}
            color={lane.valid ? colors.onAccent : colors.textSecondary}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  road: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingBottom: space.m,
  },
  lane: {
    width: size.target,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  ourLane: { backgroundColor: colors.accent },
});
