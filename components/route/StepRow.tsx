import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDistance } from '@/core/format/measures';
import type { RouteStep } from '@/core/model/route';
import { useUnits } from '@/hooks/useUnits';
import { colors, radius, size, space } from '@/style/tokens';

import { ManeuverIcon } from './ManeuverIcon';

const DISC_PX = 40;

export type StepProgress = 'done' | 'current' | 'ahead';

interface Props {
  step: RouteStep;
  index: number;
  last: boolean;
  progress: StepProgress;
  selected: boolean;
  destinationLabel: string;
  onSelect: (index: number) => void;
}

export const StepRow = memo(function StepRow(props: Props) {
  const { step, index, last, progress, selected, destinationLabel, onSelect } = props;
  const units = useUnits();
  const arrives = step.maneuver === 'arrive';
  const title = arrives ? `Arrive at ${destinationLabel}` : step.instruction;
  const detail = arrives
    ? step.side && `On your ${step.side}`
    : formatDistance(step.distanceM, units);
  const marked = selected || progress === 'current';
  const green = arrives || progress === 'done';
  const ink = marked ? colors.onAccent : green ? colors.success : colors.text;
  const ground = marked ? colors.accent : green ? colors.successTint : colors.field;
  const titleColor = progress === 'done' ? colors.textSecondary : colors.text;

  return (
    <Touchable
      aria-label={[title, detail, progress !== 'ahead' && progress].filter(Boolean).join(', ')}
      onPress={() => onSelect(index)}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={styles.timeline}>
        <View style={[styles.line, (index === 0 || selected) && styles.noLine]} />
        <View style={[styles.disc, { backgroundColor: ground }]}>
          {progress === 'done' ? (
            <Icon name="check" size={size.rowIcon} color={ink} />
          ) : (
            <ManeuverIcon maneuver={step.maneuver} color={ink} />
          )}
        </View>
        <View style={[styles.line, (last || selected) && styles.noLine]} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={marked ? colors.accent : titleColor}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color={colors.textSecondary}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.m,
    marginHorizontal: space.l,
    paddingHorizontal: space.s,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentTint },
  timeline: { alignItems: 'center' },
  line: { flexGrow: 1, width: 2, minHeight: 10, backgroundColor: colors.divider },
  noLine: { opacity: 0 },
  disc: {
    width: DISC_PX,
    height: DISC_PX,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: space.s },
});
