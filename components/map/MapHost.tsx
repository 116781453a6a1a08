import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { hasBuiltInMap, hasGoogleMap } from '@/config/build';
import { useServices } from '@/contexts/ServicesContext';
import type { CameraEngine } from '@/core/camera/engine';
import { layout } from '@/style/theme';

import { BuiltInMap } from './builtin/BuiltInMap';
import { MapCredits } from './builtin/MapCredits';
import { GoogleMap } from './google/GoogleMap';
import { MapStatusBar } from './MapStatusBar';

/** The one mounted map, on whichever engine suits the view. */
export function MapHost({ visible }: { visible: boolean }) {
  const { camera, storage } = useServices();
  const engine = useStore(camera.status, (status) => status.engine);
  const layer = useStore(camera.layer, (state) => state.layer);
  const { threeD, traffic } = useStore(storage.settings.store);
  const appearance = useMemo(() => ({ layer, threeD, traffic }), [layer, threeD, traffic]);
  const builtIn = useRef<CameraEngine>(null);

  useEffect(() => {
    camera.host.setVisible(visible);
    return () => camera.host.setVisible(false);
  }, [camera, visible]);

  return (
    <View
      testID="map-host"
      style={layout.overlay}
      onLayout={({ nativeEvent: { layout } }) =>
        camera.host.resize({ width: layout.width, height: layout.height })
      }
    >
      {hasBuiltInMap && (
        <Sheet shown={visible && engine === 'builtIn'}>
          <BuiltInMap
            ref={builtIn}
            appearance={appearance}
            onCameraEvent={(event) => {
              if (builtIn.current) camera.host.report('builtIn', builtIn.current, event);
            }}
          />
          <MapCredits />
        </Sheet>
      )}
      {hasGoogleMap && (
        <Sheet shown={visible && engine === 'google'}>
          <GoogleMap appearance={appearance} />
        </Sheet>
      )}
      {visible && <MapStatusBar />}
    </View>
  );
}

/** A hidden engine keeps its size and its place in the window, so it comes back as it was. */
function Sheet({ shown, children }: { shown: boolean; children: ReactNode }) {
  // `inert` keeps a browser's keyboard focus out of it too.
  const hidden = { 'aria-hidden': !shown, inert: !shown };
  return (
    <View collapsable={false} style={[styles.sheet, !shown && styles.hidden]} {...hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
