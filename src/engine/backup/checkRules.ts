import { sortBy } from 'es-toolkit';
import type { BackupTables } from '@/types/backup';
import type { Fixture } from '@/types/fixture';
import { LIMITS } from '@/types/limits';
import type { PlayerMatch } from '@/types/record';
import type { RotaSegment, RotaSettings } from '@/types/rota';
import { getMatchMinutes, hasRecord } from '../fixtures/fixtureFacts';
import { checkTable, createDamageError, type RowCheck } from './damage';

/** Reports `fault` once more than `limit` rows share a key. A row with a null key is not counted. */
function createLimitCheck<Row>(getKey: (row: Row) => string | null, limit: number, fault: string): RowCheck<Row> {
  const countsByKey = new Map<string, number>();
  return (row) => {
    const key = getKey(row);
    if (key === null) return null;
    const rowCount = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, rowCount);
    return rowCount > limit ? fault : null;
  };
}

function checkSeasons(tables: BackupTables): void {
  checkTable(tables, 'seasons', ({ startDate, endDate }) => (endDate < startDate ? 'ends before it starts' : null));
  const teamIdsWithSeason = new Set(tables.seasons.map(({ teamId }) => teamId));
  checkTable(tables, 'teams', ({ id }) => (teamIdsWithSeason.has(id) ? null : 'has no season'));
  const seasons = sortBy(tables.seasons, ['teamId', 'startDate']);
  seasons.slice(1).forEach((season, index) => {
    const previousSeason = seasons[index];
    if (season.teamId === previousSeason.teamId && season.startDate <= previousSeason.endDate) {
      throw createDamageError(`the seasons “${previousSeason.name}” and “${season.name}” overlap`);
    }
  });
}

function findResultFault(fixture: Fixture): string | null {
  const hasResult = fixture.ourScore !== null && fixture.theirScore !== null && fixture.playedHalfMinutes !== null;
  if (hasResult === hasRecord(fixture)) return null;
  return hasResult ? 'has a result but wasn’t played' : 'was played but has no result';
}

function findScheduleFault({ changeEvery, customChanges }: RotaSettings): string | null {
  return (changeEvery === null) === (customChanges === null) ? 'needs either regular or custom change times' : null;
}

function findSegmentFault({ startMinute, endMinute, assignments }: RotaSegment): string | null {
  if (endMinute <= startMinute) return 'ends before it starts';
  if (new Set(assignments.map(({ playerId }) => playerId)).size < assignments.length) return 'has a player twice';
  if (new Set(assignments.map(({ slotIndex }) => slotIndex)).size < assignments.length) {
    return 'has two players in one position';
  }
  return null;
}

function findMinutesFault(row: PlayerMatch, matchMinutes: number): string | null {
  if (row.minutesPlayed > matchMinutes) return 'has more minutes than its match lasted';
  const positionMinutes = row.keeperMinutes + row.defenceMinutes + row.midfieldMinutes + row.forwardMinutes;
  const isConsistent = positionMinutes <= row.minutesPlayed && row.minutesPlayed <= row.possibleMinutes;
  return isConsistent ? null : 'has minutes that don’t add up';
}

function checkMinutes(tables: BackupTables): void {
  const minutesByFixtureId = new Map(tables.fixtures.map((fixture) => [fixture.id, getMatchMinutes(fixture)]));
  checkTable(tables, 'playerMatches', (row) => findMinutesFault(row, minutesByFixtureId.get(row.fixtureId) ?? 0));
}

/** The live screen replays the log over the plan, so both must be whole. */
function findLiveMatchFault(tables: BackupTables, fixture: Fixture): string | null {
  const log = sortBy(
    tables.liveLogEntries.filter(({ fixtureId }) => fixtureId === fixture.id),
    ['sequence'],
  );
  const firstAction = log.at(0)?.action;
  if (firstAction?.type !== 'kickOff') return 'is live but has no kick-off';
  if (log.some(({ sequence }, index) => sequence !== index)) return 'is live but some of its steps are missing';
  const hasUnknownSlot = tables.rotaSegments
    .filter(({ fixtureId, version }) => fixtureId === fixture.id && version === firstAction.planVersion)
    .some(({ assignments }) => assignments.some(({ slotIndex }) => slotIndex >= fixture.format));
  return hasUnknownSlot ? 'is live with a line-up that doesn’t fit its formation' : null;
}

function checkLimits(tables: BackupTables): void {
  checkTable(
    tables,
    'players',
    createLimitCheck(
      ({ teamId, archived }) => (archived ? null : teamId),
      LIMITS.activePlayerCount,
      `takes a squad past the limit of ${LIMITS.activePlayerCount} players`,
    ),
  );
  // Only the pre-match plan is limited, because a re-plan also splits the segment that is in progress.
  const versionsByFixtureId = new Map(tables.rotas.map(({ fixtureId, version }) => [fixtureId, version]));
  checkTable(
    tables,
    'rotaSegments',
    createLimitCheck(
      ({ fixtureId, version }) => (version === versionsByFixtureId.get(fixtureId) ? fixtureId : null),
      LIMITS.segmentCount,
      `takes a rota past the limit of ${LIMITS.segmentCount} spells`,
    ),
  );
}

/** Checks the rules that span several fields or rows. */
export function checkRules(tables: BackupTables): void {
  checkSeasons(tables);
  checkTable(tables, 'fixtures', findResultFault);
  checkTable(tables, 'rotaSettings', findScheduleFault);
  checkTable(tables, 'rotaSegments', findSegmentFault);
  checkMinutes(tables);
  checkTable(tables, 'fixtures', (fixture) => (fixture.status === 'live' ? findLiveMatchFault(tables, fixture) : null));
  checkLimits(tables);
}
