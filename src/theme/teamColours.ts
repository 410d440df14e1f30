import type { TeamColour } from '@/types/team';
import type { ColourScheme } from './tokens';

export const DEFAULT_TEAM_COLOUR: TeamColour = 'sky';

/** Each preset has a shade per scheme, so that it works as text and as a fill in both. */
export const TEAM_COLOUR_PRESETS: Record<TeamColour, Record<ColourScheme | 'label', string>> = {
  sky: { label: 'Sky blue', dark: '#5cb8ff', light: '#005ea8' },
  royal: { label: 'Royal blue', dark: '#8fa3ff', light: '#2c45c4' },
  teal: { label: 'Teal', dark: '#3fd8d4', light: '#00666b' },
  green: { label: 'Green', dark: '#4fdc86', light: '#0d6a33' },
  lime: { label: 'Lime', dark: '#bde84f', light: '#4a6400' },
  yellow: { label: 'Yellow', dark: '#ffdd4a', light: '#735800' },
  orange: { label: 'Orange', dark: '#ffa24c', light: '#9c3f00' },
  red: { label: 'Red', dark: '#ff8078', light: '#b3181b' },
  pink: { label: 'Pink', dark: '#ff8fcb', light: '#a8156a' },
  purple: { label: 'Purple', dark: '#c79bff', light: '#6f2dbd' },
};
