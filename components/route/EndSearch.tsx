import { StyleSheet, View } from 'react-native';

import { SearchPanel } from '@/components/search/SearchPanel';
import { Button } from '@/components/ui/Button';
import { formatCoordinates } from '@/core/format/measures';
import { useBackButton } from '@/hooks/useBackButton';
import { type EndName, MY_LOCATION, placeEnd, type RouteEnd } from '@/services/planner/plan';
import { space } from '@/style/tokens';

import { END_LOOKS } from './endLooks';

interface Props {
  name: EndName;
  onChoose: (end: RouteEnd) => void;
  onUseMap: () => void;
  onCancel: () => void;
}

/** The search page, covering the map, for one end of the trip. */
export function EndSearch({ name, onChoose, onUseMap, onCancel }: Props) {
  useBackButton(onCancel);
  const shortcut = { tone: 'tinted', style: styles.shortcut } as const;
  return (
    <View style={StyleSheet.absoluteFill}>
      <SearchPanel
        label={END_LOOKS[name].prompt}
        onBack={onCancel}
        onPick={(place) =>
          onChoose(placeEnd({ ...place, label: place.name ?? formatCoordinates(place, 5) }))
        }
        shortcuts={
          <View style={styles.shortcuts}>
            <Button
              {...shortcut}
              icon="my-location"
              label={MY_LOCATION.label}
              onPress={() => onChoose(MY_LOCATION)}
            />
            <Button {...shortcut} icon="pin-drop" label="Choose on map" onPress={onUseMap} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingBottom: space.m,
  },
  shortcut: { flexGrow: 1 },
});
