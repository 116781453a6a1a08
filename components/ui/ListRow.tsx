import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/style/theme';
import { colors, space } from '@/style/tokens';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  iconColor?: string;
  /** A string, or `Text` pieces to make part of it bold. */
  title: ReactNode;
  subtitle?: string;
  /** A short figure on the right, such as a distance. */
  detail?: string;
  /** Buttons of its own, beside the row's tappable part. */
  actions?: ReactNode;
  onPress: () => void;
}

export function ListRow({ icon, iconColor, title, subtitle, detail, actions, onPress }: Props) {
  return (
    <View style={styles.row}>
      <Touchable style={styles.main} onPress={onPress}>
        <IconDisc icon={icon} color={iconColor} />
        <View style={layout.fill}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color={colors.textSecondary} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!detail && <Text variant="smallMedium">{detail}</Text>}
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
});
