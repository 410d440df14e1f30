import { range } from 'es-toolkit';
import { planTournamentDay } from '@/engine/rota/planTournamentDay';
import { getSpread } from '@/engine/rota/summary';
import type { SeasonCarryOver } from '@/engine/rota/types';
import { simulateSeason } from '../../../benchmarks/rota/simulateSeason';
import {
  buildCarryOver,
  buildInput,
  buildPlayers,
  FIVE_A_SIDE,
  listMinutes,
  listPlayersAt,
  planRota,
} from './builders';

function buildSquad(count: number, overrides: Record<string, Partial<SeasonCarryOver>>) {
  return buildPlayers(count).map((player) => ({ ...player, season: buildCarryOver(overrides[player.id]) }));
}

describe('season', () => {
  test('a flagged player gains a whole segment from the player furthest ahead', () => {
    const players = buildSquad(10, {
      p1: { isFlagged: true, deficitMinutes: 8 },
      p2: { deficitMinutes: -9 },
      p3: { deficitMinutes: -4 },
    });
    expect(listMinutes(planRota({ players }), 10)).toEqual([40, 30, 35, 35, 35, 35, 35, 35, 35, 35]);
  });

  test('a large deficit raises the target by no more than a tenth', () => {
    const players = buildSquad(10, { p1: { isFlagged: true, deficitMinutes: 200 } });
    expect(listMinutes(planRota({ players }), 10)[0]).toBe(40);
  });

  test('an unflagged deficit never widens the spread', () => {
    const players = buildSquad(10, { p1: { deficitMinutes: 20 }, p2: { deficitMinutes: -20 } });
    expect(getSpread(listMinutes(planRota({ players }), 10))).toBe(0);
  });

  test('an unflagged deficit decides who gets the shorter share', () => {
    const players = buildSquad(12, { p4: { deficitMinutes: -3 }, p9: { deficitMinutes: -1 } });
    expect(listMinutes(planRota({ players }), 12)).toEqual([30, 30, 30, 25, 30, 30, 30, 30, 25, 30, 30, 30]);
  });

  test('those who have started most often begin on the bench', () => {
    const players = buildSquad(10, { p1: { startShare: 1 }, p2: { startShare: 0.9 }, p3: { startShare: 0.8 } });
    expect(listPlayersAt(planRota({ players }), 0).sort()).toEqual(['p10', 'p4', 'p5', 'p6', 'p7', 'p8', 'p9']);
  });

  test('a strong start overrides fair starts', () => {
    const [regularStarter, ...others] = buildSquad(10, { p1: { startShare: 1 } });
    const players = [{ ...regularStarter, ability: 5 }, ...others];
    expect(listPlayersAt(planRota({ players, settings: { strongStart: true } }), 0)).toContain('p1');
  });

  test('a simulated season ends with every share within 3 points of the median', () => {
    const { entries, medianShare } = simulateSeason(1, true);
    expect(Math.max(...entries.map((entry) => Math.abs(entry.share - medianShare)))).toBeLessThanOrEqual(0.03);
  });
});

describe('tournament day', () => {
  const buildGames = (halves: number, halfLength: number) =>
    range(5).map((seed) => ({
      input: buildInput({ slots: FIVE_A_SIDE, halves, halfLength, players: buildPlayers(8), seed }),
    }));

  test.each([
    [1, 5],
    [1, 10],
    [1, 12],
    [2, 7],
    [2, 10],
  ])('five games of %d x %d minutes leave day totals within one segment', (halves, halfLength) => {
    const { totals } = planTournamentDay(buildGames(halves, halfLength));
    expect(getSpread(Object.values(totals).map((total) => total.minutes))).toBeLessThanOrEqual(5);
  });

  test('no game is more uneven than the day totals need', () => {
    const { games } = planTournamentDay(buildGames(1, 15));
    expect(games.map(({ segments }) => getSpread(listMinutes(segments, 8)))).toEqual([5, 5, 5, 5, 5]);
  });

  test('turns in goal spread over the day', () => {
    const { totals } = planTournamentDay(buildGames(1, 10));
    expect(getSpread(Object.values(totals).map((total) => total.keeperMinutes))).toBe(5);
  });

  test('later games make up for minutes missed in a played game', () => {
    const playedEntries = buildPlayers(8).map(({ id }) => [
      id,
      { minutes: id === 'p1' ? 0 : 14, possibleMinutes: 20, keeperMinutes: 0 },
    ]);
    const { games } = planTournamentDay(buildGames(2, 10).slice(0, 1), Object.fromEntries(playedEntries));
    expect(listMinutes(games[0].segments, 8)[0]).toBe(20);
  });

  test('a fixed rota is kept', () => {
    const [game] = buildGames(2, 10);
    const fixedSegments = planRota({ ...game.input, seed: 99 });
    expect(planTournamentDay([{ ...game, fixedSegments }]).games[0].segments).toBe(fixedSegments);
  });
});
