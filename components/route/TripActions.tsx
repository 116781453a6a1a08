import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveTripDialog } from '@/components/saved/SaveTripDialog';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import type { Route, Waypoint } from '@/core/model/route';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { useStartTrip } from '@/hooks/useStartTrip';
import { tripDraft } from '@/services/guidance/tripDraft';
import { type CompletePlan, routedMode } from '@/services/planner/plan';
import { space } from '@/style/tokens';

/** "My location" means nothing once the trip is saved, so such an end goes by its address. */
function useWaypoint({ label, source, point }: CompletePlan['origin']): Waypoint {
  const named = usePlaceName(source === 'place' ? { ...point, name: label } : point);
  return { label: named.label, ...point };
}

/** Save trip, Preview and Start, for the chosen route. */
export function TripActions({ plan, route }: { plan: CompletePlan; route: Route }) {
  const { guidance } = useServices();
  const start = useStartTrip();
  const [saving, setSaving] = useState(false);
  const [starting, setStarting] = useState(false);
  const origin = useWaypoint(plan.origin);
  const destination = useWaypoint(plan.destination);
  const trip = { route, mode: routedMode(plan.mode), origin, destination };
  // Someone who is far from anywhere covered has no use for guidance.
  const previewFirst = plan.origin.source === 'standIn';

  return (
    <View style={styles.actions}>
      <Action icon="bookmark-border" label="Save trip" onPress={() => setSaving(true)} />
      <Action
        main={previewFirst}
        icon="play-arrow"
        label="Preview"
        onPress={() => guidance.preview(trip)}
      />
      <Action
        main={!previewFirst}
        icon="navigation"
        label="Start"
        disabled={starting}
        onPress={() => {
          setStarting(true);
          void start(trip).finally(() => setStarting(false));
        }}
      />
      {saving && <SaveTripDialog trip={tripDraft(trip)} onClose={() => setSaving(false)} />}
    </View>
  );
}

interface ActionProps {
  label: string;
  icon: IconName;
  main?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** To stay in one row, the lesser actions give up their icons, and then their words. */
function Action({ main, icon, ...props }: ActionProps) {
  const { narrow, cramped } = useScreenRoom();
  if (main) return <Button icon={icon} style={[styles.action, styles.main]} {...props} />;
  if (cramped) return <IconButton tone="outlined" icon={icon} {...props} />;
  return (
    <Button tone="outlined" icon={narrow ? undefined : icon} style={styles.action} {...props} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.s },
  main: { flexGrow: 4 },
});
