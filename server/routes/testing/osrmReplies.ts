/** Small replies in OSRM's format. */
import { encode } from '@googlemaps/polyline-codec';

/** Steps of about 111 m each, heading north from the equator. */
export function osrmRoute(steps, { precision = 5, summary = '' } = {}) {
  const osrmSteps = steps.map(({ type, modifier, exit, ...rest }, index) => {
    const lengthDeg = type === 'arrive' ? 0 : 0.001;
    const points = [0, 0.5, 1].map((share) => [index * 0.001 + share * lengthDeg, 10]);
    return {
      geometry: encode(points, precision),
      distance: lengthDeg * 111_195,
      duration: lengthDeg * 10_000,
      name: '',
      mode: 'driving',
      driving_side: 'right',
      maneuver: { type, modifier, exit, bearing_after: 0, location: [10, index * 0.001] },
      intersections: [{}],
      ...rest,
    };
  });
  const total = (field) => osrmSteps.reduce((sum, step) => sum + step[field], 0);
  return {
    distance: total('distance'),
    duration: total('duration'),
    legs: [{ summary, steps: osrmSteps }],
  };
}

export const osrmReply = (steps, options) => ({ code: 'Ok', routes: [osrmRoute(steps, options)] });

export const ONE_TURN = [
  { type: 'depart', name: 'Quay Road' },
  { type: 'turn', modifier: 'left', name: 'Mill Street' },
  { type: 'arrive' },
];
