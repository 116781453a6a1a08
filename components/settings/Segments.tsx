import capitalize from 'lodash/capitalize';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { space } from '@/style/tokens';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A choice between a few words. */
export function Segments<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, style } = props;
  return (
    <View role="group" aria-label={label} style={style}>
      <SegmentedButtons
        value={value}
        onValueChange={onChange}
        buttons={options.map((option) => ({
          value: option,
          label: capitalize(option),
          // Paper tells a phone which segment is on, but not a browser.
          accessibilityLabel:
            Platform.OS === 'web' && option === value
              ? `${capitalize(option)}, selected`
              : undefined,
          labelStyle: styles.label,
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Paper's segments are too low for a thumb.
  label: { paddingVertical: space.xs },
});
