import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { haptics } from '@/services/haptics';
import { size } from '@/style/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser, Pressable takes the space bar on buttons only. Radios and tabs need it too. */
const SPACE_PRESSES = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    (event.currentTarget as HTMLElement).click();
  },
};

/** Anything that can be tapped: big enough for a thumb, and seen and felt when pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={(event) => {
        haptics.tap();
        onPress?.(event);
      }}
      {...((props.role === 'radio' || props.role === 'tab') && SPACE_PRESSES)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.7 },
});
