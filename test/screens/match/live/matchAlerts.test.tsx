import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTeam, FIXTURE_ID } from '../../../builders';
import { createFakeServices, type FakeServices } from '../../../fakes';
import { setAppState } from '../../../renderApp';
import { buildTodaysMatch, kickOff, openLiveScreen } from './liveScreen';

function createServicesWithPermissions(permissions: Partial<FakeServices['alerts']['permissions']>): FakeServices {
  const services = createFakeServices();
  Object.assign(services.alerts.permissions, permissions);
  return services;
}

function countAlertVibrations({ haptics }: FakeServices): number {
  return haptics.playedKinds.filter((kind) => kind === 'alert').length;
}

describe('permissions', () => {
  test('gives the reason before the system prompt at the first kick-off', async () => {
    const app = await openLiveScreen(undefined, createServicesWithPermissions({ notifications: 'undetermined' }));
    expect(await screen.findByText('Get buzzed at every change')).toBeOnTheScreen();
    expect(app.services.alerts.openedPrompts).toEqual([]);
    await app.pressButton('Kick off');
    await waitFor(() => expect(app.services.alerts.getPendingAlerts()).toHaveLength(5));
  });

  test.each([
    { permissions: { notifications: 'denied' }, banner: /Notifications are off/, prompt: 'notificationSettings' },
    { permissions: { exactAlarms: false }, banner: /may come minutes late/, prompt: 'exactAlarms' },
  ] as const)('opens $prompt from the banner', async ({ permissions, banner, prompt }) => {
    const app = await kickOff(undefined, createServicesWithPermissions(permissions));
    await app.pressButton(banner);
    expect(app.services.alerts.openedPrompts).toEqual([prompt]);
  });

  test('still vibrates when notifications are refused', async () => {
    const app = await kickOff(undefined, createServicesWithPermissions({ notifications: 'denied' }));
    await app.advanceClock(5);
    expect(await screen.findByText('Change now · 5′')).toBeOnTheScreen();
    expect(countAlertVibrations(app.services)).toBe(1);
  });

  test('schedules the alerts on return from allowing notifications', async () => {
    const { services } = await kickOff(undefined, createServicesWithPermissions({ notifications: 'denied' }));
    await setAppState('background');
    services.alerts.permissions.notifications = 'granted';
    await setAppState('active');
    await waitFor(() => expect(services.alerts.getPendingAlerts()).toHaveLength(5));
    expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
  });
});

describe('away from the live screen', () => {
  test('vibrates exactly once for a change, and names it', async () => {
    const app = await kickOff();
    await app.pressButton('Back');
    await app.advanceClock(5);
    expect(await screen.findByText(/On: Isaac, Jude\. Off: Ben, Chloe\./)).toBeOnTheScreen();
    await app.advanceClock(0, 5);
    expect(countAlertVibrations(app.services)).toBe(1);
  });

  test('does not vibrate again on unlocking after a background notification', async () => {
    const app = await kickOff();
    await setAppState('background');
    await app.advanceClock(5, 3);
    await setAppState('active');
    expect(await screen.findByRole('timer', { name: '5:03' })).toBeOnTheScreen();
    expect(countAlertVibrations(app.services)).toBe(0);
  });

  test('returns to the match from the bar while another team is active', async () => {
    const teams = [buildTeam(), buildTeam({ id: 'team-2', name: 'Riverside U8' })];
    const app = await kickOff({ ...buildTodaysMatch(), teams });
    await app.pressButton('Back');
    await app.pressButton('Riverside U10, switch team');
    await app.user.press(await screen.findByRole('radio', { name: /Riverside U8/ }));
    await app.pressButton(/Return to the live match/);
    expect(await screen.findByLabelText('Riverside U10 0')).toBeOnTheScreen();
  });

  test('opens the match when a tapped alert launches the app', async () => {
    const app = await kickOff();
    await app.restartApp(() => app.services.alerts.tapAlert(FIXTURE_ID));
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('a sheet left open on another screen does not cover the match that an alert opens', async () => {
    const app = await kickOff();
    await app.pressButton(/^Back/);
    await app.pressButton(/switch team/);

    await act(async () => app.services.alerts.tapAlert(FIXTURE_ID));

    await screen.findByRole('button', { name: 'Pause' });
    expect(screen.queryByText('Your teams', { includeHiddenElements: true })).toBeNull();
  });

  test('opens the match when an alert is tapped on another screen', async () => {
    const app = await kickOff();
    await app.pressButton('Back');
    await act(async () => app.services.alerts.tapAlert(FIXTURE_ID));
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
