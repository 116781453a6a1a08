import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasGoogleMap } from '@/config/build';
import { useServices } from '@/contexts/ServicesContext';
import { MAX_PITCH_DEG, maxPitchDeg } from '@/core/camera/limits';
import type { CameraController } from '@/services/camera/types';
import { colors, radius, size } from '@/style/tokens';

import { Capsule } from './Capsule';

/** No map says where it has traffic data, so this says what can be known. */
function trafficNote(camera: CameraController): string {
  if (!hasGoogleMap) {
    return 'No traffic data on this map. Traffic needs the phone app with a Google Maps key.';
  }
  if (camera.status.getState().engine === 'builtIn') {
    return 'No traffic data on the globe. Zoom in to see traffic.';
  }
  return 'Roads without a traffic colour have no traffic data.';
}

interface Props {
  choosingLayer: boolean;
  onLayers: () => void;
}

/** The layer switch, 3D and traffic. */
export function AppearanceButtons({ choosingLayer, onLayers }: Props) {
  const { camera, notices, storage } = useServices();
  const { threeD, traffic } = useStore(storage.settings.store);

  function toggleThreeD() {
    storage.settings.update({ threeD: !threeD });
    const tooFar = maxPitchDeg(camera.view.getState().zoom) < MAX_PITCH_DEG;
    if (!threeD && tooFar) notices.show({ text: '3D is on. Zoom in on a city to see it.' });
  }

  function toggleTraffic() {
    storage.settings.update({ traffic: !traffic });
    if (!traffic) notices.show({ text: trafficNote(camera) });
  }

  return (
    <Capsule>
      <IconButton
        label="Layers"
        icon="layers"
        tone="plain"
        color={choosingLayer ? colors.accent : colors.text}
        aria-expanded={choosingLayer}
        onPress={onLayers}
      />
      <Toggle label="3D" on={threeD} onPress={toggleThreeD}>
        <Text variant="bodyBold" color={inkFor(threeD)} maxFontSizeMultiplier={1.2}>
          3D
        </Text>
      </Toggle>
      <Toggle label="Traffic" on={traffic} onPress={toggleTraffic}>
        <Icon name="traffic" color={inkFor(traffic)} />
      </Toggle>
    </Capsule>
  );
}

const inkFor = (on: boolean) => (on ? colors.onAccent : colors.text);

interface ToggleProps {
  label: string;
  on: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Toggle({ label, on, onPress, children }: ToggleProps) {
  return (
    <Touchable
      aria-label={label}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      onPress={onPress}
      style={styles.toggle}
    >
      <View style={[styles.disc, on && styles.on]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { width: size.control, height: size.control, padding: 5 },
  disc: { flex: 1, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  on: { backgroundColor: colors.accent },
});
