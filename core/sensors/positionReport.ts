/** Turns what Android, iOS and browsers report into a Fix. Each marks a missing value its own way. */
import { wrap360 } from '@/core/geo/angles';
import type { Fix } from '@/core/model/fix';

/** The shape that expo-location and the browser's Geolocation API share. */
interface ReportedCoordinates {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  altitude: number | null;
  altitudeAccuracy: number | null;
  heading: number | null;
  speed: number | null;
}

/** Slower than this, a course is noise, or Android's 0 for "unknown". */
const MIN_SPEED_FOR_COURSE_MPS = 1;

const isNumber = (value: number | null): value is number => Number.isFinite(value);

/** Missing is 0 with an accuracy of 0 or null on Android, and a negative accuracy on iOS. */
const hasAltitude = (altitude: number, accuracy: number | null) =>
  isNumber(accuracy) ? accuracy > 0 : altitude !== 0;

/** Null when the report holds no position, which iOS marks with a negative accuracy. */
export function toFix(report: ReportedCoordinates, timeMs: number): Fix | null {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy, heading, speed } = report;
  const onEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  if (!onEarth || (accuracy ?? 0) < 0) return null;

  const fix: Fix = { lat: latitude, lon: longitude, timeMs };
  if (isNumber(accuracy) && accuracy > 0) fix.accuracyM = accuracy;
  if (isNumber(altitude) && hasAltitude(altitude, altitudeAccuracy)) fix.altitudeM = altitude;
  if (isNumber(speed) && speed >= 0) fix.speedMps = speed;
  const moving = (fix.speedMps ?? 0) >= MIN_SPEED_FOR_COURSE_MPS;
  if (moving && isNumber(heading) && heading >= 0) fix.courseDeg = wrap360(heading);
  return fix;
}
