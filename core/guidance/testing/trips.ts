/** Routes drawn in metres east and north of one spot, and a traveller to send along them. */
import { toDegrees, wrap180, wrap360 } from '@/core/geo/angles';
import { METRES_PER_DEGREE } from '@/core/geo/point';
import { encodePolyline } from '@/core/geo/polyline';
import { guide } from '@/core/guidance/machine';
import { IDLE } from '@/core/guidance/state';

export const SPEEDS_MPS = { drive: 10, bicycle: 4.5, walk: 1.4 };

export const at = (eastM, northM, base = { lat: 0, lon: 10 }) => ({
  lat: base.lat + northM / METRES_PER_DEGREE,
  lon: wrap180(base.lon + eastM / METRES_PER_DEGREE / Math.cos((base.lat * Math.PI) / 180)),
});

/** "0,0 0,500 300,500" as pairs. */
const corners = (path) =>
  typeof path === 'string' ? path.split(' ').map((pair) => pair.split(',').map(Number)) : path;

const lengthOf = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

/** A step from each corner to the next. `steps` overrides fields of the steps by index. */
export function routeThrough(path, { mode = 'drive', base = undefined, steps: changes = {} } = {}) {
  const pairs = corners(path);
  const points = pairs.map(([x, y]) => at(x, y, base));
  const steps = pairs.map((pair, index) => {
    const next = pairs[index + 1];
    const distanceM = next ? lengthOf(pair, next) : 0;
    return {
      ...points[index],
      maneuver: index === 0 ? 'depart' : next ? 'turn-right' : 'arrive',
      instruction: index === 0 ? 'Head north' : `Turn right onto Street ${index}`,
      street: `Street ${index}`,
      distanceM,
      durationS: distanceM / SPEEDS_MPS[mode],
      pointIndex: index,
      ...changes[index],
    };
  });
  const total = (field) => steps.reduce((sum, step) => sum + step[field], 0);
  return {
    summary: '',
    distanceM: total('distanceM'),
    durationS: total('durationS'),
    polyline: encodePolyline(points),
    steps,
  };
}

export function tripThrough(path, { mode = 'drive', origin, destination, ...options } = {}) {
  const pairs = corners(path);
  return {
    mode,
    route: routeThrough(pairs, { mode, ...options }),
    origin: { ...at(...(origin ?? pairs[0]), options.base), label: 'Home' },
    destination: { ...at(...(destination ?? pairs.at(-1)), options.base), label: 'Museum' },
  };
}

/** Where someone moving along `path` is at each second after setting off, the end included. */
export function movesAlong(path, speedMps) {
  const pairs = corners(path);
  const moves = [];
  let startM = 0;
  let alongM = speedMps;
  pairs.slice(1).forEach((to, index) => {
    const from = pairs[index];
    const lengthM = lengthOf(from, to);
    const [east, north] = [(to[0] - from[0]) / lengthM, (to[1] - from[1]) / lengthM];
    const courseDeg = wrap360(toDegrees(Math.atan2(east, north)));
    for (; alongM <= startM + lengthM + 1e-6; alongM += speedMps) {
      const [x, y] = [from[0] + east * (alongM - startM), from[1] + north * (alongM - startM)];
      moves.push({ x, y, alongM, speedMps, courseDeg });
    }
    startM += lengthM;
  });
  return moves;
}

/** Drives the state machine as the app does, a second at a time, and keeps every state. */
export function traveller(path, options = {}) {
  const trip = tripThrough(path, options);
  const self = {
    trip,
    nowMs: 0,
    state: guide(IDLE, { type: 'start', trip, nowMs: 0, alongM: options.alongM }),
    history: [],
    send(event) {
      self.state = guide(self.state, event);
      self.history.push(self.state);
      return self;
    },
    wait(seconds) {
      for (let i = 0; i < seconds; i++) self.send({ type: 'tick', nowMs: (self.nowMs += 1000) });
      return self;
    },
    /** One second on, a fix at this place. */
    fix(x, y, reading = {}) {
      const timeMs = (self.nowMs += 1000);
      const fix = { ...at(x, y, options.base), accuracyM: 5, timeMs, ...reading };
      return self.send({ type: 'fix', fix });
    },
    stand(x, y, seconds, reading = {}) {
      for (let i = 0; i < seconds; i++) self.fix(x, y, { speedMps: 0, ...reading });
      return self;
    },
    go(way, speedMps = SPEEDS_MPS[trip.mode]) {
      for (const { x, y, courseDeg } of movesAlong(way, speedMps)) {
        self.fix(x, y, options.positionsOnly ? {} : { speedMps, courseDeg });
      }
      return self;
    },
    statuses: () => [...new Set(self.history.map(({ status }) => status))],
    requests: () => [...new Set(self.history.map(({ request }) => request))].filter(Boolean),
  };
  return self;
}
