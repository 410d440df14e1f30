// The steps that specs and scenes are made of. Screens under the top one stay in the page, hidden from
// accessibility, so every step selects by role or by visible text.
import type { Download, FileChooser, Locator, Page } from '@playwright/test';
import type {} from '../../dev/controls';
import type { Failure } from '../../dev/options';

const STABLE_FRAME_COUNT = 8;
/** Longer than the match monitor's tick interval. */
const TICK_WAIT_MS = 250;

/** A string must equal the whole accessible name. */
type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type Action = (page: Page) => Promise<unknown>;

/** A name presses the first button that has it. */
export type Step = Name | Action;

export async function runSteps(page: Page, steps: readonly Step[]): Promise<void> {
  for (const step of steps) await (typeof step === 'function' ? step : pressControl('button', step))(page);
}

export function getButton(scope: Page | Locator, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Waits until no sheet is sliding. It counts frames, not milliseconds, so that a slow machine waits longer. */
export function waitForStableSheets(page: Page): Promise<void> {
  return page.evaluate(async (stableFrameCount) => {
    let [previousTops, frameCount] = ['', 0];
    while (frameCount < stableFrameCount) {
      const sheets = Array.from(document.querySelectorAll('[role="dialog"]'));
      if (sheets.length === 0) return;
      const tops = sheets.map((sheet) => sheet.getBoundingClientRect().top).join();
      [previousTops, frameCount] = [tops, tops === previousTops ? frameCount + 1 : 0];
      await new Promise(requestAnimationFrame);
    }
  }, STABLE_FRAME_COUNT);
}

/** A closing sheet ignores taps, and using a control of an opening one makes the browser scroll the whole sheet. */
async function waitUntilReady(control: Locator): Promise<void> {
  await control.waitFor();
  await waitForStableSheets(control.page());
}

export function pressLocator(locate: (page: Page) => Locator): Action {
  return async (page) => {
    await waitUntilReady(locate(page));
    await locate(page).click();
  };
}

export function pressControl(role: Role, name: Name): Action {
  return pressLocator((page) => page.getByRole(role, { name, exact: true }).first());
}

export function pressInSheet(title: Name, name: Name): Action {
  return pressLocator((page) => getButton(page.getByRole('dialog', { name: title }), name).first());
}

export function openTab(name: string): Action {
  return pressLocator((page) => page.getByRole('tab', { name }));
}

export function chooseOption(name: Name): Action {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: Name): Action {
  return pressControl('checkbox', name);
}

export function fillField(name: Name, text: string): Action {
  return async (page) => {
    const field = page.getByRole('textbox', { name, exact: true }).first();
    await waitUntilReady(field);
    await field.fill(text);
  };
}

export function waitForControl(role: Role, name: Name): Action {
  return (page) => page.getByRole(role, { name, exact: true }).first().waitFor();
}

export function waitForButton(name: Name): Action {
  return waitForControl('button', name);
}

/** A string matches any part of a text. */
export function waitForText(text: string | RegExp): Action {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls `text` to the top of its list. A string must equal the whole text. */
export function scrollToText(text: string | RegExp): Action {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '24px';
        element.scrollIntoView({ block: 'start' });
      });
}

export function chooseFile(buttonName: string, file: Parameters<FileChooser['setFiles']>[0]): Action {
  return async (page) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), runSteps(page, [buttonName])]);
    await chooser.setFiles(file);
  };
}

export async function downloadFile(page: Page, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), runSteps(page, [buttonName])]);
  return download;
}

/** The wait is a timer in the page, so it ends after the app's next tick however busy the machine is. */
export function advanceClock(minuteCount: number): Action {
  return async (page) => {
    await page.evaluate((milliseconds) => window.previewControls.advanceClock(milliseconds), minuteCount * 60_000);
    await page.evaluate((waitMs) => new Promise((resolve) => setTimeout(resolve, waitMs)), TICK_WAIT_MS);
  };
}

function setFailure(failure: Failure): Action {
  return (page) => page.evaluate((value) => window.previewControls.setFailure(value), failure);
}

export const failReads = setFailure('read');
export const fillDisk = setFailure('write');
