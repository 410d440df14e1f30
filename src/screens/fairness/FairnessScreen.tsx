import type { ReactElement } from 'react';
import { TabScreen } from '@/components/TabScreen';
import type { Team } from '@/types/team';

export function FairnessScreen({ team }: { team: Team }): ReactElement {
  return (
    <TabScreen key={team.id} title="Fairness">
      {null}
    </TabScreen>
  );
}
