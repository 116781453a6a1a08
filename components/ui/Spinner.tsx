import { useEffect, useState } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { colors } from '@/style/tokens';

// A quick answer should not make anything flash.
const DELAY_MS = 400;

/** Mount it while waiting; it shows only if the wait is long enough to notice. */
export function Spinner(props: ActivityIndicatorProps) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return due && <ActivityIndicator aria-label="Loading" color={colors.accent} {...props} />;
}
