import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Insets } from '@/core/camera/camera';

/** How much of each edge of the map its panels hide, for placing things clear of them. */
export const useCoveredInsets = (): Insets => useStore(useServices().camera.covered);
