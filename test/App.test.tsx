import { screen } from '@testing-library/react-native';
import { seedDatabase } from './builders';
import { createFakeServices } from './fakes';
import { renderApp } from './renderApp';

test('Retry opens the same data after the database failed to open', async () => {
  const services = createFakeServices();
  await seedDatabase(services, {});
  jest.spyOn(services, 'openConnection').mockRejectedValueOnce(new Error('unable to open database file'));
  const { user } = await renderApp(undefined, services);
  await screen.findByText('Evenside couldn’t open your data');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Riverside U10')).toBeVisible();
});
