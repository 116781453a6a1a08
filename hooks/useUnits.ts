import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Units } from '@/core/model/settings';

export const useUnits = (): Units =>
  useStore(useServices().storage.settings.store, ({ units }) => units);
