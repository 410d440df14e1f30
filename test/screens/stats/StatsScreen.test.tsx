import { screen } from '@testing-library/react-native';
import { buildSquad, type SeedData } from '../../builders';
import { buildPlayedSeason } from '../../builders/playedSeason';
import { renderApp, type RenderedApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';

async function openStats(seed: SeedData = buildPlayedSeason()): Promise<RenderedApp> {
  const app = await renderApp(seed);
  await openTab(app.user, 'Stats');
  return app;
}

function listPlayerNames(): unknown[] {
  return screen.getAllByText(/^(Amara|Ben|Chloe|Dev)$/).map((element) => element.children[0]);
}

test('shows the team totals of every competition at first', async () => {
  await openStats();

  expect(await screen.findByLabelText('Played: 2')).toBeOnTheScreen();
  for (const label of ['Won: 1', 'Drawn: 0', 'Lost: 1', 'Goals: 4 for, 2 against', 'Clean sheets: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows the recent form with the latest match first', async () => {
  await openStats();

  const scores = await screen.findAllByText(/^\d–\d$/);

  expect(scores.map((element) => element.children[0])).toEqual(['1–2', '3–0']);
});

test('counts a scored penalty as a goal too', async () => {
  await openStats();

  expect(await screen.findByRole('button', { name: /^Ben, .*Goals 2, .*Penalties scored 1$/ })).toBeOnTheScreen();
});

test('sorts by a figure from the highest', async () => {
  const { user } = await openStats();

  await pressButton(user, 'Sort by goals');

  expect(listPlayerNames()).toEqual(['Ben', 'Chloe', 'Amara', 'Dev']);
});

test('reverses the order when the sorted column is pressed', async () => {
  const { user } = await openStats();

  await pressButton(user, 'Sorted by minutes, descending');

  expect(listPlayerNames()).toEqual(['Dev', 'Chloe', 'Ben', 'Amara']);
});

test('keeps one competition apart', async () => {
  const { user } = await openStats();

  await user.press(await screen.findByRole('radio', { name: 'Cup' }));

  expect(await screen.findByLabelText('Goals: 1 for, 2 against')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ben, Appearances 1, Minutes 35' })).toBeOnTheScreen();
});

test('offers all matches when a competition has none', async () => {
  const { user } = await openStats();
  await user.press(await screen.findByRole('radio', { name: 'Friendly' }));

  await pressButton(user, 'Show all matches');

  expect(await screen.findByLabelText('Played: 2')).toBeOnTheScreen();
});

test('shows an earlier season', async () => {
  const { user } = await openStats();

  await pressButton(user, 'Season 2026/27, change season');
  await user.press(await screen.findByRole('radio', { name: /2025\/26/ }));

  expect(await screen.findByLabelText('Goals: 5 for, 5 against')).toBeOnTheScreen();
});

test('lists an archived player only if they have a record', async () => {
  await openStats(buildPlayedSeason({ players: buildSquad(4, (index) => ({ archived: index >= 2 })) }));

  expect(await screen.findByRole('button', { name: /^Chloe, archived, Appearances 2/ })).toBeOnTheScreen();
  expect(listPlayerNames()).toEqual(['Amara', 'Ben', 'Chloe']);
});

test('says what to do before the first match', async () => {
  await openStats({ players: buildSquad(4) });

  expect(await screen.findByText('No stats yet')).toBeOnTheScreen();
});

test('shares a spreadsheet without goals by default', async () => {
  const { user, services } = await openStats();

  await pressButton(user, 'Share the stats');
  await pressButton(user, 'Share spreadsheet');

  expect(services.files.sharedFiles[0].content).toContain('Ben,2,2,70,0,1,0,0,0');
  expect(services.files.sharedFiles[0].content).not.toContain('Goals');
});

test('shares the goals once the coach adds them', async () => {
  const { user, services } = await openStats();

  await pressButton(user, 'Share the stats');
  await user.press(await screen.findByRole('switch', { name: /Add goals/ }));
  await user.press(screen.getByRole('button', { name: 'Share spreadsheet' }));

  expect(services.files.sharedFiles[0].content).toContain('Ben,2,2,70,2,');
});

test('says so when the spreadsheet cannot be written to a full disk', async () => {
  const { user, services } = await openStats();
  services.files.shareError = new Error('ENOSPC');

  await pressButton(user, 'Share the stats');
  await pressButton(user, 'Share spreadsheet');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
