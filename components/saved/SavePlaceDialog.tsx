import { useServices } from '@/contexts/ServicesContext';
import type { PlaceDraft } from '@/services/storage/types';

import { SaveForm } from './SaveForm';

export function SavePlaceDialog({ place, onClose }: { place: PlaceDraft; onClose: () => void }) {
  const { storage, notices } = useServices();

  async function save(name: string) {
    await storage.places.add({ ...place, name });
    notices.show({ text: 'Place saved' });
  }

  return <SaveForm title="Save place" offeredName={place.name} save={save} onClose={onClose} />;
}
