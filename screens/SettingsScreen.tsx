import type { ReactNode } from 'react';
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
import { colors, space } from '@/style/tokens';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  return (
    <Page title="Settings" onBack={() => navigation.goBack()}>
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
  return (
    <>
      <Text aria-live="polite" variant="small" color={colors.textSecondary}>
        {count === 0 ? 'No recent searches' : `${count} kept on this device`}
      </Text>
      <Button
        tone="outlined"
        icon="delete-outline"
        label="Clear recent searches"
        onPress={() => recents.clear()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.l, paddingTop: space.s, gap: space.xl },
  section: { gap: space.s },
});
