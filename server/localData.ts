/** Prepares whatever is missing or stale in the data folder, then opens it. */
import path from 'node:path';

import startCase from 'lodash/startCase';

import { openPlaceIndex } from './places/placeIndex';
import { databaseIn, readSurvey } from './regions/preparation/jobs';
import { planData, type RegionPlan } from './regions/preparation/plan';
import { prepareAll } from './regions/preparation/prepareAll';
import { loadEngine, type Engine } from './regions/routing/engine';
import { openRouter } from './regions/routing/router';
import { openTileStore } from './regions/tileStore';
import type { DataOptions, LocalData, Region } from './sources';
import { openWorldTiles } from './world/worldTiles';

function openRegion({ id, sample, ...steps }: RegionPlan, engine: Engine | undefined) {
  const survey = readSurvey(steps.survey.folder);
  const { name = startCase(id), center } = sample ?? survey;
  const { bounds } = survey;
  const route = engine && steps.routes && openRouter(engine, steps.routes.folder);
  const region: Region = {
    info: { id, name, bounds, center, sample: sample !== undefined, routing: route !== undefined },
    async routes(request, signal) {
      const routes = (await route?.(request, signal)) ?? [];
      return sample ? routes.map((each) => ({ ...each, sample: true })) : routes;
    },
  };
  return { region, index: { id, name, bounds, file: databaseIn(steps.places.folder) } };
}

export async function openLocalData({
  dataDir,
  regionFiles,
  onProgress,
}: DataOptions): Promise<LocalData> {
  const engine = await loadEngine();
  const plan = await planData(dataDir, regionFiles, engine !== undefined);
  if (!engine) {
    onProgress(
      'The routing engine has no build for this machine. For routes, set OSM_CONTACT or OSRM_CAR_URL.',
    );
  }
  const script = path.join(__dirname, 'prepare');
  const release = await prepareAll(plan.root, plan.steps, { script, onProgress });

  const opened = plan.regions.map((region) => openRegion(region, engine));
  const places = openPlaceIndex({
    worldFile: databaseIn(plan.worldPlaces.folder),
    regions: opened.map(({ index }) => index),
  });
  const streetTiles = openTileStore(plan.regions.map(({ streets }) => databaseIn(streets.folder)));
  const worldTiles = openWorldTiles(databaseIn(plan.worldTiles.folder));
  return {
    places,
    regions: opened.map(({ region }) => region),
    streetTile: streetTiles.read,
    worldTile: worldTiles.read,
    close() {
      [places, streetTiles, worldTiles].forEach((source) => source.close());
      release();
    },
  };
}
