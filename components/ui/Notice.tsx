import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { layout } from '@/style/theme';
import { colors, radius, size, space } from '@/style/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const KINDS = {
  info: {
    icon: 'info',
    ink: colors.text,
    ground: colors.accentTint,
    edge: colors.accentTintStrong,
  },
  warning: {
    icon: 'warning',
    ink: colors.warningText,
    ground: colors.warningTint,
    edge: colors.warningBorder,
  },
  error: {
    icon: 'error',
    ink: colors.errorText,
    ground: colors.errorTint,
    edge: colors.errorBorder,
  },
} as const;

interface Props {
  text: string;
  kind?: keyof typeof KINDS;
  action?: { label: string; run: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in place for as long as it is true. */
export function Notice({ text, kind = 'info', action, onDismiss, style }: Props) {
  const { icon, ink, ground, edge } = KINDS[kind];
  // The words need the room more than the icon does.
  const crowded = useScreenRoom().narrow && (action ?? onDismiss) !== undefined;
  const live = useLiveRegion(text);
  return (
    <View style={[styles.notice, { backgroundColor: ground, borderColor: edge }, style]}>
      {!crowded && (
        <Icon
          name={icon}
          size={size.rowIcon}
          color={kind === 'info' ? colors.accent : ink}
          style={styles.icon}
        />
      )}
      <Text {...live} variant="small" color={ink} style={[layout.fill, styles.text]}>
        {text}
      </Text>
      {action && (
        <Button
          compact
          tone="plain"
          label={action.label}
          onPress={action.run}
          style={styles.action}
        />
      )}
      {onDismiss && (
        <IconButton
          tone="plain"
          color={ink}
          icon="close"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  icon: { marginLeft: space.s },
  text: { paddingVertical: 6, paddingHorizontal: space.s },
  action: { maxWidth: '38%', marginRight: space.xs },
  dismiss: { width: size.target, height: size.target },
});
