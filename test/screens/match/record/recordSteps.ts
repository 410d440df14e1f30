import { screen, within } from '@testing-library/react-native';
import type { SeedData } from '../../../builders';
import { renderApp, type RenderedApp } from '../../../renderApp';

export interface RecordApp extends RenderedApp {
  pressControl(name: string | RegExp, role?: 'button' | 'radio' | 'checkbox' | 'switch'): Promise<void>;
  chooseOption(groupLabel: string, optionLabel: string): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
}

/** Launches the app, opens the fixture against Oakfield Juniors and presses `buttonLabel` there. */
export async function openFixtureAction(seed: SeedData, buttonLabel: string): Promise<RecordApp> {
  const renderedApp = await renderApp(seed);
  const { user } = renderedApp;
  const app: RecordApp = {
    ...renderedApp,
    pressControl: async (name, role = 'button') => user.press(await screen.findByRole(role, { name })),
    async chooseOption(groupLabel, optionLabel) {
      const group = await screen.findByLabelText(groupLabel);
      await user.press(within(group).getByRole('radio', { name: optionLabel }));
    },
    fillField: async (label, text) => user.paste(await screen.findByLabelText(label), text),
  };
  await user.press(await screen.findByText('Oakfield Juniors'));
  await app.pressControl(buttonLabel);
  return app;
}
