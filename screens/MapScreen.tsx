import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CoordinatesField } from '@/components/coordinates/CoordinatesField';
import { LocationBanner } from '@/components/location/LocationBanner';
import { AppearanceButtons } from '@/components/map/AppearanceButtons';
import { CoverageNotice } from '@/components/map/builtin/CoverageNotice';
import { CentreMark } from '@/components/map/CentreMark';
import { CompassChip } from '@/components/map/CompassChip';
import { CornerZoom } from '@/components/map/CornerZoom';
import { GlobeButton } from '@/components/map/GlobeButton';
import { LayerMenu } from '@/components/map/LayerMenu';
import { MyLocationButton } from '@/components/map/MyLocationButton';
import { RegionOffer } from '@/components/map/RegionOffer';
import { SearchPill } from '@/components/map/SearchPill';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { PlaceOverlay } from '@/components/place/PlaceOverlay';
import { StreetViewPin } from '@/components/streetview/StreetViewPin';
import { useServices } from '@/contexts/ServicesContext';
import { GLOBE_BELOW_ZOOM } from '@/core/camera/handover';
import { useCoveredInsets } from '@/hooks/useCoveredInsets';
import { useMapCover } from '@/hooks/useMapCover';
import { useScreenRoom } from '@/hooks/useScreenRoom';
import { layout } from '@/style/theme';
import { size, space } from '@/style/tokens';

const BOTTOM_ROW_PX = size.control + space.m;
const APPEARANCE_PX = 3 * size.control + space.s;
const ZOOM_PX = 2 * size.control;

export function MapScreen() {
  const safe = useSafeAreaInsets();
  const sheetPx = useCoveredInsets().bottom;
  const onGlobe = useStore(useServices().camera.view, ({ zoom }) => zoom < GLOBE_BELOW_ZOOM);
  const { wide } = useScreenRoom();
  const [choosingLayer, setChoosingLayer] = useState(false);
  const [bannerDismissed, setBannerDismissed] = useState(false);
  const [belowBannerPx, setBelowBannerPx] = useState(Infinity);

  const coverTop = useMapCover('top');
  const paddingTop = safe.top + space.m;
  useEffect(() => coverTop(paddingTop + size.bar), [coverTop, paddingTop]);

  // A sheet takes the bottom row's place, and the other controls stay while there is room.
  const hasSheet = sheetPx > 0;
  const roomPx = belowBannerPx - (hasSheet ? sheetPx : BOTTOM_ROW_PX + size.credits);
  const fitsZoom = roomPx >= APPEARANCE_PX + ZOOM_PX + (hasSheet ? size.credits : 0);
  const zoomBesideSheet =
    wide && hasSheet && belowBannerPx >= APPEARANCE_PX + ZOOM_PX + size.credits;
  const sides = { paddingLeft: safe.left + space.l, paddingRight: safe.right + space.l };

  return (
    <>
      {!hasSheet && <CentreMark />}
      <View style={[layout.overlay, styles.column, sides, { paddingTop }]}>
        <SearchPill />
        {!bannerDismissed && !hasSheet && (
          <LocationBanner style={layout.panel} onDismiss={() => setBannerDismissed(true)} />
        )}
        <View
          style={[layout.fill, styles.column]}
          onLayout={({ nativeEvent }) => setBelowBannerPx(nativeEvent.layout.height)}
        >
          {roomPx >= APPEARANCE_PX && (
            <View style={[styles.row, styles.top]}>
              <View style={styles.column}>
                <CompassChip />
                <GlobeButton />
              </View>
              <View style={styles.menu}>
                {choosingLayer && <LayerMenu onClose={() => setChoosingLayer(false)} />}
              </View>
              <AppearanceButtons
                choosingLayer={choosingLayer}
                onLayers={() => setChoosingLayer(!choosingLayer)}
              />
            </View>
          )}
          <View style={[styles.column, styles.bottom, { bottom: sheetPx + size.credits }]}>
            <View style={styles.row}>
              <View style={styles.offers}>
                {!hasSheet && onGlobe && <RegionOffer />}
                {(!hasSheet || fitsZoom) && <CoverageNotice offersRegions={!hasSheet} />}
              </View>
              {fitsZoom && !zoomBesideSheet && <ZoomButtons />}
            </View>
            {!hasSheet && (
              <View style={[styles.row, styles.bottomRow]}>
                <StreetViewPin />
                <CoordinatesField />
                <MyLocationButton onPress={() => setBannerDismissed(false)} />
              </View>
            )}
          </View>
        </View>
      </View>
      {zoomBesideSheet && <CornerZoom />}
      <PlaceOverlay />
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.m, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  // The layer menu opens over the controls below it.
  top: { alignItems: 'flex-start', zIndex: 1 },
  menu: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  offers: { flexShrink: 1, gap: space.s, maxWidth: size.panelWidth, pointerEvents: 'box-none' },
  bottom: { position: 'absolute', left: 0, right: 0 },
  bottomRow: { alignItems: 'center' },
});
