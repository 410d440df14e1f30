import { selectLedgerTotals } from '@/database/queries/ledgerTotals';
import { selectPlayers } from '@/database/queries/players';
import { selectTeam } from '@/database/queries/teams';
import type { SqlConnection } from '@/database/SqlConnection';
import { buildLedger, type Ledger } from '@/engine/fairness/ledger';

export interface LedgerScope {
  readonly teamId: string;
  readonly seasonId: string;
  /** Leaves that day's games out, for a rota that already counts them as day totals. */
  readonly excludedTournamentDayId?: string | null;
}

export async function loadLedger(connection: SqlConnection, scope: LedgerScope): Promise<Ledger> {
  const { keeperCredit } = await selectTeam(connection, scope.teamId);
  const players = await selectPlayers(connection, scope.teamId);
  const totals = await selectLedgerTotals(connection, scope.seasonId, scope.excludedTournamentDayId ?? null);
  return buildLedger({ players, totals, keeperCredit });
}
