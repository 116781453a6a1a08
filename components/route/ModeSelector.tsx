import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TRAVEL_MODES, type TravelMode } from '@/core/model/route';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { colors, radius, size, space } from '@/style/tokens';

import { MODE_LOOKS } from './modeLooks';

interface Props {
  mode: TravelMode;
  onSelect: (mode: TravelMode) => void;
}

export function ModeSelector({ mode, onSelect }: Props) {
  const roomy = !useScreenRoom().narrow;
  return (
    <View role="radiogroup" aria-label="Travel mode" style={styles.modes}>
      {TRAVEL_MODES.map((option) => {
        const { label, icon } = MODE_LOOKS[option];
        const on = option === mode;
        const ink = on ? colors.onAccent : colors.text;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={label}
            aria-checked={on}
            onPress={() => onSelect(option)}
            style={[styles.mode, roomy && styles.roomy, on && styles.selected]}
          >
            <Icon name={icon} size={size.rowIcon} color={ink} />
            <Text variant={roomy ? 'smallMedium' : 'captionMedium'} color={ink} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row' },
  mode: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  roomy: { flexDirection: 'row', gap: space.xs },
  selected: { backgroundColor: colors.accent },
});
