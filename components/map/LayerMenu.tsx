import capitalize from 'lodash/capitalize';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { MAP_LAYERS, type MapLayer } from '@/core/model/settings';
import { useBackButton } from '@/hooks/useBackButton';
import { useMapTap } from '@/hooks/useMapScene';
import { layout } from '@/style/theme';
import { colors, radius, size, space } from '@/style/tokens';

const ICONS: Record<MapLayer, IconName> = {
  standard: 'map',
  satellite: 'satellite-alt',
  hybrid: 'satellite',
  terrain: 'terrain',
};

export function LayerMenu({ onClose }: { onClose: () => void }) {
  const { camera } = useServices();
  const current = useStore(camera.layer, ({ layer }) => layer);
  useBackButton(onClose);
  useMapTap(onClose);

  return (
    <View role="radiogroup" aria-label="Map layer" style={[styles.menu, TONES.floating.ground]}>
      {MAP_LAYERS.map((layer) => {
        const name = capitalize(layer);
        const chosen = layer === current;
        const color = chosen ? colors.accent : colors.text;
        return (
          <Touchable
            key={layer}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            style={[layout.row, styles.option, chosen && styles.chosen]}
            onPress={() => {
              camera.setLayer(layer);
              onClose();
            }}
          >
            <Icon name={ICONS[layer]} size={size.rowIcon} color={color} />
            <Text variant="bodyMedium" color={color} style={styles.name}>
              {name}
            </Text>
            <Icon name="check" size={size.rowIcon} color={chosen ? color : 'transparent'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { padding: space.xs, borderRadius: radius.card },
  option: { gap: space.m, paddingHorizontal: space.m, borderRadius: radius.field },
  chosen: { backgroundColor: colors.accentTintStrong },
  name: { flexGrow: 1 },
});
