import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SaveTripDialog } from '@/components/saved/SaveTripDialog';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { Route, Waypoint } from '@/core/model/route';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useStartTrip } from '@/hooks/useStartTrip';
import { type CompletePlan, routedMode } from '@/services/planner/plan';
import { space } from '@/style/tokens';

/** Three buttons with their icons need this much, at the normal text size. */
const ROOMY_WIDTH_PX = 380;

/** "My location" means nothing once the trip is saved, so such an end goes by its address. */
function useWaypoint({ label, source, point }: CompletePlan['origin']): Waypoint {
  const named = usePlaceName(source === 'place' ? { ...point, name: label } : point);
  return { label: named.label, ...point };
}

/** Save trip, Preview and Start, for the chosen route. */
export function TripActions({ plan, route }: { plan: CompletePlan; route: Route }) {
  const { guidance } = useServices();
  const start = useStartTrip();
  const { width, fontScale } = useWindowDimensions();
  const [saving, setSaving] = useState(false);
  const [starting, setStarting] = useState(false);
  const origin = useWaypoint(plan.origin);
  const destination = useWaypoint(plan.destination);
  const trip = { route, mode: routedMode(plan.mode), origin, destination };
  const roomy = width / fontScale >= ROOMY_WIDTH_PX;
  const { distanceM, durationS, polyline } = route;

  return (
    <View style={styles.actions}>
      <Button
        tone="outlined"
        icon={roomy ? 'bookmark-border' : undefined}
        label="Save trip"
        onPress={() => setSaving(true)}
        style={styles.action}
      />
      <Button
        tone="outlined"
        icon={roomy ? 'play-arrow' : undefined}
        label="Preview"
        onPress={() => guidance.preview(trip)}
        style={styles.action}
      />
      <Button
        icon="navigation"
        label="Start"
        disabled={starting}
        onPress={() => {
          setStarting(true);
          void start(trip).finally(() => setStarting(false));
        }}
        style={[styles.action, styles.start]}
      />
      {saving && (
        <SaveTripDialog
          trip={{
            name: `${origin.label} to ${destination.label}`,
            ...{ origin, destination, mode: plan.mode, distanceM, durationS, polyline },
          }}
          onClose={() => setSaving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.s },
  start: { flexGrow: 4 },
});
