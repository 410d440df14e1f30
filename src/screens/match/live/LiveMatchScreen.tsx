import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { Button, EmptyState, PendingState } from '@/components/ui';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus } from '@/store/core/useLoadOnFocus';
import { kickOffStore } from '@/store/match/kickOffStore';
import type { KickOffCheck } from '@/store/match/loadMatch';
import { matchStore } from '@/store/match/matchStore';
import { KICK_OFF_REFUSALS } from '@/store/match/writeMatch';
import { createTheme, ThemeContext, useTheme } from '@/theme';
import type { Team } from '@/types/team';
import { BeforeKickOff } from './BeforeKickOff';
import { RunningMatch } from './RunningMatch';
import { UnreadableMatch } from './UnreadableMatch';

type Props = StackScreenProps<'LiveMatch'>;
type Refusal = Exclude<KickOffCheck, { status: 'ready' }>;

/** The match keeps its own team's colour while another team is active. */
function TeamTheme({ team, children }: { team: Team; children: ReactNode }): ReactElement {
  const { scheme } = useTheme();
  const theme = useMemo(() => createTheme(scheme, team.colour), [scheme, team.colour]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

function getRecoveryAction(refusal: Refusal, { navigation, route }: Props) {
  switch (refusal.status) {
    case 'otherMatchLive': {
      const openLiveMatch = () => navigation.replace('LiveMatch', { fixtureId: refusal.liveFixture.id });
      return { title: 'One match at a time', label: `Go to ${refusal.liveFixture.opponent}`, onPress: openLiveMatch };
    }
    case 'played':
      return {
        title: 'Full time',
        label: 'See the match record',
        onPress: () => navigation.replace('MatchRecord', route.params),
      };
    case 'noRota':
    case 'outOfDate': {
      const title = refusal.status === 'noRota' ? 'No rota yet' : 'The rota is out of date';
      return { title, label: 'Plan rota', onPress: () => navigation.replace('RotaSettings', route.params) };
    }
    default:
      return { title: 'No match here', label: 'Go back', onPress: () => navigation.goBack() };
  }
}

export function LiveMatchScreen(props: Props): ReactElement {
  const { fixtureId } = props.route.params;
  const loadKickOff = useAppStore(kickOffStore, (state) => state.loadKickOff);
  const loadResult = useLoadOnFocus(useCallback(() => loadKickOff(fixtureId), [loadKickOff, fixtureId]));
  const match = useAppStore(matchStore, (state) => (state.match?.fixture.id === fixtureId ? state.match : null));
  const check = useAppStore(kickOffStore, ({ loaded }) => (loaded?.fixtureId === fixtureId ? loaded.check : null));

  if (match) {
    return (
      <TeamTheme team={match.team}>
        <RunningMatch match={match} />
      </TeamTheme>
    );
  }
  if (check?.status === 'ready') return <BeforeKickOff loadedMatch={check.match} />;
  if (!check || check.status === 'live') {
    return (
      <StackScreen title="Match">
        <PendingState {...loadResult} />
      </StackScreen>
    );
  }
  if (check.status === 'unreadable') return <UnreadableMatch fixtureId={fixtureId} retry={loadResult.retry} />;
  const { title, label, onPress } = getRecoveryAction(check, props);
  return (
    <StackScreen title="Match">
      <EmptyState illustration="flag" title={title} message={KICK_OFF_REFUSALS[check.status]}>
        <Button label={label} onPress={onPress} />
      </EmptyState>
    </StackScreen>
  );
}
