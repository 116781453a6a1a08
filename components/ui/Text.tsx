import { Text as NativeText, type TextProps } from 'react-native';

import { typography } from '@/style/theme';
import { colors } from '@/style/tokens';

// Past this, the map has no room left between its cards.
export const MAX_FONT_SCALE = 1.6;
/** For words that share one row, as tabs do: up to this they fit across the smallest phone. */
export const ROW_FONT_SCALE = 1.3;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function Text({ variant = 'body', color = colors.text, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, style]}
      {...props}
    />
  );
}
