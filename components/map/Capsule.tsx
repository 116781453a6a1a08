import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from '@/components/ui/tones';
import { colors, radius, size } from '@/style/tokens';

/** Map buttons stacked in one rounded strip. */
export function Capsule({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.capsule, TONES.floating.ground]}>
      {Children.map(children, (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { width: size.control, borderRadius: radius.round, alignItems: 'center' },
  divider: { width: 28, height: 1, backgroundColor: colors.divider },
});
