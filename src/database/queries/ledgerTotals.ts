import { ledgerTotalsSchema, type LedgerTotals } from '@/types/ledger';
import type { SqlConnection } from '../SqlConnection';
import { selectCheckedRows } from '../table';

const IS_UNBENCHED_KEEPER = 'keeperMinutes > 0 AND minutesPlayed = possibleMinutes';

export function selectLedgerTotals(
  connection: SqlConnection,
  seasonId: string,
  excludedTournamentDayId: string | null,
): Promise<LedgerTotals[]> {
  return selectCheckedRows(connection, ledgerTotalsSchema, [
    `SELECT playerId, count(*) AS matchCount, sum(started) AS startCount, sum(minutesPlayed) AS minutes,
       sum(keeperMinutes) AS keeperMinutes, sum(possibleMinutes) AS possibleMinutes,
       sum(iif(${IS_UNBENCHED_KEEPER}, minutesPlayed, 0)) AS unbenchedMinutes,
       sum(iif(${IS_UNBENCHED_KEEPER}, keeperMinutes, 0)) AS unbenchedKeeperMinutes
     FROM fixtures JOIN playerMatches ON fixtureId = fixtures.id
     WHERE seasonId = ? AND status IN ('completed', 'manual')
       AND (tournamentDayId IS NULL OR tournamentDayId IS NOT ?)
     GROUP BY playerId`,
    seasonId,
    excludedTournamentDayId,
  ]);
}
