import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import type { RoutedMode } from '@/core/model/route';

const GOING: Record<RoutedMode, string> = { drive: 'driving', walk: 'walking', bicycle: 'cycling' };

/** Offers to take up the trip that was under way when the app was closed. */
export function ResumeTripDialog() {
  const { guidance } = useServices();
  const trip = useStore(guidance.status, ({ interrupted }) => interrupted);
  if (!trip) return null;
  return (
    <Dialog
      title="Resume your trip?"
      confirmLabel="Resume"
      onConfirm={() => guidance.resume()}
      cancelLabel="End trip"
      onCancel={() => guidance.stop()}
    >
      <Text>
        You were {GOING[trip.mode]} to {trip.destination.label}.
      </Text>
    </Dialog>
  );
}
