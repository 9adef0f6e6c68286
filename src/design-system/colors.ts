const light = {
  background: '#F3F6F5',
  surface: '#FFFFFF',
  surfaceMuted: '#E7ECEA',
  surfaceRaised: '#FFFFFF',
  border: '#DFE6E3',
  borderStrong: '#7C8B85',
  text: '#101B17',
  textSecondary: '#55635D',
  onAccent: '#FFFFFF',
  accent: '#0B6B53',
  accentTint: '#DCF1E8',
  danger: '#B9292F',
  dangerTint: '#FCE8E7',
  warning: '#8F5400',
  warningTint: '#FCEFD6',
  info: '#1D5BBF',
  infoTint: '#E3EDFC',
  violet: '#6B3FC4',
  violetTint: '#EEE8FC',
  neutral: '#4A5852',
  neutralTint: '#EAEFED',
  hero: '#0A4A3B',
  heroMuted: '#17604E',
  heroAccent: '#8FE8C4',
  onHero: '#FFFFFF',
  onHeroSecondary: '#BCDDD1',
  toast: '#16231E',
  scrim: '#08120E80',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  background: '#0A0F0D',
  surface: '#151C19',
  surfaceMuted: '#1E2723',
  surfaceRaised: '#313D38',
  border: '#27312D',
  borderStrong: '#6B7B74',
  text: '#EEF4F1',
  textSecondary: '#A0B0A9',
  onAccent: '#05231A',
  accent: '#74DDB4',
  accentTint: '#15362B',
  danger: '#FF9490',
  dangerTint: '#3C1E1E',
  warning: '#F2BC62',
  warningTint: '#372A13',
  info: '#8DB9FF',
  infoTint: '#182A45',
  violet: '#C2A9FF',
  violetTint: '#2B2347',
  neutral: '#B3C1BB',
  neutralTint: '#242E2A',
  hero: '#103A2F',
  heroMuted: '#1B4F41',
  heroAccent: '#8FE8C4',
  onHero: '#FFFFFF',
  onHeroSecondary: '#B0D3C6',
  toast: '#313D38',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

/** Series colours for charts, ordered so that neighbours differ in hue. */
export const chartPalettes = {
  light: ['#0F8567', '#2F6FD6', '#D9890B', '#8257DB', '#D9484E', '#1598B0', '#C2519C', '#7C8B85'],
  dark: ['#74DDB4', '#7FAEFA', '#F2BC62', '#B79BFA', '#FA8884', '#62CFE3', '#EE93CE', '#8E9E97'],
} as const;

/** Each tone is a foreground colour with a `<tone>Tint` fill. */
export const TONES = ['accent', 'danger', 'warning', 'info', 'violet', 'neutral'] as const;
export type Tone = (typeof TONES)[number];
