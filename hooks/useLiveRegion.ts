import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

/**
 * Has a screen reader say a message when it appears or changes. Spread the result on the view that
 * shows it. iOS has no live regions, so on phones the words are announced outright.
 */
export function useLiveRegion(...parts: (string | undefined)[]): AccessibilityProps {
  const screen = use(NavigationContext);
  const message = parts.filter(Boolean).join('\n');
  useEffect(() => {
    // A tab in the background stays mounted.
    if (!message || screen?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [screen, message]);
  return {};
}
