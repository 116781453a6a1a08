import { useEffect, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EmbeddedPage } from '@/components/web/EmbeddedPage';
import { useServices } from '@/contexts/ServicesContext';
import type { CameraEngine, CameraEvent } from '@/core/camera/engine';
import type { MapCommand, MapEvent, MapLook } from '@/core/map/protocol';
import type { MapAppearance } from '@/core/map/scene';

import { useHealth } from '@/hooks/useHealth';
import { colors, size } from '@/style/tokens';

import { mirrorScene } from './mirrorScene';

interface Props {
  ref: Ref<CameraEngine>;
  appearance: MapAppearance;
  /** Called on every frame of a movement, and with `ready` each time that the page has loaded. */
  onCameraEvent: (event: CameraEvent) => void;
}

type Send = (command: MapCommand) => void;

/** The globe and the backend's streets. It draws the scene and reports taps by itself. */
export function BuiltInMap({ ref, appearance: { layer, threeD }, onCameraEvent }: Props) {
  const { scene } = useServices();
  const regions = useHealth()?.regions;
  const look = useMemo<MapLook>(
    () => ({ layer, threeD, regions: regions?.map(({ bounds }) => bounds) ?? [] }),
    [layer, threeD, regions],
  );
  const page = useRef<Send>(null);
  const [hasWebGl, setHasWebGl] = useState(true);

  useImperativeHandle(
    ref,
    () => ({ send: (command) => page.current?.({ type: 'camera', command }) }),
    [],
  );
  useEffect(() => page.current?.({ type: 'look', look }), [look]);

  function connect(send: Send) {
    page.current = send;
    send({ type: 'look', look });
    const stopMirroring = mirrorScene(scene.store, (parts) => send({ type: 'scene', parts }));
    return () => {
      page.current = null;
      stopMirroring();
    };
  }

  function receive(event: MapEvent) {
    if (event.type === 'camera') onCameraEvent(event.event);
    else if (event.type === 'tap') scene.reportTap(event.tap);
    else setHasWebGl(false);
  }

  return hasWebGl ? (
    <View style={styles.space}>
      <EmbeddedPage page="map" title="Map" onReady={connect} onEvent={receive} />
    </View>
  ) : (
    <View style={styles.message}>
      <EmptyState
        icon="public-off"
        text="The map can't be drawn here"
        hint="It needs WebGL 2. Turn on hardware acceleration or update the browser. Search and step lists still work."
      >
        <Button label="Retry" onPress={() => setHasWebGl(true)} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, backgroundColor: colors.space },
  message: {
    flex: 1,
    justifyContent: 'center',
    padding: size.control,
    backgroundColor: colors.row,
  },
});
