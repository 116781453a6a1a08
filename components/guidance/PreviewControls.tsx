import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { PREVIEW_SPEEDS } from '@/services/guidance/createGuidance';
import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

/** Says that the trip is simulated, and sets how fast it plays. Absent on a real trip. */
export function PreviewControls() {
  const { guidance } = useServices();
  const preview = useStore(guidance.status, (status) => status.preview);
  if (!preview) return null;

  const { speed, paused } = preview;
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" numberOfLines={1} adjustsFontSizeToFit style={layout.fill}>
        Preview
      </Text>
      {PREVIEW_SPEEDS.map((option) => (
        <Button
          key={option}
          tone={option === speed ? 'filled' : 'field'}
          label={`${option}×`}
          role="radio"
          aria-label={`${option}× speed`}
          aria-checked={option === speed}
          onPress={() => guidance.adjustPreview({ speed: option, paused: false })}
          style={styles.speed}
        />
      ))}
      <IconButton
        tone="field"
        color={colors.text}
        icon={paused ? 'play-arrow' : 'pause'}
        label={paused ? 'Play' : 'Pause'}
        onPress={() => guidance.adjustPreview({ paused: !paused })}
        style={styles.pause}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  speed: { minHeight: size.target, minWidth: size.control, paddingHorizontal: space.s },
  pause: { width: size.target, height: size.target, marginLeft: space.xs },
});
