import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes';
import { renderApp, type RenderedApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';

async function openSettings(services = createFakeServices()): Promise<RenderedApp> {
  const app = await renderApp({}, services);
  await openTab(app.user, 'Settings');
  return app;
}

test('sends a test alert in 5 seconds with the chosen sound and vibration', async () => {
  const { user, services } = await openSettings();
  await user.press(await screen.findByRole('switch', { name: /Sound/ }));
  await user.press(screen.getByRole('button', { name: /Send a test alert/ }));
  expect(await screen.findByText(/Lock your phone now/)).toBeOnTheScreen();
  expect(services.alerts.getPendingAlerts()).toMatchObject([
    { fireAt: services.clock.getNow() + 5000, hasSound: false, hasVibration: true },
  ]);
});

test('says why a test alert cannot be sent when notifications are refused', async () => {
  const services = createFakeServices();
  services.alerts.permissions.notifications = 'denied';
  const { user } = await openSettings(services);
  await pressButton(user, /Send a test alert/);
  expect(await screen.findByText('Turn notifications on for Evenside first.')).toBeOnTheScreen();
  expect(services.alerts.scheduledAlerts).toEqual([]);
});
