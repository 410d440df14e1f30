import { uniq } from 'es-toolkit';
import { getLineupChange, swapInLineup } from '@/engine/rota/changes';
import { getPlayedMinutes, getSpread } from '@/engine/rota/summary';
import type { MinuteRange } from '@/engine/rota/types';
import { buildPlayers, followPlan, getLineupAt, listKeepers, listMinutes, listPlayersAt, planRota } from './builders';

const SINGLE_KEEPER = { keeperMode: 'single' as const, keeperIds: ['p1'] };
const PLAN = planRota({ settings: SINGLE_KEEPER });
const AT_17 = followPlan(PLAN, 17);
const [, DEFENDER] = AT_17.lineup;

function buildWindows(...minutes: [number, number][]): MinuteRange[] {
  return minutes.map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
}

function buildSquadWithWindows(playerId: string, ...minutes: [number, number][]) {
  return buildPlayers(10, { [playerId]: { availability: buildWindows(...minutes) } });
}

test('keeps the current lineup until the next change', () => {
  expect(planRota({ settings: SINGLE_KEEPER, replan: AT_17, seed: 2 })[4]).toEqual({
    startMinute: 17,
    endMinute: 20,
    assignments: AT_17.lineup,
  });
});

test('returns only the elapsed segments at the final whistle', () => {
  expect(planRota({ settings: SINGLE_KEEPER, replan: followPlan(PLAN, 50) })).toEqual(PLAN);
});

test('gives an unexpected arrival a share of the time that remains', () => {
  const players = buildPlayers(11, { p11: { availability: buildWindows([20, 50]) } });
  expect(getPlayedMinutes(planRota({ players, settings: SINGLE_KEEPER, replan: followPlan(PLAN, 20) }), 'p11')).toBe(
    20,
  );
});

describe('an injury', () => {
  const segments = planRota({
    players: buildSquadWithWindows(DEFENDER.playerId, [0, 17]),
    settings: SINGLE_KEEPER,
    replan: AT_17,
  });

  test('brings one substitute into the same slot at once', () => {
    expect(getLineupChange(AT_17.lineup, getLineupAt(segments, 17))).toMatchObject({
      substitutions: [{ offPlayerId: DEFENDER.playerId, slotIndex: DEFENDER.slotIndex }],
      moves: [],
    });
  });

  test('keeps the others within one interval of each other', () => {
    const otherMinutes = listMinutes(segments, 10).filter(
      (_, index) => index > 0 && `p${index + 1}` !== DEFENDER.playerId,
    );
    expect(getSpread(otherMinutes)).toBeLessThanOrEqual(5);
  });

  test('to the keeper puts one stand-in in goal for the rest of the match', () => {
    const replanned = planRota({
      players: buildSquadWithWindows('p1', [0, 17]),
      settings: SINGLE_KEEPER,
      replan: AT_17,
    });
    expect(uniq(listKeepers(replanned))).toEqual(['p1', expect.any(String)]);
  });
});

test('a red card leaves its slot empty to the end', () => {
  const closedSlots = [{ slotIndex: DEFENDER.slotIndex, startMinute: 17, endMinute: 50 }];
  const segments = planRota({
    players: buildSquadWithWindows(DEFENDER.playerId, [0, 17]),
    settings: SINGLE_KEEPER,
    replan: AT_17,
    closedSlots,
  });
  expect(getLineupAt(segments, 49).map((assignment) => assignment.slotIndex)).toEqual([0, 2, 3, 4, 5, 6]);
});

test('a sin bin ends between changes with the same player back in their slot', () => {
  const closedSlots = [{ slotIndex: DEFENDER.slotIndex, startMinute: 17, endMinute: 27 }];
  const players = buildSquadWithWindows(DEFENDER.playerId, [0, 17], [27, 50]);
  const segments = planRota({ players, settings: SINGLE_KEEPER, replan: AT_17, closedSlots });
  expect(getLineupChange(getLineupAt(segments, 26), getLineupAt(segments, 27))).toMatchObject({
    substitutions: [{ onPlayerId: DEFENDER.playerId, offPlayerId: null, slotIndex: DEFENDER.slotIndex }],
    moves: [],
  });
});

test('a power play fields one more player while it lasts', () => {
  const extraSlots = [{ slotIndex: 7, position: 'MID' as const, startMinute: 17, endMinute: 32 }];
  const segments = planRota({ settings: SINGLE_KEEPER, replan: AT_17, extraSlots });
  expect([16, 17, 31, 32].map((minute) => listPlayersAt(segments, minute).length)).toEqual([7, 8, 8, 7]);
});

test('a keeper whom the coach swapped in stays in goal', () => {
  const replan = { ...AT_17, lineup: swapInLineup(AT_17.lineup, ['p1', DEFENDER.playerId]) };
  expect(listKeepers(planRota({ settings: SINGLE_KEEPER, replan })).at(-1)).toBe(DEFENDER.playerId);
});

test.each([17, 20])('everyone still gets one turn in goal after a re-plan at minute %d', (minute) => {
  const players = buildPlayers(8);
  const keeperIds = listKeepers(planRota({ players, replan: followPlan(planRota({ players }), minute), seed: 2 }));
  const turns = keeperIds.filter((id, index) => id !== keeperIds[index - 1]);
  expect(turns.sort()).toEqual(players.map((player) => player.id));
});
