/** Angles in degrees. */

export const toRadians = (deg: number): number => (deg * Math.PI) / 180;
export const toDegrees = (rad: number): number => (rad * 180) / Math.PI;

/** Into 0 up to, but not including, 360. */
export const wrap360 = (deg: number): number => ((deg % 360) + 360) % 360;

/** Into -180..180. A value already there keeps every digit. */
export const wrap180 = (deg: number): number =>
  deg >= -180 && deg <= 180 ? deg : wrap360(deg + 180) - 180;

/** The short turn from one direction to another; positive is clockwise. */
export const turnDeg = (fromDeg: number, toDeg: number): number => wrap180(toDeg - fromDeg);

/** The direction a `share` (0..1) of the way through the short turn. */
export const blendDeg = (fromDeg: number, toDeg: number, share: number): number =>
  wrap360(fromDeg + turnDeg(fromDeg, toDeg) * share);

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export const compassPoint = (deg: number): (typeof COMPASS_POINTS)[number] =>
  COMPASS_POINTS[Math.round(wrap360(deg) / 45) % 8] ?? 'north';
