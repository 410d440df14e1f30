import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { Badge, Button, Icon, ListCard, ListRow, PendingState, Text } from '@/components/ui';
import { findSeason, formatSeasonDates } from '@/engine/seasons/seasons';
import { useServices } from '@/store/core/hooks';
import { useActiveTeam, useTeamSeasons } from '@/store/useActiveTeam';
import type { Season, SeasonUsage, Team } from '@/types/team';
import { formatIsoDate } from '@/utils/dates';
import { formatCount } from '@/utils/labels';
import { useSeasonUsages } from './useSeasonUsages';

function describeUsage(usage: SeasonUsage | undefined): string {
  const { fixtureCount = 0, tournamentDayCount = 0 } = usage ?? {};
  const fixturesText = fixtureCount === 0 ? 'No fixtures' : formatCount(fixtureCount, 'fixture');
  return tournamentDayCount === 0
    ? fixturesText
    : `${fixturesText} · ${formatCount(tournamentDayCount, 'tournament day')}`;
}

interface SeasonRowProps {
  season: Season;
  usage: SeasonUsage | undefined;
  isCurrent: boolean;
}

function SeasonRow({ season, usage, isCurrent }: SeasonRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={season.name}
      subtitle={`${formatSeasonDates(season)}\n${describeUsage(usage)}`}
      trailing={
        <>
          {isCurrent && <Badge label="Now" tone="accent" />}
          <Icon icon={ChevronRight} colour="textSecondary" />
        </>
      }
      onPress={() => navigation.navigate('SeasonForm', { seasonId: season.id })}
    />
  );
}

function TeamSeasons({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const { seasons } = useTeamSeasons(team.id);
  const { usages, loadResult } = useSeasonUsages(team.id);
  const currentSeason = findSeason(seasons, formatIsoDate(useServices().clock.getNow()));
  const footer = <Button label="Add season" icon={Plus} onPress={() => navigation.navigate('SeasonForm', {})} />;
  return (
    <StackScreen title="Seasons" subtitle={team.name} footer={usages && footer}>
      {usages ? (
        <>
          <ListCard>
            {[...seasons].reverse().map((season) => (
              <SeasonRow
                key={season.id}
                season={season}
                usage={usages.find(({ seasonId }) => seasonId === season.id)}
                isCurrent={season === currentSeason}
              />
            ))}
          </ListCard>
          <Text variant="caption" colour="textSecondary">
            Stats and fair minutes start afresh each season. A fixture belongs to the season that its date falls in.
          </Text>
        </>
      ) : (
        <PendingState {...loadResult} />
      )}
    </StackScreen>
  );
}

export function SeasonsScreen(): ReactElement | null {
  const team = useActiveTeam();
  return team && <TeamSeasons team={team} />;
}
