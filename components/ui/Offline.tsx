import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** What any failed or timed-out request shows. */
export function Offline({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState icon="cloud-off" text="You're offline">
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
