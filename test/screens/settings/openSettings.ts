import { screen } from '@testing-library/react-native';
import type { SeedData } from '../../builders';
import { renderApp, type RenderedApp } from '../../renderApp';

export async function pressButton({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

/** Launches the app and opens the Settings tab, then the row that matches `rowName`, if given. */
export async function openSettings(seed: SeedData, rowName?: RegExp): Promise<RenderedApp> {
  const app = await renderApp(seed);
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  if (rowName) await pressButton(app, rowName);
  return app;
}
