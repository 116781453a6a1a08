/** The child process that does one job of preparing data. `localData.ts` starts it. */
import { writeFileSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

import { createRegionIndexWriter } from './places/regionIndexWriter';
import { buildWorldIndex } from './places/worldIndex';
import { readFeatures } from './regions/osm/readFeatures';
import {
  databaseIn,
  extractIn,
  readSurvey,
  surveyIn,
  type Order,
  type Report,
} from './regions/preparation/jobs';
import { buildGraph } from './regions/routing/buildGraph';
import { writeSample } from './regions/samples/writeSample';
import { buildStreetTiles } from './regions/streets/buildStreetTiles';
import { surveyExtract } from './regions/survey/surveyExtract';
import { buildWorldTiles } from './world/worldTiles';

/** Jobs keep the main thread busy, so another thread watches for the end of the named parent. */
const WATCHDOG = `setInterval(() => {
  if (process.ppid !== ${Number(process.argv[2])}) process.kill(process.pid, 'SIGTERM');
}, 200)`;

const onProgress = (share: number) => process.send?.({ share } satisfies Report);

async function run({ job, folder }: Order): Promise<void> {
  const database = databaseIn(folder);
  switch (job.kind) {
    case 'world-places':
      return buildWorldIndex(database);
    case 'world-tiles':
      return buildWorldTiles(database);
    case 'sample':
      return writeSample(job.city, extractIn(folder));
    case 'survey':
      return writeFileSync(
        surveyIn(folder),
        JSON.stringify(surveyExtract(job.extract, onProgress)),
      );
    case 'places': {
      const index = createRegionIndexWriter(database);
      readFeatures(job.extract, (feature) => index.add(feature), onProgress);
      return index.finish();
    }
    case 'streets':
      return buildStreetTiles(
        job.extract,
        readSurvey(job.surveyFolder).bounds,
        database,
        onProgress,
      );
    case 'routes':
      return buildGraph(job.extract, readSurvey(job.surveyFolder).drivingSide, folder);
  }
}

new Worker(WATCHDOG, { eval: true, execArgv: [] }).unref();

process.once('message', (order: Order) => {
  run(order).then(
    () => process.exit(0),
    (error: Error) =>
      process.send?.({ error: error.message } satisfies Report, () => process.exit(1)),
  );
});
