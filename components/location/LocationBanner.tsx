import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';

const PROBLEMS = {
  denied: 'Location access is denied.',
  off: 'Location is switched off on this device.',
};

interface Props {
  style?: StyleProp<ViewStyle>;
  /** Adds a close button, for where the banner hides something. */
  onDismiss?: () => void;
}

/** Shows only while location is denied or switched off. */
export function LocationBanner({ style, onDismiss }: Props) {
  const { location } = useServices();
  const access = useStore(location.store, (state) => state.access);
  if (access !== 'denied' && access !== 'off') return null;
  return <Banner text={PROBLEMS[access]} style={style} onDismiss={onDismiss} />;
}

function Banner(props: Props & { text: string }) {
  const { location } = useServices();
  const [explaining, setExplaining] = useState(false);
  const openSettings = () => void location.openSettings().then((opened) => setExplaining(!opened));

  function tryAgain() {
    setExplaining(false);
    void location.ask();
  }

  return (
    <>
      <Notice kind="warning" action={{ label: 'Open settings', run: openSettings }} {...props} />
      {explaining && (
        <Dialog
          title="Allow location"
          confirmLabel="Try again"
          onConfirm={tryAgain}
          cancelLabel="Not now"
          onCancel={() => setExplaining(false)}
        >
          <Text>
            A web page can&apos;t open your browser&apos;s settings. Select the icon beside the
            address, allow Location for this site, then try again.
          </Text>
        </Dialog>
      )}
    </>
  );
}
