import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Health } from '@/core/api/replies';
import { healthQuery } from '@/services/api/healthQuery';

/** What the backend covers; undefined until it has answered. */
export const useHealth = (): Health | undefined => useQuery(healthQuery(useServices().api)).data;
