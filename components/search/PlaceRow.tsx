import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatDistance } from '@/core/format/measures';
import { distanceM, type LatLon } from '@/core/geo/point';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { useUnits } from '@/hooks/useUnits';
import type { ShownPlace } from '@/services/selection/createSelection';
import { radius, size } from '@/style/tokens';

import type { NamedPlace } from './localMatches';
import { MatchedText } from './MatchedText';
import { type Look, lookOf } from './placeLooks';

export interface PlaceActions {
  onPick: (place: ShownPlace) => void;
  /** Gives each row a route button. */
  onRoute?: (place: NamedPlace) => void;
}

interface Props extends PlaceActions {
  place: NamedPlace;
  /** Where its distance is measured from. */
  from?: LatLon;
  query?: string;
  look?: Look;
}

export function PlaceRow({ place, from, query, look = lookOf(place), onPick, onRoute }: Props) {
  const units = useUnits();
  const { narrow } = useScreenRoom();
  const distance = from && formatDistance(distanceM(from, place), units);
  return (
    <ListRow
      icon={look.icon}
      iconColor={look.color}
      title={query ? <MatchedText name={place.name} query={query} /> : place.name}
      subtitle={[narrow && distance, place.address].filter(Boolean).join(' · ')}
      detail={narrow ? undefined : distance}
      onPress={() => onPick(place)}
      actions={
        onRoute && (
          <IconButton
            tone="tinted"
            icon="directions"
            label={`Route to ${place.name}`}
            onPress={() => onRoute(place)}
            style={styles.route}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  route: { width: size.target, height: size.target, borderRadius: radius.card },
});
