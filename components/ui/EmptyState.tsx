import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/style/tokens';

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
}

export function EmptyState({ icon, text, hint, children }: Props) {
  return (
    <View aria-live="polite" style={styles.state}>
      {icon && <IconDisc icon={icon} color={colors.textSecondary} size={56} />}
      <Text variant="bodyMedium" style={styles.centred}>
        {text}
      </Text>
      {!!hint && (
        <Text variant="small" color={colors.textSecondary} style={styles.centred}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.m, padding: space.xl },
  centred: { textAlign: 'center' },
});
