import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ResumeTripDialog } from '@/components/guidance/ResumeTripDialog';
import { MapHost } from '@/components/map/MapHost';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { NoticeHost } from '@/components/shell/NoticeHost';
import { TabBar } from '@/components/shell/TabBar';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation, type ScreenName } from '@/hooks/useAppNavigation';
import { layout } from '@/style/theme';

import { FollowScreen } from './FollowScreen';
import { MapScreen } from './MapScreen';
import { RouteScreen } from './RouteScreen';

interface Props {
  screen: ScreenName;
  /** The navigator's scenes. */
  children: ReactNode;
}

/**
 * What surrounds the scenes: the one mounted map, the screen drawn over it, and the tab bar.
 * The map lies over the scenes, not beneath them, where touches may not reach it on a phone.
 */
export function AppFrame({ screen, children }: Props) {
  const { guidance } = useServices();
  const navigation = useAppNavigation();
  const guidanceState = useStore(guidance.status, ({ state }) => state);

  const guiding = guidanceState !== 'idle';
  const underWay = guiding && guidanceState !== 'arrived';
  useEffect(() => {
    if (underWay) navigation.navigate('Route');
  }, [navigation, underWay]);

  const overMap = screen === 'Map' || screen === 'Route';
  const hasTabs = !underWay && screen !== 'StreetView';
  const MapOverlay = guiding ? FollowScreen : screen === 'Map' ? MapScreen : RouteScreen;

  function leaveCrash() {
    guidance.stop();
    navigation.navigate('Map');
  }

  return (
    <View style={layout.fill}>
      <View style={styles.screens}>
        <View aria-hidden={overMap} style={layout.fill}>
          {children}
        </View>
        <CrashBoundary onLeave={leaveCrash}>
          <MapHost visible={overMap} />
        </CrashBoundary>
        {overMap && (
          <CrashBoundary key={screen} onLeave={leaveCrash}>
            <MapOverlay />
          </CrashBoundary>
        )}
        <NoticeHost overMap={overMap} />
      </View>
      {hasTabs && (
        <TabBar
          current={screen === 'Settings' ? 'Tools' : screen}
          onSelect={(tab) => {
            // Moving on after arrival is as good as Done.
            if (guiding && tab !== 'Route') guidance.stop();
            navigation.navigate(tab);
          }}
        />
      )}
      <ResumeTripDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1, overflow: 'hidden' },
});
