import {
  deleteSeason,
  reassignSeasons,
  selectSeasons,
  selectSeasonUsages,
  selectUncoveredDates,
  upsertSeason,
} from '@/database/queries/seasons';
import type { SqlConnection } from '@/database/SqlConnection';
import { checkNoOverlap, draftMissingSeasons, getDeletionRefusal } from '@/engine/seasons/seasons';
import { UserError } from '@/types/errors';
import type { Season, SeasonDetails, SeasonUsage } from '@/types/team';
import { createId } from './core/createId';
import type { StoreDefinition } from './core/StoreContext';
import { teamStore } from './teamStore';

/** The seasons themselves are in `teamStore`. */
export interface SeasonState {
  usagesByTeamId: Partial<Record<string, SeasonUsage[]>>;
  loadSeasonUsages(teamId: string): Promise<void>;
  /** Creates a season unless `id` is given. Resolves to the seasons added for fixtures that it left uncovered. */
  saveSeason(season: Omit<Season, 'id'> & { id?: string }): Promise<SeasonDetails[]>;
  removeSeason(season: Season): Promise<void>;
}

async function writeSeason(connection: SqlConnection, season: Season): Promise<SeasonDetails[]> {
  const { teamId } = season;
  const otherSeasons = (await selectSeasons(connection, teamId)).filter(({ id }) => id !== season.id);
  checkNoOverlap(season, otherSeasons);
  await upsertSeason(connection, season);

  const addedSeasons = draftMissingSeasons([...otherSeasons, season], await selectUncoveredDates(connection, teamId));
  for (const details of addedSeasons) await upsertSeason(connection, { ...details, id: createId(), teamId });
  await reassignSeasons(connection, teamId);
  return addedSeasons;
}

export const seasonStore: StoreDefinition<SeasonState> = (store, { database, getStore }) => ({
  usagesByTeamId: {},

  async loadSeasonUsages(teamId) {
    const usages = await database.read((connection) => selectSeasonUsages(connection, teamId));
    store.setState(({ usagesByTeamId }) => ({ usagesByTeamId: { ...usagesByTeamId, [teamId]: usages } }));
  },

  async saveSeason({ id = createId(), ...fields }) {
    const addedSeasons = await database.write((connection) => writeSeason(connection, { ...fields, id }));
    await getStore(teamStore).getState().loadTeams();
    return addedSeasons;
  },

  async removeSeason({ id, teamId }) {
    await database.write(async (connection) => {
      const refusal = getDeletionRefusal(await selectSeasonUsages(connection, teamId), id);
      if (refusal !== null) throw new UserError(refusal);
      await deleteSeason(connection, id);
    });
    await getStore(teamStore).getState().loadTeams();
  },
});
