import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { formatCoordinates } from '@/core/format/measures';
import { colors, radius, space } from '@/style/tokens';

import { CoordinatesDialog } from './CoordinatesDialog';

/** The map centre's coordinates. A tap opens the field for going to others. */
export function CoordinatesField() {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Coordinates"
        accessibilityHint="Enter coordinates to go to"
        onPress={() => setEditing(true)}
        style={[styles.pill, TONES.floating.ground]}
      >
        <Readout />
        <Icon name="edit" size={16} color={colors.textSecondary} />
      </Touchable>
      {editing && <CoordinatesDialog onClose={() => setEditing(false)} />}
    </>
  );
}

/** Apart from the pill, so that a camera frame re-renders this text alone. */
function Readout() {
  const text = useStore(useServices().camera.view, ({ center }) => formatCoordinates(center, 4));
  return (
    <Text variant="smallMedium" numberOfLines={1} adjustsFontSizeToFit style={styles.readout}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.round,
  },
  readout: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
