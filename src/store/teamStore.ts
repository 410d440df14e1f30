import { selectPlayers } from '@/database/queries/players';
import { selectAllSeasons } from '@/database/queries/seasons';
import { deleteTeam, selectTeam, selectTeams, upsertTeam } from '@/database/queries/teams';
import type { Season, Team, TeamDetails } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';
import { createId } from './core/createId';
import type { StoreDefinition } from './core/StoreContext';
import { deletePhotos } from './deletePhotos';
import { ensureSeason } from './ensureSeason';
import { preferencesStore } from './preferencesStore';

export interface TeamState {
  teams: Team[];
  /** The seasons of every team, by start date. */
  seasons: Season[];
  /** Any action that changes teams or seasons calls this after its write. */
  loadTeams(): Promise<void>;
  createTeam(details: TeamDetails): Promise<Team>;
  updateTeam(teamId: string, details: TeamDetails): Promise<void>;
  removeTeam(teamId: string): Promise<void>;
  switchTeam(teamId: string): Promise<void>;
}

export const teamStore: StoreDefinition<TeamState> = (store, { database, services, getStore }) => ({
  teams: [],
  seasons: [],

  async loadTeams() {
    store.setState(
      await database.read(async (connection) => ({
        teams: await selectTeams(connection),
        seasons: await selectAllSeasons(connection),
      })),
    );
  },

  async createTeam(details) {
    const now = services.clock.getNow();
    const team = { ...details, id: createId(), createdAt: new Date(now).toISOString() };
    await database.write(async (connection) => {
      await upsertTeam(connection, team);
      await ensureSeason(connection, team.id, formatIsoDate(now));
    });
    await store.getState().loadTeams();
    await store.getState().switchTeam(team.id);
    return team;
  },

  async updateTeam(teamId, details) {
    await database.write(async (connection) =>
      upsertTeam(connection, { ...(await selectTeam(connection, teamId)), ...details }),
    );
    await store.getState().loadTeams();
  },

  async removeTeam(teamId) {
    const players = await database.write(async (connection) => {
      const teamPlayers = await selectPlayers(connection, teamId);
      await deleteTeam(connection, teamId);
      return teamPlayers;
    });
    await store.getState().loadTeams();
    await deletePhotos(
      services.photos,
      players.map(({ photoPath }) => photoPath),
    );
  },

  switchTeam: (teamId) => getStore(preferencesStore).getState().setActiveTeam(teamId),
});
