import { sumBy } from 'es-toolkit';
import { getScore } from '@/engine/match/liveEvents';
import { FIXTURE_ID } from '../../builders';
import { buildPlannedMatch } from '../../builders/plannedMatch';
import { AMARA, BEN, DEV, ESME, HANA, ISAAC, openMatch, playToFullTime, startMatch } from './matchDriver';

test('keeps the clock running while the app is closed', async () => {
  const driver = await startMatch();
  await driver.restartApp(7);
  expect(driver.getClockText()).toBe('7:00');
});

test('does not count a pause', async () => {
  const driver = await startMatch();
  await driver.advanceClock(3);
  await driver.performAction({ type: 'pause' });
  await driver.advanceClock(10);
  await driver.performAction({ type: 'resume' });
  await driver.advanceClock(1);
  expect(driver.getClockText()).toBe('4:00');
});

test('keeps the score through a pause', async () => {
  const driver = await startMatch();
  await driver.logEvent('goal', BEN);
  await driver.advanceClock(1);
  await driver.performAction({ type: 'pause' });
  expect(getScore(driver.getMatch().state)).toEqual({ ourScore: 1, theirScore: 0 });
});

test('gives a goal logged while paused the minute on the clock', async () => {
  const driver = await startMatch();
  await driver.advanceClock(18, 42);
  await driver.performAction({ type: 'pause' });
  await driver.advanceClock(4);
  await driver.logEvent('goal', DEV);
  expect(driver.getMatch().state.events.at(-1)).toMatchObject({ type: 'goal', minute: 18 });
});

test('does not restart the clock by itself at half-time', async () => {
  const driver = await startMatch();
  await driver.advanceClock(25);
  await driver.endHalf();
  await driver.restartApp(20);
  expect([driver.getMatch().state.phase, driver.getClockText()]).toEqual(['break', '25:00']);
});

test('starts the second half at its nominal minute after added time', async () => {
  const driver = await startMatch();
  await driver.advanceClock(28, 20);
  await driver.endHalf();
  await driver.startHalf();
  await driver.advanceClock(1);
  expect(driver.getClockText()).toBe('26:00');
});

test('credits a spell across half-time with neither added time nor the break', async () => {
  const driver = await startMatch();
  await driver.advanceClock(29);
  await driver.endHalf();
  await driver.advanceClock(10);
  await driver.startHalf();
  await driver.advanceClock(2);
  expect(driver.getMinutes(AMARA)).toBe(27);
});

test('credits nothing extra for a match left running overnight', async () => {
  const driver = await startMatch();
  await driver.restartApp(20 * 60);
  expect(driver.getMatch().state.halfIndex).toBe(0);
  await playToFullTime(driver);
  const { players } = await driver.loadRecord();
  expect(sumBy(Object.values(players), (row) => row.minutesPlayed)).toBe(7 * 50);
});

test.each([
  { isFullyCredited: false, expectedHalfMinutes: [18, 25] },
  { isFullyCredited: true, expectedHalfMinutes: [25, 25] },
])('credits $expectedHalfMinutes for an early end with isFullyCredited $isFullyCredited', async (testCase) => {
  const driver = await startMatch();
  await driver.advanceClock(18, 30);
  await driver.endHalf({ isFullyCredited: testCase.isFullyCredited });
  await playToFullTime(driver);
  const { fixture, players } = await driver.loadRecord();
  expect(fixture.playedHalfMinutes).toEqual(testCase.expectedHalfMinutes);
  expect(players[AMARA].minutesPlayed).toBe(testCase.expectedHalfMinutes[0] + 25);
});

test('starts the second half with its planned lineup after an early end', async () => {
  const driver = await startMatch();
  await driver.advanceClock(12);
  await driver.endHalf({ isFullyCredited: false });
  expect(driver.getPitchIds()).toEqual(expect.arrayContaining([ESME, HANA, ISAAC]));
});

test('credits an abandoned match with no second half', async () => {
  const driver = await startMatch();
  await driver.advanceClock(12);
  await driver.endHalf({ isFullyCredited: false, isMatchOver: true });
  expect((await driver.loadRecord()).fixture.playedHalfMinutes).toEqual([12, 0]);
});

test.each([1, 3, 4])('plays a match of %i periods', async (halves) => {
  const driver = await startMatch(buildPlannedMatch({ fixture: { halves, halfLength: 10 } }));
  await playToFullTime(driver);
  expect((await driver.loadRecord()).players[AMARA].minutesPlayed).toBe(halves * 10);
});

test('kicks off once on a double tap', async () => {
  const driver = await openMatch();
  const { kickOff } = driver.getStoreState();
  await Promise.all([kickOff(FIXTURE_ID), kickOff(FIXTURE_ID)]);
  expect(driver.getMatch().log).toHaveLength(1);
});

test('ignores the Pause that a double tap on Start lands on', async () => {
  const driver = await startMatch();
  await driver.performAction({ type: 'pause' });
  expect(driver.getMatch().state.phase).toBe('running');
});

test('ends one half on a double tap', async () => {
  const driver = await startMatch();
  await driver.advanceClock(25);
  const action = { type: 'endHalf', halfIndex: 0, isFullyCredited: true, isMatchOver: false } as const;
  await Promise.all([driver.performAction(action), driver.performAction(action)]);
  expect(driver.getMatch().state).toMatchObject({ phase: 'break', playedHalfMinutes: [25] });
});

test('writes the record once on a double tap at full time', async () => {
  const driver = await startMatch(buildPlannedMatch({ fixture: { halves: 1 } }));
  await driver.logEvent('goal', BEN);
  await driver.advanceClock(25);
  await Promise.all([driver.endHalf(), driver.endHalf()]);
  expect((await driver.loadRecord()).events.filter((event) => event.type === 'goal')).toHaveLength(1);
});

test('carries on from the same reading when the device clock moves back', async () => {
  const driver = await startMatch();
  await driver.advanceClock(12);
  await driver.advanceClock(-60);
  await driver.advanceClock(1);
  expect(driver.getClockText()).toBe('13:00');
});

test('carries on from the last action when the device clock moved back while the app was closed', async () => {
  const driver = await startMatch();
  await driver.advanceClock(12);
  await driver.logEvent('goal', BEN);
  await driver.restartApp(-60);
  await driver.advanceClock(1);
  expect(driver.getClockText()).toBe('13:00');
});

test('applies the changes that a forward correction passes at their planned minutes', async () => {
  const driver = await startMatch();
  await driver.performAction({ type: 'correctClock', clockMs: 7 * 60_000 });
  expect([driver.getMinutes(BEN), driver.getMinutes(ISAAC)]).toEqual([5, 2]);
});

test('takes back a change that a backward correction makes premature', async () => {
  const driver = await startMatch();
  await driver.advanceClock(6);
  await driver.performAction({ type: 'correctClock', clockMs: 60_000 });
  expect(driver.getPitchIds()).toContain(BEN);
  expect(driver.getMatch().nextChange?.minute).toBe(5);
});
