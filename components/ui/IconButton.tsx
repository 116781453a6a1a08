import { StyleSheet } from 'react-native';

import { colors, radius, size } from '@/style/tokens';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  /** What a screen reader calls it. */
  label: string;
  icon: IconName;
  tone?: Tone;
  /** Replaces the tone's colour for the icon. */
  color?: string;
}

export function IconButton({ label, icon, tone = 'floating', color, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, TONES[tone].ground, style]} {...props}>
      <Icon name={icon} color={props.disabled ? colors.disabled : (color ?? TONES[tone].ink)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.control,
    height: size.control,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
