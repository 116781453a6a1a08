import { Keyboard, Platform } from 'react-native';

/** Reports how far down the screen the keyboard starts: at Infinity when it is closed. */
export function watchKeyboard(onChange: (topPx: number) => void): void {
  // Only iOS tells ahead of time.
  const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
  // iOS gives a top of 0 when "Prefer Cross-Fade Transitions" is on.
  Keyboard.addListener(`keyboard${tense}Show`, ({ endCoordinates }) =>
    onChange(endCoordinates.screenY || Infinity),
  );
  Keyboard.addListener(`keyboard${tense}Hide`, () => onChange(Infinity));
}
