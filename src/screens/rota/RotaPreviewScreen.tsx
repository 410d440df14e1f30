import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { PendingState } from '@/components/ui';
import type { StackScreenProps } from '@/navigation/routes';
import { MissingRota } from './preview/MissingRota';
import { RotaPreview } from './preview/RotaPreview';
import { useRotaPlan } from './useRotaPlan';

export function RotaPreviewScreen({ route }: StackScreenProps<'RotaPreview'>): ReactElement {
  const { plan: loadedPlan, ...loadResult } = useRotaPlan(route.params.fixtureId);
  const plan = loadResult.errorMessage === null ? loadedPlan : undefined;
  if (plan && plan.status !== 'outOfDate' && plan.segments.length > 0 && plan.players.length > 0) {
    return <RotaPreview plan={plan} />;
  }
  return (
    <StackScreen title="Rota" subtitle={plan?.fixture.opponent}>
      {plan ? <MissingRota plan={plan} /> : <PendingState {...loadResult} />}
    </StackScreen>
  );
}
