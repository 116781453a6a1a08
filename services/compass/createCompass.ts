/** Shares one heading watch, since on Android a second one silences the first. */
import { createStore } from 'zustand';

import type { Heading } from '@/core/sensors/headingReport';
import { onForegroundChange } from '@/services/foreground';
import type { LocationSource } from '@/services/location/types';
import { createSensorSwitch } from '@/services/sensorSwitch';

import { headingDevice } from './headingDevice';
import type { Compass, CompassState } from './types';

/** Android's accuracy starts at its lowest and flickers, so a brief low means nothing. */
const CALIBRATION_DELAY_MS = 3000;

export function createCompass(location: Pick<LocationSource, 'store'>): Compass {
  const store = createStore<CompassState>(() => ({ status: 'waiting', needsCalibration: false }));
  const watchers = new Set<object>();
  /** Undefined until the device has said. */
  let supported: boolean | undefined;
  let inForeground = true;
  let running = false;
  let calibrationTimer: ReturnType<typeof setTimeout> | undefined;

  function stopCalibrationTimer() {
    clearTimeout(calibrationTimer);
    calibrationTimer = undefined;
  }

  function takeHeading({ lowAccuracy, ...heading }: Heading) {
    if (!running) return;
    if (lowAccuracy) {
      const showHint = () => store.setState({ needsCalibration: true });
      calibrationTimer ??= setTimeout(showHint, CALIBRATION_DELAY_MS);
    } else {
      stopCalibrationTimer();
    }
    const needsCalibration = lowAccuracy && store.getState().needsCalibration;
    store.setState({ ...heading, status: 'reading', needsCalibration });
  }

  const switchTo = createSensorSwitch<'on'>(
    () => headingDevice.watch(takeHeading),
    // The permission went as the watch started. The next change of access starts it again.
    () => undefined,
  );

  function sync() {
    const granted = location.store.getState().access === 'granted';
    running = supported === true && granted && inForeground && watchers.size > 0;
    switchTo(running ? 'on' : null);
    if (running && store.getState().status === 'reading') return;

    stopCalibrationTimer();
    const waitingStatus = supported && !granted ? 'needsPermission' : 'waiting';
    const status = supported === false ? 'unsupported' : waitingStatus;
    store.setState({ status, needsCalibration: false }, true);
  }

  void headingDevice
    .hasMagnetometer()
    // A check that fails doesn't show that the sensor is missing.
    .catch(() => true)
    .then((present) => {
      supported = present;
      sync();
    });
  location.store.subscribe(({ access }, before) => access !== before.access && sync());
  onForegroundChange((returned) => {
    inForeground = returned;
    sync();
  });

  return {
    store,
    watch() {
      const watcher = {};
      watchers.add(watcher);
      sync();
      return () => {
        watchers.delete(watcher);
        sync();
      };
    },
  };
}
