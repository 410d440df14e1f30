import type { SeedData } from '../../builders';
import { renderApp, type RenderedApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';

/** Launches the app and opens the Settings tab, then the row that matches `rowName`, if given. */
export async function openSettings(seed: SeedData, rowName?: RegExp): Promise<RenderedApp> {
  const app = await renderApp(seed);
  await openTab(app.user, 'Settings');
  if (rowName) await pressButton(app.user, rowName);
  return app;
}
