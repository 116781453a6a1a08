import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

/** Long enough for the marker's views to be laid out and drawn once. */
const SETTLE_MS = 500;
const MIDDLE = { x: 0.5, y: 0.5 };

/**
 * A marker that shows its children. Google's map photographs them on every frame until told to
 * stop, so this stops it early: give the marker a new `key` to change its picture.
 */
export function DrawnMarker(props: MapMarkerProps) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker anchor={MIDDLE} tracksViewChanges={!settled} {...props} />;
}
