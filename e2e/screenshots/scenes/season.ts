import { CREATE_TEAM } from '../../support/flows';
import { FRESH_INSTALL, OVERFULL, SEASON } from '../../support/preview';
import {
  chooseOption,
  failReads,
  fillDisk,
  getButton,
  openTab,
  waitForButton,
  waitForControl,
  type Step,
} from '../../support/steps';
import { buildScene, type Scene } from '../scene';

type Tab = 'Stats' | 'Fairness';

const waitForContent: Step = (page) => page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });

function loadTab(tab: Tab): Step[] {
  return [openTab(tab), waitForControl('heading', tab), waitForContent];
}

/** The centre of a table row can lie outside the viewport. */
function pressTableRow(name: RegExp): Step {
  return (page) => getButton(page, name).click({ position: { x: 20, y: 20 } });
}

function scrollBy(deltaX: number, deltaY: number): Step {
  return async (page) => {
    await page.mouse.move(240, 400);
    await page.mouse.wheel(deltaX, deltaY);
  };
}

const STATS = loadTab('Stats');
const FAIRNESS = loadTab('Fairness');

function listTabScenes(tab: Tab): Scene[] {
  const area = tab.toLowerCase();
  const shareSheet = [...loadTab(tab), /^Share the/];
  return [
    buildScene(`${area}-typical`, SEASON, loadTab(tab)),
    buildScene(`${area}-overfull`, OVERFULL, loadTab(tab)),
    buildScene(`${area}-empty`, FRESH_INSTALL, [...CREATE_TEAM, ...loadTab(tab)]),
    buildScene(`${area}-error`, SEASON, [failReads, ...loadTab(tab)]),
    buildScene(`${area}-share-sheet`, SEASON, shareSheet),
    buildScene(`${area}-share-sheet-error`, OVERFULL, [...shareSheet, fillDisk, /^Share (PDF|spreadsheet)/]),
  ];
}

function listPlayerScenes(state: string, query: string, name: RegExp): Scene[] {
  const profile = [...STATS, /^Sort by name/i, pressTableRow(name), waitForControl('heading', 'Ratings')];
  return [
    buildScene(`profile-${state}`, query, profile),
    buildScene(`profile-${state}-end`, query, [...profile, scrollBy(0, 700)]),
    buildScene(`fairness-player-${state}`, query, [...FAIRNESS, name, waitForControl('heading', 'Match by match')]),
  ];
}

export const scenes: Scene[] = [
  ...listTabScenes('Stats'),
  ...listTabScenes('Fairness'),
  ...listPlayerScenes('typical', SEASON, /^Kai,/),
  ...listPlayerScenes('overfull', OVERFULL, /^Bartholomew/),
  buildScene('fairness-player-error', SEASON, [...FAIRNESS, failReads, /^Kai,/]),
  buildScene('profile-error', SEASON, [...STATS, failReads, pressTableRow(/^Amara,/)]),
  buildScene('stats-season-sheet', SEASON, [...STATS, /change season$/]),
  buildScene('stats-scrolled', SEASON, [...STATS, /^Sort by saves/i, scrollBy(600, 0)]),
  buildScene('stats-empty-competition', SEASON, [
    ...STATS,
    chooseOption('Tournament'),
    waitForButton('Show all matches'),
  ]),
];
