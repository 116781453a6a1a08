import type { Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { layout, typography } from '@/style/theme';
import { colors, radius, size, space } from '@/style/tokens';

interface Props {
  ref: Ref<NativeTextInput>;
  label: string;
  text: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
  onClear: () => void;
  onBack?: () => void;
}

/** Not Paper's Searchbar, whose own buttons are too small and take the focus while hidden. */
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
        mode="outlined"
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
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineStyle={layout.hidden}
        style={styles.input}
        contentStyle={styles.text}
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
  input: { flex: 1, height: size.bar, marginRight: space.s },
  text: { fontFamily: typography.body.fontFamily, paddingHorizontal: 0 },
});
