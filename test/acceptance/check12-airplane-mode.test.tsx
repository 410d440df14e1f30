import { screen } from '@testing-library/react-native';
import { kickOff } from '../screens/match/live/liveScreen';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

test('acceptance check 12: a whole match runs with no network', async () => {
  const accessNetwork = jest.fn(() => {
    throw new Error('The network is unavailable in airplane mode');
  });
  for (const name of NETWORK_GLOBALS)
    Object.defineProperty(globalThis, name, { value: accessNetwork, configurable: true });
  const app = await kickOff();

  await app.advanceClock(12);
  await app.pressButton('Goal');
  await app.pickInSheet('Finn');
  await app.advanceClock(13);
  await app.pressButton('Half-time');
  await app.pressButton('Start 2nd half');
  await app.advanceClock(25);
  await app.pressButton('Full time');
  await app.pickInSheet('End the match');
  await app.pressButton('Skip for now');

  expect(await screen.findByRole('heading', { name: 'Match record' })).toBeOnTheScreen();
  expect(app.services.sqlite.countRows('playerMatches')).toBe(10);
  expect(app.services.alerts.getFiredAlerts()).toHaveLength(10);
  expect(accessNetwork).not.toHaveBeenCalled();
});
