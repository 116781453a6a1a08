import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/style/tokens';

import { ZoomButtons } from './ZoomButtons';

/** The zoom buttons beside a drawer, on a screen wide enough to leave the corner free. */
export function CornerZoom() {
  const { right } = useSafeAreaInsets();
  return (
    <View style={[styles.corner, { right: right + space.l }]}>
      <ZoomButtons />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', bottom: size.credits } });
