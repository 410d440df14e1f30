import { getArrivalAvailability } from '@/engine/rota/availability';
import { diagnoseRota } from '@/engine/rota/diagnoseRota';
import { findFairnessLimit } from '@/engine/rota/findFairnessLimit';
import { generateRota } from '@/engine/rota/generateRota';
import { summariseRota } from '@/engine/rota/summary';
import type { RotaInput } from '@/engine/rota/types';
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

const generateTrial = async (input: RotaInput) => generateRota(input).segments;
const OPTIONS = { isEditedByHand: false, generateTrial };

async function listMessages(overrides: InputOverrides, segments = planRota(overrides), options = OPTIONS) {
  const findings = await diagnoseRota(buildInput(overrides), segments, options);
  return findings.map((finding) => describeFinding(finding, (id) => NAMES[id]).message);
}

function buildFlaggedSquad(playerId: string) {
  return buildPlayers(10, { [playerId]: { season: buildCarryOver({ isFlagged: true, deficitMinutes: 15 }) } });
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

test('has nothing to say about a fair rota', async () => {
  expect(await listMessages({})).toEqual([]);
});

test('does not count a whole-game keeper as unfair', async () => {
  expect(await listMessages({ settings: SINGLE_KEEPER })).toEqual([]);
});

test('names the only forward in keep mode', async () => {
  expect(await listMessages(buildKeepMode('FWD', 'DEF', 'DEF'))).toEqual([
    'Only Isaac plays up front, so Isaac never comes off.',
  ]);
});

test('offers a change of settings that gives the spread it promises', async () => {
  const input = buildInput(buildKeepMode('FWD', 'DEF', 'DEF'));
  const fix = (await findFairnessLimit(input, planRota(input), OPTIONS))?.fix;
  const fixedSegments = planRota({ ...input, settings: { ...input.settings, ...fix?.settings } });
  expect(fix).toEqual({
    settings: { positionMode: 'cover' },
    spread: summariseRota(input, fixedSegments).outfieldSpread,
  });
});

test('names shared keepers, not keep mode, when their half exceeds an equal share', async () => {
  const overrides = {
    slots: FIVE_A_SIDE,
    players: buildPlayers(14, TWO_KEEPERS),
    settings: { positionMode: 'keep' as const },
  };
  expect((await listMessages(overrides))[0]).toBe(
    'Amara and Isaac each spend longer in goal than an equal share of the match.',
  );
});

test('names catch-up as the reason for the spread', async () => {
  const players = buildFlaggedSquad('p3');
  expect(await listMessages({ players })).toEqual([
    'Chloe is behind on minutes this season, so gets extra time to catch up.',
  ]);
});

test('explains a spread that comes from a late arrival', async () => {
  const players = buildPlayers(10, { p4: { availability: getArrivalAvailability(25, 50) } });
  expect(await listMessages({ players })).toEqual(['Dev arrives late and shares only the time that’s left.']);
});

test('explains a spread that comes from the keeper credit', async () => {
  expect(await listMessages({ players: buildPlayers(10, TWO_KEEPERS), keeperCreditWeight: 0 })).toEqual([
    'Time in goal doesn’t count in full for this team, so keepers play more minutes in all.',
  ]);
});

test('names swaps by hand when planning again would be fairer', async () => {
  const overrides = {
    slots: THREE_A_SIDE,
    halves: 1,
    halfLength: 15,
    players: buildPlayers(4),
    settings: SINGLE_KEEPER,
  };
  expect(
    await listMessages(overrides, buildSegments('p1 p2 p3', 'p1 p2 p3', 'p1 p2 p3'), {
      ...OPTIONS,
      isEditedByHand: true,
    }),
  ).toEqual(['Your swaps have made the minutes less even.']);
});

test('names who fills a slot that nobody lists', async () => {
  expect(await listMessages(buildKeepMode('DEF', 'DEF', 'DEF'))).toEqual([
    expect.stringMatching(/^Too few of the squad play up front, so .+ in there\.$/),
  ]);
});

test('names who plays out of position rather than not at all', async () => {
  expect(await listMessages(buildKeepMode('DEF', 'FWD', 'MID'))).toEqual([
    'Dev plays out of position rather than miss out.',
  ]);
});

test('says when the ability floor gives way to keep mode', async () => {
  const overrides = buildKeepMode('DEF', 'FWD', 'FWD', 'FWD', 'FWD');
  const players = overrides.players.map((player, index) => ({ ...player, ability: index >= 2 ? 4 : 2 }));
  expect(await listMessages({ ...overrides, players })).toContain(
    'Keepers and positions come first, so fewer of your strongest players are on for much of the match.',
  );
});

test('says how short the side is', async () => {
  expect(await listMessages({ players: buildPlayers(5) })).toEqual([
    'You’re 2 players short, so the gap is left furthest forward.',
  ]);
});

test('does not blame swaps when the ledger has changed since planning', async () => {
  expect(await listMessages({}, planRota({ players: buildFlaggedSquad('p3') }))).toEqual([
    'The squad or their minutes have changed since this was planned.',
  ]);
});

test('does not claim catch-up for a player who was flagged after planning', async () => {
  expect(await listMessages({ players: buildFlaggedSquad('p3') }, planRota())).toEqual([
    'Chloe is behind on minutes this season and gets no extra time in this rota.',
  ]);
});

test('does not claim catch-up for a whole-game keeper', async () => {
  expect(await listMessages({ players: buildFlaggedSquad('p1'), settings: SINGLE_KEEPER })).toEqual([]);
});

test('names keep mode although a late arrival widens the spread more', async () => {
  const overrides = buildKeepMode('FWD', 'DEF', 'DEF', 'DEF');
  const players = overrides.players.map((player) =>
    player.id === 'p5' ? { ...player, availability: getArrivalAvailability(25, 30) } : player,
  );
  expect(await listMessages({ ...overrides, players })).toEqual([
    'Only Isaac plays up front, so Isaac never comes off.',
  ]);
});

test('names a player who arrives after the last change', async () => {
  const players = buildPlayers(10, { p4: { availability: getArrivalAvailability(47, 50) } });
  expect(await listMessages({ players })).toContain(
    'Dev arrives after the last change. Add a later one in the rota settings.',
  );
});

test('names who goes in goal when everyone is marked not in goal', async () => {
  const players = buildPlayers(10).map((player) => ({ ...player, notInGoal: true }));
  expect(await listMessages({ players, settings: SINGLE_KEEPER })).toEqual([
    'Amara goes in goal, as everyone there is marked “not in goal”.',
  ]);
});

test('stops generating trials at the first rule that explains the spread', async () => {
  const overrides = { players: buildFlaggedSquad('p3') };
  const recordedTrial = jest.fn(generateTrial);
  await listMessages(overrides, planRota(overrides), { ...OPTIONS, generateTrial: recordedTrial });
  expect(recordedTrial).toHaveBeenCalledTimes(2);
});
