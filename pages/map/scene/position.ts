/** The user on the map: a dot with its halo and cone, or follow mode's arrow. */
import type { Map as MapLibreMap, Marker } from 'maplibre-gl';

import { blendDeg, toRadians } from '@/core/geo/angles';
import { blendPoints, distanceM, METRES_PER_DEGREE, type LatLon } from '@/core/geo/point';
import type { MapScene, Traveller, UserDot } from '@/core/map/scene';
import { travellerColor } from '@/style/mapScene';

import { createGlide } from './glide';
import { coneElement, dotElement, haloElement, travellerElement } from './markerArt';
import { createMarker } from './markers';

/** A halo this wide covers any screen, and a wider one only costs memory. */
const MAX_HALO_PX = 1600;
const DOT_GLIDE_MS = 400;
/** Further than this, the dot has been found again rather than moved. */
const MAX_DOT_GLIDE_M = 200;

const FLAT = { pitchAlignment: 'map', rotationAlignment: 'map' } as const;

export function createPosition(map: MapLibreMap): (parts: Partial<MapScene>) => void {
  const halo = createMarker(haloElement(), FLAT);
  const cone = createMarker(coneElement(), FLAT);
  const dot = createMarker(dotElement());
  const arrow = createMarker(travellerElement(), {
    rotationAlignment: 'map',
    pitchAlignment: 'viewport',
  });
  const glideDot = createGlide();
  const glideArrow = createGlide();
  let user: UserDot | null = null;
  let traveller: Traveller | null = null;

  /** Where a marker is drawn now, or nothing while it is off the map. */
  function placeOf(marker: Marker): LatLon | undefined {
    if (!marker.getElement().isConnected) return undefined;
    const { lat, lng } = marker.getLngLat();
    return { lat, lon: lng };
  }

  function put(marker: Marker, point: LatLon | false) {
    if (!point) marker.remove();
    else if (placeOf(marker)) marker.setLngLat(point);
    else marker.setLngLat(point).addTo(map);
  }

  function sizeHalo() {
    if (!user?.accuracyM) return;
    const worldM = 360 * METRES_PER_DEGREE * Math.cos(toRadians(user.lat));
    const widthPx = (2 * user.accuracyM * 512 * 2 ** map.getZoom()) / worldM;
    const { style } = halo.getElement();
    style.width = style.height = `${Math.round(Math.min(widthPx, MAX_HALO_PX))}px`;
  }
  map.on('zoom', sizeHalo);

  function drawDot() {
    const to = traveller ? null : user;
    const was = placeOf(dot);
    const from = to && was && distanceM(was, to) < MAX_DOT_GLIDE_M ? was : undefined;
    const fromDeg = placeOf(cone) ? cone.getRotation() : (to?.headingDeg ?? 0);
    sizeHalo();
    glideDot(from ? DOT_GLIDE_MS : 0, (share) => {
      const point = !!to && blendPoints(from ?? to, to, share);
      put(halo, !!to?.accuracyM && point);
      put(cone, to?.headingDeg !== undefined && point);
      put(dot, point);
      cone.setRotation(blendDeg(fromDeg, to?.headingDeg ?? fromDeg, share));
    });
  }

  function drawArrow(to: Traveller | null) {
    const from = placeOf(arrow);
    const fromDeg = arrow.getRotation();
    arrow.getElement().style.color = travellerColor(!!to?.estimated);
    glideArrow(from && to ? to.glideMs : 0, (share) => {
      put(arrow, !!to && blendPoints(from ?? to, to, share));
      if (to) arrow.setRotation(blendDeg(fromDeg, to.bearingDeg, share));
    });
  }

  return (parts) => {
    if (parts.dot === undefined && parts.traveller === undefined) return;
    ({ dot: user = user, traveller = traveller } = parts);
    if (parts.traveller !== undefined) drawArrow(traveller);
    drawDot();
  };
}
