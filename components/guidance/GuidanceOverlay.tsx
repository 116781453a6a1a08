import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LocationBanner } from '@/components/location/LocationBanner';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useMapCover } from '@/hooks/useMapCover';
import { layout } from '@/style/theme';
import { space } from '@/style/tokens';

import { FollowButtons } from './FollowButtons';
import { TripBar } from './TripBar';
import { TripStepsDrawer } from './TripStepsDrawer';
import { TurnBanner } from './TurnBanner';

const SAMPLE_REASON =
  "This is a preview: sample roads lack turn restrictions, so they can't guide a real car.";

/** Everything over the map during a trip. No fix re-renders it: its parts listen for themselves. */
export function GuidanceOverlay() {
  const { guidance } = useServices();
  const { top } = useSafeAreaInsets();
  const simulated = useStore(guidance.status, ({ preview }) => preview !== null);
  const explaining = useStore(guidance.status, ({ preview }) => preview?.inPlaceOfStart);
  const [open, setOpen] = useState<'steps' | 'stopQuestion' | null>(null);
  const setCover = useMapCover('top');
  useBackButton(() => (simulated ? guidance.stop() : setOpen('stopQuestion')));

  return (
    <View style={layout.overlay}>
      <View
        style={[layout.panel, styles.top, { paddingTop: top + space.m }]}
        onLayout={(event) => setCover(Math.round(event.nativeEvent.layout.height))}
      >
        <TurnBanner />
        {!simulated && <LocationBanner />}
        {explaining && (
          <Notice
            text={SAMPLE_REASON}
            onDismiss={() => guidance.adjustPreview({ inPlaceOfStart: false })}
          />
        )}
      </View>
      {open === 'steps' ? (
        <TripStepsDrawer onClose={() => setOpen(null)} />
      ) : (
        <>
          <FollowButtons />
          <TripBar onShowSteps={() => setOpen('steps')} />
        </>
      )}
      {open === 'stopQuestion' && (
        <Dialog
          title="Stop this trip?"
          confirmLabel="Stop trip"
          onConfirm={() => guidance.stop()}
          cancelLabel="Keep going"
          onCancel={() => setOpen(null)}
        >
          <Text>Directions will end.</Text>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.s, paddingHorizontal: space.m, pointerEvents: 'box-none' },
});
