import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { useMapCover } from '@/hooks/useMapCover';
import type { EndName, Plan, RouteEnd } from '@/services/planner/plan';
import { layout } from '@/style/theme';
import { colors, radius, shadows, size, space } from '@/style/tokens';

import { END_LOOKS } from './endLooks';
import { ModeSelector } from './ModeSelector';

/** The card over the top of the map: both ends, the swap button and the travel mode. */
export function RouteHeader({ plan, onEdit }: { plan: Plan; onEdit: (name: EndName) => void }) {
  const { planner } = useServices();
  const { top } = useSafeAreaInsets();
  const setCover = useMapCover('top');
  return (
    <View
      style={[layout.panel, styles.card, { paddingTop: top + space.s }]}
      // A little more than its height, since a pin stands above its point.
      onLayout={(event) => setCover(Math.round(event.nativeEvent.layout.height) + space.m)}
    >
      <View style={layout.row}>
        <View style={styles.fields}>
          <EndField name="origin" end={plan.origin} onEdit={onEdit} />
          <Icon name="more-vert" size={size.rowIcon} color={colors.disabled} style={styles.link} />
          <EndField name="destination" end={plan.destination} onEdit={onEdit} />
        </View>
        <IconButton
          tone="plain"
          color={colors.text}
          icon="swap-vert"
          label="Swap origin and destination"
          onPress={() => planner.swap()}
          style={styles.swap}
        />
      </View>
      <ModeSelector mode={plan.mode} onSelect={(mode) => planner.setMode(mode)} />
    </View>
  );
}

interface FieldProps {
  name: EndName;
  end: RouteEnd | null;
  onEdit: (name: EndName) => void;
}

function EndField({ name, end, onEdit }: FieldProps) {
  const { label, prompt, icon, color } = END_LOOKS[name];
  const text = end?.label ?? prompt;
  const filledColor = end?.source === 'device' ? colors.accent : colors.text;
  return (
    <View style={styles.end}>
      <Icon name={icon} size={size.rowIcon} color={color} />
      <Touchable aria-label={`${label}: ${text}`} onPress={() => onEdit(name)} style={styles.field}>
        <Text numberOfLines={1} color={end ? filledColor : colors.textSecondary}>
          {text}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingBottom: space.s,
    borderBottomLeftRadius: radius.drawer,
    borderBottomRightRadius: radius.drawer,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  fields: { flex: 1, gap: 6, justifyContent: 'center' },
  link: { position: 'absolute' },
  swap: { marginRight: -space.s },
  end: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  field: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
});
