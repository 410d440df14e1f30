import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { formatSeasonDates } from '@/engine/seasons/seasons';
import { useTeamSeasons } from '@/store/useActiveTeam';
import type { Season } from '@/types/team';
import { Button, Chip, ListCard, RadioRow, Sheet } from './ui';

export interface SeasonChoice {
  seasons: readonly Season[];
  /** The chosen season; the current one until a choice is made, or after the chosen one is deleted. */
  season: Season | undefined;
  chooseSeason(seasonId: string): void;
}

export function useSeasonChoice(teamId: string, initialSeasonId?: string): SeasonChoice {
  const { seasons, currentSeason } = useTeamSeasons(teamId);
  const [seasonId, chooseSeason] = useState(initialSeasonId);
  return { seasons, season: seasons.find(({ id }) => id === seasonId) ?? currentSeason, chooseSeason };
}

export function SeasonPicker({ seasons, season, chooseSeason }: SeasonChoice): ReactElement | null {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!season) return null;

  function selectSeason(seasonId: string): void {
    setIsSheetOpen(false);
    chooseSeason(seasonId);
  }

  function openSeasons(): void {
    setIsSheetOpen(false);
    navigation.navigate('Seasons');
  }

  return (
    <>
      <Chip
        role="button"
        aria-label={`Season ${season.name}, change season`}
        label={season.name}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Season" onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {[...seasons].reverse().map((option) => (
              <RadioRow
                key={option.id}
                title={option.name}
                subtitle={formatSeasonDates(option)}
                isSelected={option.id === season.id}
                onSelect={() => selectSeason(option.id)}
              />
            ))}
          </ListCard>
          <Button label="Edit seasons" variant="secondary" onPress={openSeasons} />
        </Sheet>
      )}
    </>
  );
}
