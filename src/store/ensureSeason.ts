import { selectSeasons, upsertSeason } from '@/database/queries/seasons';
import type { SqlConnection } from '@/database/SqlConnection';
import { draftSeason, findSeason } from '@/engine/seasons/seasons';
import type { Season } from '@/types/team';
import { createId } from './core/createId';

/** Returns the team's season that contains the calendar `date`, creating it if there is none. */
export async function ensureSeason(connection: SqlConnection, teamId: string, date: string): Promise<Season> {
  const seasons = await selectSeasons(connection, teamId);
  const existingSeason = findSeason(seasons, date);
  if (existingSeason) return existingSeason;
  const season = { id: createId(), teamId, ...draftSeason(seasons, date) };
  await upsertSeason(connection, season);
  return season;
}
