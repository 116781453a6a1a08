/** Turns an OpenStreetMap feature into the features that the street tiles hold for it. */
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import polylabel from 'polylabel';

import { STREET_TILE_ZOOMS, type StreetLayers } from '@/core/map/streetTiles';
import type { OsmFeature } from '@/server/places/osmFeature';
import {
  boxOf,
  endsOf,
  linesOf,
  metresPerDegreeEast,
  outerAreaM2,
  polygonsOf,
  type Geometry,
  type Rings,
} from '@/server/regions/shapes/geometry';

import {
  heightOf,
  isBuilding,
  isUnderground,
  isWater,
  labelOf,
  landcoverOf,
  levelOf,
  onewayOf,
  poiCategoryOf,
  roadOf,
  waterwayOf,
} from './tagRules';

type StreetFeature = {
  [Layer in keyof StreetLayers]: {
    layer: Layer;
    geometry: Geometry;
    properties: StreetLayers[Layer];
    minZoom: number;
    order?: number;
  };
}[keyof StreetLayers];

const DEEPEST = STREET_TILE_ZOOMS.max;
const TILE_PX = 512;
const FIRST_BUILDING_ZOOM = 13;
/** How many pixels across an area must be before it is worth drawing. */
const MIN_PX = { water: 2, landcover: 3, building: 3.5, label: 24 };
const HOUSE_RANK = 100;

/** The zoom, with its fraction, at which the polygons are `pixels` across. */
function zoomToShow(polygons: Rings[], pixels: number): number {
  const [[, lat]] = endsOf(endsOf(endsOf(polygons)[0])[0]);
  const worldPx =
    (360 * metresPerDegreeEast(lat) * pixels) / Math.sqrt(sumBy(polygons, outerAreaM2));
  return Math.min(DEEPEST, Math.log2(worldPx / TILE_PX));
}

/** The roomiest spot of the largest polygon. */
function labelPoint(polygons: Rings[]): Geometry {
  const polygon = maxBy(polygons, outerAreaM2) ?? [];
  const { west, south, east, north } = boxOf(polygon);
  const [lon, lat] = polylabel(polygon, Math.max(east - west, north - south) / 10 || 1);
  return { type: 'Point', coordinates: [lon, lat] };
}

function drawLine({ tags, geometry }: OsmFeature): StreetFeature | undefined {
  const road = roadOf(tags);
  if (road) {
    const [roadClass, zoom] = road;
    const direction = tags.highway ? onewayOf(tags) : 0;
    const isSiding = tags.service !== undefined || tags.footway === 'sidewalk';
    const lines = linesOf(geometry).map((line) => (direction < 0 ? [...line].reverse() : line));
    return {
      layer: 'road',
      geometry: { type: 'MultiLineString', coordinates: lines },
      properties: {
        class: roadClass,
        name: tags.highway ? (tags.name ?? tags.ref) : undefined,
        level: levelOf(tags),
        oneway: direction !== 0 || undefined,
      },
      minZoom: isSiding ? Math.max(zoom + 1, DEEPEST - 1) : zoom,
    };
  }
  const waterway = waterwayOf(tags);
  if (!waterway || isUnderground(tags)) return undefined;
  const properties = { class: waterway[0], name: tags.name };
  return { layer: 'waterway', geometry, properties, minZoom: waterway[1] };
}

function drawArea({ tags, geometry }: OsmFeature, polygons: Rings[]): StreetFeature | undefined {
  if (isBuilding(tags)) {
    const minZoom = Math.max(FIRST_BUILDING_ZOOM, zoomToShow(polygons, MIN_PX.building));
    return { layer: 'building', geometry, properties: { heightM: heightOf(tags) }, minZoom };
  }
  if (isUnderground(tags)) return undefined;
  if (isWater(tags)) {
    const minZoom = zoomToShow(polygons, MIN_PX.water);
    return { layer: 'water', geometry, properties: {}, minZoom };
  }
  const cover = landcoverOf(tags);
  if (!cover) return undefined;
  const minZoom = zoomToShow(polygons, MIN_PX.landcover);
  // Largest first, so that a garden is drawn over the district around it.
  const order = -sumBy(polygons, outerAreaM2);
  return { layer: 'landcover', geometry, properties: { class: cover }, minZoom, order };
}

function drawLabel({ tags, geometry }: OsmFeature, polygons: Rings[]): StreetFeature | undefined {
  const { name } = tags;
  const isArea = polygons.length > 0;
  const at = () => (isArea ? labelPoint(polygons) : geometry);
  const label = name && labelOf(tags);
  if (!label) {
    // One door may list several numbers.
    const houseNumber = tags['addr:housenumber']?.split(/[,;]/)[0];
    if (!houseNumber) return undefined;
    const properties = { class: 'house' as const, name: houseNumber, rank: HOUSE_RANK };
    return { layer: 'label', geometry: at(), properties, minZoom: DEEPEST };
  }
  const [labelClass, zoom] = label;
  // A settlement's outline repeats the name that its centre node already has.
  if (isArea && /^(city|town|village|borough|suburb)$/.test(tags.place ?? '')) return undefined;
  const waits = isArea && labelClass !== 'poi';
  const minZoom = waits ? Math.max(zoom, zoomToShow(polygons, MIN_PX.label)) : zoom;
  // Among equals, the better known wins.
  const rank = 2 * Math.ceil(minZoom) + (tags.wikidata || tags.wikipedia ? 0 : 1);
  const category = labelClass === 'poi' ? poiCategoryOf(tags) : undefined;
  const properties = { class: labelClass, name, rank, category };
  return { layer: 'label', geometry: at(), properties, minZoom };
}

export function drawFeature(feature: OsmFeature): StreetFeature[] {
  const { type, geometry } = feature;
  const polygons = polygonsOf(geometry);
  const drawn: (StreetFeature | undefined)[] = [];
  if (polygons.length > 0) drawn.push(drawArea(feature, polygons));
  if (polygons.length > 0 || geometry.type === 'Point') drawn.push(drawLabel(feature, polygons));
  // A relation's lines are drawn by its member ways.
  else if (type === 'way') drawn.push(drawLine(feature));
  return drawn.filter((each) => each !== undefined);
}
