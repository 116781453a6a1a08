import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { colors, size as sizes } from '@/style/tokens';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ size = sizes.icon, color = colors.text, ...props }: Props) {
  return <MaterialIcons aria-hidden size={size} color={color} {...props} />;
}
