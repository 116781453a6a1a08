import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { globeRadiusPx } from '@/core/camera/projection';

/** In perspective, a globe with this radius, in screen heights, just reaches the top corners. */
const FILLING_RADIUS = 0.8;

/** Light over space and over imagery, dark over the drawn map. */
export function MapStatusBar() {
  const { camera } = useServices();
  const { height } = useWindowDimensions();
  const onGlobe = useStore(camera.status, ({ engine }) => engine === 'builtIn');
  const isImagery = useStore(
    camera.layer,
    ({ layer }) => layer === 'satellite' || layer === 'hybrid',
  );
  const isSmall = useStore(
    camera.view,
    ({ zoom, center }) => globeRadiusPx(zoom, center.lat) < FILLING_RADIUS * height,
  );
  // Close in, the built-in map has no imagery and draws its pale map instead.
  return <StatusBar style={(onGlobe ? isSmall : isImagery) ? 'light' : 'dark'} />;
}
