/**
 * Decides where the camera goes. An intent leaves an aim behind, which is asked again whenever
 * the free part of the screen changes, until a hand or a newer intent replaces it.
 */
import isEqual from 'lodash/isEqual';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';

import type { Camera, Viewport } from '@/core/camera/camera';
import type { EngineName, Motion } from '@/core/camera/engine';
import { beginGesture, continueGesture, snapToNorth, type Gesture } from '@/core/camera/gesture';
import { GOOGLE_MIN_ZOOM } from '@/core/camera/handover';
import { constrain, MAX_ZOOM } from '@/core/camera/limits';

import { createCovers } from './covers';
import { createEngines } from './engines';
import type { CameraMode, CameraStatus } from './types';

export type Aim = (viewport: Viewport) => Camera;

interface Intent {
  mode?: CameraMode;
  motion?: Motion;
}

const EASE: Motion = { style: 'ease' };
const ZOOM_TOLERANCE = 0.01;

const isFollowing = (mode: CameraMode): boolean => mode !== 'free' && mode !== 'centred';

/** Whether a gesture means "let me look elsewhere". A pinch or a tilt while following does not. */
const breaksAway = (mode: CameraMode, { panned, turned }: Gesture) =>
  !isFollowing(mode) || panned || (turned && mode !== 'follow');

export async function createDirector(start: Camera, startTiltDeg: number, only: EngineName | null) {
  let reducedMotion = await AccessibilityInfo.isReduceMotionEnabled();
  AccessibilityInfo.addEventListener('reduceMotionChanged', (on) => (reducedMotion = on));

  let aim: Aim | null = null;
  /** What the user has set while following, which outranks the aim. */
  let chosen: Partial<Camera> = {};
  /** The tilt to return to wherever the zoom allows it. */
  let tiltDeg = startTiltDeg;
  let lowCentre = false;
  let gesture: Gesture | null = null;
  /** A touch has stopped the camera short of something that it follows. */
  let paused = false;
  /** Counts intents and touches, so that a slow intent can tell that it has been overtaken. */
  let turn = 0;

  const covers = createCovers(reframe);
  const engines = createEngines(start, only, {
    onTouch,
    onHandMove,
    onRest,
    onHandover: (engine) => status.setState({ engine }),
  });
  const { view } = engines;
  const status = createStore<CameraStatus>(() => ({
    mode: 'free',
    movedByHand: false,
    locating: false,
    zoomLimit: null,
    engine: engines.active(),
  }));
  const mode = () => status.getState().mode;
  const viewport = () => covers.viewport(lowCentre);

  function update(changes: Partial<CameraStatus>) {
    const next = { ...status.getState(), ...changes };
    if (!isEqual(next, status.getState())) status.setState(next);
  }

  function limit(camera: Camera): Camera {
    const floor = only === 'google' ? GOOGLE_MIN_ZOOM : -Infinity;
    return constrain({ ...camera, zoom: Math.max(camera.zoom, floor) }, viewport());
  }

  function noteZoomLimit() {
    const camera = view.getState();
    const atMin = camera.zoom < limit({ ...camera, zoom: -Infinity }).zoom + ZOOM_TOLERANCE;
    update({ zoomLimit: atMin ? 'min' : camera.zoom > MAX_ZOOM - ZOOM_TOLERANCE ? 'max' : null });
  }
  view.subscribe(noteZoomLimit);

  function move(to: Camera, motion: Motion) {
    paused = false;
    // A glide stays: without it the marker would slide across a map that jerks.
    const skipped = reducedMotion && motion.style !== 'glide';
    engines.move(limit(to), viewport().padding, skipped ? { style: 'jump' } : motion);
  }

  /** Moves to the aim as it is now, unless a hand is moving the map. */
  function pursue(motion: Motion) {
    if (aim && !gesture) move({ ...aim(viewport()), ...chosen }, motion);
  }

  function reframe() {
    const goal = engines.goal();
    if (aim && !gesture) pursue({ style: 'reframe' });
    else if (goal) move(goal, EASE);
    else engines.pad(viewport().padding);
    noteZoomLimit();
  }

  function letGo() {
    turn++;
    if (!isFollowing(mode())) aim = null;
  }

  function onTouch(endedMove: boolean) {
    if (endedMove && mode() === 'centred') update({ mode: 'free' });
    // A trip's next target is never more than a moment away; a new fix may be.
    paused = endedMove && mode() !== 'trip';
    letGo();
  }

  function onHandMove(from: Camera, to: Camera) {
    gesture = continueGesture(gesture ?? beginGesture(from), to);
    if (breaksAway(mode(), gesture)) update({ mode: 'free', movedByHand: true });
    letGo();
  }

  function onRest() {
    const ended = gesture;
    gesture = null;
    if (!ended) return paused ? pursue({ style: 'fly' }) : undefined;
    const camera = view.getState();
    if (ended.tilted) tiltDeg = camera.pitchDeg;
    if (aim) {
      if (ended.zoomed) chosen.zoom = camera.zoom;
      if (ended.tilted) chosen.pitchDeg = camera.pitchDeg;
      if (mode() === 'follow') chosen.bearingDeg = snapToNorth(camera.bearingDeg);
      return pursue(EASE);
    }
    const bearingDeg = snapToNorth(camera.bearingDeg);
    const pitchDeg = ended.zoomed ? limit({ ...camera, pitchDeg: tiltDeg }).pitchDeg : 0;
    if (pitchDeg > camera.pitchDeg + 0.5) move({ ...camera, bearingDeg, pitchDeg }, EASE);
    else if (bearingDeg !== camera.bearingDeg) move({ ...camera, bearingDeg }, EASE);
  }

  /** Where the controls count from: the end of their last step, but not of a flight elsewhere. */
  const base = (): Camera =>
    aim && mode() === 'free' ? view.getState() : (engines.goal() ?? view.getState());

  return {
    view,
    status,
    covers,
    report: engines.report,
    update,
    pursue,
    base,
    viewport,
    padding: engines.padding,
    turn: () => turn,
    tiltDeg: () => tiltDeg,
    setTilt: (pitchDeg: number) => void (tiltDeg = pitchDeg),

    /** Puts the camera's centre low on the screen until the next intent. */
    lowerCentre: (low: boolean) => void (lowCentre = low),

    /** Starts an intent. Without an aim, the camera waits for one from `reaim`. */
    aimAt(next: Aim | null, { mode = 'free', motion = { style: 'fly' } }: Intent = {}): void {
      turn++;
      aim = next;
      chosen = {};
      gesture = null;
      lowCentre = false;
      update({ mode, movedByHand: false });
      pursue(motion);
    },

    /** Moves on with the present intent, keeping what the user has chosen meanwhile. */
    reaim(next: Aim, motion: Motion): void {
      aim = next;
      pursue(motion);
    },

    /** A step by a control. It ends a flight, but not following. */
    adjust(changes: Partial<Camera>): void {
      gesture = null;
      if (isFollowing(mode())) {
        chosen = { ...chosen, ...changes };
        return pursue(EASE);
      }
      const from = base();
      letGo();
      move({ ...from, pitchDeg: tiltDeg, ...changes }, EASE);
    },

    limit,
  };
}

export type Director = Awaited<ReturnType<typeof createDirector>>;
