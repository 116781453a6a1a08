import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Deletion } from '@/hooks/useDeletions';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { layout } from '@/style/theme';
import { colors, radius, space } from '@/style/tokens';

interface Props {
  deletions: readonly Deletion[];
  onUndo: (deletion: Deletion) => void;
}

/** One bar per deletion, since a passing notice would give way to the next and take its Undo along. */
export function UndoBars({ deletions, onUndo }: Props) {
  return deletions.map((deletion) => (
    <UndoBar key={deletion.id} deletion={deletion} onUndo={() => onUndo(deletion)} />
  ));
}

function UndoBar({ deletion, onUndo }: { deletion: Deletion; onUndo: () => void }) {
  const { name, undoFailed } = deletion;
  const text = undoFailed ? `Couldn't restore “${name}”` : `Deleted “${name}”`;
  const live = useLiveRegion(text);
  return (
    <View {...live} role="alert" style={[layout.row, styles.bar]}>
      <Text variant="small" color={colors.onAccent} numberOfLines={1} style={layout.fill}>
        {text}
      </Text>
      <Button
        tone="plain"
        color={colors.accentOnDark}
        label={undoFailed ? 'Retry' : 'Undo'}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: space.m,
    marginBottom: space.s,
    paddingLeft: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});
