import type { TextStyle } from 'react-native';

/** Android selects a weight by family name, so no style sets `fontWeight`. */
export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  figure: 'SairaCondensed_700Bold',
} as const;

/** Saira Condensed's ascent plus descent, in em. */
const FIGURE_LINE_HEIGHT_EM = 1.574;

/**
 * iOS takes a line height below the font's own from the top alone, which lifts digits off centre and clips accents.
 * So the line keeps the font's height, and negative margins trim it to `boxHeight`.
 */
export function createFigureStyle(fontSize: number, boxHeight: number): TextStyle {
  const lineHeight = Math.ceil((fontSize * FIGURE_LINE_HEIGHT_EM) / 2) * 2;
  return {
    fontFamily: FONT_FAMILIES.figure,
    fontSize,
    lineHeight,
    marginVertical: (boxHeight - lineHeight) / 2,
    fontVariant: ['tabular-nums'],
  };
}

export const TEXT_STYLES = {
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  figureSmall: createFigureStyle(15, 20),
  figure: createFigureStyle(20, 26),
  figureLarge: createFigureStyle(28, 36),
  figureDisplay: createFigureStyle(44, 54),
  figureScore: createFigureStyle(68, 82),
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit for text inside fixed geometry: grids, the pitch, avatars and the tab bar. */
export const COMPACT_MAX_FONT_SCALE = 1.2;

const NARROW_WINDOW_WIDTH = 360;

/** Text doubles, except in a window so narrow that doubled words would break in the middle. */
export function getMaxFontScale(windowWidth: number): number {
  return windowWidth < NARROW_WINDOW_WIDTH ? 1.6 : 2;
}
