import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/style/tokens';

const CELL_PX = 76;

/** A figure, or a few words on why there is none. */
export type Figure = { label: string } & ({ figure: string } | { excuse: string });

export function Figures({ figures }: { figures: readonly Figure[] }) {
  // With large text the cells wrap before their words have to break.
  const flexBasis = CELL_PX * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {figures.map((cell) => (
        <View key={cell.label} accessible testID={cell.label} style={[styles.cell, { flexBasis }]}>
          <Text variant="caption" color={colors.textSecondary} style={styles.centred}>
            {cell.label}
          </Text>
          {'figure' in cell ? (
            <Text variant="title" style={styles.centred}>
              {cell.figure}
            </Text>
          ) : (
            <Text variant="small" style={styles.centred}>
              {cell.excuse}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xs,
    minHeight: 70,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.row,
  },
  centred: { textAlign: 'center' },
});
