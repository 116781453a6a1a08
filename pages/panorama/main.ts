/** Draws a panorama's six faces as a cube, with Pannellum. They are held in memory only. */
import 'pannellum';
import 'pannellum/build/pannellum.css';
import './panorama.css';

import type { PanoramaCommand, PanoramaEvent } from '@/core/bridge/panorama';
import { compassPoint } from '@/core/geo/angles';
import { connectToApp } from '@/pages/bridge/connectToApp';

import { createArrows } from './arrows';

const LOAD_TIMEOUT_MS = 10_000;

interface View {
  viewer: PannellumViewer;
  element: HTMLElement;
}

const canDraw = document.createElement('canvas').getContext('webgl') !== null;
let current: View | undefined;
let facingDeg: number | undefined;
let loading: AbortController | undefined;

const arrows = createArrows((panoId) => app.emit({ type: 'step', panoId }));
document.body.append(arrows.element);

/** Fetched here, not by Pannellum, so that the old panorama stays up until the new one is whole. */
function fetchFaces({ faceUrls }: PanoramaCommand, signal: AbortSignal): Promise<Blob[]> {
  const { north, east, south, west, up, down } = faceUrls;
  return Promise.all(
    [north, east, south, west, up, down].map(async (url) => {
      const reply = await fetch(url, { signal });
      if (!reply.ok) throw new Error(`HTTP ${reply.status}`);
      return reply.blob();
    }),
  );
}

function draw(faces: Blob[], firstHeading: number): Promise<View> {
  const cubeMap = faces.map((face) => URL.createObjectURL(face));
  const element = document.createElement('div');
  element.className = 'view';
  element.setAttribute('role', 'application');
  document.body.prepend(element);

  const viewer = pannellum.viewer(element, {
    type: 'cubemap',
    cubeMap,
    autoLoad: true,
    showControls: false,
    yaw: current?.viewer.getYaw() ?? firstHeading,
    pitch: current?.viewer.getPitch() ?? 0,
    // The width is given, so a tall screen needs a narrow one to look natural.
    hfov: current?.viewer.getHfov() ?? (innerWidth < innerHeight ? 60 : 100),
    minHfov: 30,
    maxHfov: innerWidth < innerHeight ? 80 : 120,
  });
  const view = { viewer, element };
  return new Promise<View>((resolve, reject) => {
    viewer.on('load', () => resolve(view));
    viewer.on('error', () => {
      discard(view);
      reject(new Error('The faces could not be drawn'));
    });
  }).finally(() => cubeMap.forEach((url) => URL.revokeObjectURL(url)));
}

function discard({ viewer, element }: View) {
  viewer.destroy();
  element.remove();
}

async function show(command: PanoramaCommand) {
  if (!canDraw) return app.emit({ type: 'unsupported' });
  loading?.abort();
  const own = (loading = new AbortController());
  const timer = setTimeout(() => own.abort(), LOAD_TIMEOUT_MS);
  try {
    const view = await draw(await fetchFaces(command, own.signal), command.pano.heading);
    if (own !== loading) return discard(view);
    if (current) discard(current);
    current = view;
    arrows.setLinks(command.pano.links);
    facingDeg = undefined;
    app.emit({ type: 'shown' });
  } catch {
    own.abort();
    if (own === loading) app.emit({ type: 'failed' });
  } finally {
    clearTimeout(timer);
  }
}

/** Pannellum has no event for a change of direction. */
function followView() {
  requestAnimationFrame(followView);
  if (!current || current.viewer.getYaw() === facingDeg) return;
  facingDeg = current.viewer.getYaw();
  arrows.face(facingDeg);
  current.element.setAttribute('aria-label', `Panorama, facing ${compassPoint(facingDeg)}`);
}

const app = connectToApp<PanoramaCommand, PanoramaEvent>((command) => void show(command));
followView();

// The event doesn't bubble. A discarded view has left the document by the time it loses its own.
document.addEventListener('webglcontextlost', () => app.restart(), true);
