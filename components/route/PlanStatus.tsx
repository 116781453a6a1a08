/** What the route drawer says while there is no route to choose, and what to do about it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationBanner } from '@/components/location/LocationBanner';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import type { RegionInfo } from '@/core/api/replies';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHealth } from '@/hooks/useHealth';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import type { PlannedRoutes } from '@/hooks/usePlannedRoutes';
import { type EndName, placeEnd, type Plan, standInOrigin } from '@/services/planner/plan';
import { layout } from '@/style/theme';
import { colors, space } from '@/style/tokens';

import { coverageGap } from './coverageGap';
import { RouteFigures } from './RouteFigures';

const NO_ROUTES = 'No routes found. Try another mode or another place.';

interface Props {
  plan: Plan;
  planned: Exclude<PlannedRoutes, { status: 'found' }>;
  onSearch: (name: EndName) => void;
  onUseMap: (name: EndName) => void;
}

export function PlanStatus({ plan, planned, onSearch, onUseMap }: Props) {
  const { planner, camera, selection } = useServices();
  const navigation = useAppNavigation();
  const health = useHealth();
  const { origin, destination, mode, savedTrip } = plan;
  const [from, to] = [origin?.point, destination?.point];

  const chooseEnd = (name: EndName) => (
    <>
      <Action label="Search" onPress={() => onSearch(name)} />
      <Action label="Choose on map" onPress={() => onUseMap(name)} />
    </>
  );
  const standIn = health && to && standInOrigin(health, mode, to);
  const standInButton = standIn && (
    <Button
      label={`Route from ${standIn.label}`}
      onPress={() => planner.setEnd('origin', placeEnd(standIn))}
      style={styles.wide}
    />
  );
  const gap = health && from && to && mode !== 'transit' && coverageGap(health, mode, from, to);

  if (savedTrip) {
    return (
      <>
        <Message text={savedTrip.name} loading={planned.status === 'loading'}>
          <RouteFigures route={savedTrip} />
        </Message>
        {planned.status === 'failed' && (
          <Notice
            kind="warning"
            text="You're offline"
            action={{ label: 'Retry', run: planned.retry }}
          />
        )}
        {planned.status !== 'loading' && (
          <Hint
            text={`This is the line that you saved, without its steps. ${gap ? gap.reason : ''}`.trim()}
          />
        )}
      </>
    );
  }
  if (!destination) {
    return (
      <Message text="Where to?" hint="Search for a destination, or choose it on the map.">
        {chooseEnd('destination')}
      </Message>
    );
  }
  if (!origin || planned.status === 'locating') {
    return (
      <>
        <LocationBanner />
        <Message text={origin ? 'Finding your location…' : 'Where from?'} loading={!!origin}>
          {destination.point && standInButton}
          {chooseEnd(from ? 'destination' : 'origin')}
        </Message>
      </>
    );
  }
  if (planned.status === 'loading') return <Message text="Finding routes…" loading />;
  if (planned.status === 'samePlace') {
    return <Message text="The trip starts and ends at the same place." hint="Change either end." />;
  }
  if (mode === 'transit') {
    return (
      <Message text={NO_ROUTES} hint="There are no timetables for transit.">
        <Action label="Walk instead" onPress={() => planner.setMode('walk')} />
      </Message>
    );
  }
  if (gap) {
    const regions = health.regions.filter(({ routing }) => routing);
    const visit = ({ center }: RegionInfo) => {
      selection.closePlace();
      navigation.navigate('Map');
      camera.show({ ...center, kind: 'district' });
    };
    return (
      <Message text={NO_ROUTES} hint={gap.reason} footnote={gap.remedy}>
        {standInButton ||
          regions.map((region) => (
            <Action key={region.id} label={`Try ${region.name}`} onPress={() => visit(region)} />
          ))}
      </Message>
    );
  }
  if (planned.status === 'failed') {
    return (
      <Message text="You're offline">
        <Button icon="refresh" label="Retry" onPress={planned.retry} style={styles.wide} />
      </Message>
    );
  }
  return <Message text={NO_ROUTES} hint="One end may be far from any road or path." />;
}

interface MessageProps {
  text: string;
  hint?: string;
  footnote?: string;
  loading?: boolean;
  children?: ReactNode;
}

function Message({ text, hint, footnote, loading, children }: MessageProps) {
  const live = useLiveRegion(text, hint);
  return (
    <View {...live} style={styles.message}>
      <View style={[layout.row, styles.title]}>
        <Text variant="bodyMedium" style={layout.fill}>
          {text}
        </Text>
        {loading && <Spinner />}
      </View>
      {!!hint && <Hint text={hint} />}
      {!!children && <View style={styles.actions}>{children}</View>}
      {!!footnote && <Footnote style={styles.footnote}>{footnote}</Footnote>}
    </View>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="small" color={colors.textSecondary}>
      {text}
    </Text>
  );
}

function Action({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button tone="tinted" label={label} onPress={onPress} style={styles.action} />;
}

const styles = StyleSheet.create({
  message: { gap: space.xs },
  title: { minHeight: 28 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginTop: space.xs },
  footnote: { marginTop: space.xs },
  action: { flexGrow: 1 },
  wide: { width: '100%' },
});
