import type { Page } from '@playwright/test';
import { setFailure } from '../../support/preview';
import { generateRota, getButton, getStartingCell, openRotaSettings } from '../../support/rota';
import type { Scene } from '../scene';

type Step = (page: Page) => Promise<unknown>;

function press(name: string | RegExp): Step {
  return (page) => getButton(page, name).first().click();
}

function choose(name: string): Step {
  return (page) => page.getByRole('radio', { name, exact: true }).click();
}

function tapCell(content: string): Step {
  return (page) => getStartingCell(page, content).click();
}

function scrollTo(text: string | RegExp): Step {
  return (page) => page.getByText(text).last().scrollIntoViewIfNeeded();
}

function waitForText(text: string): Step {
  return (page) => page.getByText(text).waitFor();
}

function openSettingsWithout(...absentNames: string[]): Step {
  return (page) => openRotaSettings(page, absentNames);
}

function createScene(name: string, demo: 'season' | 'overfull', steps: Step[]): Scene {
  return {
    name: `rota-${name}`,
    query: `demo=${demo}`,
    async steps(page) {
      for (const step of steps) await step(page);
    },
  };
}

const SETTINGS = openSettingsWithout();
const PREVIEW = [SETTINGS, generateRota];
const SWAP = [...PREVIEW, tapCell('Goalkeeper'), tapCell('bench')];
const VIEW_ROTA = press('View rota');
const OVERFULL_PREVIEW = [VIEW_ROTA, waitForText('Constraints limit fairness')];
const UNTICK_ALL = [VIEW_ROTA, press(/^Change who’s playing/), press('Untick all'), press('Back')];
const TYPE_MINUTES: Step = (page) => page.getByLabel('Change minutes').fill('30, 10, 10');

export const scenes: Scene[] = [
  createScene('settings', 'season', [SETTINGS]),
  createScene('settings-more', 'season', [SETTINGS, press('More options'), scrollTo(/^Just as fair/)]),
  createScene('settings-own-minutes', 'season', [
    SETTINGS,
    choose('My own minutes'),
    TYPE_MINUTES,
    press('Add minutes'),
  ]),
  createScene('settings-no-keeper', 'season', [
    openSettingsWithout('Amara', 'Kai'),
    choose('One keeper'),
    press('Generate'),
  ]),
  createScene('settings-no-bench', 'season', [openSettingsWithout('Ben', 'Dev', 'Finn')]),
  createScene('settings-short', 'season', [openSettingsWithout('Ben', 'Dev', 'Finn', 'Jude')]),
  createScene('settings-nobody', 'overfull', [...UNTICK_ALL, press('Plan it again'), waitForText('Nobody is playing')]),
  createScene('settings-disk-full', 'season', [SETTINGS, (page) => setFailure(page, 'write'), press('Generate')]),
  createScene('settings-overfull', 'overfull', [
    VIEW_ROTA,
    press('Rota settings'),
    choose('Two share'),
    press('Someone else…'),
  ]),
  createScene('preview', 'season', [openSettingsWithout('Kai'), generateRota]),
  createScene('preview-catch-up', 'season', [...PREVIEW, waitForText('Constraints limit fairness')]),
  createScene('preview-limited', 'season', [
    // Leo starts unticked, so his tap adds him. Isaac is then the only forward.
    (page) => openRotaSettings(page, ['Finn', 'Jude', 'Kai', 'Leo']),
    choose('One keeper'),
    choose('Keep'),
    generateRota,
    waitForText('Constraints limit fairness'),
  ]),
  createScene('preview-out-of-date', 'overfull', [...UNTICK_ALL, waitForText('This rota is out of date')]),
  createScene('preview-short', 'season', [openSettingsWithout('Ben', 'Dev', 'Finn', 'Jude'), generateRota]),
  createScene('preview-selected', 'season', [...PREVIEW, tapCell('Defence')]),
  createScene('preview-swapped', 'season', [...SWAP, scrollTo('A swap breaks a rule')]),
  createScene('preview-replace-swaps', 'season', [...SWAP, press('Try another')]),
  createScene('preview-minutes', 'season', [...PREVIEW, scrollTo('Change who’s playing')]),
  createScene('preview-pitch', 'season', [...PREVIEW, choose('Pitch'), choose('5′')]),
  createScene('preview-changes', 'season', [...PREVIEW, choose('Changes')]),
  createScene('preview-played', 'season', [press(/Castle Park/), press(/^Rota/)]),
  createScene('preview-share', 'season', [...PREVIEW, press('Share the plan')]),
  createScene('preview-load-error', 'overfull', [
    (page) => getButton(page, 'View rota').waitFor(),
    (page) => setFailure(page, 'read'),
    VIEW_ROTA,
  ]),
  createScene('preview-overfull', 'overfull', OVERFULL_PREVIEW),
  createScene('preview-overfull-notes', 'overfull', [...OVERFULL_PREVIEW, press(/more notes?$/)]),
  createScene('preview-overfull-scrolled', 'overfull', [VIEW_ROTA, scrollTo(/^To swap two/)]),
  createScene('preview-overfull-pitch', 'overfull', [VIEW_ROTA, choose('Pitch'), scrollTo(/^Bench, /)]),
  createScene('preview-overfull-changes', 'overfull', [VIEW_ROTA, choose('Changes')]),
];
