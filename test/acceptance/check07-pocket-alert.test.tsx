import { setAppState } from '../renderApp';
import { kickOff } from '../screens/match/live/liveScreen';

test('acceptance check 7: a vibrating notification fires at minute 5 with the app in the background', async () => {
  const app = await kickOff();
  await app.advanceClock(4);
  await setAppState('background');
  expect(app.services.alerts.getFiredAlerts()).toEqual([]);

  await app.advanceClock(1);

  expect(app.services.alerts.getFiredAlerts()).toMatchObject([
    { body: 'On: Isaac, Jude. Off: Ben, Chloe.', hasVibration: true, fireAt: app.services.clock.getNow() },
  ]);
});
