/** The Map tab's places: saved ones, nearby results, and the chosen one with its sheet. */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isSamePlace, placeOfSaved } from '@/components/search/localMatches';
import { lookOf } from '@/components/search/placeLooks';
import { useServices } from '@/contexts/ServicesContext';
import { pointOf } from '@/core/geo/point';
import type { MapPin } from '@/core/map/scene';
import { useMapDrawing, useMapTap } from '@/hooks/useMapScene';
import { haptics } from '@/services/haptics';
import { nearbyQuery } from '@/services/selection/placeQueries';
import { colors, pinColors } from '@/style/tokens';

import { NearbyDrawer } from './NearbyDrawer';
import { PlaceSheet } from './PlaceSheet';

export function PlaceOverlay() {
  const { api, selection, storage } = useServices();
  const { place, nearby } = useStore(selection.store);
  const savedPlaces = useStore(storage.places.store, ({ items }) => items);
  const results = useQuery(nearbyQuery(api, nearby)).data?.places;
  const saved = place ? savedPlaces.find((other) => isSamePlace(other, place)) : undefined;

  const markers = useMemo(
    () => [
      ...savedPlaces.map((item) => ({
        id: item.id,
        place: placeOfSaved(item),
        color: pinColors[item.colour],
      })),
      ...(results ?? []).map((item) => ({
        id: item.placeRef,
        place: item,
        color: lookOf(item).color,
      })),
    ],
    [savedPlaces, results],
  );

  const pins = useMemo(() => {
    const discs = markers
      .filter((marker) => !place || !isSamePlace(marker.place, place))
      .map(({ id, color, place: { name, lat, lon } }): MapPin => {
        return { id, color, name, lat, lon, shape: 'result' };
      });
    if (!place) return discs;
    const color = saved ? pinColors[saved.colour] : colors.danger;
    const name = place.name ?? 'Dropped pin';
    return [...discs, { id: 'chosen', shape: 'pin', color, name, ...pointOf(place) } as const];
  }, [markers, place, saved]);
  useMapDrawing('pins', pins);

  useMapTap((tap) => {
    if (tap.type === 'press') {
      selection.closePlace();
    } else if (tap.type === 'longPress') {
      haptics.tap();
      selection.pick(tap.point);
    } else if (tap.type === 'pin') {
      const marker = markers.find(({ id }) => id === tap.id);
      if (marker) selection.pick(marker.place);
    }
  });

  if (place) {
    return <PlaceSheet place={place} saved={saved} onClose={() => selection.closePlace()} />;
  }
  return nearby && <NearbyDrawer search={nearby} />;
}
