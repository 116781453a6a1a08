import capitalize from 'lodash/capitalize';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { space } from '@/style/tokens';

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A choice between a few words. */
export function Segments<Value extends string>({ options, value, onChange, style }: Props<Value>) {
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={options.map((option) => ({
        value: option,
        label: capitalize(option),
        labelStyle: styles.label,
      }))}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  // Paper's segments are too low for a thumb.
  label: { paddingVertical: space.xs },
});
