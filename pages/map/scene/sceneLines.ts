/** Routes, connectors and the turn arrow. */
import type { Feature } from 'geojson';
import throttle from 'lodash/throttle';
import type { GeoJSONSource, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';

import { bearingDeg, type LatLon } from '@/core/geo/point';
import { decodePolyline } from '@/core/geo/polyline';
import type { MapScene, RouteLine } from '@/core/map/scene';
import { lines } from '@/style/mapScene';

import { createGlide } from './glide';
import { LINE_PARTS, LINE_SOURCES, type LineSource } from './lineLayers';
import { positionsOf, progressAlong } from './lineProgress';

/** The traveller's disc covers the ground that it gains in this time. */
const GREYING_INTERVAL_MS = 120;

/** Gives a style the scene's sources, with whatever the previous style had in them. */
export function withSceneSources(
  previous: StyleSpecification | undefined,
  next: StyleSpecification,
): StyleSpecification {
  const sources = { ...next.sources };
  for (const name of LINE_SOURCES) {
    sources[name] = previous?.sources[name] ?? {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      lineMetrics: name === 'chosen-route',
      // A tile that is never enlarged needs only a short gradient, which is quick to redraw.
      maxzoom: 20,
    };
  }
  return { ...next, sources };
}

const lineFeature = (points: readonly LatLon[], id?: string): Feature => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates: positionsOf(points) },
  properties: { id },
});

function arrowFeatures(shaft: readonly LatLon[]): Feature[] {
  const [before, tip] = shaft.slice(-2);
  if (!before || !tip) return [];
  const head: Feature = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [tip.lon, tip.lat] },
    properties: { bearingDeg: bearingDeg(before, tip) },
  };
  return [lineFeature(shaft), head];
}

export function createSceneLines(map: MapLibreMap) {
  const glide = createGlide();
  let chosen: RouteLine | undefined;
  let progressAt = progressAlong([]);
  let greyM = 0;

  const fill = (source: LineSource, features: Feature[]) =>
    void map.getSource<GeoJSONSource>(source)?.setData({ type: 'FeatureCollection', features });

  // Only a paint property changes: the line itself is not cut or sent again.
  const paintGrey = throttle(() => {
    for (const part of LINE_PARTS) {
      map.setPaintProperty(
        `chosen-route-${part}`,
        'line-gradient',
        greyM > 0
          ? [
              'step',
              ['line-progress'],
              lines.travelled[part],
              progressAt(greyM),
              lines.chosen[part],
            ]
          : undefined,
        { validate: false },
      );
    }
  }, GREYING_INTERVAL_MS);

  function drawRoutes(routes: readonly RouteLine[]) {
    const others = routes.filter((route) => !route.chosen);
    fill(
      'other-routes',
      others.map(({ polyline, id }) => lineFeature(decodePolyline(polyline), id)),
    );
    chosen = routes.find((route) => route.chosen);
    const points = decodePolyline(chosen?.polyline ?? '');
    fill('chosen-route', chosen ? [lineFeature(points, chosen.id)] : []);
    progressAt = progressAlong(points);
    paintGrey();
  }

  return {
    draw: ({ routes, connectors, turnArrow, travelledM, traveller }: Partial<MapScene>) => {
      if (routes) drawRoutes(routes);
      if (connectors)
        fill(
          'connectors',
          connectors.map((ends) => lineFeature(ends)),
        );
      if (turnArrow !== undefined) fill('turn-arrow', arrowFeatures(turnArrow ?? []));
      if (travelledM === undefined) return;
      const fromM = routes || travelledM < greyM ? travelledM : greyM;
      glide(traveller?.glideMs ?? 0, (share) => {
        greyM = fromM + (travelledM - fromM) * share;
        paintGrey();
      });
    },
    /** A new style starts without the grey. */
    repaint: paintGrey,
  };
}
