import { mapValues } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { TeamColour } from '@/types/team';
import { TEAM_COLOUR_PRESETS } from './teamColours';
import { POSITION_COLOURS, STATUS_COLOURS, SURFACE_COLOURS, type ColourScheme } from './tokens';

/** A colour that carries a meaning. */
export type Tone = 'accent' | 'success' | 'danger' | 'warning' | Position;

export type ColourName = Tone | keyof (typeof SURFACE_COLOURS)[ColourScheme];

export interface Theme {
  scheme: ColourScheme;
  colours: Record<ColourName, string>;
  /** An opaque background per tone, on which text of that tone stays legible. */
  tints: Record<Tone, string>;
}

const TINT_WEIGHTS: Record<ColourScheme, number> = { dark: 0.14, light: 0.13 };

/** Mixes two "#rrggbb" colours; `weight` is the share of `overlay`. */
function mixColours(base: string, overlay: string, weight: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [baseValue, overlayValue] = [base, overlay].map((colour) => parseInt(colour.slice(offset, offset + 2), 16));
    return Math.round(baseValue + (overlayValue - baseValue) * weight);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function createTheme(scheme: ColourScheme, teamColour: TeamColour): Theme {
  const surfaces = SURFACE_COLOURS[scheme];
  const tones = {
    accent: TEAM_COLOUR_PRESETS[teamColour][scheme],
    ...STATUS_COLOURS[scheme],
    ...POSITION_COLOURS[scheme],
  };
  return {
    scheme,
    colours: { ...surfaces, ...tones },
    tints: mapValues(tones, (colour) => mixColours(surfaces.card, colour, TINT_WEIGHTS[scheme])),
  };
}
