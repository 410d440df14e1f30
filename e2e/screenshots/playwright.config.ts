import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/config';
import { LARGE_PHONE, SMALL_PHONE } from '../support/phones';

const COLOUR_SCHEMES = ['dark', 'light'] as const;

export default defineConfig(baseConfig, {
  projects: [LARGE_PHONE, SMALL_PHONE].flatMap(({ viewport }) =>
    COLOUR_SCHEMES.map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
