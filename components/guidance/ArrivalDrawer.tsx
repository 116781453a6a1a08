import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SaveTripDialog } from '@/components/saved/SaveTripDialog';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { IconDisc } from '@/components/ui/IconDisc';
import { ROW_FONT_SCALE, Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { formatDistance, formatDuration } from '@/core/format/measures';
import type { Arrived } from '@/core/guidance/state';
import { shortfallText } from '@/core/guidance/wording';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { useUnits } from '@/hooks/useUnits';
import { tripDraft } from '@/services/guidance/tripDraft';
import { addressQuery } from '@/services/selection/placeQueries';
import { layout } from '@/style/theme';
import { colors, radius, space } from '@/style/tokens';

import { clockTime } from './clockTime';

const DISC_SIZE = 56;

function Total({ value, label }: { value: string; label: string }) {
  return (
    <View accessible style={styles.total}>
      <Text
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={ROW_FONT_SCALE}
      >
        {value}
      </Text>
      <Text variant="caption" color={colors.textSecondary}>
        {label}
      </Text>
    </View>
  );
}

/** The end of a trip: that we are there, or else how far is left and which way. */
export function ArrivalDrawer({ arrived }: { arrived: Arrived }) {
  const { trip, route, shortfall, earlierM, startedAtMs, arrivedAtMs } = arrived;
  const { api, guidance } = useServices();
  const navigation = useAppNavigation();
  const units = useUnits();
  const simulated = useStore(guidance.status, ({ preview }) => preview !== null);
  const { data: address } = useQuery(addressQuery(api, trip.destination));
  const { cramped } = useScreenRoom();
  const [saving, setSaving] = useState(false);

  const { label } = trip.destination;
  const color = shortfall ? colors.accent : colors.success;
  const detail = shortfall
    ? `${shortfallText(shortfall, (distanceM) => formatDistance(distanceM, units))} from here`
    : address;
  const headline = shortfall ? 'The route ends here' : 'You have arrived';
  const live = useLiveRegion(headline);

  function finish() {
    guidance.stop();
    // After a preview the real trip may be next, so its plan stays in view.
    if (!simulated) navigation.navigate('Map');
  }

  const totals = (
    <View style={styles.totals}>
      <Total label="Distance" value={formatDistance(earlierM + route.distanceM, units)} />
      <View style={styles.divider} />
      <Total label="Time" value={formatDuration((arrivedAtMs - startedAtMs) / 1000)} />
      <View style={styles.divider} />
      {simulated ? (
        <Total label="Simulated" value="Preview" />
      ) : (
        <Total label="Arrived" value={clockTime(arrivedAtMs)} />
      )}
    </View>
  );

  return (
    <>
      <Drawer label="Arrival" onClose={finish} maxShare={0.85}>
        <View style={styles.summary}>
          {!cramped && (
            <IconDisc
              icon={shortfall ? 'directions-walk' : 'check'}
              color={color}
              size={DISC_SIZE}
            />
          )}
          <Text {...live} role="heading" variant="headline" color={color} style={styles.centred}>
            {headline}
          </Text>
          <Text variant="heading" numberOfLines={2} style={styles.centred}>
            {label}
          </Text>
          {detail && detail !== label ? (
            <Text
              variant={shortfall ? 'bodyMedium' : 'small'}
              color={shortfall ? colors.text : colors.textSecondary}
              numberOfLines={2}
              style={styles.centred}
            >
              {detail}
            </Text>
          ) : null}
        </View>
        {!cramped && totals}
        <View style={styles.buttons}>
          <Button
            tone="outlined"
            icon="bookmark-border"
            label="Save trip"
            onPress={() => setSaving(true)}
          />
          <Button label="Done" onPress={finish} style={layout.fill} />
        </View>
        {cramped && totals}
      </Drawer>
      {saving && <SaveTripDialog trip={tripDraft(trip)} onClose={() => setSaving(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
  totals: {
    flexDirection: 'row',
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.row,
  },
  total: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs },
  divider: { width: 1, backgroundColor: colors.divider },
  buttons: { flexDirection: 'row', gap: space.m },
});
