import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/style/theme';
import { colors, radius, shadows, space } from '@/style/tokens';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  children?: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  /** Also Android's back button and the Escape key. A tap outside does nothing, so no text is lost. */
  onCancel: () => void;
  /** Stops a second tap while the first is being carried out. */
  busy?: boolean;
}

/** A question or a small form, shown while mounted. It stays above the keyboard. */
export function Dialog(props: Props) {
  const { title, children, confirmLabel, onConfirm, cancelLabel = 'Cancel', onCancel } = props;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.card, { marginTop: top + space.l, marginBottom: bottom + space.l }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button tone="outlined" label={cancelLabel} onPress={onCancel} style={layout.fill} />
            <Button
              label={confirmLabel}
              onPress={onConfirm}
              disabled={props.busy}
              style={layout.fill}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.dialog,
  },
  content: { padding: space.xl, gap: space.m },
  buttons: { flexDirection: 'row', gap: space.m, padding: space.xl, paddingTop: 0 },
});
