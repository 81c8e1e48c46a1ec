import type { TextStyle } from 'react-native';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

/** `text` is readable on `tint` and on every background; `solid` is for stripes, bars and fills. */
type ToneColors = Record<Tone, { text: string; tint: string; solid: string }>;

const lightColors = {
  page: '#FFFFFF',
  card: '#F8FAFC',
  input: '#F1F5F9',
  raised: '#FFFFFF',
  border: '#E1E7EF',
  text: '#1D283A',
  textSecondary: '#344256',
  textMuted: '#5C6B7F',
  onSolid: '#FFFFFF',
  toast: '#1D283A',
  onToast: '#FFFFFF',
  toastAction: '#8AB8FB',
};

const darkColors: typeof lightColors = {
  page: '#11141D',
  card: '#171C26',
  input: '#2A2F3C',
  raised: '#454D5F',
  border: '#2F3541',
  text: '#E7EBEF',
  textSecondary: '#CBD5E1',
  textMuted: '#95A1B2',
  onSolid: '#0B1220',
  toast: '#E7EBEF',
  onToast: '#11141D',
  toastAction: '#1D4FD7',
};

const lightTones: ToneColors = {
  primary: { text: '#1D4FD7', tint: '#E6EEFD', solid: '#2463EB' },
  success: { text: '#14703A', tint: '#E2F5E9', solid: '#1B9D4A' },
  warning: { text: '#8A5300', tint: '#FDF1D8', solid: '#F59E0B' },
  danger: { text: '#B91C1C', tint: '#FDE8E8', solid: '#DC2828' },
  neutral: { text: '#344256', tint: '#EBF0F6', solid: '#94A3B8' },
};

const darkTones: ToneColors = {
  primary: { text: '#8AB8FB', tint: '#1B2B4A', solid: '#3C83F6' },
  success: { text: '#5FD68A', tint: '#15301F', solid: '#2EB860' },
  warning: { text: '#F8C15C', tint: '#382A10', solid: '#F6A823' },
  danger: { text: '#F79A9A', tint: '#3D1B1E', solid: '#EF5350' },
  neutral: { text: '#CBD5E1', tint: '#2A2F3C', solid: '#64748B' },
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const radii = { sm: 6, md: 8, lg: 12, xl: 16, round: 999 } as const;
export const iconSizes = { sm: 14, md: 20, lg: 24, xl: 48 } as const;

export const avatarSizes = { sm: 28, md: 36, lg: 52 } as const;

export const sizes = {
  border: 1,
  stripe: 4,
  bar: 6,
  chip: 36,
  touchTarget: 44,
  button: 48,
  row: 52,
  header: 56,
  tabBar: 56,
  floatingButton: 56,
  multilineInput: 96,
  formWidth: 400,
  minRowText: 120,
  shutter: 76,
  logo: 80,
  tile: 92,
  chart: 180,
  connector: 44,
  line: 1.5,
} as const;

export const typography = {
  numeral: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  pageTitle: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  input: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** Multiples of the default text size. Titles, bars and badges grow less than body text. */
export const fontScales = {
  large: 1.5,
  maxBody: 2,
  maxTitle: 1.5,
  maxCompact: 1.3,
} as const;

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.22)',
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof lightColors;
  tones: ToneColors;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, tones: lightTones },
  dark: { scheme: 'dark', colors: darkColors, tones: darkTones },
};

export type ColorName = keyof Theme['colors'] | Tone;

/** A tone resolves to its text color. */
export function resolveColor(
  { colors, tones }: Theme,
  name: ColorName,
): string {
  return name in tones
    ? tones[name as Tone].text
    : colors[name as keyof typeof colors];
}
