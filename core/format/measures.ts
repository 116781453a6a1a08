/** Numbers as people read them. Each is rounded before its unit is chosen, so 999.6 m is 1.0 km. */
import type { LatLon } from '@/core/geo/point';
import type { Units } from '@/core/model/settings';

export const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const FEET_IN_TENTH_OF_MILE = 528;

export function formatDistance(distanceM: number, units: Units): string {
  if (units === 'imperial') {
    const feet = Math.round(distanceM / METRES_PER_FOOT);
    if (feet < FEET_IN_TENTH_OF_MILE) return `${feet} ft`;
    return `${(distanceM / METRES_PER_MILE).toFixed(1)} mi`;
  }
  const metres = Math.round(distanceM);
  return metres < 1000 ? `${metres} m` : `${(Math.round(distanceM / 100) / 10).toFixed(1)} km`;
}

/** Never under a minute: "0 min" would read as being there. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Six decimals are about 10 cm. */
export function formatCoordinates({ lat, lon }: LatLon, decimals = 6): string {
  // Rounding first keeps a tiny negative value from showing as "-0.0000".
  return [lat, lon].map((deg) => Number(deg.toFixed(decimals)).toFixed(decimals)).join(', ');
}
