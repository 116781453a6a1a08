/** Where the camera goes to show a place, a box, or a point that a drawer hides. */
import clamp from 'lodash/clamp';

import { wrap180 } from '@/core/geo/angles';
import { centerOf, lonSpanDeg, type Bounds } from '@/core/geo/bounds';
import { pointOf, type LatLon } from '@/core/geo/point';
import type { PlaceKind } from '@/core/model/place';

import { freeSize, type Camera, type Size, type Viewport } from './camera';
import { GLOBE_BELOW_ZOOM } from './handover';
import { GLOBE_ZOOM, maxPitchDeg, minZoom } from './limits';
import {
  addWorldOffset,
  projectFlat,
  projectOnGlobe,
  unprojectFlat,
  worldOffset,
  type Offset,
} from './projection';

export interface Subject extends LatLon {
  kind?: PlaceKind;
  bounds?: Bounds;
  /** Overrides the framing by kind, as a pasted link's zoom does. */
  zoom?: number;
}

type Attitude = Pick<Camera, 'bearingDeg' | 'pitchDeg'>;

/**
 * The zoom for a place of unknown extent, and the range that a known extent may choose from. The
 * range stops a city's outlying islands, or the one mapped piece of a street, from deciding.
 */
const ZOOMS: Record<PlaceKind, { usual: number; min: number; max: number }> = {
  ocean: { usual: 2, min: 0, max: 4 },
  sea: { usual: 5, min: 2, max: 9 },
  country: { usual: 5, min: 1, max: 14 },
  state: { usual: 7, min: 3, max: 12 },
  city: { usual: 12, min: 9, max: 14 },
  town: { usual: 13, min: 11, max: 15 },
  village: { usual: 14, min: 12, max: 16 },
  district: { usual: 14.5, min: 12, max: 16 },
  airport: { usual: 13.5, min: 12, max: 16 },
  peak: { usual: 12, min: 10, max: 14 },
  nature: { usual: 13, min: 3, max: 17 },
  landmark: { usual: 16.5, min: 11, max: 18 },
  street: { usual: 16.5, min: 14, max: 17.5 },
  address: { usual: 18, min: 16, max: 18 },
  poi: { usual: 17, min: 14, max: 18 },
};

/** A route of a few metres is still shown with its surroundings. */
const MAX_FIT_ZOOM = 18;
/** Room for a pin, or a route's time label, at the edge. */
const MARGIN_PX = 48;
const EDGE_STEPS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

/** How far from the centre something can be drawn and still be clear of the edges. */
function reachOf(viewport: Viewport): Offset {
  const { width, height } = freeSize(viewport);
  const reach = (length: number) => length / 2 - Math.min(MARGIN_PX, length / 5);
  return { x: reach(width), y: reach(height) };
}

const isWithin = ({ x, y }: Offset, reach: Offset) =>
  Math.abs(x) <= reach.x && Math.abs(y) <= reach.y;

/** Points along the edges, which are curves on the globe. */
const outlineOf = (bounds: Bounds): LatLon[] =>
  EDGE_STEPS.flatMap((share) => {
    const lon = wrap180(bounds.west + share * lonSpanDeg(bounds));
    const lat = bounds.south + share * (bounds.north - bounds.south);
    return [
      { lat: bounds.south, lon },
      { lat: bounds.north, lon },
      { lat, lon: bounds.west },
      { lat, lon: bounds.east },
    ];
  });

/** The closest camera at `center` that shows all of a box, whichever engine draws it. */
function fitAround(center: LatLon, bounds: Bounds, attitude: Attitude, viewport: Viewport): Camera {
  const outline = outlineOf(bounds);
  const reach = reachOf(viewport);
  const cameraAt = (zoom: number): Camera => ({
    center,
    zoom,
    bearingDeg: attitude.bearingDeg,
    pitchDeg: Math.min(attitude.pitchDeg, maxPitchDeg(zoom)),
  });
  const fits = (camera: Camera, project: (place: LatLon, camera: Camera, size: Size) => Offset) =>
    outline.every((place) => isWithin(project(place, camera, viewport), reach));

  let [far, near] = [minZoom(center.lat, viewport), MAX_FIT_ZOOM];
  if (fits(cameraAt(near), projectFlat)) return cameraAt(near);
  while (near - far > 0.001) {
    const camera = cameraAt((far + near) / 2);
    const fitsFlat = camera.zoom < GLOBE_BELOW_ZOOM || fits(camera, projectFlat);
    if (fitsFlat && fits(camera, projectOnGlobe)) far = camera.zoom;
    else near = camera.zoom;
  }
  return cameraAt(far);
}

/** All of a box, level and north up. One too large for that gets the whole globe. */
export function fitBounds(bounds: Bounds, viewport: Viewport): Camera {
  const level = { bearingDeg: 0, pitchDeg: 0 };
  const middle = centerOf(bounds);
  const south = { ...middle, lat: bounds.south };
  const height = worldOffset(south, { ...middle, lat: bounds.north }).y;
  // The flat map stretches towards the pole, so its middle is not the globe's.
  const flat = fitAround(addWorldOffset(south, { x: 0, y: height / 2 }), bounds, level, viewport);
  return flat.zoom >= GLOBE_ZOOM ? flat : fitAround(middle, bounds, level, viewport);
}

/** A place in the middle, as close as its kind and extent suit. Wide views turn north up. */
export function framePlace(subject: Subject, attitude: Attitude, viewport: Viewport): Camera {
  const { usual, min, max } = ZOOMS[subject.kind ?? 'poi'];
  const center = pointOf(subject);
  const bearingDeg = (subject.zoom ?? usual) > ZOOMS.city.usual ? attitude.bearingDeg : 0;
  const fitted =
    subject.bounds && fitAround(center, subject.bounds, { ...attitude, bearingDeg }, viewport);
  // Zoom is the scale at the equator, so near a pole the same view takes far less of it.
  const polarShift = Math.min(0, minZoom(center.lat, viewport) - minZoom(70, viewport));
  const zoom = fitted ? clamp(fitted.zoom, min + polarShift, max) : usual + polarShift;
  return { center, zoom: subject.zoom ?? zoom, bearingDeg, pitchDeg: attitude.pitchDeg };
}

/** The camera nearest to `camera` that has a point clear of the edges. */
export function revealPoint(point: LatLon, camera: Camera, viewport: Viewport): Camera {
  const reach = reachOf(viewport);
  const isFlat = camera.zoom >= GLOBE_ZOOM;
  const offset = (isFlat ? projectFlat : projectOnGlobe)(point, camera, viewport);
  if (isWithin(offset, reach)) return camera;
  if (!isFlat || !Number.isFinite(offset.y)) return { ...camera, center: pointOf(point) };
  const spot = { x: clamp(offset.x, -reach.x, reach.x), y: clamp(offset.y, -reach.y, reach.y) };
  const shift = worldOffset(unprojectFlat(spot, camera, viewport), point);
  return { ...camera, center: addWorldOffset(camera.center, shift) };
}
