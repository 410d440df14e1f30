import { useCallback } from 'react';
import type { Player } from '@/types/player';
import { useAppStore } from '../core/hooks';
import { useLoadOnFocus, type LoadResult } from '../core/useLoadOnFocus';
import { squadStore } from './squadStore';

/** Loads the team's players, archived ones included. `players` is undefined unless the latest load succeeded. */
export function useSquad(teamId: string): { players: Player[] | undefined; loadResult: LoadResult } {
  const loadSquad = useAppStore(squadStore, (state) => state.loadSquad);
  const players = useAppStore(squadStore, (state) => state.playersByTeamId[teamId]);
  const loadResult = useLoadOnFocus(useCallback(() => loadSquad(teamId), [loadSquad, teamId]));
  return { players: loadResult.errorMessage === null ? players : undefined, loadResult };
}
