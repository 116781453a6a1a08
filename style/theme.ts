/** The tokens in the shapes that React Native, Paper and React Navigation take. */
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { Platform, StyleSheet } from 'react-native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, size } from './tokens';

/** Each weight is a font family of its own, so nothing sets `fontWeight`. */
export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  coordinates: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    lineHeight: 19,
  },
});

export const layout = StyleSheet.create({
  /** Fills its parent and lets touches through to the map, except on its children. */
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  /** Full width on a phone, a centred column on anything wider. */
  panel: { width: '100%', maxWidth: size.panelWidth, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    secondaryContainer: colors.accent,
    onSecondaryContainer: colors.onAccent,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.field,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.divider,
    error: colors.errorText,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.card },
};
