import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Player } from '@/types/player';
import { buildPlayer, buildSquad } from '../../builders';
import { renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';

async function fillNewPlayer(name: string, players: Player[] = []) {
  const app = await renderApp({ players });
  await openTab(app.user, 'Squad');
  await pressButton(app.user, 'Add player');
  await app.user.paste(await screen.findByLabelText('Name'), name);
  return app;
}

test('a saved player shows in the squad with positions in the order chosen', async () => {
  const { user } = await fillNewPlayer('Zoë "Zo" O\'Neill ⚽');
  await user.paste(screen.getByLabelText('Shirt number'), '0');
  await user.press(screen.getByRole('checkbox', { name: 'Forward' }));
  await user.press(screen.getByRole('checkbox', { name: 'Defence' }));

  await pressButton(user, 'Save');

  expect(await screen.findByRole('button', { name: 'Zoë "Zo" O\'Neill ⚽, number 0, Forward, Defence' })).toBeVisible();
});

test.each(['100', '-1', '7.5', 'seven'])('refuses the shirt number "%s"', async (numberText) => {
  const { user } = await fillNewPlayer('Hana');
  await user.paste(screen.getByLabelText('Shirt number'), numberText);

  await pressButton(user, 'Save');

  expect(await screen.findByText('Use a number from 0 to 99.')).toBeVisible();
});

test('"Save and add another" saves and empties the form', async () => {
  const { services, user } = await fillNewPlayer('Hana');

  await pressButton(user, 'Save and add another');

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  expect(services.sqlite.countRows('players')).toBe(1);
});

test('a save in progress disables the other save button', async () => {
  const { services, user } = await fillNewPlayer('Hana');
  services.sqlite.suspendWrites();

  await pressButton(user, 'Save and add another');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('refuses a 61st player', async () => {
  const { user } = await fillNewPlayer('Hana', buildSquad(60));

  await pressButton(user, 'Save');

  expect(await screen.findByText(/up to 60 players/)).toBeVisible();
});

test('a full disk shows an error and keeps the form', async () => {
  const { services, user } = await fillNewPlayer('Hana');
  services.sqlite.fillDisk();

  await pressButton(user, 'Save');

  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hana');
});

test('a refused camera explains that initials will show', async () => {
  const { services, user } = await fillNewPlayer('Hana');
  services.photos.pickStatus = 'denied';

  await pressButton(user, 'Take a photo');

  expect(await screen.findByText(/initials will show instead/)).toBeVisible();
});

test('a refused photo library is named', async () => {
  const { services, user } = await fillNewPlayer('Hana');
  services.photos.pickStatus = 'denied';

  await pressButton(user, 'Choose a photo');

  expect(await screen.findByText(/isn’t allowed to use your photos/)).toBeVisible();
});

test('a photo that does not fit on the disk shows an error and keeps the form', async () => {
  const { services, user } = await fillNewPlayer('Hana');
  services.photos.maxPhotoCount = 0;

  await pressButton(user, 'Take a photo');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hana');
});

test('initials stand in for a photo whose file is missing', async () => {
  await fillNewPlayer('Hana', [buildPlayer({ name: 'Zara Quinn', photoPath: 'photos/missing.jpg' })]);
  const [photo] = screen.container.queryAll((element) => element.type === 'Image');

  await fireEvent(photo, 'error');

  expect(screen.getByText('ZQ', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each(['李明', 'محمد علي', 'Олена Коваль', '👨‍👩‍👧'])('the name "%s" shows as typed after a restart', async (name) => {
  const { user, restartApp } = await fillNewPlayer(name);
  await pressButton(user, 'Save');
  await screen.findByText('1 player');

  await restartApp();
  await openTab(user, 'Squad');

  expect(await screen.findByText(name)).toBeVisible();
});

test('refuses a name of 61 characters', async () => {
  const { user } = await fillNewPlayer('x'.repeat(61));

  await pressButton(user, 'Save');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeVisible();
});

test('only the photo that was saved stays on the phone', async () => {
  const { services, user } = await fillNewPlayer('Hana');
  await pressButton(user, 'Take a photo');
  await pressButton(user, 'Choose a photo');

  await pressButton(user, 'Save');

  await waitFor(() => expect([...services.photos.base64ByPath.keys()]).toEqual(['photos/photo-2.jpg']));
});

test('marking a player "not in goal" clears their GK position', async () => {
  const { user } = await fillNewPlayer('Hana');
  await user.press(screen.getByRole('checkbox', { name: 'Goalkeeper' }));
  await pressButton(user, 'More options');

  await user.press(screen.getByRole('switch', { name: /Not in goal/ }));

  expect(screen.getByRole('checkbox', { name: 'Goalkeeper' })).not.toBeChecked();
});
