import { difference } from 'es-toolkit';
import { buildPlannedMatch } from '../../builders/plannedMatch';
import { BEN, CHLOE, ISAAC, JUDE, KAI, LEO, playToFullTime, startMatch } from './matchDriver';

describe('planned changes', () => {
  test('applies three missed changes at their own minutes on reopening', async () => {
    const driver = await startMatch();
    await driver.restartApp(17);
    expect(driver.getMatch().state.events.map((event) => event.minute)).toEqual([5, 5, 10, 10, 15, 15]);
    expect(driver.getMinutes(BEN)).toBe(12);
  });

  test('puts a player who has just come off on the bench', async () => {
    const driver = await startMatch();
    await driver.advanceClock(5);
    expect(driver.getBenchIds()).toEqual([BEN, CHLOE, KAI]);
  });

  test('records the real minute of a change held with Not yet', async () => {
    const driver = await startMatch();
    await driver.advanceClock(5, 20);
    await driver.performAction({ type: 'holdChange', changeMinute: 5 });
    await driver.advanceClock(2);
    await driver.performAction({ type: 'makeChange', changeMinute: 5 });
    expect(driver.getMatch().state.events).toMatchObject([
      { type: 'sub', minute: 7, playerId: ISAAC, replacedPlayerId: BEN },
      { type: 'sub', minute: 7, playerId: JUDE, replacedPlayerId: CHLOE },
    ]);
  });

  test('replaces a held change with the next one when that is due', async () => {
    const driver = await startMatch();
    await driver.performAction({ type: 'holdChange', changeMinute: 5 });
    await driver.advanceClock(11);
    expect([driver.getMatch().heldChange, driver.getMinutes(ISAAC)]).toEqual([null, 1]);
  });

  test('makes a change early with Done now, and not again at its minute', async () => {
    const driver = await startMatch();
    await driver.advanceClock(4);
    await driver.performAction({ type: 'makeChange', changeMinute: 5 });
    await driver.advanceClock(2);
    expect(driver.getMatch().state.events.map((event) => event.minute)).toEqual([4, 4]);
  });

  test('keeps the lineup and offers a re-plan after Skip', async () => {
    const driver = await startMatch();
    await driver.advanceClock(5, 20);
    await driver.performAction({ type: 'skipChange', changeMinute: 5 });
    expect(driver.getBenchIds()).toEqual([ISAAC, JUDE, KAI]);
    expect(driver.getMatch().state).toMatchObject({ isOffPlan: true, events: [] });
  });

  test('leaves a swap that was made by hand out of the next change', async () => {
    const driver = await startMatch();
    await driver.advanceClock(2);
    await driver.performAction({ type: 'movePlayer', playerId: ISAAC, slotIndex: 1 });
    expect(driver.getMatch().nextChange?.change.substitutions).toMatchObject([
      { onPlayerId: JUDE, offPlayerId: CHLOE },
    ]);
  });

  test('treats a swap in the first minute as a change of starter', async () => {
    const driver = await startMatch();
    await driver.performAction({ type: 'movePlayer', playerId: KAI, slotIndex: 1 });
    await playToFullTime(driver);
    const { players } = await driver.loadRecord();
    expect([players[KAI].started, players[BEN].started]).toEqual([true, false]);
  });
});

describe('breaks', () => {
  const NO_LATER_CHANGE_MINUTES = [25, 30, 35, 40, 45];

  test('lets a re-plan during the break field a player who has just arrived', async () => {
    const seed = buildPlannedMatch({ unchangedMinutes: NO_LATER_CHANGE_MINUTES });
    const rotaSettings = seed.rotaSettings?.map((settings) => ({ ...settings, changeEvery: 25 }));
    const driver = await startMatch({ ...seed, rotaSettings });
    await driver.advanceClock(25);
    await driver.endHalf();
    await driver.performAction({ type: 'lateArrival', playerId: LEO });
    await driver.replan();
    expect(driver.getPitchIds()).toContain(LEO);
  });

  test('records a re-planned half-time change once, against the lineup that ended the half', async () => {
    const driver = await startMatch();
    await driver.advanceClock(25);
    const previousIds = driver.getPitchIds();
    await driver.endHalf();
    await driver.performAction({ type: 'lateArrival', playerId: LEO });
    await driver.replan();
    const substitutions = driver.getMatch().state.events.filter(({ type, minute }) => type === 'sub' && minute === 25);
    expect(substitutions.map((event) => event.playerId)).toEqual(difference(driver.getPitchIds(), previousIds));
  });

  test.each([
    { type: 'movePlayer', playerId: BEN, slotIndex: 1 },
    { type: 'skipChange', changeMinute: 25 },
  ] as const)('keeps the lineup through a re-plan after $type during the break', async (action) => {
    const driver = await startMatch();
    await driver.advanceClock(25);
    await driver.endHalf();
    await driver.performAction(action);
    const pitchIds = driver.getPitchIds();
    await driver.replan();
    expect(driver.getPitchIds()).toEqual(pitchIds);
  });

  test('makes a change that is still on hold at a break with no change of its own', async () => {
    const driver = await startMatch(buildPlannedMatch({ unchangedMinutes: NO_LATER_CHANGE_MINUTES }));
    await driver.advanceClock(20);
    const plannedIds = driver.getPitchIds();
    await driver.performAction({ type: 'holdChange', changeMinute: 20 });
    await driver.advanceClock(5);
    await driver.endHalf();
    expect(driver.getPitchIds()).toEqual(plannedIds);
  });

  test('records no half-time change for a match abandoned during the break', async () => {
    const driver = await startMatch();
    await driver.advanceClock(25);
    await driver.endHalf();
    await driver.endHalf({ isFullyCredited: false, isMatchOver: true });
    expect((await driver.loadRecord()).events.filter((event) => event.minute === 25)).toEqual([]);
  });
});
