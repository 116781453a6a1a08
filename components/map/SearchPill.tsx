import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { layout } from '@/style/theme';
import { colors, radius, size, space } from '@/style/tokens';

/** Looks like the search field, and opens the tab that has it. */
export function SearchPill() {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      style={[layout.row, layout.panel, styles.pill, TONES.floating.ground]}
    >
      <Icon name="search" color={colors.textSecondary} />
      <Text color={colors.textSecondary} numberOfLines={1} style={layout.fill}>
        Search places or addresses
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { height: size.bar, gap: space.m, paddingHorizontal: space.l, borderRadius: radius.round },
});
