import { range, uniq } from 'es-toolkit';
import { getArrivalAvailability } from '@/engine/rota/availability';
import { listChanges } from '@/engine/rota/changes';
import { getKeeperMinutes, getPlayedMinutes, summariseRota } from '@/engine/rota/summary';
import type { PlannedSegment } from '@/types/rota';
import {
  buildCarryOver,
  buildInput,
  buildPlayers,
  FIVE_A_SIDE,
  getLineupAt,
  listKeepers,
  listMinutes,
  listPlayersAt,
  planRota,
  THREE_A_SIDE,
} from './builders';

const SEEDS = range(1, 6);
const TWO_KEEPERS = buildPlayers(10, { p1: { positions: ['GK'] }, p2: { positions: ['GK'] } });

function listPositions(segments: readonly PlannedSegment[], playerId: string): string[] {
  const cells = segments.flatMap((segment) => segment.assignments).filter((cell) => cell.playerId === playerId);
  return uniq(cells.map((cell) => cell.slotPosition)).sort();
}

describe('equal minutes', () => {
  test.each([
    ['no', buildPlayers(10)],
    ['one', buildPlayers(10, { p1: { positions: ['GK'] } })],
    ['two', TWO_KEEPERS],
  ])('gives ten players 35 minutes each on the defaults with %s GK-listed', (_count, players) => {
    expect(uniq(SEEDS.flatMap((seed) => listMinutes(planRota({ players, seed }), 10)))).toEqual([35]);
  });

  test('combines uneven segments to reach equal minutes', () => {
    const settings = { keeperMode: 'single' as const, keeperIds: ['p1'], changeEvery: 7 };
    const segments = planRota({ slots: FIVE_A_SIDE, halves: 3, halfLength: 15, players: buildPlayers(7), settings });
    expect(listMinutes(segments, 7)).toEqual([45, 30, 30, 30, 30, 30, 30]);
  });

  test('gives a different rota for another seed', () => {
    expect(planRota({ seed: 2 })).not.toEqual(planRota({ seed: 1 }));
  });

  test('refuses to plan for nobody', () => {
    expect(() => planRota({ players: [] })).toThrow('Nobody is ticked as playing');
  });

  test('leaves the most advanced slots empty for a short side', () => {
    const [segment] = planRota({ players: buildPlayers(5) });
    expect(segment.assignments.map((assignment) => assignment.slotIndex)).toEqual([0, 1, 2, 3, 4]);
  });
});

describe('keepers', () => {
  test('hands over between shared keepers at the earlier of two boundaries equally near the middle', () => {
    const segments = planRota({ players: TWO_KEEPERS, halves: 3, halfLength: 15 });
    expect([getKeeperMinutes(segments, 'p1'), getKeeperMinutes(segments, 'p2')]).toEqual([20, 25]);
  });

  test('keeps the outfielders’ waits short when shared keepers must wait a whole half', () => {
    const players = buildPlayers(14, { p1: { positions: ['GK'] }, p2: { positions: ['GK'] } }).map((player, index) => ({
      ...player,
      season: buildCarryOver({ startShare: index / 14, deficitMinutes: index }),
    }));
    const waits = SEEDS.flatMap((seed) => {
      const outfielders = summariseRota(buildInput({ players }), planRota({ players, seed })).players.slice(2);
      return outfielders.map((player) => player.longestBenchMinutes);
    });
    expect(Math.max(...waits)).toBeLessThanOrEqual(10);
  });

  test('gives everyone a turn when there are enough segments', () => {
    const segments = planRota({ slots: THREE_A_SIDE, halfLength: 20, players: buildPlayers(7) });
    expect(uniq(listKeepers(segments))).toHaveLength(7);
  });

  test('gives too few turns to those with the fewest season minutes in goal', () => {
    const players = buildPlayers(7).map((player, index) => ({
      ...player,
      season: buildCarryOver({ keeperMinutes: 70 - index * 10 }),
    }));
    expect(listKeepers(planRota({ slots: THREE_A_SIDE, halfLength: 10, players })).sort()).toEqual([
      'p4',
      'p5',
      'p6',
      'p7',
    ]);
  });

  test('moves nobody on the pitch for a turn in goal when the bench allows', () => {
    const moves = SEEDS.flatMap((seed) => listChanges(planRota({ seed })).flatMap((change) => change.moves));
    expect(moves.length / SEEDS.length).toBeLessThanOrEqual(1);
  });

  test('shares the turns when everyone is marked not in goal', () => {
    const players = buildPlayers(10).map((player) => ({ ...player, notInGoal: true }));
    expect(uniq(listKeepers(planRota({ players })))).toHaveLength(10);
  });

  test('keeps a player marked not in goal out of goal', () => {
    expect(listKeepers(planRota({ players: buildPlayers(10, { p3: { notInGoal: true } }) }))).not.toContain('p3');
  });

  test.each([
    [1, 35],
    [0.5, 45],
    [0, 50],
  ])('with a keeper credit of %d gives a shared keeper %d minutes in all', (keeperCreditWeight, expectedMinutes) => {
    expect(getPlayedMinutes(planRota({ players: TWO_KEEPERS, keeperCreditWeight }), 'p1')).toBe(expectedMinutes);
  });

  test('relieves a player marked not in goal as soon as someone else arrives', () => {
    const players = buildPlayers(2, { p1: { notInGoal: true }, p2: { availability: getArrivalAvailability(8, 50) } });
    expect(listKeepers(planRota({ players }))).toEqual(['p1', 'p2', 'p2']);
  });

  test('fields a stand-in until a late keeper can come on', () => {
    const players = buildPlayers(10, { p1: { availability: getArrivalAvailability(12, 50) } });
    const segments = planRota({ players, settings: { keeperMode: 'single', keeperIds: ['p1'] } });
    expect(listKeepers(segments).map((id) => id === 'p1')).toEqual(range(10).map((index) => index >= 3));
  });
});

describe('positions', () => {
  const keepMode = { positionMode: 'keep' as const, keeperMode: 'single' as const, keeperIds: ['p1'] };
  const buildSpecialists = (...positions: ('DEF' | 'MID' | 'FWD')[]) =>
    buildPlayers(positions.length + 1).map((player, index) => ({
      ...player,
      positions: [positions[index - 1] ?? 'GK'],
    }));

  test('keep mode never rests the only forward', () => {
    const segments = planRota({
      slots: THREE_A_SIDE,
      players: buildSpecialists('FWD', 'DEF', 'DEF'),
      settings: keepMode,
    });
    expect(listMinutes(segments, 4)).toEqual([50, 50, 25, 25]);
  });

  test('keep mode fills a slot that nobody lists', () => {
    const segments = planRota({
      slots: THREE_A_SIDE,
      players: buildSpecialists('DEF', 'DEF', 'DEF', 'DEF'),
      settings: keepMode,
    });
    expect(listMinutes(segments, 5)).toEqual([50, 25, 25, 25, 25]);
  });

  test('keep mode gives a fair share to a player whose position the formation lacks', () => {
    const segments = planRota({
      slots: THREE_A_SIDE,
      halfLength: 15,
      players: buildSpecialists('DEF', 'FWD', 'MID'),
      settings: keepMode,
    });
    expect(getPlayedMinutes(segments, 'p4')).toBe(20);
  });

  test('keep mode plays someone out of position rather than not at all', () => {
    const players = buildSpecialists('DEF', 'FWD', 'FWD', 'FWD');
    expect(listMinutes(planRota({ slots: THREE_A_SIDE, halfLength: 5, players, settings: keepMode }), 5)).toEqual([
      10, 5, 5, 5, 5,
    ]);
  });

  test('cover mode uses the preferred of two listed positions', () => {
    const players = buildPlayers(3, { p2: { positions: ['FWD', 'DEF'] }, p3: { positions: ['DEF', 'FWD'] } });
    const segments = planRota({ slots: THREE_A_SIDE, players, settings: { ...keepMode, positionMode: 'cover' } });
    expect(listPlayersAt(segments, 0)).toEqual(['p1', 'p3', 'p2']);
  });

  test('rotate mode takes a player through every position', () => {
    const segments = planRota({ slots: FIVE_A_SIDE, players: buildPlayers(6), settings: { positionMode: 'rotate' } });
    expect(listPositions(segments, 'p4')).toEqual(['DEF', 'FWD', 'GK', 'MID']);
  });

  test('moves nobody who stays on when no position needs it', () => {
    const segments = planRota({ settings: { keeperMode: 'single', keeperIds: ['p1'] } });
    expect(listChanges(segments).flatMap((change) => change.moves)).toEqual([]);
  });
});

describe('ability', () => {
  const countOn = (segments: readonly PlannedSegment[], playerIds: string[]) =>
    segments.map((segment) => segment.assignments.filter(({ playerId }) => playerIds.includes(playerId)).length);
  const gradedPlayers = buildPlayers(10, { p8: { ability: 1 }, p9: { ability: 1 }, p10: { ability: 1 } });

  test('always fields one of three ability-5 players, even beside ability-4 players', () => {
    const players = buildPlayers(8).map((player, index) => ({ ...player, ability: index < 3 ? 5 : 4 }));
    const counts = SEEDS.flatMap((seed) =>
      countOn(planRota({ slots: FIVE_A_SIDE, players, seed }), ['p1', 'p2', 'p3']),
    );
    expect(Math.min(...counts)).toBe(1);
  });

  test('never rests both of the strongest players where the floor is 0', () => {
    const players = buildPlayers(7, { p1: { ability: 5 }, p2: { ability: 5 } });
    const segments = planRota({ slots: THREE_A_SIDE, halfLength: 10, players });
    expect(countOn(segments, ['p1', 'p2'])).not.toContain(0);
  });

  test('a strong start rests the least able players first', () => {
    expect(countOn(planRota({ players: gradedPlayers, settings: { strongStart: true } }), ['p8', 'p9', 'p10'])[0]).toBe(
      0,
    );
  });

  test('a strong finish rests the least able players last', () => {
    expect(
      countOn(planRota({ players: gradedPlayers, settings: { strongFinish: true } }), ['p8', 'p9', 'p10'])[9],
    ).toBe(0);
  });
});

describe('waits and substitutions', () => {
  const summarise = (fewerChanges: boolean, seed: number) =>
    summariseRota(buildInput(), planRota({ seed, settings: { fewerChanges } }));

  test('keeps every wait to one interval by default', () => {
    expect(summarise(false, 1)).toMatchObject({ spread: 0, longestBenchMinutes: 5, substitutionCount: 27 });
  });

  test.each(SEEDS)('fewer changes reaches 17 substitutions at the same spread with seed %d', (seed) => {
    expect(summarise(true, seed)).toMatchObject({ spread: 0, longestBenchMinutes: 10, substitutionCount: 17 });
  });

  test('fewer changes reaches 17 substitutions with shared keepers', () => {
    const segments = planRota({ players: TWO_KEEPERS, settings: { fewerChanges: true } });
    expect(summariseRota(buildInput(), segments).substitutionCount).toBe(17);
  });
});

describe('late arrivals', () => {
  const buildLateSquad = (count: number) =>
    buildPlayers(count, { p1: { availability: getArrivalAvailability(12, 50) } });

  test('an arrival between changes waits for the next one', () => {
    expect(listPlayersAt(planRota({ players: buildLateSquad(10) }), 14)).not.toContain('p1');
  });

  test('an arrival gets a share in proportion to the time that remains', () => {
    const targetMinutes = (7 * 50 * 38) / (9 * 50 + 38);
    const minutes = getPlayedMinutes(planRota({ players: buildLateSquad(10) }), 'p1');
    expect(Math.abs(minutes - targetMinutes)).toBeLessThan(5);
  });

  test('an arrival joins a short side at once', () => {
    const segments = planRota({ players: buildLateSquad(7) });
    expect([getLineupAt(segments, 11).length, getLineupAt(segments, 12).length]).toEqual([6, 7]);
  });
});
