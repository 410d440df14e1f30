import { screen } from '@testing-library/react-native';
import type { Player } from '@/types/player';
import { buildPlayer } from '../../builders';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';

async function pasteSquad(text: string, players: Player[] = []) {
  const app = await renderApp({ players });
  await openTab(app.user, 'Squad');
  await pressButton(app.user, 'Paste a squad');
  await app.user.paste(await screen.findByLabelText('Players'), text);
  await pressButton(app.user, 'Check names');
  return app;
}

test('saves every pasted player at once', async () => {
  const { user } = await pasteSquad('1 Amara GK\n7 Finn');

  await pressButton(user, 'Add 2 players');

  expect(await screen.findByRole('button', { name: 'Amara, number 1, Goalkeeper' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Finn, number 7' })).toBeVisible();
});

test('a shirt number that the squad already has blocks the save', async () => {
  const { services, user } = await pasteSquad('7 Finn\n8 Hana', [buildPlayer({ number: 7 })]);

  await pressButton(user, 'Add 2 players');

  expect(await screen.findByText('Amara already has number 7.')).toBeVisible();
  expect(services.sqlite.countRows('players')).toBe(1);
});

test('editing one row clears the clash in another', async () => {
  const { user } = await pasteSquad('7 Finn\n7 Hana');
  await screen.findByText('Finn already has number 7.');

  await user.paste(screen.getByLabelText('Shirt number of player 1'), '6');

  expect(screen.queryByText('Finn already has number 7.')).toBeNull();
});

test('marks a repeated name', async () => {
  await pasteSquad('Finn\nHana\nfinn');

  expect(await screen.findAllByText(/Same name as another player/)).toHaveLength(1);
});

test('a removed row is not saved', async () => {
  const { user } = await pasteSquad('Finn\nHana');

  await pressButton(user, 'Remove player 1');
  await pressButton(user, 'Add 1 player');

  expect(await screen.findByRole('button', { name: 'Hana' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Finn' })).toBeNull();
});

test('a line that was not read can be added as a player', async () => {
  const { user } = await pasteSquad('Finn\nH4na');

  await pressButton(user, 'Add as a player: H4na');

  expect(screen.getByLabelText('Name of player 2')).toHaveDisplayValue('H4na');
});

test('a line that is added as a player leaves its phone number out', async () => {
  const { user } = await pasteSquad('Finn\nSunday Oliseh 07700 900123');

  await pressButton(user, 'Add as a player: Sunday Oliseh 07700 900123');

  expect(screen.getByLabelText('Name of player 2')).toHaveDisplayValue('Sunday Oliseh');
});

test('Back returns from the rows to the text', async () => {
  const { user } = await pasteSquad('Finn');
  await screen.findByLabelText('Name of player 1');

  await pressButton(user, 'Back');

  expect(await screen.findByLabelText('Players')).toHaveDisplayValue('Finn');
});

test('text without a player says so and leads back', async () => {
  const { user } = await pasteSquad('Hi all');
  await screen.findByText('No players to add');

  await pressButton(user, 'Back to the text');

  expect(await screen.findByLabelText('Players')).toHaveDisplayValue('Hi all');
});

test('refuses more than 20,000 characters and keeps the text', async () => {
  const text = 'Finn\n'.repeat(4001);

  await pasteSquad(text);

  expect(await screen.findByText(/up to 20,000 characters/)).toBeVisible();
  expect(screen.getByLabelText('Players')).toHaveDisplayValue(text, { normalizer: (value) => value });
});

test('a full disk shows an error and keeps the rows', async () => {
  const { services, user } = await pasteSquad('Finn');
  services.sqlite.fillDisk();

  await pressButton(user, 'Add 1 player');

  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('Name of player 1')).toHaveDisplayValue('Finn');
});
