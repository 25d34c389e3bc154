/** Colors that are the same in both themes. */
export const brandColors = {
  accent: '#FFD700',
  onAccent: '#1F1E1D',
  navy: '#1A1A2E',
  onNavy: '#FFFFFF',
  onNavySecondary: '#C9C9D6',
  destructive: '#C62828',
  onDestructive: '#FFFFFF',
  successTint: 'rgba(76, 175, 80, 0.2)',
  warningTint: 'rgba(255, 152, 0, 0.2)',
  errorTint: 'rgba(198, 40, 40, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  photoBackground: '#000000',
};

export const lightPalette = {
  ...brandColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  text: '#1F1E1D',
  textSecondary: '#666666',
  divider: '#E0E0E0',
  inputFill: '#EDEDED',
  outline: 'rgba(0, 0, 0, 0.16)',
  track: 'rgba(0, 0, 0, 0.06)',
  primary: '#1F1E1D',
  onPrimary: '#FFFFFF',
  selected: '#1F1E1D',
  onSelected: '#FFFFFF',
  iconTile: '#FFF176',
  onIconTile: '#1F1E1D',
  actionBar: '#1A1A2E',
  successText: '#1B5E20',
  warningText: '#8A3B00',
  errorText: '#C62828',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...brandColors,
  background: '#121212',
  card: '#1E1E1E',
  text: '#FFFFFF',
  textSecondary: '#B0B0B0',
  divider: '#333333',
  inputFill: '#2A2A2A',
  outline: 'rgba(255, 255, 255, 0.2)',
  track: 'rgba(255, 255, 255, 0.07)',
  primary: '#FFFFFF',
  onPrimary: '#1F1E1D',
  selected: '#FFD700',
  onSelected: '#1F1E1D',
  iconTile: 'rgba(255, 215, 0, 0.16)',
  onIconTile: '#FFD700',
  actionBar: '#1F1E1D',
  successText: '#81C784',
  warningText: '#FFB74D',
  errorText: '#EF5350',
};

export const LIGHT_BACKDROP_STOPS = [
  { offset: 0, color: '#FFF176' },
  { offset: 0.3, color: '#FFF9C4' },
  { offset: 1, color: '#FFFFFF' },
];

export const boardColors = {
  woodStart: '#EDC77E',
  woodEnd: '#DDAE5C',
  woodFlat: '#E7BD70',
  grain: '#8A5A1E',
  line: '#4A3416',
  flag: '#E65100',
  halo: '#FFFFFF',
  /** Highlight, body and rim of each stone. */
  stone: {
    B: ['#5C5C60', '#232326', '#08080A'],
    W: ['#FFFFFF', '#F3F1EC', '#C4C1B8'],
  },
  territory: { B: '#1F1E1D', W: '#FFFFFF' },
  /** Marks and numbers drawn on a stone of each color. */
  onStone: { B: '#FFD700', W: '#1F1E1D' },
};
