import { findRuleViolations } from '@/engine/rota/findRuleViolations';
import { describeViolation } from '@/engine/rota/wording';
import { buildInput, buildPlayers, buildSegments, THREE_A_SIDE, type InputOverrides } from './builders';

const SINGLE_KEEPER = { keeperMode: 'single' as const, keeperIds: ['p1'] };

/** Checks a 3v3 match of 5-minute segments for four players, and words what it finds. */
function listMessages(overrides: InputOverrides, ...lineups: string[]): string[] {
  const input = buildInput({
    slots: THREE_A_SIDE,
    halves: 1,
    halfLength: lineups.length * 5,
    players: buildPlayers(4),
    ...overrides,
  });
  return findRuleViolations(input, buildSegments(...lineups)).map((violation) =>
    describeViolation(violation, (id) => id),
  );
}

test('finds nothing in a valid rota', () => {
  expect(listMessages({}, 'p1 p2 p3', 'p4 p2 p3')).toEqual([]);
});

test('finds segments that do not follow the schedule', () => {
  expect(listMessages({ settings: { changeEvery: 4 } }, 'p1 p2 p3', 'p4 p2 p3')).toEqual([
    'This rota no longer matches the times of the changes.',
  ]);
});

test.each(['p1 p2', 'p1 p2 p2'])('finds the incomplete lineup "%s"', (lineup) => {
  expect(listMessages({}, lineup)).toEqual(['The wrong number of players is on at minute 0.']);
});

test('finds a player fielded before they arrive', () => {
  const players = buildPlayers(4, { p3: { availability: [{ startMinute: 5, endMinute: 10 }] } });
  expect(listMessages({ players }, 'p1 p2 p3', 'p4 p2 p3')).toEqual(['p3 isn’t available at minute 0.']);
});

test('finds the named keeper out of goal', () => {
  expect(listMessages({ settings: SINGLE_KEEPER }, 'p1 p2 p3', 'p4 p2 p3')).toEqual([
    'p1 should be in goal at minute 5.',
  ]);
});

test('finds a keeper who is marked not in goal', () => {
  const players = buildPlayers(4, { p1: { notInGoal: true } });
  expect(listMessages({ players }, 'p1 p2 p3')).toEqual(['p1 is marked “not in goal” but goes in goal at minute 0.']);
});

test.each([
  ['a missed turn', ['p1 p2 p3', 'p1 p2 p4']],
  ['a broken turn', ['p1 p2 p3', 'p2 p1 p3', 'p3 p1 p2', 'p4 p1 p2', 'p1 p2 p3']],
  ['a turn that is too long', ['p1 p2 p3', 'p1 p2 p3', 'p1 p2 p3', 'p2 p1 p3', 'p3 p1 p2', 'p4 p1 p2']],
])('finds %s in goal', (_name, lineups) => {
  expect(listMessages({}, ...lineups)).toEqual(['The turns in goal are no longer one each and of equal length.']);
});

test('finds an avoidable unlisted position in keep mode', () => {
  const overrides = {
    players: buildPlayers(4, { p3: { positions: ['DEF'] } }),
    settings: { ...SINGLE_KEEPER, positionMode: 'keep' as const },
  };
  expect(listMessages(overrides, 'p1 p3 p4', 'p1 p2 p3')).toEqual([
    'p3 doesn’t usually play up front but is there at minute 5.',
  ]);
});

test('finds an avoidable gap in the ability floor', () => {
  const players = buildPlayers(5, { p4: { ability: 4 }, p5: { ability: 4 } });
  expect(listMessages({ players, settings: SINGLE_KEEPER }, 'p1 p2 p3', 'p1 p2 p4')).toEqual([
    'Too few of your strongest players are on at minute 0.',
  ]);
});
