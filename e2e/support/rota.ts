import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Leads from the Fixtures tab to the rota settings of the next match, toggling the attendance of `toggledNames`. */
export async function openRotaSettings(page: Page, toggledNames: readonly string[] = []): Promise<void> {
  await getButton(page, 'Plan rota').click();
  await getButton(page, 'Enter result').waitFor();
  for (const name of toggledNames) await page.getByRole('checkbox', { name, exact: true }).click();
  await getButton(page, 'Plan rota').click();
  await getButton(page, 'Generate').waitFor();
}

export async function generateRota(page: Page): Promise<void> {
  await getButton(page, 'Generate').click();
  await getButton(page, 'Try another').waitFor();
}

/** `content` is a position's name, such as "Forward", or "bench". */
export function getStartingCell(page: Page, content: string): Locator {
  return getButton(page, new RegExp(`, minute 0: ${content}$`)).first();
}
