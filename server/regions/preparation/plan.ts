/** Lists the results that the data folder must hold. A result's name changes with its inputs. */
import { createHash } from 'node:crypto';
import path from 'node:path';

import kebabCase from 'lodash/kebabCase';

import { PLACE_INDEX_VERSION } from '@/server/places/version';
import { checkExtract } from '@/server/regions/osm/checkExtract';
import { readPackageJson } from '@/server/regions/packageFile';
import { ENGINE_PACKAGE } from '@/server/regions/routing/engine';
import { SAMPLE_CITIES, SAMPLE_PACKAGE, type SampleCity } from '@/server/regions/samples/cities';
import { WORLD_TILES_VERSION } from '@/server/world/worldTiles';

import { extractIn, type Job } from './jobs';

/** Raise one when its job's output changes. Every result of a region depends on its survey. */
const VERSIONS: Record<Job['kind'], string | number> = {
  'world-places': PLACE_INDEX_VERSION,
  'world-tiles': WORLD_TILES_VERSION,
  sample: 1,
  survey: 2,
  places: PLACE_INDEX_VERSION,
  streets: 2,
  routes: 1,
};

export interface Step {
  job: Job;
  /** Whose result it is, for messages: "World", a city or a file. */
  subject: string;
  /** Ends in OWNER.KIND.STAMP. */
  folder: string;
  after?: Step;
}

export interface RegionPlan {
  id: string;
  sample?: SampleCity;
  survey: Step;
  places: Step;
  streets: Step;
  routes?: Step;
}

interface Plan {
  /** The folder that holds every step's folder. */
  root: string;
  worldPlaces: Step;
  worldTiles: Step;
  regions: RegionPlan[];
  /** Every step, each after the one that it needs. */
  steps: Step[];
}

const versionOf = (name: string) =>
  readPackageJson<{ version: string }>(name, 'package.json').version;

/** Each distinct extract, with an id made from its file's name. */
async function extractsOf(files: readonly string[]) {
  const byDigest = new Map<string, { id: string; file: string; digest: string }>();
  const ids = new Set(['world']);
  for (const file of files.map((name) => path.resolve(name))) {
    const digest = await checkExtract(file);
    if (byDigest.has(digest)) continue;
    const name = path.basename(file).replace(/(-latest)?(\.osm)?\.pbf$/i, '');
    const stem = kebabCase(name).slice(0, 40) || 'region';
    let id = stem;
    for (let copy = 2; ids.has(id); copy++) id = `${stem}-${copy}`;
    ids.add(id);
    byDigest.set(digest, { id, file, digest });
  }
  return [...byDigest.values()];
}

export async function planData(
  dataDir: string,
  regionFiles: readonly string[],
  routing: boolean,
): Promise<Plan> {
  const root = path.resolve(dataDir, 'prepared');
  const stepsOf =
    (owner: string, subject: string) =>
    (job: Job, input = '', after?: Step): Step => {
      const inputs = [VERSIONS[job.kind], input, after && path.basename(after.folder)];
      const stamp = createHash('sha1').update(inputs.join()).digest('hex').slice(0, 12);
      return { job, subject, after, folder: path.join(root, `${owner}.${job.kind}.${stamp}`) };
    };

  function planRegion(id: string, subject: string, extract: string, digest: string, after?: Step) {
    const step = stepsOf(id, subject);
    const survey = step({ kind: 'survey', extract }, digest, after);
    const surveyed = { extract, surveyFolder: survey.folder };
    return {
      id,
      survey,
      places: step({ kind: 'places', extract }, '', survey),
      streets: step({ kind: 'streets', ...surveyed }, '', survey),
      routes: routing
        ? step({ kind: 'routes', ...surveyed }, versionOf(ENGINE_PACKAGE), survey)
        : undefined,
    };
  }

  function planSample(city: SampleCity): RegionPlan {
    const made = stepsOf(city.id, city.name)({ kind: 'sample', city }, versionOf(SAMPLE_PACKAGE));
    return { ...planRegion(city.id, city.name, extractIn(made.folder), '', made), sample: city };
  }

  const extracts = await extractsOf(regionFiles);
  const regions: RegionPlan[] =
    extracts.length > 0
      ? extracts.map(({ id, file, digest }) => planRegion(id, path.basename(file), file, digest))
      : SAMPLE_CITIES.map(planSample);
  const worldStep = stepsOf('world', 'World');
  const worldPlaces = worldStep({ kind: 'world-places' });
  const worldTiles = worldStep({ kind: 'world-tiles' });
  const steps = [
    ...regions.flatMap(({ survey, places, streets, routes }) => [
      survey.after,
      survey,
      places,
      streets,
      routes,
    ]),
    worldPlaces,
    worldTiles,
  ].filter((step) => step !== undefined);
  return { root, worldPlaces, worldTiles, regions, steps };
}
