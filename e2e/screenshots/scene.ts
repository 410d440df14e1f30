import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Appearance } from '@/types/preferences';
import { openPreview } from '../support/preview';
import { runSteps, waitForStableSheets, type Step } from '../support/steps';

/** Longer than the app's slowest transition. */
const TRANSITION_TIMEOUT_MS = 600;

/** One state of one screen, sheet or dialog. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  /** Unique and in kebab case, starting with the area: "squad-empty". */
  name: string;
  /** The options of dev/options.ts, such as "demo=season&fail=write". */
  query: string;
  /** Lead from the first screen to the state. */
  steps: readonly Step[];
}

export function buildScene(name: string, query: string, steps: readonly Step[] = []): Scene {
  return { name, query, steps };
}

export function listScenes(): Scene[] {
  const scenesDirectory = path.join(__dirname, 'scenes');
  const loadModule = createRequire(__filename);
  return readdirSync(scenesDirectory).flatMap((fileName) => loadModule(path.join(scenesDirectory, fileName)).scenes);
}

export async function showScene(page: Page, scene: Scene, appearance: Appearance): Promise<void> {
  await openPreview(page, `appearance=${appearance}&${scene.query}`);
  await runSteps(page, scene.steps);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await waitForStableSheets(page);
}
