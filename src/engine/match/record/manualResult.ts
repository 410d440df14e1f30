import { range } from 'es-toolkit';
import { z } from 'zod';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getFormation, hasKeeperSlot } from '@/engine/formations';
import { findKeeperId } from '@/engine/rota/changes';
import { idSchema } from '@/types/fields';
import type { Fixture, FixturePlayer } from '@/types/fixture';
import { matchEventSchema, type MatchEvent, type PlayerMatch } from '@/types/record';
import type { PlannedSegment } from '@/types/rota';
import { getScore } from '../liveEvents';
import { applyEqualShares, applyPlannedMinutes } from './defaultMinutes';
import { deletePlayerEvents, saveEvent, type EventContext } from './editEvents';
import { createEventDraft } from './eventDraft';
import { createPlayerMatch, findLateArrival, type MatchRecord } from './MatchRecord';
import { createMinuteCountSchema, findMinutesIssue } from './minutesInput';
import { clampMinutes, getTimelineMinutes } from './recordMinutes';

export interface ResultSetup {
  readonly fixture: Fixture;
  readonly squad: readonly FixturePlayer[];
  /** Empty unless the fixture has an up-to-date rota. */
  readonly plan: readonly PlannedSegment[];
}

function createValuesSchema(matchMinutes: number) {
  const minuteCountSchema = createMinuteCountSchema(matchMinutes);
  return z.object({
    events: z.array(matchEventSchema),
    /** With `single`, `keeperId` is null until the coach chooses. With `shared`, they type the minutes in goal. */
    keeperMode: z.enum(['planned', 'single', 'shared']),
    keeperId: idSchema.nullable(),
    /** A null is a figure that the coach has not touched, which follows the default as other answers change. */
    players: z.array(
      z.object({
        playerId: idSchema,
        isPresent: z.boolean(),
        started: z.boolean().nullable(),
        minutesPlayed: minuteCountSchema.nullable(),
        keeperMinutes: minuteCountSchema.nullable(),
      }),
    ),
  });
}

export type ResultInput = z.input<ReturnType<typeof createValuesSchema>>;
export type KeeperChoice = Pick<ResultInput, 'keeperMode' | 'keeperId'>;
type ResultValues = z.output<ReturnType<typeof createValuesSchema>>;
type PlayerValues = ResultValues['players'][number];

function findDefaultKeeperId({ fixture, squad }: ResultSetup): string | null {
  if (!hasKeeperSlot(getFormation(fixture.formationId))) return null;
  const candidates = squad.filter((player) => player.present && !player.arrivedMinute && !player.notInGoal);
  return candidates.find((player) => player.positions.includes('GK'))?.id ?? null;
}

export function createResultInput(setup: ResultSetup, context: EventContext): ResultInput {
  const { fixture, squad, plan } = setup;
  let events: MatchEvent[] = [];
  for (const { id, present, arrivedMinute } of squad) {
    if (!present || !arrivedMinute) continue;
    const minute = Math.min(arrivedMinute, getMatchMinutes(fixture));
    events = saveEvent(events, createEventDraft('lateArrival', { playerId: id, minute }), context);
  }
  return {
    events,
    keeperMode: plan.length > 0 ? 'planned' : 'single',
    keeperId: plan.length > 0 ? null : findDefaultKeeperId(setup),
    players: squad.map(({ id, present }) => ({
      playerId: id,
      isPresent: present,
      started: null,
      minutesPlayed: null,
      keeperMinutes: null,
    })),
  };
}

/** A new answer to "Who was in goal?" replaces the minutes in goal typed so far, and the new keeper's minutes. */
export function chooseKeeper(input: ResultInput, choice: KeeperChoice): ResultInput {
  const players = input.players.map((player) => ({
    ...player,
    keeperMinutes: null,
    minutesPlayed: player.playerId === choice.keeperId ? null : player.minutesPlayed,
  }));
  return { ...input, ...choice, players };
}

/** A player who is marked absent leaves the events and the goal, and their typed figures are reset. */
export function setAttendance(input: ResultInput, playerId: string, isPresent: boolean): ResultInput {
  const resetPlayer = { playerId, isPresent, started: null, minutesPlayed: null, keeperMinutes: null };
  return {
    ...input,
    events: deletePlayerEvents(input.events, playerId),
    keeperId: input.keeperId === playerId ? null : input.keeperId,
    players: input.players.map((player) => (player.playerId === playerId ? resetPlayer : player)),
  };
}

/** The plan's minutes no longer add up once another player is in goal throughout. */
export function isPlanUsed(plan: ResultSetup['plan'], keeperId: string | null): boolean {
  return plan.length > 0 && (!keeperId || plan.every((segment) => findKeeperId(segment.assignments) === keeperId));
}

function listDefaultRows({ plan }: ResultSetup, record: MatchRecord, keeperId: string | null): PlayerMatch[] {
  const timelineMinutes = getTimelineMinutes(record);
  const rows = record.playerMatches.map((row, index) => ({
    ...row,
    possibleMinutes: timelineMinutes[index].possibleMinutes,
  }));
  if (!isPlanUsed(plan, keeperId)) return applyEqualShares(rows, record.fixture, keeperId);
  return rows.map((row) => clampMinutes(applyPlannedMinutes(row, plan), getMatchMinutes(record.fixture)));
}

function applyTypedValues(row: PlayerMatch, typed: PlayerValues, events: readonly MatchEvent[]): PlayerMatch {
  const minutesPlayed = typed.minutesPlayed ?? row.minutesPlayed;
  const keeperMinutes = typed.keeperMinutes ?? Math.min(row.keeperMinutes, minutesPlayed);
  const started = (typed.started ?? row.started) && canStart({ ...row, minutesPlayed }, events);
  return { ...row, minutesPlayed, keeperMinutes, started, startPosition: started ? row.startPosition : null };
}

export function canStart({ playerId, minutesPlayed }: PlayerMatch, events: readonly MatchEvent[]): boolean {
  return minutesPlayed > 0 && !findLateArrival(events, playerId);
}

/** The typed figures are not yet checked against each other. */
function buildRecord(setup: ResultSetup, { events, keeperId, players }: ResultValues): MatchRecord {
  const fixture: Fixture = {
    ...setup.fixture,
    ...getScore({ events }),
    status: 'manual',
    playedHalfMinutes: range(setup.fixture.halves).map(() => setup.fixture.halfLength),
  };
  const presentPlayers = players.filter((player) => player.isPresent);
  const emptyRows = presentPlayers.map((player) => createPlayerMatch(fixture, player.playerId));
  const playerMatches = listDefaultRows(setup, { fixture, events, playerMatches: emptyRows }, keeperId).map(
    (row, index) => applyTypedValues(row, presentPlayers[index], events),
  );
  return { fixture, events, playerMatches };
}

/** Returns the record as it stands while the coach types. A figure that does not parse counts as its default. */
export function previewResult(setup: ResultSetup, input: ResultInput): MatchRecord {
  const figureSchema = createMinuteCountSchema(getMatchMinutes(setup.fixture)).nullable().catch(null);
  const players = input.players.map((player) => ({
    ...player,
    minutesPlayed: figureSchema.parse(player.minutesPlayed),
    keeperMinutes: figureSchema.parse(player.keeperMinutes),
  }));
  return buildRecord(setup, { ...input, players });
}

/** Validates the form and returns the record to store. */
export function createResultSchema(setup: ResultSetup): z.ZodType<MatchRecord, ResultInput> {
  const matchMinutes = getMatchMinutes(setup.fixture);
  return createValuesSchema(matchMinutes).transform((values, context): MatchRecord => {
    const record = buildRecord(setup, values);
    for (const row of record.playerMatches) {
      const issue = findMinutesIssue(row);
      const index = values.players.findIndex((player) => player.playerId === row.playerId);
      if (issue) context.addIssue({ code: 'custom', path: ['players', index, issue.field], message: issue.message });
    }
    return { ...record, playerMatches: record.playerMatches.map((row) => clampMinutes(row, matchMinutes)) };
  });
}
