import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useCoveredInsets } from '@/hooks/useCoveredInsets';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { layout } from '@/style/theme';
import { colors, radius, shadows, size, space } from '@/style/tokens';

const DEFAULT_DURATION_MS = 4000;

/** Shows the passing notice. Over the map it stays above drawers and the trip bar. */
export function NoticeHost({ overMap }: { overMap: boolean }) {
  const covered = useCoveredInsets();
  const { bottom } = useSafeAreaInsets();
  const { notices } = useServices();
  const notice = useStore(notices.store, ({ current }) => current);
  const live = useLiveRegion(notice?.text);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => notices.dismiss(), notice.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notices, notice]);

  if (!notice) return null;
  const { text, action } = notice;
  // Clear of the map's credits, and of its bottom row of buttons unless a drawer replaces that.
  const aboveMapPx = size.credits + (covered.bottom || size.control + space.m);
  return (
    <View
      style={[layout.overlay, styles.host, { bottom: overMap ? aboveMapPx : bottom + space.m }]}
    >
      <View {...live} role="alert" style={[layout.panel, styles.bar]}>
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
  host: { justifyContent: 'flex-end', paddingHorizontal: space.m },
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
