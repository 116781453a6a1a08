import { wrap360 } from '@/core/geo/angles';

/** What expo-location's heading feed sends. `accuracy` runs from 0, unreliable, to 3. */
interface HeadingReport {
  magHeading: number;
  trueHeading: number;
  accuracy: number;
}

export interface Heading {
  headingMagDeg: number | undefined;
  headingTrueDeg: number | undefined;
  lowAccuracy: boolean;
}

/** Only exactly -1 means unknown: Android leaves a heading just west of north negative. */
const known = (deg: number) => (deg === -1 || !Number.isFinite(deg) ? undefined : wrap360(deg));

export const toHeading = ({ magHeading, trueHeading, accuracy }: HeadingReport): Heading => ({
  headingMagDeg: known(magHeading),
  headingTrueDeg: known(trueHeading),
  lowAccuracy: accuracy <= 1,
});
