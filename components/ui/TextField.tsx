import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useLiveRegion } from '@/hooks/useLiveRegion';
import { typography } from '@/style/theme';
import { colors, radius, space } from '@/style/tokens';

import { MAX_FONT_SCALE, Text } from './Text';

interface Props extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: Props) {
  const live = useLiveRegion(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="smallMedium" color={colors.textSecondary}>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={!!error}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineColor={colors.field}
        outlineStyle={styles.outline}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
        contentStyle={[styles.content, props.multiline && styles.lines]}
        {...props}
      />
      {!!error && (
        <Text {...live} role="alert" variant="small" color={colors.errorText}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: radius.field },
  input: { backgroundColor: colors.field },
  content: { fontFamily: typography.body.fontFamily },
  lines: { paddingTop: space.m, paddingBottom: space.m },
});
