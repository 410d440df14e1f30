import { expect, test, type Page } from '@playwright/test';
import { recordRuntimeProblems } from './support/audit';
import { KICK_OFF, NEXT_MATCH, pickPlayer, PLANNED_MATCH } from './support/flows';
import { openPreview, OVERFULL, reloadPreview, SEASON } from './support/preview';
import { advanceClock, fillDisk, runSteps, waitForText } from './support/steps';

async function startMatch(page: Page, fixtureName: RegExp): Promise<void> {
  await runSteps(page, [fixtureName, 'Start match', ...KICK_OFF]);
}

test('plays a whole match with a reload in the middle and no outside request', async ({ page }) => {
  const runtimeProblems = recordRuntimeProblems(page);
  await openPreview(page, SEASON);
  await startMatch(page, PLANNED_MATCH);

  await runSteps(page, [advanceClock(12), 'Goal', pickPlayer(0)]);
  await expect(page.getByLabel('Riverside U10 1')).toBeVisible();
  await runSteps(page, [advanceClock(5)]);

  await reloadPreview(page);
  await runSteps(page, [/Return to the live match/]);
  await expect(page.getByRole('timer', { name: '17:00' }).last()).toBeVisible();
  await expect(page.getByLabel('Riverside U10 1')).toBeVisible();

  await runSteps(page, [advanceClock(8), waitForText('Time’s up'), 'Half-time', 'Start 2nd half', 'Goal against']);
  await expect(page.getByLabel('Hillside Colts 1')).toBeVisible();
  await runSteps(page, [advanceClock(25), waitForText('Time’s up'), 'Full time', 'End the match', 'Skip for now']);

  await expect(page.getByRole('heading', { name: 'Match record' })).toBeVisible();
  expect(runtimeProblems).toEqual([]);
});

test('shows five lines of 11v11, each change and the permission banner with no scrolling', async ({ page }) => {
  await openPreview(page, `${OVERFULL}&exactAlarms=denied`);
  await startMatch(page, NEXT_MATCH);

  for (const minute of [5, 10, 15, 20]) {
    await runSteps(page, [advanceClock(5), waitForText(`Change now · ${minute}′`)]);
    const overflowHeight = await page
      .getByTestId('live-match-body')
      .evaluate((element) => element.scrollHeight - element.clientHeight);
    expect.soft(overflowHeight, `overflow at minute ${minute}`).toBe(0);
  }
});

test('keeps an error toast above the Goal buttons', async ({ page }) => {
  await openPreview(page, SEASON);
  await startMatch(page, PLANNED_MATCH);
  const goalTop = await page
    .getByRole('button', { name: 'Goal against' })
    .evaluate((element) => element.getBoundingClientRect().top);

  await runSteps(page, [fillDisk, 'Goal against']);

  const getToastBottom = () => page.getByRole('status').evaluate((element) => element.getBoundingClientRect().bottom);
  await expect.poll(getToastBottom).toBeLessThanOrEqual(goalTop);
});

test('keeps the clock at one width for every digit', async ({ page }) => {
  await openPreview(page, SEASON);
  await startMatch(page, PLANNED_MATCH);

  const widths = new Set<number>();
  for (let minute = 0; minute < 10; minute++) {
    const clock = page.getByRole('button', { name: /1st half/i }).getByRole('timer', { name: `${minute}:00` });
    widths.add(await clock.evaluate((element) => element.getBoundingClientRect().width));
    await runSteps(page, [advanceClock(1)]);
  }

  expect(widths.size).toBe(1);
});

/** Clicks inside the page, `frameCount` frames apart, which is sooner than a sheet opens. */
function clickInSuccession(page: Page, labels: string[], frameCount: number): Promise<void> {
  return page.evaluate(
    async (options) => {
      for (const label of options.labels) {
        const buttons = Array.from(document.querySelectorAll('button'));
        buttons.find((button) => button.textContent === label)?.click();
        for (let frame = 0; frame < options.frameCount; frame++) await new Promise(requestAnimationFrame);
      }
    },
    { labels, frameCount },
  );
}

test('a sheet that is replaced while it opens does not stay behind', async ({ page }) => {
  await openPreview(page, SEASON);
  await startMatch(page, PLANNED_MATCH);

  for (const frameCount of [1, 2, 3, 4, 8]) {
    await clickInSuccession(page, ['Penalty', 'Card'], frameCount);
    await expect(page.getByRole('dialog')).toHaveAccessibleName('Who got the card?');
    await runSteps(page, ['Close']);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
