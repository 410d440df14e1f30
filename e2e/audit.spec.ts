import { expect, test } from '@playwright/test';
import { listScenes, showScene } from './screenshots/scene';
import { findControlProblems, recordRuntimeProblems } from './support/audit';

for (const scene of listScenes()) {
  test(`${scene.name} has named 44 pt controls, no console error and no outside request`, async ({ page }) => {
    const runtimeProblems = recordRuntimeProblems(page);

    await showScene(page, scene, 'dark');

    expect([...(await findControlProblems(page)), ...runtimeProblems]).toEqual([]);
  });
}
