import { screen } from '@testing-library/react-native';
import { buildPlayer, seedDatabase } from './builders';
import { createFakeServices } from './fakes';
import { renderApp } from './renderApp';
import { openTab, pressButton } from './screenSteps';

test('Retry opens the same data after the database failed to open', async () => {
  const services = createFakeServices();
  await seedDatabase(services, {});
  jest.spyOn(services, 'openConnection').mockRejectedValueOnce(new Error('unable to open database file'));
  const { user } = await renderApp(undefined, services);
  await screen.findByText('Evenside couldn’t open your data');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Riverside U10')).toBeVisible();
});

test('the app reopens on the same data after a screen throws', async () => {
  // React logs the error that the boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { user, services } = await renderApp({ players: [buildPlayer({ photoPath: 'photos/photo-1.jpg' })] });
  jest.spyOn(services.photos, 'getPhotoUri').mockImplementation(() => {
    throw new Error('The document directory is unavailable');
  });
  await openTab(user, 'Squad');

  await pressButton(user, 'Reopen Evenside');

  expect(await screen.findByText('Riverside U10')).toBeVisible();
  logError.mockRestore();
});
