import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { CATEGORIES, type Category } from '@/core/model/place';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { haptics } from '@/services/haptics';
import { colors, radius, size, space } from '@/style/tokens';

import { CATEGORY_LOOKS } from './placeLooks';

interface Props {
  selected?: Category;
  onSelect: (category: Category) => void;
}

export function CategoryChips({ selected, onSelect }: Props) {
  const { short, wide } = useScreenRoom();
  const strip = useRef<ScrollView>(null);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: nativeEvent.layout.x - size.target, animated: false });
  const chips = (
    <View style={styles.chips}>
      {CATEGORIES.map((category) => {
        const { label, icon, color } = CATEGORY_LOOKS[category];
        const on = category === selected;
        return (
          // On iOS a chip reports its place within its own shadow, not within the strip.
          <View key={category} onLayout={on ? bringIntoView : undefined}>
            <Chip
              mode="outlined"
              selected={on}
              selectedColor={on ? colors.onAccent : colors.text}
              icon={() => (
                <Icon name={icon} size={size.rowIcon} color={on ? colors.onAccent : color} />
              )}
              accessibilityLabel={label}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              onPress={() => {
                haptics.tap();
                onSelect(category);
              }}
              style={[styles.chip, on && styles.selected]}
              textStyle={styles.label}
            >
              {label}
            </Chip>
          </View>
        );
      })}
    </View>
  );
  // Four rows of chips would push a short screen's results out of sight.
  if (!selected || !short || wide) return chips;
  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingBottom: space.m,
  },
  chip: { borderRadius: radius.round, borderColor: colors.divider },
  // Paper's chips are too low for a thumb.
  label: { marginVertical: space.m, marginLeft: 6, marginRight: space.m },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
