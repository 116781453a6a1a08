import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { useMapCover } from '@/hooks/useMapCover';
import { layout } from '@/style/theme';
import { colors, radius, shadows, space } from '@/style/tokens';

const HANDLE_HEIGHT = 18;
const MAX_SHARE = 0.75;

/** Saves a browser's keyboard from crossing the whole map to reach what it has just opened. */
const TAKES_FOCUS = Platform.OS === 'web' && {
  tabIndex: -1 as const,
  ref: (view: unknown) => (view as HTMLElement | null)?.focus({ preventScroll: true }),
};

interface Props {
  /** What a screen reader calls it. */
  label: string;
  children: ReactNode;
  /** Dragging down, Android's back button or Escape calls this. Without it the drawer stays. */
  onClose?: () => void;
  /**
   * A fixed share of the screen, for children that scroll by themselves (BottomSheetFlatList).
   * Without it the drawer is as tall as its children, and scrolls past `maxShare`.
   */
  heightShare?: number;
  maxShare?: number;
}

/** A white sheet over the map, open while mounted. It tells the camera how much it hides. */
export function Drawer({ label, children, onClose, heightShare, maxShare = MAX_SHARE }: Props) {
  const [roomPx, setRoomPx] = useState(0);
  const [contentPx, setContentPx] = useState(0);
  const fitsContent = heightShare === undefined;
  const heightPx = fitsContent
    ? contentPx && Math.min(contentPx + HANDLE_HEIGHT, roomPx * maxShare)
    : roomPx * heightShare;

  const setCover = useMapCover('bottom');
  useEffect(() => setCover(Math.round(heightPx)), [setCover, heightPx]);
  useBackButton(onClose);

  const region = { role: 'region', 'aria-label': label, ...(onClose && TAKES_FOCUS) } as const;

  return (
    <View style={layout.overlay} onLayout={(event) => setRoomPx(event.nativeEvent.layout.height)}>
      <View style={[layout.panel, styles.column]}>
        <BottomSheet
          // As one accessible element, it would hide its buttons from VoiceOver.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enableDynamicSizing={fitsContent}
          maxDynamicContentSize={roomPx ? roomPx * maxShare : undefined}
          snapPoints={fitsContent ? undefined : [`${heightShare * 100}%`]}
          enablePanDownToClose={onClose !== undefined}
          onClose={onClose}
          handleComponent={Handle}
          backgroundComponent={Background}
        >
          {fitsContent ? (
            <BottomSheetScrollView
              // A dialog opened from in here would lose its first tap to closing the keyboard.
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(_, height) => setContentPx(height)}
            >
              <View {...region} style={[styles.region, styles.content]}>
                {children}
              </View>
            </BottomSheetScrollView>
          ) : (
            <View {...region} style={[styles.region, layout.fill]}>
              {children}
            </View>
          )}
        </BottomSheet>
      </View>
    </View>
  );
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  column: { flex: 1, pointerEvents: 'box-none' },
  region: { outlineWidth: 0, outlineStyle: 'solid' },
  content: { paddingHorizontal: space.l, paddingBottom: space.m, gap: space.m },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.handle },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    boxShadow: shadows.drawer,
  },
});
