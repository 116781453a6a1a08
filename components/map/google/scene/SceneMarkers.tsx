import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { colors, radius, shadows, size, space } from '@/style/tokens';

import { DrawnMarker } from './DrawnMarker';
import { toLatLng } from './latLng';
import { MARKER_LEVELS } from './stacking';
import { useScenePart } from './useScenePart';

const FOOT = { x: 0.5, y: 1 };

/** Places get Google's own pin, since many drawn markers are slow and can vanish on iOS. */
export function Pins() {
  const { scene } = useServices();
  return useScenePart('pins').map((pin) => {
    const { id, shape, color, name } = pin;
    const key = [id, shape, color].join();
    const shared = {
      coordinate: toLatLng(pin),
      accessibilityLabel: name,
      zIndex: MARKER_LEVELS[shape],
      onPress: () => scene.reportTap({ type: 'pin', id }),
    };
    return shape === 'origin' ? (
      <DrawnMarker key={key} {...shared}>
        <View style={[styles.ring, { borderColor: color }]} />
      </DrawnMarker>
    ) : (
      <Marker key={key} {...shared} pinColor={color} />
    );
  });
}

export function Labels() {
  const { scene } = useServices();
  return useScenePart('labels').map(({ id, text, strong, ...point }) => (
    <DrawnMarker
      key={[id, text, strong].join()}
      coordinate={toLatLng(point)}
      anchor={FOOT}
      accessibilityLabel={text}
      zIndex={MARKER_LEVELS.label + Number(strong)}
      onPress={() => scene.reportTap({ type: 'label', id })}
    >
      <View collapsable={false} style={styles.target}>
        <View style={[styles.bubble, { backgroundColor: strong ? colors.accent : colors.card }]}>
          <Text
            numberOfLines={1}
            variant="smallMedium"
            color={strong ? colors.onAccent : colors.text}
          >
            {text}
          </Text>
        </View>
      </View>
    </DrawnMarker>
  ));
}

const styles = StyleSheet.create({
  ring: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 4,
    backgroundColor: colors.card,
  },
  // The margin keeps the shadow inside the marker's picture.
  target: { minHeight: size.target, justifyContent: 'center', padding: space.xs },
  bubble: {
    maxWidth: 200,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    boxShadow: shadows.floating,
  },
});
