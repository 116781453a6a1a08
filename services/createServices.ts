/** Creates the app's long-lived parts and hands each the others that it needs. */
import type { PlacesApi } from './api/PlacesApi';
import { createQueryClient } from './api/queryClient';
import { createCameraController } from './camera/createCameraController';
import { createCompass } from './compass/createCompass';
import { createGuidance } from './guidance/createGuidance';
import { createLocationSource } from './location/createLocationSource';
import { createNotices } from './notices';
import { createPlanner } from './planner/createPlanner';
import { createScene } from './scene';
import { createSelection } from './selection/createSelection';
import { openStorage } from './storage/openStorage';

export async function createServices(api: PlacesApi) {
  const queries = createQueryClient();
  const notices = createNotices();
  const scene = createScene();
  const [storage, location] = await Promise.all([openStorage(notices), createLocationSource()]);
  const compass = createCompass(location);
  const edges = { api, queries, notices, scene, storage, location, compass };

  const camera = await createCameraController(edges);
  const guidance = await createGuidance({ ...edges, camera });
  const selection = createSelection({ ...edges, camera });
  const planner = createPlanner({ ...edges, camera, guidance });
  return { ...edges, camera, guidance, selection, planner };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
