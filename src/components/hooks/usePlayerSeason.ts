import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus, type LoadResult } from '@/store/core/useLoadOnFocus';
import { playerSeasonStore, type PlayerSeason } from '@/store/stats/playerSeasonStore';
import type { Season } from '@/types/team';

/** Loads a player's season for a stack screen, and closes that screen if the player has been deleted. */
export function usePlayerSeason(
  playerId: string,
  season: Season | undefined,
): LoadResult & { playerSeason: PlayerSeason | undefined } {
  const navigation = useNavigation();
  const loadPlayerSeason = useAppStore(playerSeasonStore, (state) => state.loadPlayerSeason);
  const playerSeason = useAppStore(playerSeasonStore, (state) => state.seasonsByPlayerId[playerId]);
  const loadResult = useLoadOnFocus(
    useCallback(async () => {
      const isFound = season !== undefined && (await loadPlayerSeason(playerId, season));
      if (!isFound && navigation.isFocused()) navigation.goBack();
    }, [loadPlayerSeason, navigation, playerId, season]),
  );
  const isCurrent = loadResult.errorMessage === null && playerSeason?.season.id === season?.id;
  return { ...loadResult, playerSeason: isCurrent ? playerSeason : undefined };
}
