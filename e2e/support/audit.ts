import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

const CONTROL_SELECTOR = [
  'button, input, textarea, select, a[href]',
  ...['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'combobox', 'menuitem', 'option'].map(
    (role) => `[role="${role}"]`,
  ),
].join(', ');

/** Call before the first navigation. The returned array grows with each console error and outside request. */
export function recordRuntimeProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  page.context().on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost') problems.push(`Outside request: ${request.url()}`);
  });
  return problems;
}

/** Runs in the page. A control inside another, such as the switch in a row, is pressed through the outer one. */
function measureControls(selector: string) {
  return Array.from(document.querySelectorAll<HTMLElement>(selector))
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden="true"], [inert]') && !element.parentElement?.closest(selector))
    .map((element) => {
      const label = document.getElementById(element.getAttribute('aria-labelledby') ?? '');
      return {
        name: (element.getAttribute('aria-label') ?? (label ?? element).innerText).trim(),
        markup: element.outerHTML.slice(0, 120),
        width: element.offsetWidth,
        height: element.offsetHeight,
      };
    });
}

/** Lists the rendered controls that lack an accessible name or measure under 44 x 44. A `hitSlop` does not count. */
export async function findControlProblems(page: Page): Promise<string[]> {
  const controls = await page.evaluate(measureControls, CONTROL_SELECTOR);
  return [
    ...controls.filter(({ name }) => name === '').map(({ markup }) => `No accessible name: ${markup}`),
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
      .map(({ name, width, height }) => `Touch target "${name}" is ${width} x ${height}`),
  ];
}
