import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawer } from '@/components/ui/Drawer';
import { DrawerHeader } from '@/components/ui/DrawerHeader';
import type { Route } from '@/core/model/route';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { useStepOnMap } from '@/hooks/useStepOnMap';
import type { CompletePlan } from '@/services/planner/plan';
import { space } from '@/style/tokens';

import { MODE_LOOKS } from './modeLooks';
import { RouteFigures } from './RouteFigures';
import { StepList } from './StepList';
import { TripActions } from './TripActions';

const HEIGHT_SHARE = 0.66;
const CRAMPED_SHARE = 0.8;

interface Props {
  plan: CompletePlan;
  route: Route;
  onClose: () => void;
}

export function StepsDrawer({ plan, route, onClose }: Props) {
  const [selectedIndex, select] = useState<number | null>(null);
  const { label } = plan.destination;
  const { cramped } = useScreenRoom();
  useStepOnMap(route, selectedIndex);
  return (
    <Drawer label="Steps" heightShare={cramped ? CRAMPED_SHARE : HEIGHT_SHARE} onClose={onClose}>
      <View style={styles.header}>
        <DrawerHeader
          title={<RouteFigures route={route} variant="title" />}
          subtitle={`${MODE_LOOKS[plan.mode].label} to ${label} · ${route.steps.length}\u00a0steps`}
          onClose={onClose}
        />
      </View>
      <StepList
        route={route}
        destinationLabel={label}
        selectedIndex={selectedIndex}
        onSelect={select}
      />
      <View style={styles.footer}>
        <TripActions plan={plan} route={route} />
      </View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingBottom: space.s },
  footer: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
});
