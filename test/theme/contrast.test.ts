import { createTheme, PITCH_COLOURS } from '@/theme';
import { POSITIONS } from '@/types/player';
import { TEAM_COLOURS } from '@/types/team';

const MIN_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(colour: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(colour.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair: string[]) {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listWeakPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => getContrast(pair) < MIN_CONTRAST);
}

const VARIANTS = (['dark', 'light'] as const).flatMap((scheme) =>
  TEAM_COLOURS.map((teamColour) => [scheme, teamColour] as const),
);

describe.each(VARIANTS)('the %s theme in %s', (scheme, teamColour) => {
  const { colours, tints } = createTheme(scheme, teamColour);
  const toneColours = Object.entries(colours).flatMap(([name, colour]) => (name in tints ? [colour] : []));
  const surfaces = [colours.background, colours.card, colours.raised];

  test('text is legible on every surface and tint', () => {
    expect(
      listWeakPairs([colours.text, colours.textSecondary], [...surfaces, colours.track, ...Object.values(tints)]),
    ).toEqual([]);
  });

  test('every tone is legible on every surface and tint', () => {
    expect(listWeakPairs(toneColours, [...surfaces, ...Object.values(tints)])).toEqual([]);
  });

  test('a label is legible on every filled tone', () => {
    expect(listWeakPairs([colours.onFill], toneColours)).toEqual([]);
  });
});

test('names are legible on the pitch', () => {
  const { text, textSecondary, warning, grass, stripe } = PITCH_COLOURS;

  expect(listWeakPairs([text, textSecondary, warning], [grass, stripe])).toEqual([]);
});

test('shirt numbers are legible on every pitch marker', () => {
  expect(
    listWeakPairs(
      [PITCH_COLOURS.onMarker],
      POSITIONS.map((position) => PITCH_COLOURS[position]),
    ),
  ).toEqual([]);
});
