import { expect, test, type Page } from '@playwright/test';
import { recordRuntimeProblems } from './support/audit';
import { advanceClock, openPreview, reloadPreview, setFailure } from './support/preview';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function kickOff(page: Page, fixtureName: RegExp): Promise<void> {
  await pressButton(page, fixtureName);
  await pressButton(page, 'Start match');
  await pressButton(page, 'Kick off');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
}

test('plays a whole match with a reload in the middle and no outside request', async ({ page }) => {
  const runtimeProblems = recordRuntimeProblems(page);
  await openPreview(page, 'demo=season&clockRate=0');
  await kickOff(page, /Hillside Colts.*Rota ready/);

  await advanceClock(page, 12);
  await pressButton(page, 'Goal');
  await pressButton(page, 'Isaac');
  await expect(page.getByLabel('Riverside U10 1')).toBeVisible();
  await advanceClock(page, 5);

  await reloadPreview(page);
  await pressButton(page, /Return to the live match/);
  await expect(page.getByRole('timer', { name: '17:00' }).last()).toBeVisible();
  await expect(page.getByLabel('Riverside U10 1')).toBeVisible();

  await advanceClock(page, 8);
  await page.getByText('Time’s up').waitFor();
  await pressButton(page, 'Half-time');
  await pressButton(page, 'Start 2nd half');
  await pressButton(page, 'Goal against');
  await expect(page.getByLabel('Hillside Colts 1')).toBeVisible();
  await advanceClock(page, 25);
  await page.getByText('Time’s up').waitFor();
  await pressButton(page, 'Full time');
  await pressButton(page, 'End the match');
  await pressButton(page, 'Skip for now');

  await expect(page.getByRole('heading', { name: 'Match record' })).toBeVisible();
  expect(runtimeProblems).toEqual([]);
});

test('shows five lines of 11v11, each change and the permission banner with no scrolling', async ({ page }) => {
  await openPreview(page, 'demo=overfull&clockRate=0&exactAlarms=denied');
  await kickOff(page, /Next match/);

  for (const minute of [5, 10, 15, 20]) {
    await advanceClock(page, 5);
    await page.getByText(`Change now · ${minute}′`).waitFor();
    const overflowHeight = await page
      .getByTestId('live-match-body')
      .evaluate((element) => element.scrollHeight - element.clientHeight);
    expect.soft(overflowHeight, `overflow at minute ${minute}`).toBe(0);
  }
});

test('keeps an error toast above the Goal buttons', async ({ page }) => {
  await openPreview(page, 'demo=season&clockRate=0');
  await kickOff(page, /Hillside Colts.*Rota ready/);
  const goalTop = await page
    .getByRole('button', { name: 'Goal against' })
    .evaluate((element) => element.getBoundingClientRect().top);
  await setFailure(page, 'write');

  await pressButton(page, 'Goal against');

  const getToastBottom = () => page.getByRole('status').evaluate((element) => element.getBoundingClientRect().bottom);
  await expect.poll(getToastBottom).toBeLessThanOrEqual(goalTop);
});

test('keeps the clock at one width for every digit', async ({ page }) => {
  await openPreview(page, 'demo=season&clockRate=0');
  await kickOff(page, /Hillside Colts.*Rota ready/);

  const widths = new Set<number>();
  for (let minute = 0; minute < 10; minute++) {
    const clock = page.getByRole('button', { name: /1st half/i }).getByRole('timer', { name: `${minute}:00` });
    widths.add(await clock.evaluate((element) => element.getBoundingClientRect().width));
    await advanceClock(page, 1);
  }

  expect(widths.size).toBe(1);
});
