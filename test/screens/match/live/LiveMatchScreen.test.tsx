import { screen } from '@testing-library/react-native';
import { LivePitch } from '@/screens/match/live/LivePitch';
import { buildRota, FIXTURE_ID } from '../../../builders';
import { buildPlannedMatch } from '../../../builders/plannedMatch';
import { createFakeServices } from '../../../fakes';
import { renderApp } from '../../../renderApp';
import { buildTodaysMatch, kickOff } from './liveScreen';

jest.mock('@/screens/match/live/LivePitch', () => ({
  LivePitch: jest.fn(jest.requireActual('@/screens/match/live/LivePitch').LivePitch),
}));

describe('clock', () => {
  test('shows the clock and counts down to the next change', async () => {
    const app = await kickOff();
    await app.advanceClock(18, 42);
    expect(await screen.findByRole('timer', { name: '18:42' })).toBeOnTheScreen();
    expect(screen.getByText('Next change · 20′')).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: '1:18' })).toBeOnTheScreen();
  });

  test('does not render the pitch again on a tick', async () => {
    const app = await kickOff();
    jest.mocked(LivePitch).mockClear();
    await app.advanceClock(0, 7);
    expect(await screen.findByRole('timer', { name: '0:07' })).toBeOnTheScreen();
    expect(LivePitch).not.toHaveBeenCalled();
  });

  test('shows added time past the end of a half', async () => {
    const app = await kickOff();
    await app.advanceClock(26, 20);
    expect(await screen.findByRole('timer', { name: '+1:20' })).toBeOnTheScreen();
  });

  test('asks what to count when a half ends early', async () => {
    const app = await kickOff();
    await app.advanceClock(18);
    await app.pressButton('Half-time');
    await app.user.press(await screen.findByRole('radio', { name: /Count the full half/ }));
    await app.pickInSheet('End the 1st half');
    expect(await screen.findByRole('button', { name: 'Amara, Goalkeeper, 25 min' })).toBeOnTheScreen();
  });

  test('corrects the clock', async () => {
    const app = await kickOff();
    await app.pressButton('More');
    await app.pickInSheet(/Correct the clock/);
    await app.pickInSheet('Increase minutes');
    await app.pickInSheet('Set the clock to 1:00');
    expect(await screen.findByRole('timer', { name: '1:00' })).toBeOnTheScreen();
  });

  test('keeps the screen awake only while the match is shown', async () => {
    const app = await kickOff();
    expect(app.services.screenLock.isKeptAwake).toBe(true);
    await app.pressButton('Back');
    expect(app.services.screenLock.isKeptAwake).toBe(false);
  });
});

describe('events', () => {
  test('logs a goal with its scorer in two taps, with a haptic', async () => {
    const app = await kickOff();
    app.services.haptics.playedKinds = [];
    await app.pressButton('Goal');
    await app.pickInSheet('Finn');
    expect(await screen.findByText('Goal: Finn')).toBeOnTheScreen();
    expect(screen.getByLabelText('Riverside U10 1')).toBeOnTheScreen();
    expect(app.services.haptics.playedKinds).toEqual(['event']);
  });

  test('logs an event by player first', async () => {
    const app = await kickOff();
    await app.pressButton(/^Ben, Defence/);
    await app.pickInSheet('Penalty missed');
    expect(await screen.findByText('Penalty missed: Ben')).toBeOnTheScreen();
  });

  test('credits a save to the keeper in one tap', async () => {
    const app = await kickOff();
    await app.pressButton('Save');
    expect(await screen.findByText('Save: Amara')).toBeOnTheScreen();
  });

  test.each([
    { source: 'the toolbar', buttonIndex: 0 },
    { source: 'the toast', buttonIndex: 1 },
  ])('undoes a goal against from $source', async ({ buttonIndex }) => {
    const app = await kickOff();
    await app.pressButton('Goal against');
    await screen.findByLabelText('Oakfield Juniors 1');
    await app.user.press(screen.getAllByRole('button', { name: 'Undo' })[buttonIndex]);
    expect(await screen.findByLabelText('Oakfield Juniors 0')).toBeOnTheScreen();
  });

  test('says that a second yellow card sends the player off', async () => {
    const app = await kickOff();
    for (const message of ['Yellow card: Ben', 'Second yellow: Ben is sent off']) {
      await app.pressButton('Card');
      await app.pickInSheet('Ben');
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  test('asks for the goal before an assist', async () => {
    const app = await kickOff();
    await app.pressButton('Assist');
    expect(await screen.findByText('Log the goal first, then its assist.')).toBeOnTheScreen();
  });

  test('shows a full disk and keeps the score', async () => {
    const app = await kickOff();
    app.services.sqlite.fillDisk();
    await app.pressButton('Goal against');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Oakfield Juniors 0')).toBeOnTheScreen();
  });
});

describe('changes', () => {
  test('holds a change with Not yet until Done now', async () => {
    const app = await kickOff();
    await app.advanceClock(5, 10);
    await app.pressButton('Not yet');
    await app.advanceClock(2);
    await app.pressButton('Done now');
    expect(await screen.findByRole('button', { name: 'Ben, bench, 7 min' })).toBeOnTheScreen();
  });

  test('offers a change that took effect by itself to Undo', async () => {
    const app = await kickOff();
    await app.advanceClock(5, 10);
    await app.pressButton('Undo');
    await app.pickInSheet(/The change at 5′/);
    expect(await screen.findByRole('button', { name: /^Ben, Defence/ })).toBeOnTheScreen();
  });

  test('offers a re-plan after a swap by hand', async () => {
    const app = await kickOff();
    await app.pressButton(/^Kai, bench/);
    await app.pickInSheet('Bring on');
    await app.pickInSheet('Finn');
    expect(await screen.findByRole('button', { name: 'Off plan Re-plan?' })).toBeOnTheScreen();
  });

  test('proposes the substitute who has played least for an injured player', async () => {
    const app = await kickOff();
    await app.advanceClock(7);
    await app.pressButton('Injury/off');
    await app.pickInSheet('Finn');
    await screen.findByText('Who comes on for Finn?');
    expect(screen.getByText('Suggested').parent?.parent).toHaveTextContent(/Kai/);
  });

  test('asks who goes in goal when the keeper is sent off', async () => {
    const app = await kickOff();
    await app.pressButton(/^Amara, Goalkeeper/);
    await app.pickInSheet('Red card');
    await screen.findByText('Who goes in goal?');
    await app.pickInSheet('Finn');
    expect(await screen.findByRole('button', { name: /^Finn, Goalkeeper/ })).toBeOnTheScreen();
  });

  test('asks who goes in goal when the keeper is injured and the bench is empty', async () => {
    const app = await kickOff(buildTodaysMatch({ presentCount: 7 }));
    await app.pressButton('Injury/off');
    await app.pickInSheet('Amara');
    expect(await screen.findByText('Who goes in goal?')).toBeOnTheScreen();
  });

  test('asks for a substitute when an outfield player takes over from an injured keeper', async () => {
    const app = await kickOff();
    await app.pressButton('Injury/off');
    await app.pickInSheet('Amara');
    await app.pickInSheet('Move an outfield player into goal');
    await screen.findByText('Who goes in goal?');
    await app.pickInSheet('Finn');
    await screen.findByText('Finn is in goal');
    await screen.findByText('Who takes the midfield place?');
    await app.pickInSheet('Kai');
    expect(await screen.findByRole('button', { name: /^Kai, Midfield/ })).toBeOnTheScreen();
  });

  test('counts down a sin bin of 8 minutes by default', async () => {
    const app = await kickOff();
    await app.pressButton(/^Finn, Midfield/);
    await app.pickInSheet('Sin bin');
    await app.pickInSheet('Start sin bin');
    await app.advanceClock(0, 30);
    expect(await screen.findByRole('timer', { name: '7:30' })).toBeOnTheScreen();
  });
});

test('returns to the starting line-up when the match is discarded', async () => {
  const app = await kickOff();
  await app.pressButton('More');
  await app.pickInSheet(/Discard this match/);
  await app.pressButton('Discard');
  expect(await screen.findByRole('button', { name: 'Kick off' })).toBeOnTheScreen();
});

test('lets the coach discard a live match whose log cannot be replayed', async () => {
  const { user } = await renderApp(buildTodaysMatch({ fixture: { status: 'live' } }));
  await user.press(await screen.findByRole('button', { name: 'Back to match' }));
  await screen.findByRole('heading', { name: 'This match can’t be reopened' });
  await user.press(screen.getByRole('button', { name: 'Discard this match' }));
  await user.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(await screen.findByRole('button', { name: 'Kick off' })).toBeOnTheScreen();
});

test('does not go back to the rota after a kick-off from it', async () => {
  const { user } = await renderApp(buildPlannedMatch());
  for (const name of ['View rota', 'Start match', 'Kick off'])
    await user.press(await screen.findByRole('button', { name }));
  await screen.findByRole('button', { name: 'Pause' });
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('button', { name: /Return to the live match/ })).toBeOnTheScreen();
});

test('offers to plan again when the rota goes out of date before kick-off', async () => {
  const seed = { ...buildTodaysMatch(), rotas: [buildRota({ signature: 'earlier' })] };
  const services = createFakeServices();
  services.alerts.tapAlert(FIXTURE_ID);
  await renderApp(seed, services);
  expect(await screen.findByRole('heading', { name: 'The rota is out of date' })).toBeOnTheScreen();
});
