export const spacing = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 20, round: 999 } as const;

/** Durations are in milliseconds. */
export const motion = { fast: 120, base: 200, slow: 320, pressedScale: 0.96 } as const;

export const MIN_TOUCH_SIZE = 44;

export type ColourScheme = 'dark' | 'light';

export const SURFACE_COLOURS = {
  dark: {
    background: '#0f0f1a',
    card: '#1a1a2e',
    raised: '#252540',
    border: '#2a2a45',
    /** Unfilled bars, the selected tab of a segmented control and switches that are off. */
    track: '#34344f',
    text: '#ffffff',
    textSecondary: '#a0a0b8',
    /** Text and icons on a filled accent, status or position colour. */
    onFill: '#0f0f1a',
    scrim: '#000000b3',
  },
  light: {
    background: '#f1f2f8',
    card: '#ffffff',
    raised: '#e7e9f3',
    border: '#d5d8e6',
    track: '#d5d8e6',
    text: '#0f0f1a',
    textSecondary: '#50506a',
    onFill: '#ffffff',
    scrim: '#0f0f1a80',
  },
} as const;

export const STATUS_COLOURS = {
  dark: { success: '#06d6a0', danger: '#ff7a95', warning: '#ffd166' },
  light: { success: '#00694e', danger: '#b0173c', warning: '#7d5200' },
} as const;

export const POSITION_COLOURS = {
  dark: { GK: '#f4a261', DEF: '#8aa2ff', MID: '#06d6a0', FWD: '#ff70b1' },
  light: { GK: '#934400', DEF: '#2f48b8', MID: '#00694e', FWD: '#a81461' },
} as const;

/** The pitch is dark in both schemes, so its markers always use the dark scheme's colours. */
export const PITCH_COLOURS = {
  grass: '#123a2d',
  stripe: '#144232',
  line: '#3f6a5a',
  text: '#ffffff',
  textSecondary: '#c3d6ce',
  onMarker: SURFACE_COLOURS.dark.onFill,
  ...STATUS_COLOURS.dark,
  ...POSITION_COLOURS.dark,
} as const;
