import { upsertAvailability } from '@/database/queries/availability';
import { selectFixture, upsertFixtures } from '@/database/queries/fixtures';
import { truncateLiveLog, upsertLiveLogEntries } from '@/database/queries/liveLogEntries';
import { upsertMatchEvents } from '@/database/queries/matchEvents';
import { upsertPlayerMatches } from '@/database/queries/playerMatches';
import { deleteSegmentsAfterVersion } from '@/database/queries/replannedSegments';
import { selectRota } from '@/database/queries/rotas';
import { upsertRotaSegments } from '@/database/queries/rotaSegments';
import type { SqlConnection } from '@/database/SqlConnection';
import { buildReplanInput } from '@/engine/match/buildReplanInput';
import { getRefusal, isRepeatedTap } from '@/engine/match/checkAction';
import { getScore } from '@/engine/match/liveEvents';
import { getClockMs } from '@/engine/match/matchClock';
import { getArrivedMinute, getPlayedHalfMinutes, getPlayerMinutes } from '@/engine/match/matchResult';
import type { MatchState } from '@/engine/match/MatchState';
import { applyLogEntry, getStateAt, replayMatch } from '@/engine/match/replayMatch';
import { generateRota } from '@/engine/rota/generateRota';
import { UserError } from '@/types/errors';
import type { LiveAction } from '@/types/liveAction';
import { createId } from '../core/createId';
import { loadRotaInput } from '../rota/loadRotaInput';
import { checkKickOff, loadLiveMatch, type KickOffCheck, type LoadedMatch } from './loadMatch';

// Each exported function runs inside one transaction and returns the match that is live afterwards.

export const KICK_OFF_REFUSALS: Record<Exclude<KickOffCheck['status'], 'ready' | 'live'>, string> = {
  deleted: 'This match has been deleted.',
  unreadable:
    'What was logged in this match can’t be read. Discard it, then kick off again or enter the result. Your other matches are safe.',
  played: 'This match has already been played.',
  otherMatchLive: 'Another match is still live. Finish it before you start this one.',
  noRota: 'Plan a rota before you start the match.',
  outOfDate: 'The match or its players have changed since this rota was planned. Plan it again first.',
};

/** Keeps the availability checklist, which re-plans and the fixture's screens read, in step with `state`. */
function saveAvailability(connection: SqlConnection, match: LoadedMatch, state: MatchState): Promise<void> {
  const rows = match.players.map(({ id: playerId }) => {
    const hasMissedMatch = state.phase === 'fullTime' && state.statuses[playerId] === 'expected';
    const present = playerId in state.statuses && !hasMissedMatch;
    const arrivedMinute = present ? getArrivedMinute(state, playerId) : null;
    return { fixtureId: match.fixture.id, playerId, present, arrivedMinute };
  });
  return upsertAvailability(connection, rows);
}

/** From here on the record is the only source, so the log goes. */
async function saveRecord(connection: SqlConnection, { fixture, loggedState }: LoadedMatch): Promise<void> {
  const fixtureId = fixture.id;
  const idsBySequence = new Map<number | null, string>();
  const events = loggedState.events.map(({ linkedSequence, ...event }) => {
    const id = createId();
    idsBySequence.set(event.sequence, id);
    return { ...event, id, fixtureId, linkedEventId: idsBySequence.get(linkedSequence) ?? null };
  });
  await upsertMatchEvents(connection, events);
  await upsertPlayerMatches(
    connection,
    getPlayerMinutes(loggedState).map((minutes) => ({ ...minutes, fixtureId, rating: null, note: null, potm: false })),
  );
  const playedHalfMinutes = getPlayedHalfMinutes(loggedState);
  await upsertFixtures(connection, [{ ...fixture, ...getScore(loggedState), playedHalfMinutes, status: 'completed' }]);
  await truncateLiveLog(connection, fixtureId, 0);
}

function assertPossible(state: MatchState, action: LiveAction): void {
  const refusal = getRefusal(state, action);
  if (refusal) throw new UserError(refusal);
}

/** Returns `match` itself if the action was a repeated tap. */
export async function appendAction(
  connection: SqlConnection,
  match: LoadedMatch,
  { action, now }: { action: LiveAction; now: number },
): Promise<LoadedMatch | null> {
  const state = getStateAt(match.loggedState, now);
  if (isRepeatedTap(state, action, now)) return match;
  assertPossible(state, action);

  const clockMs = getClockMs(state, now);
  const entry = { fixtureId: match.fixture.id, sequence: match.log.length, occurredAt: now, clockMs, action };
  const nextMatch = { ...match, log: [...match.log, entry], loggedState: applyLogEntry(state, entry) };
  await saveAvailability(connection, match, nextMatch.loggedState);
  if (nextMatch.loggedState.phase === 'fullTime') {
    await saveRecord(connection, nextMatch);
    return null;
  }
  await upsertLiveLogEntries(connection, [entry]);
  return nextMatch;
}

export async function startMatch(
  connection: SqlConnection,
  fixtureId: string,
  now: number,
): Promise<LoadedMatch | null> {
  const check = await checkKickOff(connection, fixtureId);
  if (check.status === 'live') return loadLiveMatch(connection);
  if (check.status !== 'ready') throw new UserError(KICK_OFF_REFUSALS[check.status]);
  const fixture = { ...check.match.fixture, status: 'live' } as const;
  await upsertFixtures(connection, [fixture]);
  return appendAction(connection, { ...check.match, fixture }, { action: check.action, now });
}

/** Stores the re-planned match as the next version; `rotas.version` keeps naming the pre-match plan. */
export async function replanMatch(
  connection: SqlConnection,
  match: LoadedMatch,
  now: number,
): Promise<LoadedMatch | null> {
  const state = getStateAt(match.loggedState, now);
  const action = { type: 'replan', planVersion: state.planVersion + 1 } as const;
  assertPossible(state, action);

  const baseInput = await loadRotaInput(connection, match.fixture);
  const { segments } = generateRota(buildReplanInput(baseInput, state));
  const storageFields = { fixtureId: match.fixture.id, version: action.planVersion };
  await deleteSegmentsAfterVersion(connection, match.fixture.id, state.planVersion);
  await upsertRotaSegments(
    connection,
    segments.map((segment) => ({ ...segment, ...storageFields, id: createId() })),
  );
  const setup = {
    ...state.setup,
    segmentsByVersion: { ...state.setup.segmentsByVersion, [action.planVersion]: segments },
  };
  return appendAction(connection, { ...match, loggedState: { ...match.loggedState, setup } }, { action, now });
}

/** Removes the log from `firstSequence` onwards. Without its kick-off, the fixture is planned again. */
export async function truncateMatch(
  connection: SqlConnection,
  match: LoadedMatch,
  firstSequence: number,
): Promise<LoadedMatch | null> {
  const log = match.log.slice(0, firstSequence);
  // The kick-off is replayed in any case, because it holds the availability and the plan version to restore.
  const loggedState = replayMatch(match.loggedState.setup, match.log.slice(0, Math.max(1, firstSequence)));
  await truncateLiveLog(connection, match.fixture.id, firstSequence);
  await deleteSegmentsAfterVersion(connection, match.fixture.id, loggedState.planVersion);
  await saveAvailability(connection, match, loggedState);
  if (log.length > 0) return { ...match, log, loggedState };
  await upsertFixtures(connection, [{ ...match.fixture, status: 'planned' }]);
  return null;
}

/** Returns a live fixture to before kick-off without replaying its log, so its availability stays as last saved. */
export async function deleteLiveLog(connection: SqlConnection, fixtureId: string): Promise<null> {
  const fixture = await selectFixture(connection, fixtureId);
  const rota = await selectRota(connection, fixtureId);
  await truncateLiveLog(connection, fixtureId, 0);
  await deleteSegmentsAfterVersion(connection, fixtureId, rota?.version ?? 0);
  await upsertFixtures(connection, [{ ...fixture, status: rota ? 'planned' : 'scheduled' }]);
  return null;
}

/** Moves every timestamp by `offsetMs`, to follow a change of the device clock. */
export async function shiftTimestamps(
  connection: SqlConnection,
  match: LoadedMatch,
  offsetMs: number,
): Promise<LoadedMatch> {
  const log = match.log.map((entry) => ({ ...entry, occurredAt: entry.occurredAt + offsetMs }));
  await upsertLiveLogEntries(connection, log);
  return { ...match, log, loggedState: replayMatch(match.loggedState.setup, log) };
}
