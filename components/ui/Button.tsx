import { StyleSheet } from 'react-native';

import { radius, size, space } from '@/style/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the tone's colour for the label and icon. */
  color?: string;
  /** Fully rounded ends, as on buttons that float over the map. */
  pill?: boolean;
  /** Smaller type and padding, for a button that shares its line with text. */
  compact?: boolean;
}

export function Button(allProps: Props) {
  const { label, icon, tone = 'filled', color, pill, compact, style, ...props } = allProps;
  const ink = color ?? TONES[tone].ink;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        TONES[tone].ground,
        compact && styles.compact,
        pill && styles.pill,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={size.rowIcon} color={ink} />}
      <Text variant={compact ? 'smallMedium' : 'bodyMedium'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: size.control,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
  },
  compact: { gap: space.xs, minHeight: size.target, paddingHorizontal: space.s },
  pill: { borderRadius: radius.round, paddingHorizontal: space.l },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
