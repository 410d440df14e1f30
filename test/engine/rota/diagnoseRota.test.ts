import { getArrivalAvailability } from '@/engine/rota/availability';
import { diagnoseRota } from '@/engine/rota/diagnoseRota';
import { findFairnessLimit } from '@/engine/rota/findFairnessLimit';
import { summariseRota } from '@/engine/rota/summary';
import { describeFinding } from '@/engine/rota/wording';
import type { Position } from '@/types/player';
import {
  buildCarryOver,
  buildInput,
  buildPlayers,
  buildSegments,
  FIVE_A_SIDE,
  planRota,
  THREE_A_SIDE,
  type InputOverrides,
} from './builders';

const NAMES: Record<string, string> = { p1: 'Amara', p2: 'Isaac', p3: 'Chloe', p4: 'Dev', p5: 'Esme' };
const SINGLE_KEEPER = { keeperMode: 'single' as const, keeperIds: ['p1'] };
const TWO_KEEPERS = { p1: { positions: ['GK' as const] }, p2: { positions: ['GK' as const] } };

function listMessages(overrides: InputOverrides, segments = planRota(overrides)): string[] {
  return diagnoseRota(buildInput(overrides), segments).map(
    (finding) => describeFinding(finding, (id) => NAMES[id]).message,
  );
}

/** Returns a 3v3 match in keep mode, with Amara in goal and one listed position for each of the others. */
function buildKeepMode(...positions: Position[]) {
  const players = buildPlayers(positions.length + 1).map((player, index) => ({
    ...player,
    positions: [positions[index - 1] ?? 'GK'],
  }));
  return {
    slots: THREE_A_SIDE,
    halfLength: 15,
    players,
    settings: { ...SINGLE_KEEPER, positionMode: 'keep' as const },
  };
}

test('has nothing to say about a fair rota', () => {
  expect(listMessages({})).toEqual([]);
});

test('does not count a whole-game keeper as unfair', () => {
  expect(listMessages({ settings: SINGLE_KEEPER })).toEqual([]);
});

test('names the only forward in keep mode', () => {
  expect(listMessages(buildKeepMode('FWD', 'DEF', 'DEF'))).toEqual([
    'Only Isaac plays up front, so Isaac never comes off.',
  ]);
});

test('offers a change of settings that gives the spread it promises', () => {
  const input = buildInput(buildKeepMode('FWD', 'DEF', 'DEF'));
  const fix = findFairnessLimit(input, planRota(input))?.fix;
  const fixedSegments = planRota({ ...input, settings: { ...input.settings, ...fix?.settings } });
  expect(fix).toEqual({
    settings: { positionMode: 'cover' },
    spread: summariseRota(input, fixedSegments).outfieldSpread,
  });
});

test('names shared keepers, not keep mode, when their half exceeds an equal share', () => {
  const overrides = {
    slots: FIVE_A_SIDE,
    players: buildPlayers(14, TWO_KEEPERS),
    settings: { positionMode: 'keep' as const },
  };
  expect(listMessages(overrides)[0]).toBe(
    'Amara and Isaac each spend longer in goal than an equal share of the match.',
  );
});

test('names catch-up as the reason for the spread', () => {
  const players = buildPlayers(10, { p3: { season: buildCarryOver({ isFlagged: true, deficitMinutes: 15 }) } });
  expect(listMessages({ players })).toEqual([
    'Chloe is behind on minutes this season, so gets extra time to catch up.',
  ]);
});

test('explains a spread that comes from a late arrival', () => {
  const players = buildPlayers(10, { p4: { availability: getArrivalAvailability(25, 50) } });
  expect(listMessages({ players })).toEqual(['Dev arrives late and gets a fair share of the time that’s left.']);
});

test('explains a spread that comes from the keeper credit', () => {
  expect(listMessages({ players: buildPlayers(10, TWO_KEEPERS), keeperCreditWeight: 0 })).toEqual([
    'Time in goal doesn’t count in full for this team, so keepers play more minutes in all.',
  ]);
});

test('names swaps by hand when planning again would be fairer', () => {
  const overrides = {
    slots: THREE_A_SIDE,
    halves: 1,
    halfLength: 15,
    players: buildPlayers(4),
    settings: SINGLE_KEEPER,
  };
  expect(listMessages(overrides, buildSegments('p1 p2 p3', 'p1 p2 p3', 'p1 p2 p3'))).toEqual([
    'Your swaps have made the minutes less even.',
  ]);
});

test('names who fills a slot that nobody lists', () => {
  expect(listMessages(buildKeepMode('DEF', 'DEF', 'DEF'))).toEqual([
    expect.stringMatching(/^Too few of the squad play up front, so .+ in there\.$/),
  ]);
});

test('names who plays out of position rather than not at all', () => {
  expect(listMessages(buildKeepMode('DEF', 'FWD', 'MID'))).toEqual(['Dev plays out of position rather than miss out.']);
});

test('says when the ability floor gives way to keep mode', () => {
  const overrides = buildKeepMode('DEF', 'FWD', 'FWD', 'FWD', 'FWD');
  const players = overrides.players.map((player, index) => ({ ...player, ability: index >= 2 ? 4 : 2 }));
  expect(listMessages({ ...overrides, players })).toContain(
    'Keepers and positions come first, so fewer of your strongest players are on for much of the match.',
  );
});

test('says how short the side is', () => {
  expect(listMessages({ players: buildPlayers(5) })).toEqual([
    'You’re 2 players short, so the gap is left furthest forward.',
  ]);
});
