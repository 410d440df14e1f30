import * as fc from 'fast-check';
import { buildLedger, findLedgerEntry, type Ledger } from '@/engine/fairness/ledger';
import type { LedgerTotals } from '@/types/ledger';
import { KEEPER_CREDITS, type KeeperCredit } from '@/types/team';
import { buildSquad } from '../../builders';

type Row = Partial<LedgerTotals> & { archived?: boolean };

/** Each row is a player with 100 possible minutes in two matches; the first is "player-1". */
function buildTestLedger(rows: readonly Row[], keeperCredit: KeeperCredit = 'full'): Ledger {
  const players = buildSquad(rows.length, (index) => ({ archived: rows[index].archived ?? false }));
  const totals = rows.map((row, index) => ({
    playerId: players[index].id,
    matchCount: 2,
    startCount: 0,
    minutes: 70,
    keeperMinutes: 0,
    possibleMinutes: 100,
    unbenchedMinutes: 0,
    unbenchedKeeperMinutes: 0,
    ...row,
  }));
  return buildLedger({ players, totals, keeperCredit });
}

function getFirstEntry(rows: readonly Row[], keeperCredit?: KeeperCredit) {
  return findLedgerEntry(buildTestLedger(rows, keeperCredit), 'player-1');
}

const WHOLE_GAME_KEEPER = { minutes: 100, keeperMinutes: 100, unbenchedMinutes: 100, unbenchedKeeperMinutes: 100 };

test('flags a player who is 11 points below the median', () => {
  expect(getFirstEntry([{ minutes: 59 }, {}, {}])).toMatchObject({ share: 0.59, deficitMinutes: 11, isFlagged: true });
});

test('does not flag a player who is exactly 10 points below the median', () => {
  expect(getFirstEntry([{ minutes: 70 }, { minutes: 80 }, { minutes: 80 }])?.isFlagged).toBe(false);
});

test('measures a player against the minutes that they were available for', () => {
  expect(getFirstEntry([{ minutes: 21, possibleMinutes: 30 }, {}, {}])).toMatchObject({
    deficitMinutes: 0,
    isFlagged: false,
  });
});

test('gives a player who is ahead a negative deficit', () => {
  expect(getFirstEntry([{ minutes: 90 }, {}, {}])?.deficitMinutes).toBe(-20);
});

test('leaves archived players out of the median', () => {
  expect(buildTestLedger([{ minutes: 0, archived: true }, { minutes: 50 }, { minutes: 100 }]).medianShare).toBe(0.75);
});

test('never flags an archived player', () => {
  expect(getFirstEntry([{ minutes: 0, archived: true }, {}, {}])?.isFlagged).toBe(false);
});

test('has no entry for a player without possible minutes', () => {
  expect(buildTestLedger([{ minutes: 0, possibleMinutes: 0 }])).toEqual({ medianShare: 0, entries: [] });
});

test('divides starts by the matches attended', () => {
  expect(getFirstEntry([{ startCount: 1, matchCount: 4 }])?.startShare).toBe(0.25);
});

test.each([
  ['full', 0.7],
  ['half', 0.5],
  ['none', 0.3],
] as const)('with keeper credit %s, 70 minutes of which 40 in goal are a share of %d', (keeperCredit, share) => {
  expect(getFirstEntry([{ keeperMinutes: 40 }, {}, {}], keeperCredit)?.share).toBeCloseTo(share);
});

test('gives a whole-game keeper a full share with keeper credit full', () => {
  expect(getFirstEntry([WHOLE_GAME_KEEPER, {}, {}])?.share).toBe(1);
});

test.each(['half', 'none'] as const)('keeps a whole-game keeper level with keeper credit %s', (keeperCredit) => {
  expect(getFirstEntry([WHOLE_GAME_KEEPER, {}, {}], keeperCredit)).toMatchObject({
    deficitMinutes: 0,
    isFlagged: false,
  });
});

test('keeps a shared keeper who also played the whole other half level with keeper credit none', () => {
  const keeper = { ...WHOLE_GAME_KEEPER, keeperMinutes: 50, unbenchedKeeperMinutes: 50 };
  expect(getFirstEntry([keeper, {}, {}], 'none')).toMatchObject({ deficitMinutes: 0, isFlagged: false });
});

test('still flags an occasional whole-game keeper who is left on the bench in other matches', () => {
  const keeper = { minutes: 55, keeperMinutes: 50, unbenchedMinutes: 50, unbenchedKeeperMinutes: 50 };
  expect(getFirstEntry([keeper, {}, {}], 'none')).toMatchObject({ deficitMinutes: 30, isFlagged: true });
});

test('never flags a player who played every possible minute', async () => {
  const minutes = fc.integer({ min: 1, max: 100 });
  await fc.assert(
    fc.property(
      minutes,
      fc.array(minutes, { maxLength: 12 }),
      fc.constantFrom(...KEEPER_CREDITS),
      (keeperMinutes, otherMinutes, keeperCredit) => {
        const keeper = { ...WHOLE_GAME_KEEPER, keeperMinutes, unbenchedKeeperMinutes: keeperMinutes };
        const rows = [keeper, ...otherMinutes.map((value) => ({ minutes: value }))];
        expect(getFirstEntry(rows, keeperCredit)?.isFlagged).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
