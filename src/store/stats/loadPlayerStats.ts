import { selectPlayers } from '@/database/queries/players';
import { selectAppearanceTotals, selectEventTotals, selectKeeperSpellGroups } from '@/database/queries/seasonStats';
import type { SqlConnection } from '@/database/SqlConnection';
import { buildPlayerStats, type PlayerStats } from '@/engine/stats/playerStats';
import type { StatsFilter } from '@/types/stats';

export async function loadPlayerStats(
  connection: SqlConnection,
  teamId: string,
  filter: StatsFilter,
): Promise<PlayerStats[]> {
  return buildPlayerStats({
    players: await selectPlayers(connection, teamId),
    appearanceTotals: await selectAppearanceTotals(connection, filter),
    eventTotals: await selectEventTotals(connection, filter),
    keeperSpellGroups: await selectKeeperSpellGroups(connection, filter),
  });
}
