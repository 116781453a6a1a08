import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while `onBack` is given. The latest taker wins. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const handle = useEffectEvent(() => onBack?.());
  const taken = onBack !== undefined && Platform.OS === 'android';
  useEffect(() => {
    if (!taken) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [taken]);
}
