import type { ReactElement } from 'react';
import { TabScreen } from '@/components/TabScreen';
import type { Team } from '@/types/team';

export function SquadScreen({ team }: { team: Team }): ReactElement {
  return (
    <TabScreen key={team.id} title="Squad">
      {null}
    </TabScreen>
  );
}
