import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ROW_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ScreenName } from '@/hooks/useAppNavigation';
import { layout } from '@/style/theme';
import { colors, radius, space } from '@/style/tokens';

const TABS = [
  { name: 'Map', icon: 'map' },
  { name: 'Search', icon: 'search' },
  { name: 'Route', icon: 'directions' },
  { name: 'Tools', icon: 'explore' },
  { name: 'Saved', icon: 'bookmark' },
] as const satisfies { name: ScreenName; icon: IconName }[];

type TabName = (typeof TABS)[number]['name'];

interface Props {
  current: ScreenName;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ current, onSelect }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={[layout.panel, layout.row]}>
        {TABS.map(({ name, icon }) => {
          const selected = name === current;
          const color = selected ? colors.accent : colors.textSecondary;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selectedPill]}>
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant="captionMedium"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={ROW_FONT_SCALE}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.s, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.l, paddingVertical: 3, borderRadius: radius.dialog },
  selectedPill: { backgroundColor: colors.accentTintStrong },
});
