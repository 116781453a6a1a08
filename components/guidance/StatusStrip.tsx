import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { isUsable } from '@/core/guidance/fixFilter';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useTrip } from '@/hooks/useTrip';
import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

const MESSAGES = {
  searching: { icon: 'gps-not-fixed', text: 'Waiting for your position…', offersPreview: true },
  coarse: {
    icon: 'gps-not-fixed',
    text: 'Your position is too rough to follow. Check that precise location is on.',
    offersPreview: true,
  },
  estimated: { icon: 'gps-not-fixed', text: 'No GPS signal. Position is estimated.' },
  lost: { icon: 'gps-off', text: 'GPS signal lost. Waiting for it to return.' },
  rerouting: { icon: 'alt-route', text: 'Rerouting…' },
  unreachable: { icon: 'cloud-off', text: "Can't get a new route. Trying again every 10 s." },
  'no-route': {
    icon: 'wrong-location',
    text: 'No route from here. Head for the blue line.',
    offersPreview: true,
  },
} satisfies Record<string, Message>;

interface Message {
  icon: IconName;
  text: string;
  /** For someone who is only trying the app, far from the route or with no position. */
  offersPreview?: boolean;
}

/** Says why the banner can't be taken at its word just now. Otherwise it is not there. */
export function StatusStrip() {
  const { guidance, location } = useServices();
  const coarse = useStore(location.store, ({ fix }) => fix !== null && !isUsable(fix));
  const current = useTrip((state) => ({
    trip: state.trip,
    cause: state.status === 'rerouting' ? (state.failure ?? state.status) : state.signal,
    hasSetOff: state.earlierM > 0 || state.progress.alongM > 0,
  }));
  const cause = current?.cause ?? 'good';
  const waiting = cause === 'searching' || cause === 'lost';
  const message: Message | undefined =
    cause === 'good' ? undefined : MESSAGES[waiting && coarse ? 'coarse' : cause];
  const live = useLiveRegion(message?.text);
  if (!current || !message) return null;

  const { icon, text, offersPreview } = message;
  return (
    <View style={styles.strip}>
      <Icon name={icon} size={size.rowIcon} color={colors.warningText} />
      <Text
        {...live}
        variant="smallMedium"
        color={colors.warningText}
        style={[layout.fill, styles.text]}
      >
        {text}
      </Text>
      {offersPreview && !current.hasSetOff && (
        <Button tone="plain" label="Preview" onPress={() => guidance.preview(current.trip)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    backgroundColor: colors.warningTint,
  },
  text: { padding: space.s },
});
