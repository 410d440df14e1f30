import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { Button, EmptyState, PendingState } from '@/components/ui';
import type { StackScreenProps } from '@/navigation/routes';
import { RotaSettingsForm } from './settings/RotaSettingsForm';
import { useRotaPlan } from './useRotaPlan';

export function RotaSettingsScreen({ navigation, route }: StackScreenProps<'RotaSettings'>): ReactElement {
  const { fixtureId, isWholeDay = false } = route.params;
  const { plan, ...loadResult } = useRotaPlan(fixtureId);

  if (plan && plan.status !== 'locked' && plan.players.length > 0) {
    return <RotaSettingsForm plan={plan} isWholeDay={isWholeDay} navigation={navigation} />;
  }

  function openAvailability(): void {
    if (isWholeDay) navigation.goBack();
    else navigation.popTo('FixtureDetail', { fixtureId });
  }

  return (
    <StackScreen title="Rota settings" subtitle={plan?.fixture.opponent}>
      {!plan && <PendingState {...loadResult} />}
      {plan?.status === 'locked' && (
        <EmptyState
          illustration="flag"
          title="This match has kicked off"
          message="Its rota settings can’t be changed now."
        >
          <Button label="See the fixture" onPress={() => navigation.popTo('FixtureDetail', { fixtureId })} />
        </EmptyState>
      )}
      {plan && plan.status !== 'locked' && (
        <EmptyState
          illustration="shirt"
          title="Nobody is playing yet"
          message="A rota needs at least one player ticked as playing."
        >
          <Button label="Tick who’s playing" onPress={openAvailability} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
