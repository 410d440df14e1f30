import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from './config';

/** Gives the open player form a photo. */
export async function choosePhoto(page: Page): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a photo' }).click(),
  ]);
  await chooser.setFiles(path.join(PROJECT_DIRECTORY, 'assets/images/icon.png'));
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}
