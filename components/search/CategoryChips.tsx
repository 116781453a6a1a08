import { ScrollView, StyleSheet, View } from 'react-native';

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

export function CategoryChips({ selected, onSelect }: Props) {
  const { short } = useScreenRoom();
  const chips = (
    <View style={styles.chips}>
      {CATEGORIES.map((category) => {
        const { label, icon, color } = CATEGORY_LOOKS[category];
        const on = category === selected;
        return (
          <Touchable
            key={category}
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
  if (!selected || !short) return chips;
  return (
    <ScrollView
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
