import { screen } from '@testing-library/react-native';
import { buildPlayer, buildSquad } from '../../builders';
import { pressButton } from '../../screenSteps';
import { openSettings } from './openSettings';

const ROW_NAME = /^Archived players/;
const ZARA = buildPlayer({ id: 'zara', name: 'Zara', number: 2, archived: true });

test('says so when nobody is archived', async () => {
  await openSettings({ players: buildSquad(2) }, ROW_NAME);

  expect(await screen.findByText('Nobody is archived')).toBeOnTheScreen();
});

test('returns a restored player to the squad', async () => {
  const app = await openSettings({ players: [ZARA] }, ROW_NAME);

  await pressButton(app.user, 'Restore Zara');
  await pressButton(app.user, 'Go to the squad');

  expect(await screen.findByText('Zara')).toBeOnTheScreen();
});

test('says when a restored player’s shirt number is taken', async () => {
  const app = await openSettings({ players: [...buildSquad(2), ZARA] }, ROW_NAME);

  await pressButton(app.user, 'Restore Zara');

  expect(await screen.findByText('Zara is back, but number 2 is taken')).toBeOnTheScreen();
});

test('keeps a player archived while the squad has 60 players', async () => {
  const app = await openSettings({ players: [...buildSquad(60), ZARA] }, ROW_NAME);

  await pressButton(app.user, 'Restore Zara');

  expect(await screen.findByText(/60 players/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore Zara' })).toBeOnTheScreen();
});
