import { colors } from '@/style/tokens';

/** How each end of a trip is named and marked. */
export const END_LOOKS = {
  origin: {
    label: 'Origin',
    prompt: 'Choose a starting point',
    confirm: 'Set as starting point',
    icon: 'trip-origin',
    color: colors.mapAccent,
  },
  destination: {
    label: 'Destination',
    prompt: 'Choose a destination',
    confirm: 'Set as destination',
    icon: 'place',
    color: colors.danger,
  },
} as const;
