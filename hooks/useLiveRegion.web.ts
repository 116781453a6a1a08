import type { useLiveRegion as OnPhones } from './useLiveRegion';

/** A browser's screen reader watches the view itself. */
export const useLiveRegion: typeof OnPhones = () => ({ 'aria-live': 'polite' });
