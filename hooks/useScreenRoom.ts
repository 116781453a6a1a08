import { useWindowDimensions } from 'react-native';

const NARROW_PX = 360;
const SHORT_PX = 740;

/** Whether a layout should tighten up. Large text counts as a smaller screen. */
export function useScreenRoom(): { narrow: boolean; short: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { narrow: width / fontScale < NARROW_PX, short: height / fontScale < SHORT_PX };
}
