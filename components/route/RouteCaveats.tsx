import { Text } from '@/components/ui/Text';
import type { Route } from '@/core/model/route';
import { MAP_CENTRE, type RouteEnd } from '@/services/planner/plan';
import { colors } from '@/style/tokens';

/** What the user must know before trusting a route. */
export function RouteCaveats({ origin, route }: { origin: RouteEnd; route: Route }) {
  const start = origin.label === MAP_CENTRE ? 'the map centre' : origin.label;
  const caveats = [
    origin.source === 'standIn' && `You're outside the covered area, so this starts from ${start}.`,
    route.sample && 'Sample data: not for real driving.',
  ].filter(Boolean);
  if (caveats.length === 0) return null;
  return (
    <Text variant="caption" color={colors.warningText}>
      {caveats.join(' ')}
    </Text>
  );
}
