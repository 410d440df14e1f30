import {
  appearanceTotalsSchema,
  eventTotalsSchema,
  keeperSpellGroupSchema,
  matchResultSchema,
  playerHistoryEntrySchema,
  teamTotalsSchema,
  type AppearanceTotals,
  type EventTotals,
  type KeeperSpellGroup,
  type MatchResult,
  type PlayerHistoryEntry,
  type StatsFilter,
  type TeamTotals,
} from '@/types/stats';
import type { SqlConnection, SqlValue } from '../SqlConnection';
import { selectCheckedRows } from '../table';

const NO_LIMIT = -1;

/** Selects the fixtures that have a record and pass the filter. Takes the parameters from `listFilterParameters`. */
const FILTER_SQL = "seasonId = ? AND competition = coalesce(?, competition) AND status IN ('completed', 'manual')";

function listFilterParameters({ seasonId, competition }: StatsFilter): SqlValue[] {
  return [seasonId, competition];
}

export async function selectTeamTotals(connection: SqlConnection, filter: StatsFilter): Promise<TeamTotals> {
  // Unlike sum, total returns 0 when no row matches.
  const [totals] = await selectCheckedRows(connection, teamTotalsSchema, [
    `SELECT count(*) AS played, total(ourScore > theirScore) AS won, total(ourScore = theirScore) AS drawn,
       total(ourScore < theirScore) AS lost, total(ourScore) AS goalsFor, total(theirScore) AS goalsAgainst,
       total(theirScore = 0) AS cleanSheets
     FROM fixtures WHERE ${FILTER_SQL}`,
    ...listFilterParameters(filter),
  ]);
  return totals;
}

/** Returns the latest `limit` results, latest first. */
export function selectMatchResults(
  connection: SqlConnection,
  filter: StatsFilter,
  limit = NO_LIMIT,
): Promise<MatchResult[]> {
  return selectCheckedRows(connection, matchResultSchema, [
    `SELECT id, opponent, kickOff, competition, ourScore, theirScore
     FROM fixtures WHERE ${FILTER_SQL} ORDER BY kickOff DESC, rowid DESC LIMIT ?`,
    ...listFilterParameters(filter),
    limit,
  ]);
}

export function selectAppearanceTotals(connection: SqlConnection, filter: StatsFilter): Promise<AppearanceTotals[]> {
  return selectCheckedRows(connection, appearanceTotalsSchema, [
    `SELECT playerId, sum(minutesPlayed > 0) AS appearances, sum(started) AS starts, sum(minutesPlayed) AS minutes,
       sum(potm) AS playerOfTheMatchAwards
     FROM fixtures JOIN playerMatches ON fixtureId = fixtures.id WHERE ${FILTER_SQL} GROUP BY playerId`,
    ...listFilterParameters(filter),
  ]);
}

export function selectEventTotals(connection: SqlConnection, filter: StatsFilter): Promise<EventTotals[]> {
  return selectCheckedRows(connection, eventTotalsSchema, [
    `SELECT playerId, sum(type IN ('goal', 'penaltyScored')) AS goals, sum(type = 'assist') AS assists,
       sum(type = 'save') AS saves, sum(type = 'penaltyScored') AS penaltiesScored,
       sum(type = 'penaltyMissed') AS penaltiesMissed, sum(type = 'yellow') AS yellowCards, sum(type = 'red') AS redCards
     FROM fixtures JOIN matchEvents ON fixtureId = fixtures.id
     WHERE ${FILTER_SQL} AND playerId IS NOT NULL
       AND type IN ('goal', 'assist', 'save', 'penaltyScored', 'penaltyMissed', 'yellow', 'red')
     GROUP BY playerId`,
    ...listFilterParameters(filter),
  ]);
}

export function selectKeeperSpellGroups(connection: SqlConnection, filter: StatsFilter): Promise<KeeperSpellGroup[]> {
  return selectCheckedRows(connection, keeperSpellGroupSchema, [
    `SELECT playerId, keeperMinutes, halves, halfLength, theirScore, count(*) AS matchCount
     FROM fixtures JOIN playerMatches ON fixtureId = fixtures.id
     WHERE ${FILTER_SQL} AND theirScore = 0 AND keeperMinutes > 0
     GROUP BY playerId, keeperMinutes, halves, halfLength`,
    ...listFilterParameters(filter),
  ]);
}

/** Returns the matches that the player was present at, latest first. */
export function selectPlayerHistory(
  connection: SqlConnection,
  playerId: string,
  seasonId: string,
): Promise<PlayerHistoryEntry[]> {
  return selectCheckedRows(connection, playerHistoryEntrySchema, [
    `SELECT playerMatches.*, opponent, kickOff, competition
     FROM fixtures JOIN playerMatches ON fixtureId = fixtures.id
     WHERE ${FILTER_SQL} AND playerId = ? ORDER BY kickOff DESC, fixtures.rowid DESC`,
    ...listFilterParameters({ seasonId, competition: null }),
    playerId,
  ]);
}
