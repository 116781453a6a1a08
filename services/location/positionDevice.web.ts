/** On the browser's own API, since expo-location's web watch mixes up its ids and loses updates. */
import { toFix } from '@/core/sensors/positionReport';

import { MEASURE_TIMEOUT_MS, type LocationAccess, type PositionDevice } from './types';

const PERMISSION_DENIED = 1;

// No cached position is accepted, so each is from now. Safari's timestamps use another epoch.
const fixOf = ({ coords }: GeolocationPosition) => toFix(coords, Date.now());

export function createPositionDevice(): PositionDevice {
  // Safari goes on saying "prompt" after an answer, as every browser does after a dismissal.
  let lastAnswer: LocationAccess = 'unasked';
  let restartWatch: (() => void) | undefined;
  const queryPermission = async () => navigator.permissions.query({ name: 'geolocation' });
  // Held here, or Firefox would collect it along with its listener.
  const permission = queryPermission().catch(() => null);

  function noteRefusal({ code }: GeolocationPositionError): boolean {
    if (code === PERMISSION_DENIED) lastAnswer = 'denied';
    return code === PERMISSION_DENIED;
  }

  async function readAccess() {
    const state = (await permission)?.state ?? 'prompt';
    return state === 'prompt' ? lastAnswer : state;
  }

  return {
    readAccess,
    requestAccess: () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve((lastAnswer = 'granted')),
          (error) => resolve((lastAnswer = noteRefusal(error) ? 'denied' : 'granted')),
          // The time-out starts once the user has answered, and only the answer is wanted.
          { timeout: 1, maximumAge: Infinity },
        ),
      ),
    onAccessChange: (listener) =>
      void permission.then((status) =>
        status?.addEventListener('change', () => {
          lastAnswer = 'unasked';
          listener();
        }),
      ),
    readCached: () => Promise.resolve(null),
    measure: () =>
      new Promise((resolve) => {
        // Under a watch, Chromium answers only once the position changes. A new watch reports at once.
        if (restartWatch) return restartWatch();
        navigator.geolocation.getCurrentPosition(
          (position) => resolve(fixOf(position)),
          (error) => {
            noteRefusal(error);
            resolve(null);
          },
          { enableHighAccuracy: true, timeout: MEASURE_TIMEOUT_MS },
        );
      }),
    watch(_purpose, onFix, onEnd) {
      const start = () =>
        navigator.geolocation.watchPosition(
          (position) => onFix(fixOf(position)),
          // A browser's watch outlives every error but a refusal.
          (error) => noteRefusal(error) && onEnd(),
          { enableHighAccuracy: true },
        );
      let id = start();
      restartWatch = () => {
        navigator.geolocation.clearWatch(id);
        id = start();
      };
      return Promise.resolve(() => {
        restartWatch = undefined;
        navigator.geolocation.clearWatch(id);
      });
    },
    openSettings: () => Promise.resolve(false),
  };
}
