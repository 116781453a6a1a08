/** Plays one recorded trip through the app's own route conversion and state machine. */
import { z } from 'zod';

import { guide } from '@/core/guidance/machine';
import { type GuidanceState, IDLE } from '@/core/guidance/state';
import { latLonSchema } from '@/core/model/point';
import { lineOf, pointAt } from '@/core/route/line';
import { routesFromOsrm } from '@/server/routes/osrmReply';

/** Recorders write null or a negative number for what the phone did not measure. */
const reading = z
  .number()
  .nullish()
  .transform((value) => (typeof value === 'number' && value >= 0 ? value : undefined));

const recordingSchema = z.object({
  mode: z.enum(['drive', 'walk', 'bicycle']),
  precision: z.literal([5, 6]).default(5),
  reply: z.looseObject({}),
  fixes: z.array(
    latLonSchema.extend({
      t: z.number(),
      accuracyM: reading,
      speedMps: reading,
      courseDeg: reading,
    }),
  ),
});

interface Answer {
  state: GuidanceState['status'];
  stepIndex?: number;
  remainingM?: number;
}

function answerOf(state: GuidanceState): Answer {
  if (state.status === 'idle') return { state: 'idle' };
  const { stepIndex, remainingM } = state.progress;
  return { state: state.status, stepIndex, remainingM: Math.round(remainingM * 10) / 10 };
}

/** One answer per fix. Throws, saying what is wrong, when `json` is not a recording. */
export function replayTrip(json: string): Answer[] {
  const { mode, precision, reply, fixes } = recordingSchema.parse(JSON.parse(json));
  const [route] = routesFromOsrm(reply, precision);
  if (!route) throw new Error('The reply holds no route.');
  const line = lineOf(route);
  const origin = { ...pointAt(line, 0), label: 'Start' };
  const destination = { ...pointAt(line, line.lengthM), label: 'End' };

  let state = guide(IDLE, {
    type: 'start',
    trip: { origin, destination, mode, route },
    nowMs: (fixes[0]?.t ?? 0) * 1000,
  });
  return fixes.map(({ t, ...measured }) => {
    const timeMs = t * 1000;
    state = guide(state, { type: 'fix', fix: { ...measured, timeMs } });
    state = guide(state, { type: 'tick', nowMs: timeMs });
    return answerOf(state);
  });
}
