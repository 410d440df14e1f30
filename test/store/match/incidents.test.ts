import { getKeeperId, isKeeperMissing } from '@/engine/match/lineup';
import { buildPlannedMatch } from '../../builders/plannedMatch';
import { AMARA, BEN, DEV, FINN, KAI, LEO, playToFullTime, startMatch } from './matchDriver';

describe('injuries and cards', () => {
  test.each([
    { type: 'injury', playerId: BEN, replacementId: KAI },
    { type: 'logEvent', eventType: 'red', playerId: BEN },
  ] as const)('never brings a player back from a stale plan after $type', async (action) => {
    const driver = await startMatch();
    await driver.advanceClock(3);
    await driver.performAction(action);
    await playToFullTime(driver);
    expect((await driver.loadRecord()).players[BEN]).toMatchObject({ minutesPlayed: 3, possibleMinutes: 3 });
  });

  test('keeps the replacement of an injured keeper in goal', async () => {
    const driver = await startMatch();
    await driver.advanceClock(3);
    await driver.performAction({ type: 'injury', playerId: AMARA, replacementId: KAI });
    await playToFullTime(driver);
    expect((await driver.loadRecord()).players[KAI].keeperMinutes).toBe(47);
  });

  test('plays short after an injury with an empty bench', async () => {
    const driver = await startMatch(buildPlannedMatch({ presentCount: 7 }));
    await driver.performAction({ type: 'injury', playerId: BEN, replacementId: null });
    await driver.replan();
    await driver.advanceClock(10);
    expect(driver.getPitchIds()).toHaveLength(6);
  });

  test('sends a player who returns from injury straight into a vacant slot', async () => {
    const driver = await startMatch(buildPlannedMatch({ presentCount: 7 }));
    await driver.performAction({ type: 'injury', playerId: BEN, replacementId: null });
    await driver.advanceClock(10);
    await driver.performAction({ type: 'injuryReturn', playerId: BEN });
    await playToFullTime(driver);
    expect((await driver.loadRecord()).players[BEN]).toMatchObject({ minutesPlayed: 40, possibleMinutes: 40 });
  });

  test('stays a player short after a second yellow card, re-plan included', async () => {
    const driver = await startMatch();
    await driver.logEvent('yellow', DEV);
    await driver.logEvent('yellow', DEV);
    await driver.replan();
    await driver.advanceClock(16);
    expect(driver.getPitchIds()).toHaveLength(6);
  });

  test('refuses a substitute for a player who was sent off', async () => {
    const driver = await startMatch();
    await driver.logEvent('red', BEN);
    await expect(driver.performAction({ type: 'movePlayer', playerId: KAI, slotIndex: 1 })).rejects.toThrow(
      'no longer possible',
    );
  });

  test('stays a player short when an outfield player takes over from a keeper who was sent off', async () => {
    const driver = await startMatch();
    await driver.logEvent('red', AMARA);
    expect(isKeeperMissing(driver.getMatch().state)).toBe(true);
    await driver.performAction({ type: 'movePlayer', playerId: FINN, slotIndex: 0 });
    await driver.advanceClock(16);
    expect([getKeeperId(driver.getMatch().state), driver.getPitchIds().length]).toEqual([FINN, 6]);
  });
});

describe('sin bin and power play', () => {
  test('fields one fewer for exactly the length of a sin bin', async () => {
    const driver = await startMatch();
    await driver.advanceClock(1, 40);
    await driver.performAction({ type: 'sinBin', playerId: FINN, minuteCount: 8 });
    await driver.advanceClock(7, 59);
    expect(driver.getPitchIds()).toHaveLength(6);
    await driver.advanceClock(0, 1);
    expect(driver.getPitchIds()).toContain(FINN);
  });

  test('puts a keeper back in goal after a sin bin', async () => {
    const driver = await startMatch();
    await driver.performAction({ type: 'sinBin', playerId: AMARA, minuteCount: 8 });
    await driver.performAction({ type: 'movePlayer', playerId: FINN, slotIndex: 0 });
    await playToFullTime(driver);
    const { players } = await driver.loadRecord();
    expect([players[AMARA].keeperMinutes, players[FINN].keeperMinutes]).toEqual([42, 8]);
  });

  test('carries the rest of a sin bin into the second half after an early end', async () => {
    const driver = await startMatch();
    await driver.advanceClock(16);
    await driver.performAction({ type: 'sinBin', playerId: DEV, minuteCount: 8 });
    await driver.advanceClock(2);
    await driver.endHalf({ isFullyCredited: false });
    expect(driver.getMatch().state.timers).toMatchObject([{ dueMs: 31 * 60_000 }]);
  });

  test('fields one more through planned changes and a re-plan during a power play', async () => {
    const driver = await startMatch();
    await driver.performAction({ type: 'powerPlayStart', playerId: KAI });
    await driver.advanceClock(11);
    expect(driver.getPitchIds()).toHaveLength(8);
    await driver.replan();
    await driver.advanceClock(10);
    expect(driver.getPitchIds()).toHaveLength(8);
  });

  test('keeps the extra player on when another player ends the power play', async () => {
    const driver = await startMatch();
    await driver.performAction({ type: 'powerPlayStart', playerId: KAI });
    await driver.performAction({ type: 'powerPlayEnd', playerId: BEN });
    expect(driver.getMatch().state.lineup.slice(0, 2)).toEqual([AMARA, KAI]);
    expect(driver.getPitchIds()).toHaveLength(7);
  });
});

describe('arrivals', () => {
  test('brings on an expected late arrival with no tap', async () => {
    const driver = await startMatch(buildPlannedMatch({ arrivedMinute: 10 }));
    await driver.advanceClock(10);
    expect(driver.getPitchIds()).toContain(KAI);
    expect(driver.getMatch().state.isOffPlan).toBe(false);
  });

  test('counts the possible minutes of an unticked player from their arrival', async () => {
    const driver = await startMatch();
    await driver.advanceClock(20);
    await driver.performAction({ type: 'lateArrival', playerId: LEO });
    await playToFullTime(driver);
    expect((await driver.loadRecord()).players[LEO].possibleMinutes).toBe(30);
  });

  test('still shows the half-time change after an arrival during the break', async () => {
    const driver = await startMatch();
    await driver.advanceClock(25);
    await driver.endHalf();
    await driver.performAction({ type: 'lateArrival', playerId: LEO });
    expect(driver.getMatch().lastChange?.minute).toBe(25);
  });

  test('leaves a ticked player who never came out of the record', async () => {
    const driver = await startMatch();
    await driver.performAction({ type: 'markAbsent', playerId: KAI });
    await playToFullTime(driver);
    expect((await driver.loadRecord()).players).not.toHaveProperty(KAI);
  });

  test('warns of a player heading for under half of their time until a re-plan fixes it', async () => {
    const driver = await startMatch();
    await driver.advanceClock(20);
    await driver.performAction({ type: 'lateArrival', playerId: LEO });
    expect(driver.getMatch().underHalfForecasts).toMatchObject([{ playerId: LEO, minutesPlayed: 0 }]);
    await driver.replan();
    expect(driver.getMatch().underHalfForecasts).toEqual([]);
  });

  test('keeps the lineup after a re-plan until the next change', async () => {
    const driver = await startMatch();
    await driver.advanceClock(12);
    const pitchIds = driver.getPitchIds();
    await driver.performAction({ type: 'lateArrival', playerId: LEO });
    await driver.replan();
    await driver.advanceClock(2, 59);
    expect(driver.getPitchIds()).toEqual(pitchIds);
  });
});
