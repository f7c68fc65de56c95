import type {TextStyle} from 'react-native';

export const colors = {
  background: '#0B1B3A',
  backgroundPattern: 'rgba(255, 255, 255, 0.03)',
  panel: '#1A3973',
  panelStripe: '#1F4283',
  panelHighlight: '#3560AC',
  inset: '#0F2550',
  track: '#0A1936',
  outline: '#07132B',
  backdrop: 'rgba(4, 10, 26, 0.78)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  gloss: 'rgba(255, 255, 255, 0.45)',
  // Android reads `transparent` (0x00000000) as an unset text colour, and draws black.
  transparent: 'rgba(255, 255, 255, 0)',

  woodOutline: '#4A1F03',
  woodHighlight: '#B95A12',
  title: '#FFD84A',
  textOnWood: '#FFE3B8',
  textOnGold: '#4A1F03',

  text: '#FFFFFF',
  textSecondary: '#A9C2EA',
  input: '#FFFBE6',
  inputText: '#3A1C04',
  inputPlaceholder: '#85683F',

  win: '#7BE04A',
  loss: '#FF8F86',
  elixir: '#F29BFF',
  gold: '#FFCD2E',
  blue: '#55B0FF',
  evolution: '#8E2DE2',
  goldSurface: '#553A06',
  winSurface: '#17470F',
  lossSurface: '#5E1A1C',
} as const;

export type ColorName = keyof typeof colors;

/** Colour stops, from top to bottom. */
export type Gradient = readonly [string, string, ...string[]];

export const gradients = {
  background: ['#123268', colors.background],
  header: ['#B95A12', '#8A3B06'],
  bottomBar: ['#8A3B06', '#652803'],
  warning: ['#C9470F', '#A33108'],
  elixir: ['#F29BFF', '#C026D9'],
} as const satisfies Record<string, Gradient>;

/** Worst to best. Orange against blue stays distinct with every common colour vision deficiency. */
export const winRateScaleColors = [
  '#F2680C',
  '#FF9D4D',
  '#FFCFA3',
  '#E9EDF2',
  '#ADDCFF',
  '#62BBFF',
  '#2F93FF',
] as const;

export const arenaColors = {
  grass: '#3F9B3A',
  grassTile: '#48A842',
  lane: '#C9A55C',
} as const;

interface ButtonPalette {
  face: Gradient;
  edge: string;
  outline: string;
}

export const buttonPalettes = {
  green: {face: ['#7FDD35', '#3BA209'], edge: '#247916', outline: '#173F08'},
  gold: {face: ['#FFCD2E', '#F59300'], edge: '#B85C00', outline: '#5D2607'},
  blue: {face: ['#55B0FF', '#2373E0'], edge: '#164DA6', outline: '#0A2352'},
  red: {face: ['#FF7A66', '#D93025'], edge: '#9E1B14', outline: '#4D0B08'},
  disabled: {face: ['#7788A8', '#5C6C8C'], edge: '#44526E', outline: '#26304A'},
} as const satisfies Record<string, ButtonPalette>;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {
  sm: 8,
  inset: 12,
  button: 14,
  panel: 18,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** The height of the tab bar and of an action bar, without the safe area. */
export const BOTTOM_BAR_HEIGHT = 68;

/** Limits the system font scale for text inside controls of a fixed shape. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const fonts = {
  display: 'LuckiestGuy-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
} as const;

/** Luckiest Guy's capitals fill the top 70% of the em box; `top` centres them in the line. */
export function getDisplayTextStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fonts.display,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    top: Math.round(fontSize * 0.14),
    textTransform: 'uppercase',
  };
}

export const typography = {
  heading: {fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19},
  body: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  figureSmall: getDisplayTextStyle(16),
  figure: getDisplayTextStyle(20),
  figureLarge: getDisplayTextStyle(26),
  figureHuge: getDisplayTextStyle(40),
} as const satisfies Record<string, TextStyle>;

const NEUTRAL_WIN_RATE_RANGE = 0.005;

/** Colours a win rate relative to the average of its list. Both are ratios from 0 to 1. */
export function getWinRateColor(
  winRate: number | null,
  averageWinRate = 0.5,
): ColorName {
  if (
    winRate === null ||
    Math.abs(winRate - averageWinRate) < NEUTRAL_WIN_RATE_RANGE
  ) {
    return 'text';
  }
  return winRate > averageWinRate ? 'win' : 'loss';
}
