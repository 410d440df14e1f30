import { screen } from '@testing-library/react-native';
import { buildSquad, type SeedData } from '../../builders';
import { buildPlayedSeason } from '../../builders/playedSeason';
import { renderApp, type RenderedApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';

async function openProfile(name: string, seed: SeedData = buildPlayedSeason()): Promise<RenderedApp> {
  const app = await renderApp(seed);
  await openTab(app.user, 'Stats');
  await pressButton(app.user, new RegExp(`^${name}`));
  await screen.findByRole('heading', { name });
  return app;
}

test('shows the season’s figures', async () => {
  await openProfile('Ben');

  for (const label of ['Played: 2', 'Minutes: 70', 'Goals: 2', 'Player of the match: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('compares minutes with the average of those who have played', async () => {
  await openProfile('Ben');

  expect(screen.getByLabelText('This player: 70 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Team average: 63 minutes')).toBeOnTheScreen();
});

test('charts the ratings with their average', async () => {
  await openProfile('Ben');

  expect(screen.getByLabelText('2 January: rated 4 of 5')).toBeOnTheScreen();
  expect(screen.getByText('Average 3.5 of 5')).toBeOnTheScreen();
});

test('accounts for every minute by position', async () => {
  await openProfile('Ben');

  for (const label of ['Midfield: 35 minutes', 'Forward: 20 minutes', 'Not recorded: 15 minutes']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('opens the match that a note was written for', async () => {
  const { user } = await openProfile('Ben');

  await user.press(screen.getByRole('button', { name: /Sat 2 Jan · Castle Park.*Look up before passing/ }));

  expect(await screen.findByRole('heading', { name: 'Match record' })).toBeOnTheScreen();
});

test('shows an earlier season', async () => {
  const { user } = await openProfile('Ben');

  await user.press(screen.getByRole('button', { name: /change season/ }));
  await user.press(await screen.findByRole('radio', { name: /2025\/26/ }));

  expect(await screen.findByLabelText('Minutes: 45')).toBeOnTheScreen();
});

test('says so when the player has no matches', async () => {
  await openProfile('Dev');

  expect(screen.getByText('No matches in 2026/27')).toBeOnTheScreen();
});

test('keeps an archived player’s history', async () => {
  await openProfile('Ben', buildPlayedSeason({ players: buildSquad(4, (index) => ({ archived: index === 1 })) }));

  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes: 70')).toBeOnTheScreen();
});

test('closes when the player is deleted from the form above it', async () => {
  const { user } = await openProfile('Dev');

  await user.press(screen.getByRole('button', { name: 'Edit player' }));
  await pressButton(user, 'Delete player');
  await pressButton(user, 'Delete');

  expect(await screen.findByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Dev', includeHiddenElements: true })).toBeNull();
});

test('shows a new name after the form is saved', async () => {
  const { user } = await openProfile('Dev');

  await user.press(screen.getByRole('button', { name: 'Edit player' }));
  await user.type(await screen.findByDisplayValue('Dev'), 'on');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('heading', { name: 'Devon' })).toBeOnTheScreen();
});
