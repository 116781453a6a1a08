import capitalize from 'lodash/capitalize';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { MAP_LAYERS } from '@/core/model/settings';
import { layout } from '@/style/theme';
import { colors, radius, space } from '@/style/tokens';

export function DefaultLayerChoice() {
  const { settings } = useServices().storage;
  const chosen = useStore(settings.store, ({ defaultLayer }) => defaultLayer);
  return (
    <View role="radiogroup" aria-label="Default layer" style={styles.group}>
      {MAP_LAYERS.map((layer) => (
        <Touchable
          key={layer}
          role="radio"
          aria-label={capitalize(layer)}
          aria-checked={layer === chosen}
          onPress={() => settings.update({ defaultLayer: layer })}
          style={[layout.row, styles.option]}
        >
          <Icon
            name={layer === chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={layer === chosen ? colors.accent : colors.textSecondary}
          />
          <Text>{capitalize(layer)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.xs, borderRadius: radius.card, backgroundColor: colors.row },
  option: { gap: space.m, paddingHorizontal: space.l },
});
