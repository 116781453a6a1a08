import type { ViewStyle } from 'react-native';

import { colors, shadows } from '@/style/tokens';

/** How a button looks: its ground, and the colour of what is on it. */
export const TONES = {
  filled: { ground: { backgroundColor: colors.accent }, ink: colors.onAccent },
  danger: { ground: { backgroundColor: colors.danger }, ink: colors.onAccent },
  tinted: { ground: { backgroundColor: colors.accentTint }, ink: colors.accent },
  outlined: {
    ground: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
    ink: colors.accent,
  },
  floating: {
    ground: { backgroundColor: colors.card, boxShadow: shadows.floating },
    ink: colors.text,
  },
  field: { ground: { backgroundColor: colors.field }, ink: colors.textSecondary },
  plain: { ground: {}, ink: colors.accent },
} satisfies Record<string, { ground: ViewStyle; ink: string }>;

export type Tone = keyof typeof TONES;
