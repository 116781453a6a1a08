import type { IconName } from '@/components/ui/Icon';
import type { TravelMode } from '@/core/model/route';

export const MODE_LOOKS: Record<TravelMode, { label: string; icon: IconName }> = {
  drive: { label: 'Drive', icon: 'directions-car' },
  walk: { label: 'Walk', icon: 'directions-walk' },
  bicycle: { label: 'Bicycle', icon: 'directions-bike' },
  transit: { label: 'Transit', icon: 'directions-transit' },
};
