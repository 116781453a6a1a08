import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MODE_LOOKS } from '@/components/route/modeLooks';
import { EditPlaceDialog } from '@/components/saved/EditPlaceDialog';
import { SavedList } from '@/components/saved/SavedList';
import { SavedRow } from '@/components/saved/SavedRow';
import { UndoBars } from '@/components/saved/UndoBars';
import { placeOfSaved } from '@/components/search/localMatches';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { useServices } from '@/contexts/ServicesContext';
import { formatCoordinates, formatDistance, formatDuration } from '@/core/format/measures';
import type { SavedPlace, SavedTrip } from '@/core/model/saved';
import { useDeletions } from '@/hooks/useDeletions';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { useShowPlace } from '@/hooks/useShowPlace';
import { useUnits } from '@/hooks/useUnits';
import { pinColors, space } from '@/style/tokens';

const SEGMENTS = ['places', 'trips'] as const;

export function SavedScreen() {
  const { places, trips } = useServices().storage;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('places');
  const [editing, setEditing] = useState<SavedPlace>();
  const { deletions, remove, restore } = useDeletions();
  const showPlace = useShowPlace();
  const openTrip = useOpenTrip();
  const units = useUnits();

  const placeRow = (place: SavedPlace) => (
    <SavedRow
      icon="place"
      iconColor={pinColors[place.colour]}
      title={place.name}
      subtitle={place.note || place.address || formatCoordinates(place, 4)}
      onPress={() => showPlace(placeOfSaved(place))}
      onEdit={() => setEditing(place)}
      onDelete={() => remove(places, place)}
    />
  );

  const tripRow = (trip: SavedTrip) => (
    <SavedRow
      icon={MODE_LOOKS[trip.mode].icon}
      title={trip.name}
      subtitle={[
        MODE_LOOKS[trip.mode].label,
        formatDuration(trip.durationS),
        formatDistance(trip.distanceM, units),
      ].join(' · ')}
      onPress={() => openTrip(trip)}
      onDelete={() => remove(trips, trip)}
    />
  );

  return (
    <Page title="Saved">
      <Segments
        label="Showing"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {segment === 'places' && (
        <SavedList
          list={places}
          renderRow={placeRow}
          emptyText="Nothing saved yet. Long-press the map to save a place."
        />
      )}
      {segment === 'trips' && (
        <SavedList
          list={trips}
          renderRow={tripRow}
          emptyText="Nothing saved yet. Plan a route and tap Save trip."
        />
      )}
      <UndoBars deletions={deletions} onUndo={restore} />
      {editing && <EditPlaceDialog place={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.l, marginBottom: space.s },
});
