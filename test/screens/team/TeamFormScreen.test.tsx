import { screen } from '@testing-library/react-native';
import { buildSquad, buildTeam, type SeedData } from '../../builders';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../screenSteps';

async function fillFirstTeam(name: string) {
  const app = await renderApp();
  await app.user.paste(await screen.findByLabelText('Team name'), name);
  return app;
}

async function openTeamEditor(seed: SeedData) {
  const app = await renderApp(seed);
  await pressButton(app.user, 'Riverside U10, switch team');
  await app.user.press(screen.getByRole('button', { name: 'Edit Riverside U10' }));
  return app;
}

test('a new team has its format and the current season after a restart', async () => {
  const { user, restartApp } = await fillFirstTeam('  Lions  ');
  await user.press(screen.getByRole('radio', { name: '5v5' }));
  await user.press(screen.getByRole('button', { name: 'Create team' }));
  await screen.findByText('Add your first player');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Lions, switch team' })).toHaveTextContent(/5v5 · 2026\/27/);
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses the team name "%s"', async (name, expectedMessage) => {
  const { user } = await fillFirstTeam(name);

  await user.press(screen.getByRole('button', { name: 'Create team' }));

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a full disk shows an error and keeps the form', async () => {
  const { user, services } = await fillFirstTeam('Lions');
  services.sqlite.fillDisk();

  await user.press(screen.getByRole('button', { name: 'Create team' }));

  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Lions');
});

test('leaving an edited form asks first', async () => {
  const { user } = await fillFirstTeam('Lions');

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await pressButton(user, 'Keep editing');

  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Lions');
});

test('a renamed team shows in the header', async () => {
  const { user } = await openTeamEditor({});

  await user.paste(await screen.findByLabelText('Team name'), 'Riverside U11');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Riverside U11, switch team' })).toBeVisible();
});

test('deleting the active team activates the remaining one', async () => {
  const teams = [buildTeam(), buildTeam({ id: 'team-2', name: 'Lions' })];
  const { user, services } = await openTeamEditor({ teams, players: buildSquad(3) });

  await pressButton(user, 'Delete team');
  await pressButton(user, 'Delete for good');

  expect(await screen.findByRole('button', { name: 'Lions, switch team' })).toBeVisible();
  expect(services.sqlite.countRows('players')).toBe(0);
});
