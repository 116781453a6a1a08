import { createPilot } from '@/core/camera/pilot';
import { embeddedPage } from '@/testing/webView';

import { MAP_SIZE } from './googleDriver';

/** Plays the built-in map's page with its real pilot, behind a bridge that takes a moment. */
export function loadGlobePage() {
  const page = embeddedPage('map');
  const frames = [];
  const emit = (event) => setTimeout(() => page.emit({ type: 'camera', event }), 5);
  const pilot = createPilot({
    size: () => MAP_SIZE,
    draw: (camera) => frames.push(camera),
    emit,
    nowMs: () => Date.now(),
    requestFrame: (step) => setTimeout(step, 16),
  });
  page.commands.push = ({ type, command }) =>
    type === 'camera' && setTimeout(() => pilot.obey(command), 5);
  page.load();
  emit({ type: 'ready' });

  return {
    frames,
    camera: () => frames.at(-1),
    kill: page.kill,
    moveByHand(changes) {
      pilot.fingerDown();
      frames.push({ ...frames.at(-1), ...changes });
      pilot.handMoved(frames.at(-1));
      pilot.fingersUp();
      pilot.handRested();
    },
  };
}
