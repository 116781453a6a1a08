import capitalize from 'lodash/capitalize';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { haptics } from '@/services/haptics';
import { colors, radius, size, space } from '@/style/tokens';

import { Icon, type IconName } from './Icon';
import { ROW_FONT_SCALE } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  iconOf?: (option: Value) => IconName;
  /** No frame: only the chosen one has a ground. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A choice between a few words. */
export function Segments<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, iconOf, bare, style } = props;
  const buttons = options.map((option) => {
    const name = capitalize(option);
    const on = option === value;
    const ink = on ? colors.onAccent : colors.text;
    return {
      value: option,
      label: name,
      icon: iconOf && (() => <Icon name={iconOf(option)} size={size.rowIcon} color={ink} />),
      // Paper tells a phone which segment is on, but not a browser.
      accessibilityLabel: Platform.OS === 'web' && on ? `${name}, selected` : name,
      onPress: () => haptics.tap(),
      style: bare && styles.bare,
      labelStyle: [styles.label, !iconOf && styles.wordOnly],
      labelMaxFontSizeMultiplier: ROW_FONT_SCALE,
    };
  });
  return (
    <View role="group" aria-label={label} style={style}>
      <SegmentedButtons value={value} onValueChange={onChange} buttons={buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Paper's segments are too low for a thumb, and in a browser they cut a word at their padding.
  label: { paddingVertical: 3, flexShrink: 0, maxWidth: size.panelWidth },
  // Without an icon, the word may use that padding too.
  wordOnly: { marginHorizontal: -space.l },
  // Paper squares the inner corners one by one.
  bare: {
    minWidth: size.target,
    borderWidth: 0,
    borderRadius: radius.round,
    borderTopLeftRadius: radius.round,
    borderTopRightRadius: radius.round,
    borderBottomLeftRadius: radius.round,
    borderBottomRightRadius: radius.round,
    overflow: 'hidden',
  },
});
