import { useStore } from 'zustand';

import { ArrivalDrawer } from '@/components/guidance/ArrivalDrawer';
import { GuidanceOverlay } from '@/components/guidance/GuidanceOverlay';
import { useServices } from '@/contexts/ServicesContext';

/** Over the map from Start until Stop or Done. */
export function FollowScreen() {
  const { guidance } = useServices();
  const arrived = useStore(guidance.live, (state) => (state.status === 'arrived' ? state : null));
  return arrived ? <ArrivalDrawer arrived={arrived} /> : <GuidanceOverlay />;
}
