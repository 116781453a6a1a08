import type { TextProps } from 'react-native';

import { colors } from '@/style/tokens';

import { Text } from './Text';

/** Small print, under whatever the user can do. */
export function Footnote(props: TextProps) {
  return <Text variant="caption" color={colors.textSecondary} {...props} />;
}
