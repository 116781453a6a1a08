/** Draws the user's dot, and runs the sensors behind it only while the map is on the screen. */
import isEqual from 'lodash/isEqual';

import { turnDeg } from '@/core/geo/angles';
import type { Compass } from '@/services/compass/types';
import type { LocationSource } from '@/services/location/types';
import type { Scene } from '@/services/scene';
import type { Release } from '@/services/store';

/** Slower than this, a GPS course is noise, and the compass knows better. */
const MIN_COURSE_SPEED_MPS = 1;
/** A compass at rest trembles by less than this. */
const HEADING_SLOP_DEG = 2;

export interface DotSources {
  location: LocationSource;
  compass: Compass;
  scene: Scene;
}

/** It never prompts: without permission there is no fix, and so no dot. */
export function watchUserDot({ location, compass, scene }: DotSources): Release {
  function draw() {
    const { access, fix } = location.store.getState();
    const drawn = scene.store.getState().dot;
    if (!fix || access !== 'granted') return drawn ? scene.draw({ dot: null }) : undefined;

    const { headingTrueDeg, headingMagDeg } = compass.store.getState();
    const courseDeg = (fix.speedMps ?? 0) >= MIN_COURSE_SPEED_MPS ? fix.courseDeg : undefined;
    const measured = courseDeg ?? headingTrueDeg ?? headingMagDeg;
    const shown = drawn?.headingDeg;
    const isSteady =
      measured === undefined ||
      (shown !== undefined && Math.abs(turnDeg(shown, measured)) < HEADING_SLOP_DEG);
    const headingDeg = isSteady ? shown : measured;
    const dot = { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, headingDeg };
    if (!isEqual(dot, drawn)) scene.draw({ dot });
  }

  // During a trip the traveller's arrow takes the dot's place, and needs no compass.
  let releaseCompass: Release | undefined;
  function switchCompass(on: boolean) {
    releaseCompass?.();
    releaseCompass = on ? compass.watch() : undefined;
  }

  const releases = [
    location.store.subscribe(draw),
    compass.store.subscribe(draw),
    location.watch('browse'),
    scene.store.subscribe(({ traveller }, before) => {
      if (!traveller !== !before.traveller) switchCompass(!traveller);
    }),
    () => switchCompass(false),
  ];
  switchCompass(!scene.store.getState().traveller);
  draw();
  return () => releases.forEach((release) => release());
}
