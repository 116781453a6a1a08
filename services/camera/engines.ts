/** The line to the map engines: it knows where the camera is, and which engine is on the screen. */
import { createStore } from 'zustand';

import { NO_INSETS, type Camera, type Insets } from '@/core/camera/camera';
import type { CameraEngine, CameraEvent, EngineName, Motion } from '@/core/camera/engine';
import { engineFor, isNearHandover } from '@/core/camera/handover';

interface EngineListener {
  onTouch(endedMove: boolean): void;
  onHandMove(from: Camera, to: Camera): void;
  onRest(): void;
  onHandover(engine: EngineName): void;
}

/** `only` is the engine of a build that has just one. */
export function createEngines(start: Camera, only: EngineName | null, listener: EngineListener) {
  const view = createStore<Camera>(() => start);
  const ready: Partial<Record<EngineName, CameraEngine>> = {};
  const touchesHeard: Record<EngineName, number> = { builtIn: 0, google: 0 };
  const choose = (camera: Camera, current: EngineName) => only ?? engineFor(camera, current);
  let active = choose(start, 'google');
  /** The engine that takes over once it has drawn the present view. */
  let incoming: EngineName | null = null;
  let goal: { to: Camera; motion: Motion } | null = null;
  let padding = NO_INSETS;
  let atRest = true;
  let id = 0;

  const sendMove = (name: EngineName, to: Camera, motion: Motion) =>
    ready[name]?.send({ type: 'move', id, to, padding, motion, touchesHeard: touchesHeard[name] });
  const jump = (name: EngineName) => sendMove(name, view.getState(), { style: 'jump' });

  function activate(name: EngineName) {
    active = name;
    incoming = null;
    listener.onHandover(name);
  }

  function move(to: Camera, nextPadding: Insets, motion: Motion) {
    padding = nextPadding;
    incoming = null;
    id++;
    const engine = ready[active];
    atRest = !engine;
    goal = engine ? { to, motion } : null;
    if (engine) return sendMove(active, to, motion);
    // Nobody can watch a flight yet, so the engine will simply start there.
    view.setState(to);
    activate(choose(to, active));
    jump(active);
  }

  /** A gesture can't pass from one engine to the other, so only a flight or a rest hands over. */
  function considerHandover() {
    const wanted = choose(view.getState(), active);
    if (wanted === active || incoming || !ready[wanted]) return;
    if (!atRest && (!goal || choose(goal.to, active) !== wanted)) return;
    incoming = wanted;
    id++;
    if (!atRest) jump(active);
    jump(wanted);
  }

  function rest() {
    goal = null;
    atRest = true;
    listener.onRest();
    if (!atRest) return;
    considerHandover();
    const hidden = active === 'google' ? 'builtIn' : 'google';
    if (!incoming && isNearHandover(view.getState())) jump(hidden);
  }

  function report(name: EngineName, engine: CameraEngine, event: CameraEvent) {
    if (event.type === 'touched') touchesHeard[name] = event.count;
    if (event.type === 'ready') {
      ready[name] = engine;
      if (name === active && goal) view.setState(goal.to);
      if (name === active || name === incoming) jump(name);
      else considerHandover();
    } else if (name === incoming && event.type === 'rested' && event.id === id) {
      activate(name);
      if (goal) move(goal.to, padding, goal.motion);
    } else if (name !== active) {
      return;
    } else if (event.type === 'touched') {
      listener.onTouch(goal !== null);
      goal = incoming = null;
      atRest = false;
    } else {
      const from = view.getState();
      view.setState(event.camera);
      if (event.id !== id) return;
      if (event.type === 'rested') {
        if (!incoming) rest();
      } else if (event.byHand) {
        goal = incoming = null;
        atRest = false;
        listener.onHandMove(from, event.camera);
      } else if (goal) {
        considerHandover();
      }
    }
  }

  return {
    view,
    move,
    report,
    active: () => active,
    padding: () => padding,
    /** Where the move under way will end. */
    goal: () => goal?.to,
    pad(nextPadding: Insets): void {
      padding = nextPadding;
      incoming = null;
      ready[active]?.send({ type: 'pad', id: ++id, padding });
    },
  };
}
