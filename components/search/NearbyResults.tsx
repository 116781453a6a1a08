import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationBanner } from '@/components/location/LocationBanner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import type { LatLon } from '@/core/geo/point';
import type { Category } from '@/core/model/place';
import { useNearbyCenter } from '@/hooks/useNearbyCenter';
import type { NearbySearch } from '@/services/selection/placeQueries';
import { space } from '@/style/tokens';

import { ListHeading } from './ListHeading';
import { NearbyList } from './NearbyList';
import type { PlaceActions } from './PlaceRow';

const AROUND_MAP = 'Near the map centre';

interface Props extends PlaceActions {
  category: Category;
  onShowOnMap?: (search: NearbySearch) => void;
}

/** One nearby search, from finding its centre to listing its results. */
export function NearbyResults({ category, onShowOnMap, ...actions }: Props) {
  const { camera } = useServices();
  const found = useNearbyCenter();
  const [chosen, choose] = useState<{ point: LatLon; title: string } | null>(null);
  const area =
    chosen ?? (found && { ...found, title: found.basis === 'user' ? 'Near you' : AROUND_MAP });

  if (!area) {
    return (
      <>
        <ListHeading title="Finding your location…" loading />
        <Button
          tone="plain"
          label="Use the map centre instead"
          onPress={() => choose({ point: camera.view.getState().center, title: AROUND_MAP })}
        />
      </>
    );
  }
  const search = { category, center: area.point };
  return (
    <>
      <View style={styles.notices}>
        <LocationBanner style={styles.notice} />
        {!chosen && found?.basis === 'userUncovered' && (
          <Notice
            text="You're outside the covered area, so this looks around the map centre."
            style={styles.notice}
          />
        )}
      </View>
      <NearbyList
        search={search}
        heading={({ summary, loading }) => (
          <ListHeading
            title={area.title}
            detail={summary}
            loading={loading}
            action={
              summary && onShowOnMap ? (
                <Button
                  compact
                  tone="plain"
                  icon="map"
                  label="Map"
                  aria-label="Show on map"
                  onPress={() => onShowOnMap(search)}
                  style={styles.showOnMap}
                />
              ) : undefined
            }
          />
        )}
        onRegion={({ center, name }) => choose({ point: center, title: `In ${name}` })}
        {...actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: space.l },
  notice: { marginBottom: space.m },
  showOnMap: { marginRight: -space.s },
});
