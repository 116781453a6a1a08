/** The design tokens, as plain values so that the map page can use them too. */

export const colors = {
  /** For text and filled buttons; `mapAccent` is too light for them at WCAG AA. */
  accent: '#0066D6',
  accentOnDark: '#9CC9FF',
  accentTint: '#F0F8FF',
  accentTintStrong: '#EAF2FF',
  text: '#333333',
  textSecondary: '#666666',
  onAccent: '#FFFFFF',
  card: '#FFFFFF',
  row: '#F8F9FA',
  field: '#F2F2F7',
  divider: '#E0E0E0',
  hairline: '#F0F0F0',
  handle: '#C7C7CC',
  disabled: '#B0B0B0',
  success: '#1E7B34',
  successTint: '#E6F6EA',
  danger: '#D32F2F',
  errorText: '#C62828',
  errorTint: '#FFF0F0',
  errorBorder: '#FFCDD2',
  warningText: '#8A4B00',
  warningTint: '#FFF4E5',
  warningBorder: '#FFD59A',
  orange: '#B25E00',
  purple: '#8E24AA',
  scrim: 'rgba(0, 0, 0, 0.5)',
  mapAccent: '#007AFF',
  space: '#0A1326',
} as const;

/** The colours that a saved place can have. */
export const pinColors = {
  red: colors.danger,
  blue: colors.accent,
  green: colors.success,
  yellow: '#FFB300',
  purple: colors.purple,
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20 } as const;

export const radius = { field: 8, card: 12, dialog: 16, drawer: 20, round: 999 } as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  target: 44,
  control: 48,
  bar: 52,
  icon: 24,
  rowIcon: 20,
  turnIcon: 32,
  /** Kept free along the bottom of the map, for Google's logo or the built-in map's credits. */
  credits: 32,
  /** Cards and drawers stop growing here on tablets and desktops. */
  panelWidth: 520,
} as const;

export const shadows = {
  floating: '0 2px 4px rgba(0, 0, 0, 0.25)',
  drawer: '0 -2px 4px rgba(0, 0, 0, 0.15)',
  dialog: '0 4px 8px rgba(0, 0, 0, 0.3)',
} as const;

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;
