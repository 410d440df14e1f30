import { selectMatchResults, selectTeamTotals } from '@/database/queries/seasonStats';
import type { Ledger } from '@/engine/fairness/ledger';
import { renderFairnessReport } from '@/engine/share/renderFairnessReport';
import type { Season, Team } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';
import type { StoreDefinition } from '../core/StoreContext';
import { loadLedger } from './loadLedger';

export interface SeasonFairness {
  readonly season: Season;
  readonly ledger: Ledger;
  readonly matchCount: number;
}

export interface FairnessState {
  fairnessByTeamId: Partial<Record<string, SeasonFairness>>;
  loadFairness(season: Season): Promise<void>;
  shareReport(team: Team, fairness: SeasonFairness, options: { includesResults: boolean }): Promise<void>;
}

export const fairnessStore: StoreDefinition<FairnessState> = (store, { database, services }) => ({
  fairnessByTeamId: {},

  async loadFairness(season) {
    const { teamId, id: seasonId } = season;
    const fairness = await database.read(async (connection) => ({
      season,
      ledger: await loadLedger(connection, { teamId, seasonId }),
      matchCount: (await selectTeamTotals(connection, { seasonId, competition: null })).played,
    }));
    store.setState(({ fairnessByTeamId }) => ({ fairnessByTeamId: { ...fairnessByTeamId, [teamId]: fairness } }));
  },

  async shareReport(team, fairness, { includesResults }) {
    const filter = { seasonId: fairness.season.id, competition: null };
    const results = includesResults ? await database.read((connection) => selectMatchResults(connection, filter)) : [];
    const date = formatIsoDate(services.clock.getNow());
    await services.files.sharePdf({
      fileName: `${team.name} ${fairness.season.name} fairness report.pdf`,
      html: renderFairnessReport({ ...fairness, team, date, results }),
    });
  },
});
