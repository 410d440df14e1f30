import { expect, test, type Page } from '@playwright/test';
import { findControlProblems } from './support/audit';
import { openPreview, reloadPreview, SEASON } from './support/preview';
import { fillDisk, fillField, runSteps } from './support/steps';

async function submitTeamForm(page: Page): Promise<void> {
  await runSteps(page, [fillField('Team name', 'Hilltop U9'), 'Create team']);
}

test('a new team is still there after a reload', async ({ page }) => {
  await openPreview(page);
  await submitTeamForm(page);
  await expect(page.getByRole('button', { name: /Hilltop U9/ })).toBeVisible();

  await reloadPreview(page);

  await expect(page.getByRole('button', { name: /Hilltop U9/ })).toBeVisible();
});

test('a full disk shows an error and keeps the form', async ({ page }) => {
  await openPreview(page);
  await runSteps(page, [fillDisk]);

  await submitTeamForm(page);

  await expect(page.getByText(/storage is full/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Team name' })).toHaveValue('Hilltop U9');
});

test('the demo leaves the real database empty', async ({ page }) => {
  await openPreview(page, SEASON);
  await expect(page.getByRole('button', { name: /Riverside U10/ })).toBeVisible();

  await openPreview(page);

  await expect(page.getByRole('button', { name: 'Create team' })).toBeVisible();
});

test('a desktop window frames the app at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  const createButton = page.frameLocator('iframe').getByRole('button', { name: 'Create team' });

  expect(await createButton.evaluate(() => window.innerWidth)).toBe(390);
});

test('the audit reports a small control and an unnamed one', async ({ page }) => {
  await page.setContent(`
    <button style="width: 44px; height: 44px">Good</button>
    <button style="width: 44px; height: 43px">Small</button>
    <button style="width: 44px; height: 44px"></button>`);

  expect(await findControlProblems(page)).toEqual([
    expect.stringContaining('No accessible name'),
    'Touch target "Small" is 44 x 43',
  ]);
});
