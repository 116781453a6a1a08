import { startBackendProcess } from '@/bench/support/backendProcess';

/** The built backend and app on a free loopback port, with the sample cities and no other region. */
export const startBackend = (settings = {}) =>
  startBackendProcess({ REGION_FILES: '', ...settings });
