import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  onBack?: () => void;
  /** A button at the title's right. */
  action?: ReactNode;
  children: ReactNode;
}

/** A white screen that clears the status bar. Its children scroll by themselves. */
export function Page({ title, onBack, action, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top + space.s }]}>
      <View style={[layout.panel, layout.fill]}>
        {!!title && (
          <View style={styles.header}>
            {onBack && <IconButton tone="field" icon="arrow-back" label="Back" onPress={onBack} />}
            <Text role="heading" variant="headline" style={layout.fill}>
              {title}
            </Text>
            {action}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.bar,
    paddingHorizontal: space.l,
    marginBottom: space.s,
  },
});
