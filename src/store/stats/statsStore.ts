import { selectMatchResults, selectTeamTotals } from '@/database/queries/seasonStats';
import { formatStatsCsv } from '@/engine/share/formatStatsCsv';
import type { PlayerStats } from '@/engine/stats/playerStats';
import type { Competition } from '@/types/fixture';
import type { MatchResult, TeamTotals } from '@/types/stats';
import type { Season, Team } from '@/types/team';
import { COMPETITION_LABELS } from '@/utils/labels';
import type { StoreDefinition } from '../core/StoreContext';
import { loadPlayerStats } from './loadPlayerStats';

const RECENT_RESULT_COUNT = 5;

export interface SeasonStats {
  readonly season: Season;
  readonly competition: Competition | null;
  readonly teamTotals: TeamTotals;
  /** Latest first. */
  readonly recentResults: readonly MatchResult[];
  readonly playerStats: readonly PlayerStats[];
}

export interface StatsState {
  statsByTeamId: Partial<Record<string, SeasonStats>>;
  /** A null `competition` selects them all. */
  loadStats(season: Season, competition: Competition | null): Promise<void>;
  shareStats(team: Team, stats: SeasonStats, options: { includesResults: boolean }): Promise<void>;
}

export const statsStore: StoreDefinition<StatsState> = (store, { database, services }) => ({
  statsByTeamId: {},

  async loadStats(season, competition) {
    const filter = { seasonId: season.id, competition };
    const stats = await database.read(async (connection) => ({
      season,
      competition,
      teamTotals: await selectTeamTotals(connection, filter),
      recentResults: await selectMatchResults(connection, filter, RECENT_RESULT_COUNT),
      playerStats: await loadPlayerStats(connection, season.teamId, filter),
    }));
    store.setState(({ statsByTeamId }) => ({ statsByTeamId: { ...statsByTeamId, [season.teamId]: stats } }));
  },

  shareStats(team, { season, competition, playerStats }, options) {
    const subject = competition ? `${COMPETITION_LABELS[competition]} stats` : 'stats';
    return services.files.shareFile({
      fileName: `${team.name} ${season.name} ${subject}.csv`,
      mimeType: 'text/csv',
      content: formatStatsCsv(playerStats, options),
    });
  },
});
