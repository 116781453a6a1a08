import minBy from 'lodash/minBy';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDistance, formatDuration } from '@/core/format/measures';
import type { Route } from '@/core/model/route';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { useUnits } from '@/hooks/useUnits';
import { layout } from '@/style/theme';
import { colors, radius, size, space } from '@/style/tokens';

import { RouteFigures } from './RouteFigures';

interface Props {
  routes: readonly Route[];
  chosen: Route;
  onChoose: (route: Route) => void;
  onSteps: () => void;
}

function describe(route: Route, routes: readonly Route[]): string {
  const fastest = routes.length > 1 && route === minBy(routes, 'durationS');
  const shortest = routes.length > 1 && route === minBy(routes, 'distanceM');
  return [
    (fastest && 'Fastest') || (shortest && 'Shortest'),
    route.summary && `via ${route.summary}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The choices as rows, or side by side where rows would leave no map to see. */
export function RouteChoices({ routes, chosen, onChoose, onSteps }: Props) {
  const units = useUnits();
  const { short, cramped } = useScreenRoom();
  const sideBySide = short && routes.length > 1;
  const steps = cramped ? (
    <IconButton tone="plain" icon="list" label="Steps" onPress={onSteps} />
  ) : (
    <Button tone="plain" icon="list" label="Steps" onPress={onSteps} style={styles.steps} />
  );
  const via = (route: Route) => (
    <Text variant="small" color={colors.textSecondary} numberOfLines={1}>
      {describe(route, routes)}
    </Text>
  );

  const choices = routes.map((route, index) => {
    const on = route === chosen;
    const ink = on ? colors.accent : colors.text;
    const time = formatDuration(route.durationS);
    const length = formatDistance(route.distanceM, units);
    return (
      <View key={index} style={[styles.choice, sideBySide && layout.fill, on && styles.chosen]}>
        <Touchable
          role="radio"
          aria-checked={on}
          aria-label={[time, length, describe(route, routes)].filter(Boolean).join(', ')}
          onPress={() => onChoose(route)}
          style={sideBySide ? styles.column : [styles.row, !on && styles.fullRow]}
        >
          {sideBySide ? (
            <>
              <Text variant="bodyBold" color={ink} numberOfLines={1}>
                {time}
              </Text>
              <Text variant="caption" color={colors.textSecondary}>
                {length}
              </Text>
            </>
          ) : (
            <>
              <RouteFigures route={route} color={ink} />
              {describe(route, routes) !== '' && via(route)}
            </>
          )}
        </Touchable>
        {on && !sideBySide && steps}
      </View>
    );
  });

  return (
    <View>
      <View
        role="radiogroup"
        aria-label="Routes"
        style={[styles.choices, sideBySide && layout.row]}
      >
        {choices}
      </View>
      {sideBySide && (
        <View style={[layout.row, styles.chosenLine]}>
          <View style={layout.fill}>{via(chosen)}</View>
          {steps}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.xs },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.row,
    borderRadius: radius.card,
    backgroundColor: colors.row,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: { flex: 1, justifyContent: 'center', paddingLeft: space.m, paddingVertical: 6 },
  fullRow: { paddingRight: space.m },
  column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  chosenLine: { marginBottom: -space.m },
  steps: { minHeight: size.target },
});
