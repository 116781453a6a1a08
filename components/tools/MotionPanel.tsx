import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { accuracyReadout, altitudeReadout, speedReadout } from '@/core/sensors/readouts';
import { useUnits } from '@/hooks/useUnits';

import { Figures, type Figure } from './Figures';

const CHECK_EVERY_MS = 5000;

const READOUTS = [
  { label: 'Speed', read: speedReadout },
  { label: 'Altitude', read: altitudeReadout },
  { label: 'GPS accuracy', read: accuracyReadout },
];

const EXCUSES = {
  weakSignal: 'Weak signal',
  // A phone leaves a value out of one fix; a computer leaves it out of all of them.
  missing: Platform.OS === 'web' ? 'Not available on this device' : 'Not available',
};

export function MotionPanel() {
  const { location } = useServices();
  const { access, fix } = useStore(location.store);
  const units = useUnits();
  const [nowMs, setNowMs] = useState(() => Date.now());

  // Silence may be a tunnel or a device with nothing new to say. Asking tells them apart.
  useEffect(() => {
    const timer = setInterval(() => {
      setNowMs(Date.now());
      location.refresh();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [location, fix]);

  const figures = READOUTS.map(({ label, read }): Figure => {
    if (!fix) return { label, excuse: access === 'granted' ? 'Locating…' : 'Needs location' };
    const readout = read(fix, units, nowMs);
    return 'figure' in readout ? { label, ...readout } : { label, excuse: EXCUSES[readout.reason] };
  });
  return <Figures figures={figures} />;
}
