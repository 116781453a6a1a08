/**
 * Carries out camera commands frame by frame, beside the map that it moves: inside the page for
 * the built-in map, in the app for Google's. The finger always wins: it ends a move at once, and
 * a move ordered under a resting finger waits until that lifts.
 */
import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';

import { NO_INSETS, type Camera, type Insets, type Size } from './camera';
import type { CameraCommand, CameraEvent, Motion } from './engine';
import { blend, EASE_MS, easeOut, planFlight, planStraight, type Path } from './flight';
import { constrain, FLAT_ZOOM, GLOBE_ZOOM } from './limits';
import { repad } from './projection';

interface Cockpit {
  size(): Size;
  draw(camera: Camera, padding: Insets): void;
  /** A move is about to start, so whatever is left of a gesture's inertia must stop. */
  takeOver?(): void;
  emit(event: CameraEvent): void;
  nowMs(): number;
  requestFrame(step: () => void): void;
}

interface Leg {
  path: Path;
  startMs: number;
  durationMs: number;
  fromPadding: Insets;
  progress(time: number): number;
}

const blendInsets = (from: Insets, to: Insets, share: number): Insets => ({
  top: blend(from.top, to.top, share),
  right: blend(from.right, to.right, share),
  bottom: blend(from.bottom, to.bottom, share),
  left: blend(from.left, to.left, share),
});

/** The time that a leg has left, and its speed now as a multiple of its average from here on. */
function paceOf(leg: Leg, nowMs: number) {
  const time = clamp((nowMs - leg.startMs) / leg.durationMs, 0, 0.99);
  const speed = (leg.progress(time + 0.001) - leg.progress(time)) / 0.001;
  return {
    remainingMs: (1 - time) * leg.durationMs,
    speed: clamp((speed * (1 - time)) / (1 - leg.progress(time)), 0, 3),
  };
}

export function createPilot(cockpit: Cockpit) {
  let camera: Camera | null = null;
  let padding = NO_INSETS;
  let wantedPadding = NO_INSETS;
  let id = 0;
  let leg: Leg | null = null;
  let waiting: { to: Camera; motion: Motion } | null = null;
  let fingerDown = false;
  let touches = 0;
  let handMoving = false;
  let frameRequested = false;

  function draw(next: Camera, nextPadding: Insets) {
    padding = nextPadding;
    camera = constrain(next, { ...cockpit.size(), padding });
    cockpit.draw(camera, padding);
    cockpit.emit({ type: 'moved', id, camera, byHand: false });
  }

  function requestStep() {
    if (frameRequested) return;
    frameRequested = true;
    cockpit.requestFrame(() => {
      frameRequested = false;
      if (leg) step(leg);
    });
  }

  function step(current: Leg) {
    const time = (cockpit.nowMs() - current.startMs) / current.durationMs;
    if (time >= 1) return land(current.path.at(1));
    const share = current.progress(time);
    draw(current.path.at(share), blendInsets(current.fromPadding, wantedPadding, share));
    requestStep();
  }

  function land(to: Camera) {
    leg = null;
    draw(to, wantedPadding);
    settle();
  }

  function start(to: Camera, motion: Motion) {
    handMoving = false;
    if (!camera || motion.style === 'jump') return land(to);
    const startMs = cockpit.nowMs();
    const pace = leg && paceOf(leg, startMs);
    const arcs = motion.style === 'fly' || motion.style === 'reframe';
    const viewport = { ...cockpit.size(), padding: wantedPadding };
    const path = arcs ? planFlight(camera, to, viewport) : planStraight(camera, to);
    const timing = { durationMs: path.durationMs, progress: (time: number) => easeOut(time, 0) };
    if (motion.style === 'glide') {
      timing.durationMs = Math.max(1, motion.durationMs);
      timing.progress = (time) => time;
    } else if (pace && motion.style !== 'fly') {
      if (arcs && pace.remainingMs > EASE_MS) timing.durationMs = pace.remainingMs;
      timing.progress = (time) => easeOut(time, pace.speed);
    }
    leg = { path, startMs, fromPadding: padding, ...timing };
    requestStep();
  }

  /** Once nothing else moves the map, does what had to wait, and then reports the rest. */
  function settle() {
    if (!camera || leg || fingerDown || handMoving) return;
    if (waiting) {
      const { to, motion } = waiting;
      waiting = null;
      start(to, motion);
    } else if (!isEqual(padding, wantedPadding)) {
      // The globe slides to the new middle. A map stays put, but for its curve or its perspective.
      const isGlobe = camera.zoom < GLOBE_ZOOM;
      const to = isGlobe ? camera : repad(camera, padding, wantedPadding, cockpit.size());
      if (camera.zoom >= FLAT_ZOOM && camera.pitchDeg === 0) land(to);
      else start(to, { style: 'ease' });
    } else {
      cockpit.emit({ type: 'rested', id, camera });
    }
  }

  return {
    padding: () => padding,
    isFlying: () => leg !== null,

    obey(command: CameraCommand): void {
      id = command.id;
      wantedPadding = command.padding;
      // A move that was still on its way when a finger came down is ended by it too.
      if (command.type === 'pad' || (camera && command.touchesHeard < touches)) {
        leg = null;
        settle();
      } else if (fingerDown && camera) {
        waiting = command;
      } else {
        cockpit.takeOver?.();
        start(command.to, command.motion);
      }
    },

    fingerDown(): void {
      if (fingerDown) return;
      fingerDown = true;
      leg = null;
      cockpit.emit({ type: 'touched', count: ++touches });
    },

    /** The last finger has lifted. */
    fingersUp(): void {
      if (!fingerDown) return;
      fingerDown = false;
      settle();
    },

    /** A gesture, or the inertia after it, has moved the map. */
    handMoved(to: Camera): void {
      camera = to;
      handMoving = true;
      leg = waiting = null;
      cockpit.emit({ type: 'moved', id, camera, byHand: true });
    },

    /** The map has come to rest somewhere else than it was told to, as Google's does at its limits. */
    correct(actual: Camera): void {
      if (leg || !camera) return;
      camera = actual;
      settle();
    },

    handRested(): void {
      if (!handMoving) return;
      handMoving = false;
      settle();
    },
  };
}

export type Pilot = ReturnType<typeof createPilot>;
