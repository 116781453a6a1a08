import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/style/tokens';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** A six-digit hex colour. */
  color?: string;
  /** By default a faint wash of `color`. */
  ground?: string;
  size?: number;
}

export function IconDisc({ icon, color = colors.accent, ground = `${color}1A`, size = 40 }: Props) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
