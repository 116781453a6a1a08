import { Text } from '@/components/ui/Text';
import { formatDistance, formatDuration } from '@/core/format/measures';
import { useUnits } from '@/hooks/useUnits';
import { colors, fonts } from '@/style/tokens';

interface Props {
  route: { durationS: number; distanceM: number };
  variant?: 'bodyBold' | 'title';
  color?: string;
}

/** "8 min · 3.4 km", with the time leading. */
export function RouteFigures({ route, variant = 'bodyBold', color }: Props) {
  const units = useUnits();
  return (
    <Text variant={variant} color={color}>
      {formatDuration(route.durationS)}
      <Text variant={variant} color={colors.textSecondary} style={{ fontFamily: fonts.regular }}>
        {` · ${formatDistance(route.distanceM, units)}`}
      </Text>
    </Text>
  );
}
