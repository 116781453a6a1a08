import fc from 'fast-check';

import { NO_INSETS } from '../camera';
import { constrain } from '../limits';

export const PHONE = { width: 390, height: 780, padding: NO_INSETS };

/** Spread evenly: `fc.double` would crowd around zero. */
export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);

const anyPoint = fc.record({ lat: between(-85, 85), lon: between(-180, 180) });

export const anyCamera = fc
  .record({
    center: anyPoint,
    zoom: between(0, 20),
    bearingDeg: between(0, 360),
    pitchDeg: between(0, 60),
  })
  .map((camera) => constrain(camera, PHONE));

export const anyViewport = fc
  .tuple(between(280, 2600), between(280, 1600), between(0, 0.2), between(0, 0.5))
  .map(([width, height, top, bottom]) => ({
    width,
    height,
    padding: { ...NO_INSETS, top: top * height, bottom: bottom * height },
  }));

export const cameraAt = (lat, lon, zoom, bearingDeg = 0, pitchDeg = 0) => ({
  center: { lat, lon },
  zoom,
  bearingDeg,
  pitchDeg,
});
