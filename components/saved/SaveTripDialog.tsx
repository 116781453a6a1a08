import { useServices } from '@/contexts/ServicesContext';
import type { TripDraft } from '@/services/storage/types';

import { SaveForm } from './SaveForm';

export function SaveTripDialog({ trip, onClose }: { trip: TripDraft; onClose: () => void }) {
  const { storage, notices } = useServices();

  async function save(name: string) {
    await storage.trips.add({ ...trip, name });
    notices.show({ text: 'Trip saved' });
  }

  return <SaveForm title="Save trip" offeredName={trip.name} save={save} onClose={onClose} />;
}
