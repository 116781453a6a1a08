import { useWindowDimensions } from 'react-native';

const NARROW_PX = 360;
const SHORT_PX = 740;
/** As on a small phone with large text: only what matters most stays in view. */
const CRAMPED_PX = 400;
/** From here a drawer leaves room for the map's buttons beside it. */
const WIDE_PX = 700;

/** Whether a layout should tighten up. Large text counts as a smaller screen. */
export function useScreenRoom(): Record<'narrow' | 'short' | 'cramped' | 'wide', boolean> {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    narrow: width / fontScale < NARROW_PX,
    short: height / fontScale < SHORT_PX,
    cramped: height / fontScale < CRAMPED_PX,
    wide: width >= WIDE_PX,
  };
}
