import { expect, test, type Locator, type Page } from '@playwright/test';
import { renderTeamSheet } from '@/engine/share/renderTeamSheet';
import { buildSharedPlan } from '../test/builders/buildSharedPlan';
import { buildSquad } from '../test/builders/entities';
import { SMALL_PHONE } from './support/phones';
import { GENERATE_ROTA, getStartingCell, openRotaSettings } from './support/flows';
import { openPreview, OVERFULL, SEASON } from './support/preview';
import { getButton, runSteps, waitForText } from './support/steps';

/** Longer than the hold that starts a drag. */
const HOLD_DURATION_MS = 700;

async function openRotaPreview(page: Page): Promise<void> {
  await openPreview(page, SEASON);
  await runSteps(page, [...openRotaSettings(['Kai']), ...GENERATE_ROTA]);
}

async function getPlayerName(cell: Locator): Promise<string> {
  return String(await cell.getAttribute('aria-label')).split(',')[0];
}

async function holdCell(page: Page, cell: Locator): Promise<void> {
  await cell.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

test('holding a cell and dragging it onto another swaps the two players', async ({ page }) => {
  await openRotaPreview(page);
  const [defenderCell, benchCell] = [getStartingCell(page, 'Defence'), getStartingCell(page, 'bench')];
  const [defender, substitute] = [await getPlayerName(defenderCell), await getPlayerName(benchCell)];
  const target = await benchCell.boundingBox();
  if (!target) throw new Error('The bench cell has no bounding box');

  await holdCell(page, defenderCell);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(getButton(page, `${substitute}, minute 0: Defence`)).toBeVisible();
  await expect(getButton(page, `${defender}, minute 0: bench`)).toBeVisible();
});

test('a slow tap selects a cell like a quick one', async ({ page }) => {
  await openRotaPreview(page);
  await holdCell(page, getButton(page, /^Amara, minute 0:/));
  await page.mouse.up();
  await expect(page.getByText('Swap Amara')).toBeVisible();
});

const SHEET_CASES = [
  { playerCount: 10, fixture: {} },
  { playerCount: 16, fixture: { format: 11, halfLength: 45 } },
  { playerCount: 26, fixture: { format: 11, halfLength: 35 } },
  { playerCount: 60, fixture: { format: 11, halves: 4, halfLength: 60 } },
];

for (const { playerCount, fixture } of SHEET_CASES) {
  test(`the team sheet of ${playerCount} players with long names prints on one page`, async ({ page }) => {
    const players = buildSquad(playerCount, (index) => ({ name: `Maximiliana${index} Featherstonehaugh-Cholmond` }));
    await page.setContent(renderTeamSheet(buildSharedPlan(players, fixture)));
    const pdf = await page.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test('notes leave the first row of the grid in view on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE.viewport);
  await openPreview(page, OVERFULL);
  await runSteps(page, ['View rota', waitForText('Constraints limit fairness')]);
  await expect(getButton(page, /, minute 0:/).first()).toBeInViewport({ ratio: 1 });
});
