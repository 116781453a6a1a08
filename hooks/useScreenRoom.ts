import { useWindowDimensions } from 'react-native';

const NARROW_PX = 360;
const SHORT_PX = 740;
/** From here a drawer leaves room for the map's buttons beside it. */
const WIDE_PX = 700;

/** Whether a layout should tighten up. Large text counts as a smaller screen. */
export function useScreenRoom(): { narrow: boolean; short: boolean; wide: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    narrow: width / fontScale < NARROW_PX,
    short: height / fontScale < SHORT_PX,
    wide: width >= WIDE_PX,
  };
}
