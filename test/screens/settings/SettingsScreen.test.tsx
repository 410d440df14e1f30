import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import packageJson from '../../../package.json';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';
import { openSettings } from './openSettings';

test('shows the version of package.json', async () => {
  await openSettings({});

  expect(await screen.findByText(`Evenside ${packageJson.version}`)).toBeOnTheScreen();
});

test('keeps the chosen appearance after a restart', async () => {
  const app = await openSettings({});
  await app.user.press(await screen.findByRole('radio', { name: 'Light' }));

  await app.restartApp();
  await openTab(app.user, 'Settings');

  expect(await screen.findByRole('radio', { name: 'Light' })).toBeChecked();
});

test.each([
  ['Light', 'light'],
  ['Match phone', 'auto'],
])('the appearance "%s" sets the scheme of native pickers to %s', async (label, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const app = await openSettings({});

  await app.user.press(await screen.findByRole('radio', { name: label }));

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('a full disk shows an error and keeps the earlier appearance', async () => {
  const app = await openSettings({});
  app.services.keyValueStorage.writeError = new Error('database or disk is full');

  await app.user.press(await screen.findByRole('radio', { name: 'Light' }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('opens a team for editing', async () => {
  const app = await openSettings({});

  await pressButton(app.user, 'Edit Riverside U10');

  expect(await screen.findByLabelText('Team name')).toHaveDisplayValue('Riverside U10');
});

test('offers a restore and a new team, but no seasons, while there is no team', async () => {
  const app = await renderApp();
  await pressButton(app.user, 'Back');

  await openTab(app.user, 'Settings');

  expect(await screen.findByText('Restore your teams from a file')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add team' })).toBeOnTheScreen();
  expect(screen.queryByText('Seasons')).toBeNull();
});
