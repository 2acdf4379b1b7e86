/** Each reaches 4.5:1 on white and on `page`, or on the ground that its name gives. */
export const inks = {
  ink: '#423B5C',
  secondary: '#6F629B',
  accent: '#6250C8',
  good: '#2C7A61',
  mixed: '#9F5F00',
  poor: '#B9422D',
  onBrand: '#1F1C31',
  onDark: '#FFFFFF',
  onDarkSecondary: '#C9C0E0',
} as const;

export const colours = {
  ...inks,
  white: '#FFFFFF',
  page: '#F5F2FF',
  soft: '#EFE9FF',
  divider: '#E3DDF5',
  outline: '#C9C0E0',
  violet: '#9B8CF5',
  pink: '#FF8FC7',
  dark: '#1F1C31',
  scrim: 'rgba(31, 28, 49, 0.66)',
  glass: 'rgba(255, 255, 255, 0.16)',
} as const;

/** `ink` is for text, `fill` for the ground behind it, and `mark` for bars, dots and rings. */
export const tones = {
  accent: { ink: 'accent', fill: colours.soft, mark: colours.violet },
  neutral: { ink: 'secondary', fill: '#F1EFF7', mark: colours.outline },
  good: { ink: 'good', fill: '#E1F5EE', mark: '#3FAE8B' },
  mixed: { ink: 'mixed', fill: '#FFF1D8', mark: '#FFB648' },
  poor: { ink: 'poor', fill: '#FFE6E1', mark: '#FF6B5B' },
} as const;

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Props for a LinearGradient. */
export const gradients = {
  brand: { colors: [colours.violet, colours.pink], ...DIAGONAL },
  soft: { colors: ['#EDE9FF', '#FCE8F4'], ...DIAGONAL },
  dusk: { colors: [colours.dark, '#474071'] },
} as const;

export type Ink = keyof typeof inks;
export type Tone = keyof typeof tones;
