import { compact, noop, sumBy, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { parseBackup } from '@/engine/backup/backupFile';
import { listPitchIds } from '@/engine/match/lineup';
import { getPlayedHalfMinutes } from '@/engine/match/matchResult';
import type { MatchState } from '@/engine/match/MatchState';
import { getStateAt } from '@/engine/match/replayMatch';
import { UserError } from '@/types/errors';
import { LOGGED_EVENT_TYPES, type LiveAction } from '@/types/liveAction';
import { buildPlannedMatch } from '../../builders/plannedMatch';
import { exportText } from '../backup/transfer';
import { playToFullTime, startMatch, type MatchDriver } from './matchDriver';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 40 };

const matchArbitrary = fc.record({
  presentCount: fc.integer({ min: 4, max: 9 }),
  fixture: fc.record({
    format: fc.constantFrom(5, 6),
    halves: fc.integer({ min: 1, max: 4 }),
    halfLength: fc.constantFrom(12, 20),
  }),
});

const STEP_TYPES = [
  ...[
    'advance',
    'advance',
    'advance',
    'advance',
    'undo',
    'replan',
    'restart',
    'toggleClock',
    'endHalf',
    'correctClock',
  ],
  ...['logEvent', 'holdChange', 'skipChange', 'makeChange', 'movePlayer', 'injury', 'injuryReturn', 'lateArrival'],
  ...['markAbsent', 'sinBin', 'sinBinReturn', 'powerPlayStart', 'powerPlayEnd'],
] as const;

/** `first` and `second` select a player, slot or duration from whatever the match offers at that step. */
const stepArbitrary = fc.record({ type: fc.constantFrom(...STEP_TYPES), first: fc.nat(999), second: fc.nat(999) });
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 });
type Step = { type: (typeof STEP_TYPES)[number]; first: number; second: number };

function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

function buildAction(driver: MatchDriver, { type, first, second }: Step): LiveAction {
  const { state, players, heldChange, lastChange, nextChange } = driver.getMatch();
  const { halfIndex, setup } = state;
  const playerId = pickItem(players, first).id;
  switch (type) {
    case 'endHalf':
      return { type, halfIndex, isFullyCredited: first % 2 === 0, isMatchOver: false };
    case 'correctClock':
      return { type, clockMs: halfIndex * setup.halfLength * 60_000 + first * 1000 };
    case 'logEvent':
      return { type, eventType: pickItem(LOGGED_EVENT_TYPES, second), playerId };
    case 'holdChange':
    case 'skipChange':
    case 'makeChange':
      return { type, changeMinute: pickItem(compact([heldChange, lastChange, nextChange]), first)?.minute ?? 0 };
    case 'movePlayer':
      return { type, playerId, slotIndex: second % state.lineup.length };
    case 'injury':
      return { type, playerId, replacementId: pickItem([...driver.getBenchIds(), null], second) };
    case 'sinBin':
      return { type, playerId, minuteCount: 1 + (second % 10) };
    case 'powerPlayEnd':
      return { type, playerId: pickItem([...driver.getPitchIds(), null], first) };
    case 'injuryReturn':
    case 'lateArrival':
    case 'markAbsent':
    case 'sinBinReturn':
    case 'powerPlayStart':
      return { type, playerId };
    default:
      if (state.phase === 'break') return { type: 'startHalf', halfIndex };
      return { type: state.phase === 'running' ? 'pause' : 'resume' };
  }
}

/** A step that the match refuses changes nothing. The last half is left running, and the kick-off is never undone. */
async function runStep(driver: MatchDriver, step: Step): Promise<void> {
  const { state, log } = driver.getMatch();
  try {
    if (step.type === 'advance') await driver.advanceClock(0, step.first % 400);
    else if (step.type === 'restart') await driver.restartApp(step.first % 7);
    else if (step.type === 'replan') await driver.replan();
    else if (step.type === 'undo') await (log.length > 1 && driver.undoAction());
    else if (step.type !== 'endHalf' || state.halfIndex < state.setup.halves - 1) {
      await driver.performAction(buildAction(driver, step));
    }
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
  }
}

/** Counts from the lineup history, whereas the minutes under test are computed from the events. */
function countFieldedMinutes(state: MatchState, playerId?: string): number {
  return sumBy([...getPlayedHalfMinutes(state).entries()], ([halfIndex, minuteCount]) =>
    sumBy([...Array(minuteCount).keys()], (offset) => {
      const minute = halfIndex * state.setup.halfLength + offset;
      const lineup = compact(state.history.findLast((entry) => entry.minute <= minute)?.lineup ?? []);
      return lineup.filter((fieldedId) => !playerId || fieldedId === playerId).length;
    }),
  );
}

function checkProperty(check: (driver: MatchDriver) => void, finish?: (driver: MatchDriver) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(matchArbitrary, stepsArbitrary, async (options, steps) => {
      const driver = await startMatch(buildPlannedMatch(options));
      for (const step of steps) {
        await runStep(driver, step);
        check(driver);
      }
      await finish?.(driver);
    }),
    PROPERTY_OPTIONS,
  );
}

test('player minutes always sum to the slot minutes fielded', () =>
  checkProperty((driver) => {
    const { state, players } = driver.getMatch();
    const minutes = players.map(({ id }) => driver.getMinutes(id) ?? 0);
    expect(minutes).toEqual(players.map(({ id }) => countFieldedMinutes(state, id)));
    expect(sumBy(minutes, Number)).toBe(countFieldedMinutes(state));
  }));

test('the lineup only ever holds different, available players in open slots', () =>
  checkProperty((driver) => {
    const { statuses, lineup, closedSlots } = driver.getMatch().state;
    expect(uniq(driver.getPitchIds())).toEqual(driver.getPitchIds());
    expect(driver.getPitchIds().filter((playerId) => statuses[playerId] !== 'available')).toEqual([]);
    expect(closedSlots.map(({ slotIndex }) => lineup[slotIndex])).toEqual(closedSlots.map(() => null));
  }));

test('the record at full time holds the forecast minutes of anyone flagged under half', () =>
  checkProperty(noop, async (driver) => {
    const { underHalfForecasts } = driver.getMatch();
    await playToFullTime(driver);
    const { players } = await driver.loadRecord();
    expect(underHalfForecasts.map(({ playerId }) => players[playerId])).toMatchObject(underHalfForecasts);
  }));

test('pending alerts always match the plan', () =>
  checkProperty((driver) => {
    const { state, getName } = driver.getMatch();
    const pendingAlerts = driver.services.alerts.getPendingAlerts();
    if (state.phase !== 'running') return expect(pendingAlerts).toEqual([]);
    if (Object.keys(state.statuses).length <= state.setup.slotPositions.length) return;

    // Runs the rest of the half second by second, and notes each time that someone comes on.
    const now = driver.services.clock.getNow();
    let current = getStateAt(state, now);
    const endTime = now + (state.halfIndex + 1) * state.setup.halfLength * 60_000 - current.clockMs;
    const expectedAlerts = [];
    for (let fireAt = now + 1000; fireAt < endTime; fireAt += 1000) {
      const previousIds = listPitchIds(current);
      current = getStateAt(current, fireAt);
      const onNames = listPitchIds(current)
        .filter((playerId) => !previousIds.includes(playerId))
        .map(getName);
      if (onNames.length > 0)
        expectedAlerts.push({ fireAt, body: expect.stringContaining(`On: ${onNames.join(', ')}.`) });
    }
    const substitutionAlerts = pendingAlerts.filter((alert) => alert.fireAt < endTime && alert.body.startsWith('On:'));
    expect(substitutionAlerts).toMatchObject(expectedAlerts);
    expect(pendingAlerts.at(-1)?.fireAt).toBe(endTime > now ? endTime : undefined);
  }));

test('a backup passes validation, during the match and after it', () =>
  checkProperty(noop, async (driver) => {
    const liveText = await exportText(driver.getStores());
    await playToFullTime(driver);
    const playedText = await exportText(driver.getStores());
    const statuses = [liveText, playedText].map((text) => parseBackup(text).tables.fixtures[0].status);
    expect(statuses).toEqual(['live', 'completed']);
  }));
