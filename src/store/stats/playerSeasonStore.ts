import { selectPlayerHistory } from '@/database/queries/seasonStats';
import type { SqlConnection } from '@/database/SqlConnection';
import { findLedgerEntry, type LedgerEntry } from '@/engine/fairness/ledger';
import { EMPTY_FIGURES, getAverageMinutes, type PlayerFigures } from '@/engine/stats/playerStats';
import { selectPlayers } from '@/database/queries/players';
import type { Player } from '@/types/player';
import type { PlayerHistoryEntry } from '@/types/stats';
import type { Season } from '@/types/team';
import type { StoreDefinition } from '../core/StoreContext';
import { loadLedger } from '../fairness/loadLedger';
import { loadPlayerStats } from './loadPlayerStats';

export interface PlayerSeason {
  readonly player: Player;
  readonly season: Season;
  readonly figures: PlayerFigures;
  readonly teamAverageMinutes: number;
  readonly ledgerEntry: LedgerEntry | undefined;
  readonly medianShare: number;
  /** Latest first. */
  readonly history: readonly PlayerHistoryEntry[];
}

export interface PlayerSeasonState {
  seasonsByPlayerId: Partial<Record<string, PlayerSeason>>;
  /** Resolves to false, and publishes nothing, when the season's team has no such player. */
  loadPlayerSeason(playerId: string, season: Season): Promise<boolean>;
}

async function readPlayerSeason(
  connection: SqlConnection,
  playerId: string,
  season: Season,
): Promise<PlayerSeason | null> {
  const { teamId, id: seasonId } = season;
  const player = (await selectPlayers(connection, teamId)).find(({ id }) => id === playerId);
  if (!player) return null;
  const playerStats = await loadPlayerStats(connection, teamId, { seasonId, competition: null });
  const ledger = await loadLedger(connection, { teamId, seasonId });
  return {
    player,
    season,
    figures: playerStats.find((row) => row.player.id === playerId) ?? EMPTY_FIGURES,
    teamAverageMinutes: getAverageMinutes(playerStats),
    ledgerEntry: findLedgerEntry(ledger, playerId),
    medianShare: ledger.medianShare,
    history: await selectPlayerHistory(connection, playerId, seasonId),
  };
}

export const playerSeasonStore: StoreDefinition<PlayerSeasonState> = (store, { database }) => ({
  seasonsByPlayerId: {},

  async loadPlayerSeason(playerId, season) {
    const playerSeason = await database.read((connection) => readPlayerSeason(connection, playerId, season));
    if (!playerSeason) return false;
    store.setState(({ seasonsByPlayerId }) => ({
      seasonsByPlayerId: { ...seasonsByPlayerId, [playerId]: playerSeason },
    }));
    return true;
  },
});
