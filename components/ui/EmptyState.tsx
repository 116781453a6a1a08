import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveRegion } from '@/hooks/useLiveRegion';
import { colors, space } from '@/style/tokens';

import { Footnote } from './Footnote';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  text: string;
  /** Why, or what to do next. */
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
  footnote?: string;
}

export function EmptyState({ icon, text, hint, children, footnote }: Props) {
  const live = useLiveRegion(text, hint);
  return (
    <View {...live} style={styles.state}>
      {icon && <IconDisc icon={icon} color={colors.textSecondary} size={56} />}
      <Text variant="bodyMedium" style={styles.centred}>
        {text}
      </Text>
      {!!hint && (
        <Text variant="small" color={colors.textSecondary} style={styles.centred}>
          {hint}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
      {!!footnote && <Footnote style={styles.centred}>{footnote}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.m, padding: space.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.s },
  centred: { textAlign: 'center' },
});
