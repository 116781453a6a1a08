import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LocationBanner } from '@/components/location/LocationBanner';
import { UnitsSwitch } from '@/components/settings/UnitsSwitch';
import { CompassPanel } from '@/components/tools/CompassPanel';
import { MotionPanel } from '@/components/tools/MotionPanel';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { space } from '@/style/tokens';

export function ToolsScreen() {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const openSettings = () => navigation.navigate('Settings');
  return (
    <Page
      title="Tools"
      action={<IconButton tone="field" icon="settings" label="Settings" onPress={openSettings} />}
    >
      {focused && <Instruments />}
    </Page>
  );
}

/** The sensors run for as long as this is mounted. */
function Instruments() {
  const { location, compass } = useServices();
  useEffect(() => void location.locate(), [location]);
  useEffect(() => location.watch('navigate'), [location]);
  useEffect(() => compass.watch(), [compass]);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <LocationBanner />
      <CompassPanel />
      <MotionPanel />
      <UnitsSwitch />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.l, paddingTop: space.s, gap: space.l },
});
