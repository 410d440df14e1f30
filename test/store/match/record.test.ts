import { omit } from 'es-toolkit';
import { upsertAvailability } from '@/database/queries/availability';
import { getScore } from '@/engine/match/liveEvents';
import { getErrorMessage } from '@/types/errors';
import type { LiveAction } from '@/types/liveAction';
import { buildAvailability, FIXTURE_ID } from '../../builders';
import { buildPlannedMatch } from '../../builders/plannedMatch';
import {
  AMARA,
  BEN,
  DEV,
  FINN,
  ISAAC,
  KAI,
  LEO,
  openMatch,
  playToFullTime,
  startMatch,
  type MatchDriver,
} from './matchDriver';

/** One of each kind of action that is possible at 6′. */
const ACTIONS: readonly LiveAction[] = [
  { type: 'pause' },
  { type: 'endHalf', halfIndex: 0, isFullyCredited: false, isMatchOver: false },
  { type: 'correctClock', clockMs: 60_000 },
  { type: 'logEvent', eventType: 'goal', playerId: DEV },
  { type: 'logEvent', eventType: 'red', playerId: DEV },
  { type: 'holdChange', changeMinute: 5 },
  { type: 'skipChange', changeMinute: 5 },
  { type: 'makeChange', changeMinute: 10 },
  { type: 'movePlayer', playerId: KAI, slotIndex: 0 },
  { type: 'injury', playerId: DEV, replacementId: KAI },
  { type: 'lateArrival', playerId: LEO },
  { type: 'markAbsent', playerId: KAI },
  { type: 'sinBin', playerId: DEV, minuteCount: 8 },
  { type: 'powerPlayStart', playerId: KAI },
];

function getState(driver: MatchDriver) {
  return omit(driver.getMatch().state, ['setup']);
}

describe('kick-off', () => {
  test('refuses a rota that is out of date', async () => {
    const driver = await openMatch();
    const absence = buildAvailability({ playerId: BEN, present: false });
    await driver.getStores().database.write((connection) => upsertAvailability(connection, [absence]));
    await expect(driver.kickOff()).rejects.toThrow('Plan it again first');
  });

  test('refuses a second live match', async () => {
    const seed = buildPlannedMatch();
    const { fixtures = [] } = buildPlannedMatch({ fixture: { id: 'fixture-2' } });
    const driver = await startMatch({ ...seed, fixtures: [...(seed.fixtures ?? []), ...fixtures] });
    await expect(driver.getStoreState().kickOff('fixture-2')).rejects.toThrow('Another match is still live');
  });

  test('can start again after a match with a late arrival and a re-plan is discarded', async () => {
    const driver = await startMatch();
    await driver.performAction({ type: 'lateArrival', playerId: LEO });
    await driver.replan();
    await driver.runTask(driver.getStoreState().discardMatch);
    await driver.kickOff();
    expect(Object.keys(driver.getMatch().state.setup.segmentsByVersion)).toEqual(['1']);
    expect(driver.getMatch().state.statuses).not.toHaveProperty(LEO);
  });
});

describe('undo', () => {
  test.each(ACTIONS)('restores the state before $type', async (action) => {
    const driver = await startMatch();
    await driver.advanceClock(6);
    const expectedState = getState(driver);
    await driver.performAction(action);
    await driver.undoAction();
    expect(getState(driver)).toEqual(expectedState);
  });

  test('restores the plan before a re-plan', async () => {
    const driver = await startMatch();
    const expectedState = getState(driver);
    await driver.replan();
    await driver.undoAction();
    expect(getState(driver)).toEqual(expectedState);
    expect(driver.services.sqlite.countRows('rotaSegments')).toBe(10);
  });

  test('undoes one action on a double tap', async () => {
    const driver = await startMatch();
    await driver.logEvent('goal', BEN);
    await driver.logEvent('goal', DEV);
    await Promise.all([driver.undoAction(), driver.undoAction()]);
    expect(getScore(driver.getMatch().state).ourScore).toBe(1);
  });

  test('removes the assist with its goal', async () => {
    const driver = await startMatch();
    await driver.logEvent('goal', BEN);
    await driver.logEvent('assist', DEV);
    await driver.performAction({ type: 'removeEvent', eventSequence: 0 });
    expect(driver.getMatch().state.events).toEqual([]);
  });
});

describe('full time', () => {
  test('counts goals and scored penalties against goals against', async () => {
    const driver = await startMatch();
    await driver.logEvent('goal');
    await driver.logEvent('penaltyScored', BEN);
    await driver.logEvent('penaltyMissed', BEN);
    await driver.logEvent('goalAgainst');
    await playToFullTime(driver);
    expect((await driver.loadRecord()).fixture).toMatchObject({ status: 'completed', ourScore: 2, theirScore: 1 });
  });

  test('records each planned substitution once', async () => {
    const driver = await startMatch();
    await driver.restartApp(7);
    await driver.restartApp(7);
    await playToFullTime(driver);
    expect((await driver.loadRecord()).events.map((event) => event.type)).toEqual(Array(18).fill('sub'));
  });

  test('links an assist to its goal', async () => {
    const driver = await startMatch();
    await driver.logEvent('goal', BEN);
    await driver.logEvent('assist', DEV);
    await playToFullTime(driver);
    const [goal, assist] = (await driver.loadRecord()).events;
    expect(assist).toMatchObject({ type: 'assist', playerId: DEV, linkedEventId: goal.id });
  });

  test('stores starts and minutes by position', async () => {
    const driver = await startMatch();
    await playToFullTime(driver);
    const { players } = await driver.loadRecord();
    expect(players[AMARA]).toMatchObject({ started: true, startPosition: 'GK', keeperMinutes: 50 });
    expect(players[ISAAC]).toMatchObject({ started: false, minutesPlayed: 30, possibleMinutes: 50 });
  });
});

describe('durability', () => {
  test('has the same state after a restart at every step of a match', async () => {
    const driver = await openMatch();
    const steps = [
      driver.kickOff,
      () => driver.logEvent('goal', BEN),
      () => driver.logEvent('assist', DEV),
      () => driver.performAction({ type: 'pause' }),
      () => driver.performAction({ type: 'resume' }),
      () => driver.performAction({ type: 'holdChange', changeMinute: 5 }),
      () => driver.performAction({ type: 'makeChange', changeMinute: 5 }),
      () => driver.performAction({ type: 'sinBin', playerId: FINN, minuteCount: 8 }),
      () => driver.performAction({ type: 'lateArrival', playerId: LEO }),
      () => driver.performAction({ type: 'injury', playerId: AMARA, replacementId: LEO }),
      driver.replan,
      driver.undoAction,
      driver.replan,
      () => driver.endHalf({ isFullyCredited: false }),
      driver.startHalf,
      () => driver.performAction({ type: 'injuryReturn', playerId: AMARA }),
    ];
    for (const runStep of steps) {
      await runStep();
      const expected = { state: getState(driver), alerts: driver.services.alerts.getPendingAlerts() };
      await driver.restartApp();
      expect({ state: getState(driver), alerts: driver.services.alerts.getPendingAlerts() }).toEqual(expected);
      await driver.advanceClock(1);
    }
  });

  test('has committed an action by the time it is shown, so a frozen app loses nothing', async () => {
    const driver = await startMatch();
    const pendingAction = driver.getStoreState().performAction({ type: 'logEvent', eventType: 'goal', playerId: BEN });
    expect(driver.getMatch().state.events).toEqual([]);
    await pendingAction;
    expect(driver.services.sqlite.countRows('liveLogEntries')).toBe(2);
  });

  test.each([
    { name: 'an event', tableName: 'liveLogEntries', save: (driver: MatchDriver) => driver.logEvent('goal', BEN) },
    { name: 'a re-plan', tableName: 'liveLogEntries', save: (driver: MatchDriver) => driver.replan() },
    { name: 'an undo', tableName: 'availability', save: (driver: MatchDriver) => driver.undoAction() },
    { name: 'full time', tableName: 'fixtures', save: (driver: MatchDriver) => driver.endHalf({ isMatchOver: true }) },
  ])('reports a full disk on $name and leaves the match as it was', async ({ tableName, save }) => {
    const driver = await startMatch();
    await driver.logEvent('goalAgainst');
    const expectedState = driver.getMatch().state;
    driver.services.sqlite.fillDisk(tableName);
    expect(await save(driver).catch(getErrorMessage)).toContain('storage is full');
    await driver.restartApp();
    expect(driver.getMatch().state).toEqual(expectedState);
    expect(driver.services.sqlite.countRows('matchEvents')).toBe(0);
  });

  test('leaves the fixture planned when the disk is full at kick-off', async () => {
    const driver = await openMatch();
    driver.services.sqlite.fillDisk('liveLogEntries');
    expect(await driver.kickOff().catch(getErrorMessage)).toContain('storage is full');
    expect((await driver.loadRecord()).fixture).toMatchObject({ id: FIXTURE_ID, status: 'planned' });
  });
});
