import { preferencesStore } from '@/store/preferencesStore';
import { teamStore } from '@/store/teamStore';
import type { Preferences } from '@/types/preferences';
import { FIXTURE_ID, TEAM_ID } from '../../builders';
import { buildPlannedMatch } from '../../builders/plannedMatch';
import { AMARA, FINN, ISAAC, KAI, openMatch, startMatch, type MatchDriver } from './matchDriver';

const FIRST_HALF_TITLES = ['Change now · 5′', 'Change now · 10′', 'Change now · 15′', 'Change now · 20′', 'Half-time'];

function updatePreferences(driver: MatchDriver, changes: Partial<Preferences>): Promise<void> {
  return driver.runTask(() => driver.getStores().getState(preferencesStore).updatePreferences(changes));
}

test('schedules each change and the end of the running half at kick-off', async () => {
  expect((await startMatch()).getPendingTitles()).toEqual(FIRST_HALF_TITLES);
});

test('names who comes on and off', async () => {
  const { services } = await startMatch();
  expect(services.alerts.getPendingAlerts()[0]).toMatchObject({
    body: 'On: Isaac, Jude. Off: Ben, Chloe.',
    fireAt: services.clock.getNow() + 5 * 60_000,
    fixtureId: FIXTURE_ID,
  });
});

test('names the half-time change in the alert for the end of the half', async () => {
  const { services } = await startMatch();
  expect(services.alerts.getPendingAlerts().at(-1)?.body).toBe('On: Hana, Isaac. Off: Kai, Ben.');
});

test('names a new keeper', async () => {
  const driver = await startMatch();
  await driver.performAction({ type: 'movePlayer', playerId: KAI, slotIndex: 0 });
  expect(driver.services.alerts.getPendingAlerts()[0].body).toContain(`In goal: ${driver.getMatch().getName(AMARA)}.`);
});

test('cancels the alerts on pause and moves them on resume', async () => {
  const driver = await startMatch();
  await driver.advanceClock(4);
  await driver.performAction({ type: 'pause' });
  expect(driver.getPendingTitles()).toEqual([]);
  await driver.advanceClock(3);
  await driver.performAction({ type: 'resume' });
  expect(driver.services.alerts.getPendingAlerts()[0].fireAt).toBe(driver.services.clock.getNow() + 60_000);
});

test('does not schedule again what has not changed', async () => {
  const driver = await startMatch();
  await driver.advanceClock(1, 7);
  await driver.logEvent('goalAgainst');
  expect(driver.services.alerts.scheduledAlerts).toHaveLength(FIRST_HALF_TITLES.length);
});

test('gives no alert for a minute with no change', async () => {
  const driver = await startMatch(buildPlannedMatch({ unchangedMinutes: [5, 15] }));
  expect(driver.getPendingTitles()).toEqual(['Change now · 10′', 'Change now · 20′', 'Half-time']);
});

test('gives no alert of any kind without a bench', async () => {
  const driver = await startMatch(buildPlannedMatch({ presentCount: 7 }));
  expect(driver.services.alerts.scheduledAlerts).toEqual([]);
});

test('drops an injured player from the pending alerts', async () => {
  const driver = await startMatch();
  await driver.performAction({ type: 'injury', playerId: ISAAC, replacementId: null });
  expect(driver.services.alerts.getPendingAlerts()[0].body).toBe('On: Jude. Off: Chloe.');
});

test('alerts at the end of a sin bin', async () => {
  const driver = await startMatch();
  await driver.advanceClock(0, 40);
  await driver.performAction({ type: 'sinBin', playerId: FINN, minuteCount: 8 });
  expect(driver.services.alerts.getPendingAlerts()[1]).toMatchObject({
    title: 'Sin bin over',
    body: 'On: Finn.',
    fireAt: driver.services.clock.getNow() + 8 * 60_000,
  });
});

test('adds get-ready alerts when the preference is turned on during the match', async () => {
  const driver = await startMatch();
  await updatePreferences(driver, { getReadyAlert: true });
  expect(driver.services.alerts.getPendingAlerts()[0]).toMatchObject({
    title: 'Get ready: change in 1 minute',
    fireAt: driver.services.clock.getNow() + 4 * 60_000,
  });
});

test('applies the sound preference to the pending alerts', async () => {
  const driver = await startMatch();
  await updatePreferences(driver, { alertSound: false });
  expect(driver.services.alerts.getPendingAlerts().map((alert) => alert.hasSound)).toEqual(Array(5).fill(false));
});

test('does not vibrate in the foreground when vibration is off', async () => {
  const driver = await startMatch();
  await updatePreferences(driver, { alertVibration: false });
  await driver.advanceClock(5);
  expect(driver.services.haptics.playedKinds).toEqual([]);
});

test('does not vibrate for changes that passed while the app was closed', async () => {
  const driver = await startMatch();
  await driver.restartApp(17);
  expect(driver.services.haptics.playedKinds).toEqual([]);
});

test('moves the alerts with a device clock that moved back', async () => {
  const driver = await startMatch();
  await driver.advanceClock(4);
  await driver.advanceClock(-60);
  expect(driver.services.alerts.getPendingAlerts()[0].fireAt).toBe(driver.services.clock.getNow() + 60_000);
});

test('cancels the alerts of a match whose team is deleted', async () => {
  const driver = await startMatch();
  await driver.runTask(() => driver.getStores().getState(teamStore).removeTeam(TEAM_ID));
  expect(driver.getPendingTitles()).toEqual([]);
});

test('cancels at launch the alerts of a match that is gone', async () => {
  const driver = await openMatch();
  const { alerts, clock } = driver.services;
  const content = { title: 'Half-time', body: '', hasSound: true, hasVibration: true };
  await alerts.scheduleAlert({ ...content, id: 'match-old', fixtureId: 'old', fireAt: clock.getNow() + 60_000 });
  await driver.restartApp();
  expect(driver.getPendingTitles()).toEqual([]);
});

test('schedules every alert again once exact alarms are allowed', async () => {
  const driver = await openMatch();
  const { alerts } = driver.services;
  alerts.permissions.exactAlarms = false;
  await driver.kickOff();
  alerts.permissions.exactAlarms = true;
  await driver.getAlertState().reconcileAlerts();
  expect(alerts.scheduledAlerts).toHaveLength(2 * FIRST_HALF_TITLES.length);
});

test('keeps the match running and reports it when scheduling fails', async () => {
  const driver = await openMatch();
  driver.services.alerts.scheduleAlert = () => Promise.reject(new Error('The alarm service is unavailable'));
  await driver.kickOff();
  expect([driver.getMatch().state.phase, driver.getAlertState().hasSchedulingFailed]).toEqual(['running', true]);
});
