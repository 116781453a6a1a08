import type { Health } from '@/core/api/replies';

export const NO_PLACES = 'No places found. Try a wider area or another word.';

/** For the operator, so it comes after whatever a user can understand and do. */
export const HOW_TO_COVER = 'Running this server? Add places with OSM_CONTACT or REGION_FILES.';

/** "Montevideo and Astana", or nothing where the backend has no region. */
export function regionNames(regions: Health['regions']): string {
  const names = regions.map(({ name }) => name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
