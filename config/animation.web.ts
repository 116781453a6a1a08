import { Animated } from 'react-native';

// Paper's fields and chips always ask for the native driver, which a browser lacks and warns about.
const { timing } = Animated;
Object.assign(Animated, {
  timing: (value, config) => timing(value, { ...config, useNativeDriver: false }),
} satisfies Pick<typeof Animated, 'timing'>);
