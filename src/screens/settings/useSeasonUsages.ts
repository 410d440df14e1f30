import { useCallback } from 'react';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus, type LoadResult } from '@/store/core/useLoadOnFocus';
import { seasonStore } from '@/store/seasonStore';
import type { SeasonUsage } from '@/types/team';

/** `usages` is undefined unless the latest load succeeded. */
export function useSeasonUsages(teamId: string): { usages: SeasonUsage[] | undefined; loadResult: LoadResult } {
  const usages = useAppStore(seasonStore, (state) => state.usagesByTeamId[teamId]);
  const loadSeasonUsages = useAppStore(seasonStore, (state) => state.loadSeasonUsages);
  const loadResult = useLoadOnFocus(useCallback(() => loadSeasonUsages(teamId), [loadSeasonUsages, teamId]));
  return { usages: loadResult.errorMessage === null ? usages : undefined, loadResult };
}
