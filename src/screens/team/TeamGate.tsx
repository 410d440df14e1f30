import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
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

/** Shows a tab's screen for the active team, or the tab's empty state while there is no team. */
export function TeamGate({ title, illustration, emptyMessage, screen: Screen }: TeamGateProps): ReactElement {
  const navigation = useNavigation();
  const team = useActiveTeam();
  // The key resets filters and scroll position when the team changes.
  if (team) return <Screen key={team.id} team={team} />;
  return (
    <TabScreen title={title}>
      <EmptyState illustration={illustration} title="No team yet" message={emptyMessage}>
        <Button label="Create your first team" onPress={() => navigation.navigate('TeamForm', {})} />
      </EmptyState>
    </TabScreen>
  );
}
