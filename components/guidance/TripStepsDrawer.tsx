import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StepList } from '@/components/route/StepList';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerHeader } from '@/components/ui/DrawerHeader';
import { useServices } from '@/contexts/ServicesContext';
import type { Route } from '@/core/model/route';
import { useTrip } from '@/hooks/useTrip';
import { layout } from '@/style/theme';
import { space } from '@/style/tokens';

/** The step list during a trip. Half the screen, so that the banner and a tapped turn both show. */
export function TripStepsDrawer({ onClose }: { onClose: () => void }) {
  const { guidance } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [picked, setPicked] = useState<{ route: Route; index: number } | null>(null);
  const current = useTrip(({ route, trip, progress }) => ({
    route,
    label: trip.destination.label,
    stepIndex: progress.stepIndex,
  }));
  if (!current) return null;
  const { route, label, stepIndex } = current;

  function pick(index: number) {
    setPicked({ route, index });
    guidance.showStep(index);
  }

  function close() {
    if (picked) guidance.showTraveller();
    onClose();
  }

  return (
    <Drawer label="Steps" heightShare={0.5} onClose={close}>
      <View style={styles.header}>
        <DrawerHeader
          title={`Step ${stepIndex + 1} of ${route.steps.length}`}
          subtitle={`To ${label}`}
          onClose={close}
        />
      </View>
      <View style={[layout.fill, { paddingBottom: bottom }]}>
        <StepList
          route={route}
          destinationLabel={label}
          currentIndex={stepIndex}
          selectedIndex={picked?.route === route ? picked.index : null}
          onSelect={pick}
        />
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingBottom: space.s },
});
