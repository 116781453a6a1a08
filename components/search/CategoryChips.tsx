import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORIES, type Category } from '@/core/model/place';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { colors, radius, size, space } from '@/style/tokens';

import { CATEGORY_LOOKS } from './placeLooks';

interface Props {
  selected?: Category;
  onSelect: (category: Category) => void;
}

/** Not Paper's Chip, whose press animation makes a browser's console warn. */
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
          <Touchable
            key={category}
            onLayout={on ? bringIntoView : undefined}
            aria-label={label}
            onPress={() => onSelect(category)}
            style={[styles.chip, TONES.outlined.ground, on && styles.selected]}
          >
            <Icon name={icon} size={size.rowIcon} color={on ? colors.onAccent : color} />
            <Text variant="smallMedium" color={on ? colors.onAccent : colors.text}>
              {label}
            </Text>
          </Touchable>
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
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
