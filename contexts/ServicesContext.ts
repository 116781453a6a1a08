import { createContext, use } from 'react';

import type { Services } from '@/services/createServices';

/** Its value never changes. State is in the services' stores, so only their readers re-render. */
export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
