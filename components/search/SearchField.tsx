import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { typography } from '@/style/theme';
import { colors, radius, size, space } from '@/style/tokens';

interface Props {
  ref: Ref<TextInput>;
  label: string;
  text: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
  onClear: () => void;
  onBack?: () => void;
}

export function SearchField(props: Props) {
  const { ref, label, text, autoFocus, onChange, onSubmit, onClear, onBack } = props;
  const button = { tone: 'plain', color: colors.textSecondary } as const;
  return (
    <View style={styles.field}>
      {onBack ? (
        <IconButton {...button} icon="arrow-back" label="Back" onPress={onBack} />
      ) : (
        <Icon name="search" color={colors.textSecondary} style={styles.icon} />
      )}
      <TextInput
        ref={ref}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        selectTextOnFocus
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        style={styles.input}
      />
      {text !== '' && <IconButton {...button} icon="close" label="Clear" onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.l,
    marginBottom: space.m,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.field,
  },
  icon: { marginHorizontal: space.m },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.bar,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The caret shows the focus; the browser's square ring would cut across the pill.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
