import type { Page } from '@playwright/test';
import { setFailure } from '../../support/preview';
import type { Scene } from '../scene';

const SEASON = 'demo=season';
const OVERFULL = 'demo=overfull';

async function waitForContent(page: Page): Promise<void> {
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}

async function openTab(page: Page, name: 'Stats' | 'Fairness'): Promise<void> {
  await page.getByRole('tab', { name }).click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
  await waitForContent(page);
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function openProfile(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Stats');
  await pressButton(page, 'Sort by name');
  await page.getByRole('button', { name }).click({ position: { x: 20, y: 20 } });
  await page.getByRole('heading', { name: 'Ratings' }).waitFor();
}

async function scrollBy(page: Page, deltaX: number, deltaY: number): Promise<void> {
  await page.mouse.move(240, 400);
  await page.mouse.wheel(deltaX, deltaY);
}

function listTabScenes(tab: 'Stats' | 'Fairness'): Scene[] {
  const area = tab.toLowerCase();
  return [
    { name: `${area}-typical`, query: SEASON, steps: (page) => openTab(page, tab) },
    { name: `${area}-overfull`, query: OVERFULL, steps: (page) => openTab(page, tab) },
    {
      name: `${area}-empty`,
      async steps(page) {
        await page.getByRole('textbox').first().fill('Riverside U10');
        await pressButton(page, 'Create team');
        await openTab(page, tab);
      },
    },
    {
      name: `${area}-error`,
      query: SEASON,
      async steps(page) {
        await setFailure(page, 'read');
        await openTab(page, tab);
      },
    },
    {
      name: `${area}-share-sheet`,
      query: SEASON,
      async steps(page) {
        await openTab(page, tab);
        await pressButton(page, /^Share the/);
      },
    },
    {
      name: `${area}-share-sheet-error`,
      query: OVERFULL,
      async steps(page) {
        await openTab(page, tab);
        await pressButton(page, /^Share the/);
        await setFailure(page, 'write');
        await pressButton(page, /^Share (PDF|spreadsheet)/);
      },
    },
  ];
}

function listPlayerScenes(state: string, query: string, name: RegExp): Scene[] {
  return [
    { name: `profile-${state}`, query, steps: (page) => openProfile(page, name) },
    {
      name: `profile-${state}-end`,
      query,
      async steps(page) {
        await openProfile(page, name);
        await scrollBy(page, 0, 700);
      },
    },
    {
      name: `fairness-player-${state}`,
      query,
      async steps(page) {
        await openTab(page, 'Fairness');
        await pressButton(page, name);
        await page.getByRole('heading', { name: 'Match by match' }).waitFor();
      },
    },
  ];
}

export const scenes: Scene[] = [
  ...listTabScenes('Stats'),
  ...listTabScenes('Fairness'),
  ...listPlayerScenes('typical', SEASON, /^Kai,/),
  ...listPlayerScenes('overfull', OVERFULL, /^Bartholomew/),
  {
    name: 'fairness-player-error',
    query: SEASON,
    async steps(page) {
      await openTab(page, 'Fairness');
      await setFailure(page, 'read');
      await pressButton(page, /^Kai,/);
    },
  },
  {
    name: 'profile-error',
    query: SEASON,
    async steps(page) {
      await openTab(page, 'Stats');
      await setFailure(page, 'read');
      await page.getByRole('button', { name: /^Amara,/ }).click({ position: { x: 20, y: 20 } });
    },
  },
  {
    name: 'stats-season-sheet',
    query: SEASON,
    async steps(page) {
      await openTab(page, 'Stats');
      await pressButton(page, /change season$/);
    },
  },
  {
    name: 'stats-scrolled',
    query: SEASON,
    async steps(page) {
      await openTab(page, 'Stats');
      await pressButton(page, 'Sort by saves');
      await scrollBy(page, 600, 0);
    },
  },
  {
    name: 'stats-empty-competition',
    query: SEASON,
    async steps(page) {
      await openTab(page, 'Stats');
      await page.getByRole('radio', { name: 'Tournament' }).click();
      await page.getByRole('button', { name: 'Show all matches' }).waitFor();
    },
  },
];
