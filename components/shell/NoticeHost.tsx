import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { layout } from '@/style/theme';
import { colors, radius, shadows, size, space } from '@/style/tokens';

const DEFAULT_DURATION_MS = 4000;

/** Shows the passing notice, `bottomPx` above the bottom of the screen area. */
export function NoticeHost({ bottomPx }: { bottomPx: number }) {
  const { notices } = useServices();
  const notice = useStore(notices.store, ({ current }) => current);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => notices.dismiss(), notice.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notices, notice]);

  if (!notice) return null;
  const { text, action } = notice;
  return (
    <View style={[layout.overlay, styles.host, { bottom: bottomPx }]}>
      <View role="alert" style={[layout.panel, styles.bar]}>
        <Text variant="small" color={colors.onAccent} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            tone="plain"
            color={colors.accentOnDark}
            label={action.label}
            onPress={() => {
              notices.dismiss();
              action.run();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { justifyContent: 'flex-end', padding: space.m },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingHorizontal: space.l, paddingVertical: space.m },
});
