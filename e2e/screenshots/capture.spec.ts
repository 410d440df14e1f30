// Captures every scene as screenshots/VARIANT/NAME.png. The variants are dark-390, light-390, dark-320 and light-320.
//   npm run screenshots                                        all scenes and variants, from a fresh static export
//   npm run screenshots -- --grep squad- --project dark-390    only matching scene names, in one variant
//   PREVIEW_URL=http://localhost:8081 npm run screenshots      reuses a running `npm run dev`, which is much faster
// To add scenes, export `scenes: Scene[]` from a new file in scenes/ (see scenes/launch.ts). Each starts on new storage.
// A scene's `query` takes the options of dev/options.ts, and its `steps` come from ../support/steps and
// ../support/flows. A failed scene leaves a picture in test-results/.
// `npm run test:e2e -- audit --grep squad-` checks the same scenes for touch targets, names and console errors.
import path from 'node:path';
import { test } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../support/config';
import { listScenes, showScene } from './scene';

for (const scene of listScenes()) {
  test(scene.name, async ({ page, colorScheme }, { project }) => {
    await showScene(page, scene, colorScheme === 'light' ? 'light' : 'dark');
    await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'screenshots', project.name, `${scene.name}.png`) });
  });
}
