import { range, sortBy } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import { getFormation } from '@/engine/formations';
import { computeMatchMinutes } from '@/engine/match/computeMatchMinutes';
import { listChanges } from '@/engine/rota/changes';
import { generateRota } from '@/engine/rota/generateRota';
import { createRandom, type Random } from '@/engine/rota/random';
import { getDefaultRotaOptions } from '@/engine/rota/settings';
import { createId } from '@/store/core/createId';
import type { Fixture, FixturePlayer } from '@/types/fixture';
import type { MatchEvent, PlayerMatch } from '@/types/record';
import type { PlannedSegment } from '@/types/rota';
import { buildMatchEvent, buildRota } from '../../test/builders/entities';
import type { SeedData } from '../../test/builders/seed';
import type { DemoTeam } from './types';

export interface DemoMatchInput {
  demoTeam: DemoTeam;
  fixture: Fixture;
  players: readonly FixturePlayer[];
  seed: number;
}

type EventDraft = Partial<MatchEvent>;

function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

function planSegments({ demoTeam, fixture, players, seed }: DemoMatchInput): PlannedSegment[] {
  const matchMinutes = getMatchMinutes(fixture);
  const reducedAvailability = [{ startMinute: Math.ceil(matchMinutes / 25) * 5, endMinute: matchMinutes }];
  const underplayedName = fixture.status === 'completed' ? demoTeam.underplayedName : undefined;
  return generateRota({
    slots: getFormation(fixture.formationId).slots.map((slot) => slot.position),
    halves: fixture.halves,
    halfLength: fixture.halfLength,
    settings: getDefaultRotaOptions(players),
    players: players.map((player) =>
      player.name === underplayedName ? { ...player, availability: reducedAvailability } : player,
    ),
    seed,
  }).segments;
}

function draftLineupEvents(segments: readonly PlannedSegment[]): EventDraft[] {
  return listChanges(segments).flatMap(({ minute, substitutions, moves }) => [
    ...substitutions.map(({ onPlayerId, offPlayerId, position }): EventDraft => ({
      minute,
      type: 'sub',
      playerId: onPlayerId,
      replacedPlayerId: offPlayerId,
      position,
    })),
    ...moves
      .filter((move) => move.fromPosition !== move.toPosition)
      .map(({ playerId, toPosition }): EventDraft => ({
        minute,
        type: 'positionChange',
        playerId,
        position: toPosition,
      })),
  ]);
}

/** Lineups run from the goal forwards, so the first player is the keeper and the last three are the attack. */
function draftPlayEvents(fixture: Fixture, segments: readonly PlannedSegment[], random: Random): EventDraft[] {
  function pickMoment() {
    const { startMinute, endMinute, assignments } = pickItem(segments, random);
    const playerIds = sortBy(assignments, ['slotIndex']).map((assignment) => assignment.playerId);
    return { minute: pickItem(range(startMinute + 1, endMinute), random), playerIds };
  }

  function draftGoal(): EventDraft[] {
    const { minute, playerIds } = pickMoment();
    const goal: EventDraft = { id: createId(), minute, type: 'goal', playerId: pickItem(playerIds.slice(-3), random) };
    const assisterId = pickItem(playerIds.slice(1), random);
    if (assisterId === goal.playerId) return [goal];
    return [goal, { minute, type: 'assist', playerId: assisterId, linkedEventId: goal.id }];
  }

  function draftSave(): EventDraft {
    const { minute, playerIds } = pickMoment();
    return { minute, type: 'save', playerId: playerIds[0] };
  }

  return [
    ...range(fixture.ourScore ?? 0).flatMap(draftGoal),
    ...range(fixture.theirScore ?? 0).map((): EventDraft => ({ minute: pickMoment().minute, type: 'goalAgainst' })),
    ...range(3).map(draftSave),
  ];
}

function buildRecord(
  { demoTeam, fixture, players, seed }: DemoMatchInput,
  segments: readonly PlannedSegment[],
): SeedData {
  const random = createRandom(seed);
  const matchEvents = [...draftLineupEvents(segments), ...draftPlayEvents(fixture, segments, random)].map(
    (draft, sequence) => buildMatchEvent({ ...draft, fixtureId: fixture.id, sequence }),
  );
  const playerOfTheMatch = pickItem(players, random);
  const playerMatches = computeMatchMinutes({
    playerIds: players.map((player) => player.id),
    starters: segments[0].assignments.map(({ playerId, slotPosition }) => ({ playerId, position: slotPosition })),
    events: matchEvents,
    halfLength: fixture.halfLength,
    playedHalfMinutes: fixture.playedHalfMinutes ?? [],
  }).map((minutes): PlayerMatch => {
    const potm = minutes.playerId === playerOfTheMatch.id;
    const note = random() < 0.3 ? pickItem(demoTeam.notes, random) : null;
    return {
      ...minutes,
      fixtureId: fixture.id,
      rating: potm ? 5 : pickItem([2, 3, 3, 4, 4, 4, 5], random),
      note,
      potm,
    };
  });
  return { matchEvents, playerMatches };
}

/** Returns the rota of a planned fixture, and for a completed one also the record of a match that followed its rota. */
export function buildDemoMatch(input: DemoMatchInput, plannedAt: string): SeedData {
  const { fixture, players, seed } = input;
  const fixtureId = fixture.id;
  const segments = planSegments(input);
  return {
    rotaSettings: [{ ...getDefaultRotaOptions(players), fixtureId }],
    rotas: [buildRota({ fixtureId, seed, signature: getRotaSignature(fixture, players), plannedAt })],
    rotaSegments: segments.map((segment) => ({ ...segment, id: createId(), fixtureId, version: 1 })),
    ...(fixture.status === 'completed' && buildRecord(input, segments)),
  };
}
