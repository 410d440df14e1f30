import { screen } from '@testing-library/react-native';
import { buildPlayer } from '../builders';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../screenSteps';

test.each(['7', ' 07 '])('acceptance check 2: a second player with number "%s" is not saved', async (numberText) => {
  const { user, services } = await renderApp({ players: [buildPlayer({ name: 'Finn', number: 7 })] });
  await openTab(user, 'Squad');
  await pressButton(user, 'Add player');

  await user.paste(await screen.findByLabelText('Name'), 'Hana');
  await user.paste(screen.getByLabelText('Shirt number'), numberText);
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Finn already has number 7.')).toBeVisible();
  expect(services.sqlite.countRows('players')).toBe(1);
});
