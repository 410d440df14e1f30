export { DEFAULT_TEAM_COLOUR, TEAM_COLOUR_PRESETS } from './teamColours';
export { createTheme, type ColourName, type Theme, type Tone } from './theme';
export { MIN_TOUCH_SIZE, motion, PITCH_COLOURS, radius, spacing } from './tokens';
export {
  COMPACT_MAX_FONT_SCALE,
  createFigureStyle,
  FONT_FAMILIES,
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from './typography';
export { createStylesHook, ThemeContext, useTheme } from './useTheme';
