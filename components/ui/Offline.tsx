import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** What any failed or timed-out request shows. */
export function Offline({ hint, onRetry }: { hint?: string; onRetry: () => void }) {
  return (
    <EmptyState icon="cloud-off" text="You're offline" hint={hint}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
