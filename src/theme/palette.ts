const FIXED_COLORS = {
  onBrand: '#FFFFFF',
  brandOverlay: '#FFFFFF22',
  accent: '#FFC629',
  silver: '#CBD4E1',
  bronze: '#E8B98F',
  onAccent: '#0A2444',
  logoSail: '#8DBBFF',
  signalBlue: '#0B57C2',
  signalWhite: '#FFFFFF',
};

export const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  brand: '#0A2F5C',
  wave: '#A9C8F2',
  primary: '#0B57C2',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFEAFB',
  success: '#0A7343',
  onSuccess: '#FFFFFF',
  successContainer: '#DDF3E7',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE4E1',
  warningContainer: '#FFF1C7',
  highlight: '#0B57C2',
  background: '#F2F5FA',
  surface: '#FFFFFF',
  divider: '#DAE1EB',
  outline: '#6B7A90',
  text: '#0D1B2E',
  secondaryText: '#46566C',
  backdrop: '#07121F99',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  brand: '#0A2444',
  wave: '#1F4678',
  primary: '#8DBBFF',
  onPrimary: '#06203F',
  primaryContainer: '#173559',
  success: '#62D79B',
  onSuccess: '#052A19',
  successContainer: '#10382A',
  error: '#FFB4AB',
  onError: '#4B1D1A',
  errorContainer: '#4B1D1A',
  warningContainer: '#42350B',
  highlight: '#FFC629',
  background: '#07121F',
  surface: '#101F33',
  divider: '#23364F',
  outline: '#7C8DA5',
  text: '#EEF3FA',
  secondaryText: '#A9B8CC',
  backdrop: '#000000B3',
};

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  info: { background: 'primaryContainer', foreground: 'text' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'text' },
  error: { background: 'errorContainer', foreground: 'error' },
};
