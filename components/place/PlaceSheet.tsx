import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SavePlaceDialog } from '@/components/saved/SavePlaceDialog';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { DrawerHeader } from '@/components/ui/DrawerHeader';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { formatCoordinates, formatDistance } from '@/core/format/measures';
import { distanceM, pointOf } from '@/core/geo/point';
import type { SavedPlace } from '@/core/model/saved';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlaceName } from '@/hooks/usePlaceName';
import { useRouteTo } from '@/hooks/useRouteTo';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { useUnits } from '@/hooks/useUnits';
import type { ShownPlace } from '@/services/selection/createSelection';
import { shareText } from '@/services/shareText';
import { layout } from '@/style/theme';
import { colors, radius, size, space } from '@/style/tokens';

import { PlaceDetails } from './PlaceDetails';

const MAX_SHARE = 0.6;

const unbroken = (words: string) => words.replaceAll(' ', '\u00a0');

interface Props {
  place: ShownPlace;
  /** The saved place at this spot, if there is one. */
  saved?: SavedPlace;
  onClose: () => void;
}

export function PlaceSheet({ place, saved, onClose }: Props) {
  const { location, notices } = useServices();
  const navigation = useAppNavigation();
  const routeTo = useRouteTo();
  const units = useUnits();
  const { cramped } = useScreenRoom();
  const [saving, setSaving] = useState(false);
  const { name, label, address, locality, lookup } = usePlaceName(
    saved ? { ...place, name: saved.name, address: place.address ?? saved.address } : place,
  );
  const away = useStore(
    location.store,
    ({ fix }) => fix && unbroken(`${formatDistance(distanceM(fix, place), units)} away`),
  );
  const point = pointOf(place);
  const coordinates = formatCoordinates(point);
  const addressLine =
    (lookup?.isFetching && 'Finding the address…') ||
    (lookup?.data === null && 'No address here') ||
    locality;

  const share = () =>
    shareText(coordinates).then(
      (outcome) => outcome === 'copied' && notices.show({ text: 'Coordinates copied' }),
      () => notices.show({ text: "Couldn't share the coordinates" }),
    );

  const well = (
    <View style={styles.coordinates}>
      <Icon name="place" size={size.rowIcon} color={colors.textSecondary} />
      <Text selectable variant="coordinates" style={layout.fill}>
        {coordinates}
      </Text>
    </View>
  );

  return (
    <>
      <Drawer label="Place" maxShare={MAX_SHARE} onClose={onClose}>
        <DrawerHeader
          title={name ?? 'Dropped pin'}
          subtitle={[addressLine, away].filter(Boolean).join(' · ')}
          onClose={onClose}
        />
        {lookup?.isError && !lookup.isFetching && (
          <Notice
            kind="warning"
            text="You're offline"
            action={{ label: 'Retry', run: () => void lookup.refetch() }}
          />
        )}
        <View style={styles.body}>
          {!cramped && well}
          <Button
            icon="directions"
            label="Route here"
            onPress={() => routeTo({ label, ...point })}
          />
          <View style={styles.tiles}>
            <Tile
              icon="streetview"
              label="Street view"
              onPress={() => navigation.navigate('StreetView', point)}
            />
            {saved ? (
              <Tile icon="bookmark" label="Saved" onPress={() => navigation.navigate('Saved')} />
            ) : (
              <Tile icon="bookmark-border" label="Save" onPress={() => setSaving(true)} />
            )}
            <Tile icon="share" label="Share coordinates" onPress={() => void share()} />
          </View>
          {cramped && well}
          <PlaceDetails place={place} note={saved?.note} />
        </View>
      </Drawer>
      {saving && (
        <SavePlaceDialog
          place={{ name: label, address, ...point }}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
}

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color={colors.accent} />
      <Text variant="captionMedium" color={colors.accent} style={styles.tileLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.s },
  coordinates: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  tiles: { flexDirection: 'row', gap: space.s },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  tileLabel: { minWidth: size.control, textAlign: 'center' },
});
