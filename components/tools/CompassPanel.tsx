import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { formatHeading } from '@/core/sensors/readouts';

import { CompassDial } from './CompassDial';
import { Figures, type Figure } from './Figures';

const WHY_NO_HEADING = {
  waiting: 'Move your phone to start the compass',
  needsPermission: 'Allow location to use the compass',
  unsupported: 'Compass not supported',
};

const headingFigure = (label: string, headingDeg: number | undefined): Figure =>
  headingDeg === undefined
    ? { label, excuse: 'Not available' }
    : { label, figure: formatHeading(headingDeg) };

export function CompassPanel() {
  const { compass } = useServices();
  const { status, headingMagDeg, headingTrueDeg, needsCalibration } = useStore(compass.store);
  return (
    <>
      <CompassDial headingDeg={headingTrueDeg ?? headingMagDeg} />
      {status === 'reading' ? (
        <Figures
          figures={[
            headingFigure('Magnetic heading', headingMagDeg),
            headingFigure('True heading', headingTrueDeg),
          ]}
        />
      ) : (
        <Text variant="bodyMedium" style={styles.centred}>
          {WHY_NO_HEADING[status]}
        </Text>
      )}
      {needsCalibration && (
        <Notice kind="warning" text="Move your phone in a figure eight to calibrate the compass." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
