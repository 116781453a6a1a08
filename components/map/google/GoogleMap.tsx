import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import MapView, { type LatLng } from 'react-native-maps';

import { useServices } from '@/contexts/ServicesContext';
import { NO_INSETS, type Size } from '@/core/camera/camera';
import { GOOGLE_MIN_ZOOM } from '@/core/camera/handover';
import { MAX_ZOOM } from '@/core/camera/limits';
import type { MapAppearance } from '@/core/map/scene';
import { layout } from '@/style/theme';

import { createGoogleEngine, toGoogleCamera, type GoogleEngine } from './googleEngine';
import { GoogleScene } from './scene/GoogleScene';

/** Google's map. Mount it only in a build that has a key: without one, Android crashes. */
export function GoogleMap({ appearance }: { appearance: MapAppearance }) {
  const { camera, scene } = useServices();
  const map = useRef<MapView>(null);
  const engine = useRef<GoogleEngine>(null);
  const size = useRef<Size>(useWindowDimensions());
  const [initialCamera] = useState(() => toGoogleCamera(camera.view.getState()));
  const [padding, setPadding] = useState(NO_INSETS);
  useLayoutEffect(() => engine.current?.paddingApplied(padding), [padding]);

  // Android says this again each time it has rebuilt the map.
  function start() {
    if (!map.current) return;
    const started: GoogleEngine = (engine.current ??= createGoogleEngine({
      map: map.current,
      size: () => size.current,
      emit: (event) => camera.host.report('google', started, event),
      requestPadding: setPadding,
    }));
    camera.host.report('google', started, { type: 'ready' });
  }

  function lift({ nativeEvent }: GestureResponderEvent) {
    if (nativeEvent.touches.length === 0) engine.current?.fingersUp();
  }

  function reportTap(type: 'press' | 'longPress', { latitude, longitude }: LatLng) {
    scene.reportTap({ type, point: { lat: latitude, lon: longitude } });
  }

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        size.current = { width: layout.width, height: layout.height };
      }}
      onTouchStart={() => engine.current?.fingerDown()}
      onTouchEnd={lift}
      onTouchCancel={() => engine.current?.fingersUp()}
    >
      <MapView
        ref={map}
        testID="google-map"
        provider="google"
        style={layout.fill}
        initialCamera={initialCamera}
        // Set before the map exists, it can crash Android.
        mapPadding={padding === NO_INSETS ? undefined : padding}
        paddingAdjustmentBehavior="never"
        // On iOS either one alone sets the other to 0.
        minZoomLevel={GOOGLE_MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        mapType={appearance.layer}
        showsBuildings={appearance.threeD}
        showsTraffic={appearance.traffic}
        userInterfaceStyle="light"
        showsCompass={false}
        showsIndoorLevelPicker={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={start}
        onRegionChangeStart={(_, { isGesture }) => isGesture && engine.current?.gestureStarted()}
        onRegionChange={() => engine.current?.regionChanged()}
        onRegionChangeComplete={() => engine.current?.regionSettled()}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press') reportTap('press', coordinate);
        }}
        onLongPress={({ nativeEvent }) => reportTap('longPress', nativeEvent.coordinate)}
        // Google's name for the place may not be kept, so it becomes a pin like any other.
        onPoiClick={({ nativeEvent }) => reportTap('longPress', nativeEvent.coordinate)}
      >
        <GoogleScene />
      </MapView>
    </View>
  );
}
