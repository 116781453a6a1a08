/** The work that a preparing child process can be given, and the files that it leaves. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { SampleCity } from '@/server/regions/samples/cities';
import type { Survey } from '@/server/regions/survey/surveyExtract';

export type Job =
  | { kind: 'world-places' | 'world-tiles' }
  | { kind: 'sample'; city: SampleCity }
  | { kind: 'survey' | 'places'; extract: string }
  | { kind: 'streets' | 'routes'; extract: string; surveyFolder: string };

/** To the child: do `job` in the empty `folder`. */
export interface Order {
  job: Job;
  folder: string;
}

/** From the child. */
export type Report = { share: number } | { error: string };

export const databaseIn = (folder: string): string => path.join(folder, 'data.sqlite');
export const extractIn = (folder: string): string => path.join(folder, 'city.osm.pbf');
export const surveyIn = (folder: string): string => path.join(folder, 'survey.json');

export const readSurvey = (folder: string): Survey =>
  JSON.parse(readFileSync(surveyIn(folder), 'utf8')) as Survey;
