const dark = {
  canvas: '#101214',
  card: '#181B1F',
  muted: '#22262B',
  selected: '#2A2F35',
  line: '#343A41',
  controlBorder: '#737D89',
  text: '#FAFAFB',
  secondary: '#D9DDE3',
  tertiary: '#B5BDC8',
  accent: '#89CEFF',
  accentSoft: '#173650',
  onAccent: '#101214',
  success: '#58D9BC',
  successSoft: '#123D36',
  warning: '#F0C36A',
  warningSoft: '#3E311A',
  overtimeBar: '#F0C36A',
  danger: '#FF879F',
  dangerSoft: '#421F2A',
  scrim: '#000000A6',
  shadow: '#00000052',
  // The hero card is deep-coloured in both schemes.
  onHero: '#FFFFFF',
  heroShade: '#151C33',
  heroWell: '#00000047',
  heroControl: '#FFFFFF2E',
};

export type Colors = typeof dark;
export type ColorRole = keyof Colors;

const light: Colors = {
  ...dark,
  canvas: '#F6F7FB',
  card: '#FFFFFF',
  muted: '#EEF1F6',
  selected: '#E7EAED',
  line: '#D8DDE8',
  controlBorder: '#8992A6',
  text: '#171A2B',
  secondary: '#51586A',
  tertiary: '#626A7C',
  accent: '#176397',
  accentSoft: '#E1F1FF',
  onAccent: '#FFFFFF',
  success: '#087665',
  successSoft: '#DDF7F0',
  warning: '#875900',
  warningSoft: '#FFF1D2',
  overtimeBar: '#D97C00',
  danger: '#B32646',
  dangerSoft: '#FCE8ED',
  scrim: '#00000066',
  shadow: '#171A2B1F',
};

export const COLORS = { dark, light };
export type Scheme = keyof typeof COLORS;

/** Roles that carry a meaning and have a soft fill. */
export type Meaning = 'accent' | 'success' | 'warning' | 'danger';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;
export type Space = keyof typeof space;

export const radius = { xs: 8, sm: 12, md: 18, bar: 22, lg: 26, xl: 30 } as const;
export const size = { target: 48, button: 56, row: 68, icon: 22, content: 600, wideContent: 1000 } as const;
export const motion = { fast: 140, standard: 220, slow: 280 } as const;

export const FONTS = {
  medium: 'WantedSans-Medium',
  bold: 'WantedSans-Bold',
  extraBold: 'WantedSans-ExtraBold',
} as const;

export const ICON_FONT = 'Lucide';

/** `maxScale` is how far the user's text size may enlarge it. */
export const TYPE = {
  display: { font: FONTS.extraBold, size: 34, line: 41, spacing: -1, maxScale: 1.2 },
  title: { font: FONTS.extraBold, size: 26, line: 33, spacing: -0.7, maxScale: 1.3 },
  heading: { font: FONTS.extraBold, size: 20, line: 27, spacing: -0.35, maxScale: 1.5 },
  label: { font: FONTS.bold, size: 15, line: 21, spacing: -0.1, maxScale: 2 },
  body: { font: FONTS.medium, size: 16, line: 24, spacing: -0.1, maxScale: 2 },
  caption: { font: FONTS.medium, size: 13, line: 18, spacing: 0, maxScale: 2 },
  captionBold: { font: FONTS.bold, size: 13, line: 18, spacing: 0, maxScale: 2 },
  // For grids and bars, whose columns cannot grow.
  cellNumber: { font: FONTS.bold, size: 15, line: 21, spacing: 0, maxScale: 1.3 },
  cellName: { font: FONTS.bold, size: 14, line: 16, spacing: -0.2, maxScale: 1.15 },
  cell: { font: FONTS.bold, size: 11, line: 14, spacing: 0, maxScale: 1.15 },
} as const;

export type TypeVariant = keyof typeof TYPE;
