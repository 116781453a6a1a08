import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: ReactNode;
  subtitle?: string;
  onClose: () => void;
}

export function DrawerHeader({ title, subtitle, onClose }: Props) {
  const { cramped } = useScreenRoom();
  const live = useLiveRegion(typeof title === 'string' ? title : undefined, subtitle);
  return (
    <View style={styles.header}>
      <View {...live} style={layout.fill}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color={colors.textSecondary} numberOfLines={cramped ? 2 : 3}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton tone="field" icon="close" label="Close" onPress={onClose} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  close: { width: size.target, height: size.target, alignSelf: 'flex-start' },
});
