import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/style/tokens';

interface Props {
  children: ReactNode;
  /** Leaves the state or the screen that crashed. */
  onLeave: () => void;
}

/** Keeps a crash to one screen, and offers a way back. */
export function CrashBoundary({ children, onLeave }: Props) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onLeave}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="error-outline"
        text="Something went wrong on this screen"
        hint="Your saved places and trips are safe."
      >
        <Button label="Back to the map" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
});
