import { z } from 'zod';
import { FIXTURE_SECTIONS, type Competition, type Fixture } from '@/types/fixture';
import type { Rota } from '@/types/rota';
import type { SqlConnection } from '../SqlConnection';
import { selectEntities, selectEntity } from '../table';
import { fixturesTable } from './fixtures';
import { rotasTable } from './rotas';

export interface FixtureListFilter {
  teamId: string;
  /** Null selects every competition. */
  competition: Competition | null;
  /** An unplayed fixture that kicks off before this local time is overdue. */
  overdueCutoff: string;
}

/** Returns the team's live fixture, or else the first unplayed one that is not overdue. */
export function selectNextFixture(connection: SqlConnection, filter: FixtureListFilter): Promise<Fixture | null> {
  return selectEntity(connection, fixturesTable, [
    `WHERE teamId = ? AND competition = ifnull(?, competition)
       AND (status = 'live' OR (status IN ('scheduled', 'planned') AND kickOff >= ?))
     ORDER BY status = 'live' DESC, kickOff, rowid LIMIT 1`,
    filter.teamId,
    filter.competition,
    filter.overdueCutoff,
  ]);
}

const listKeysSchema = z.object({ id: z.string(), section: z.enum(FIXTURE_SECTIONS) }).array();

/** `id` belongs to a tournament day or to a fixture outside any day. */
export type FixtureListKey = z.infer<typeof listKeysSchema>[number];

const LIST_KEYS_SQL = `
WITH filter AS (SELECT ? AS teamId, ? AS competition, ? AS cutoff),
games AS (
  SELECT ifnull(tournamentDayId, id) AS entryId, kickOff, fixtures.competition, status IN ('completed', 'manual') AS isPlayed,
    status = 'live' OR (status IN ('scheduled', 'planned') AND kickOff >= cutoff) AS isUpcoming
  FROM fixtures JOIN filter USING (teamId)
  UNION ALL
  SELECT id, date, 'tournament', true, date >= date(cutoff)
  FROM tournamentDays JOIN filter USING (teamId)
  WHERE NOT EXISTS (SELECT 1 FROM fixtures WHERE tournamentDayId = tournamentDays.id)
)
SELECT entryId AS id,
  CASE WHEN max(isUpcoming) THEN 'upcoming' WHEN min(isPlayed) THEN 'played' ELSE 'overdue' END AS section
FROM games, filter WHERE games.competition = ifnull(filter.competition, games.competition)
GROUP BY entryId
ORDER BY section = 'played', section = 'upcoming', iif(section = 'upcoming', min(kickOff), NULL), min(kickOff) DESC, id
LIMIT ?`;

/** Returns the first `limit` rows of the list: overdue (latest first), upcoming (soonest first), played (latest first). */
export async function selectFixtureListKeys(
  connection: SqlConnection,
  filter: FixtureListFilter,
  limit: number,
): Promise<FixtureListKey[]> {
  const parameters = [filter.teamId, filter.competition, filter.overdueCutoff, limit];
  return listKeysSchema.parse(await connection.selectRows(LIST_KEYS_SQL, parameters));
}

/** Returns, in kick-off order, the fixtures whose own id or tournament day's id is in `entryIds`. */
export function selectListedFixtures(connection: SqlConnection, entryIds: readonly string[]): Promise<Fixture[]> {
  const idsJson = JSON.stringify(entryIds);
  return selectEntities(connection, fixturesTable, [
    `WHERE id IN (SELECT value FROM json_each(?)) OR tournamentDayId IN (SELECT value FROM json_each(?))
     ORDER BY kickOff, rowid`,
    idsJson,
    idsJson,
  ]);
}

export function selectRotasOfFixtures(connection: SqlConnection, fixtureIds: readonly string[]): Promise<Rota[]> {
  return selectEntities(connection, rotasTable, [
    'WHERE fixtureId IN (SELECT value FROM json_each(?))',
    JSON.stringify(fixtureIds),
  ]);
}

const spreadRowsSchema = z.object({ fixtureId: z.string(), spread: z.int() }).array();

/**
 * Maps each played fixture's id to most minutes less fewest. It leaves out a whole-game keeper and anyone who was
 * available for only part of the match, whose minutes say nothing about how fairly the rest were shared.
 */
export async function selectMinuteSpreads(
  connection: SqlConnection,
  fixtureIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await connection.selectRows(
    `SELECT fixtureId, max(minutesPlayed) - min(minutesPlayed) AS spread
     FROM (
       SELECT *, max(possibleMinutes) OVER (PARTITION BY fixtureId) AS matchMinutes
       FROM playerMatches WHERE fixtureId IN (SELECT value FROM json_each(?))
     )
     WHERE possibleMinutes = matchMinutes AND keeperMinutes < matchMinutes GROUP BY fixtureId`,
    [JSON.stringify(fixtureIds)],
  );
  return new Map(spreadRowsSchema.parse(rows).map((row) => [row.fixtureId, row.spread]));
}
