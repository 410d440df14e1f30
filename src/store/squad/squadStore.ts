import { selectLiveFixture } from '@/database/queries/fixtures';
import { deletePlayer, hasMatchHistory, selectPlayer, selectPlayers, upsertPlayers } from '@/database/queries/players';
import type { SqlConnection } from '@/database/SqlConnection';
import { assertCanJoin, describeNumberClash } from '@/engine/squad/squadRules';
import { UserError } from '@/types/errors';
import type { Player, PlayerDetails } from '@/types/player';
import { createId } from '../core/createId';
import type { StoreDefinition } from '../core/StoreContext';
import { deletePhotos } from '../deletePhotos';

type PlayerRemoval = 'delete' | 'archive';

export interface SquadState {
  /** Archived players are included. */
  playersByTeamId: Partial<Record<string, Player[]>>;
  loadSquad(teamId: string): Promise<void>;
  getPlayer(playerId: string): Promise<Player>;
  addPlayers(teamId: string, detailsList: readonly PlayerDetails[]): Promise<void>;
  updatePlayer(playerId: string, details: PlayerDetails): Promise<void>;
  /** Returns what `removePlayer` would do: a player with match history is archived so that stats stay whole. */
  getPlayerRemoval(playerId: string): Promise<PlayerRemoval>;
  removePlayer(playerId: string): Promise<void>;
  /** Returns the restored player, who has no shirt number if a teammate took it in the meantime. */
  restorePlayer(playerId: string): Promise<Player>;
}

async function selectActivePlayers(connection: SqlConnection, teamId: string): Promise<Player[]> {
  return (await selectPlayers(connection, teamId)).filter((player) => !player.archived);
}

async function selectRemoval(connection: SqlConnection, player: Player): Promise<PlayerRemoval> {
  const liveFixture = await selectLiveFixture(connection);
  if (liveFixture?.teamId === player.teamId) {
    throw new UserError(`Finish the match against ${liveFixture.opponent} before removing a player.`);
  }
  return (await hasMatchHistory(connection, player.id)) ? 'archive' : 'delete';
}

export const squadStore: StoreDefinition<SquadState> = (store, { database, services }) => ({
  playersByTeamId: {},

  async loadSquad(teamId) {
    const players = await database.read((connection) => selectPlayers(connection, teamId));
    store.setState(({ playersByTeamId }) => ({ playersByTeamId: { ...playersByTeamId, [teamId]: players } }));
  },

  getPlayer: (playerId) => database.read((connection) => selectPlayer(connection, playerId)),

  addPlayers: (teamId, detailsList) =>
    database.write(async (connection) => {
      assertCanJoin(detailsList, await selectActivePlayers(connection, teamId));
      await upsertPlayers(
        connection,
        detailsList.map((details) => ({ ...details, id: createId(), teamId, archived: false })),
      );
    }),

  async updatePlayer(playerId, details) {
    const previousPlayer = await database.write(async (connection) => {
      const player = await selectPlayer(connection, playerId);
      const teammates = (await selectActivePlayers(connection, player.teamId)).filter(({ id }) => id !== playerId);
      if (!player.archived) assertCanJoin([details], teammates);
      await upsertPlayers(connection, [{ ...player, ...details }]);
      return player;
    });
    if (previousPlayer.photoPath !== details.photoPath) await deletePhotos(services.photos, [previousPlayer.photoPath]);
  },

  getPlayerRemoval: (playerId) =>
    database.read(async (connection) => selectRemoval(connection, await selectPlayer(connection, playerId))),

  async removePlayer(playerId) {
    const unusedPhotoPath = await database.write(async (connection) => {
      const player = await selectPlayer(connection, playerId);
      if ((await selectRemoval(connection, player)) === 'archive') {
        await upsertPlayers(connection, [{ ...player, archived: true }]);
        return null;
      }
      await deletePlayer(connection, playerId);
      return player.photoPath;
    });
    await deletePhotos(services.photos, [unusedPhotoPath]);
  },

  restorePlayer: (playerId) =>
    database.write(async (connection) => {
      const player = await selectPlayer(connection, playerId);
      if (!player.archived) return player;
      const teammates = await selectActivePlayers(connection, player.teamId);
      const isNumberTaken = describeNumberClash(player.number, teammates) !== null;
      const restoredPlayer = { ...player, archived: false, number: isNumberTaken ? null : player.number };
      assertCanJoin([restoredPlayer], teammates);
      await upsertPlayers(connection, [restoredPlayer]);
      return restoredPlayer;
    }),
});
