import { useMemo } from 'react';
import { getCurrentSeason } from '@/engine/seasons/seasons';
import type { Season, Team } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';
import { useAppStore, useServices } from './core/hooks';
import { preferencesStore } from './preferencesStore';
import { teamStore } from './teamStore';

/** Returns null only while no team exists. If the stored active team is gone, the first team is active. */
export function useActiveTeam(): Team | null {
  const activeTeamId = useAppStore(preferencesStore, (state) => state.preferences.activeTeamId);
  return useAppStore(teamStore, ({ teams }) => teams.find((team) => team.id === activeTeamId) ?? teams[0] ?? null);
}

export function useTeamSeasons(teamId: string): { seasons: Season[]; currentSeason: Season | undefined } {
  const allSeasons = useAppStore(teamStore, (state) => state.seasons);
  const today = formatIsoDate(useServices().clock.getNow());
  return useMemo(() => {
    const seasons = allSeasons.filter((season) => season.teamId === teamId);
    return { seasons, currentSeason: getCurrentSeason(seasons, today) };
  }, [allSeasons, teamId, today]);
}
