import { useServices } from '@/store/core/hooks';
import type { Season } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';

/** A finished season's ledger feeds no further rota. */
export function useIsSeasonOver(season: Season): boolean {
  return season.endDate < formatIsoDate(useServices().clock.getNow());
}
