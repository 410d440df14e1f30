import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { TabScreen } from '@/components/TabScreen';
import { Button, EmptyState, type IllustrationName } from '@/components/ui';
import { useActiveTeam } from '@/store/useActiveTeam';
import type { Team } from '@/types/team';

interface TeamGateProps {
  title: string;
  illustration: IllustrationName;
  emptyMessage: string;
  screen: ComponentType<{ team: Team }>;
}

/** A hidden tab mounts its screen when it is next opened, so a team switch draws one tab and not all of them. */
function TeamScreen({ screen: Screen, team }: Pick<TeamGateProps, 'screen'> & { team: Team }): ReactElement | null {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  // Reusing the element keeps a change of focus from rendering the screen again.
  const screenElement = useMemo(() => <Screen team={team} />, [Screen, team]);
  return hasBeenFocused ? screenElement : null;
}

/** Shows a tab's screen for the active team, or the tab's empty state while there is no team. */
export function TeamGate({ title, illustration, emptyMessage, screen }: TeamGateProps): ReactElement {
  const navigation = useNavigation();
  const team = useActiveTeam();
  // The key resets filters and scroll position when the team changes.
  if (team) return <TeamScreen key={team.id} screen={screen} team={team} />;
  return (
    <TabScreen title={title}>
      <EmptyState illustration={illustration} title="No team yet" message={emptyMessage}>
        <Button label="Create your first team" onPress={() => navigation.navigate('TeamForm', {})} />
      </EmptyState>
    </TabScreen>
  );
}
