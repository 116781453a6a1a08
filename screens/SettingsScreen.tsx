import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Credits } from '@/components/settings/Credits';
import { DefaultLayerChoice } from '@/components/settings/DefaultLayerChoice';
import { UnitsSwitch } from '@/components/settings/UnitsSwitch';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackButton } from '@/hooks/useBackButton';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { colors, space } from '@/style/tokens';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const back = () => navigation.goBack();
  useBackButton(useIsFocused() ? back : undefined);
  return (
    <Page title="Settings" onBack={back}>
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Units">
          <UnitsSwitch />
        </Section>
        <Section title="Default layer">
          <DefaultLayerChoice />
        </Section>
        <Section title="Recent searches">
          <ClearRecents />
        </Section>
        <Section title="Data credits">
          <Credits />
        </Section>
      </ScrollView>
    </Page>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

function ClearRecents() {
  const { recents } = useServices().storage;
  const count = useStore(recents.store, ({ items }) => items.length);
  const [cleared, setCleared] = useState(false);
  const text = count === 0 ? 'No recent searches' : `${count} kept on this device`;
  const live = useLiveRegion(cleared && count === 0 ? text : undefined);
  return (
    <>
      <Text {...live} variant="small" color={colors.textSecondary}>
        {text}
      </Text>
      <Button
        tone="outlined"
        icon="delete-outline"
        label="Clear recent searches"
        onPress={() => {
          recents.clear();
          setCleared(true);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.l, paddingTop: space.s, gap: space.xl },
  section: { gap: space.s },
});
