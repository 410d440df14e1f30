import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { Button, EmptyState } from '@/components/ui';
import { useAppStore } from '@/store/core/hooks';
import { mustChooseKeeper, type RotaPlan } from '@/store/rota/loadRotaPlan';
import { rotaStore } from '@/store/rota/rotaStore';

/** Stands in for a rota that does not exist or no longer fits. Its old minutes would mislead, so they are not shown. */
export function MissingRota({ plan }: { plan: RotaPlan }): ReactElement {
  const navigation = useNavigation();
  const generatePlan = useAppStore(rotaStore, (state) => state.generatePlan);
  const fixtureId = plan.fixture.id;
  const openSettings = () => navigation.navigate('RotaSettings', { fixtureId });
  const regenerate = useAction(async () => {
    if (plan.players.length === 0 || mustChooseKeeper(plan.input)) openSettings();
    else await generatePlan(fixtureId);
  });

  if (plan.status === 'locked') {
    return (
      <EmptyState illustration="pitch" title="No rota for this match" message="It was played without one.">
        <Button label="Match record" onPress={() => navigation.navigate('MatchRecord', { fixtureId })} />
      </EmptyState>
    );
  }
  if (plan.status !== 'outOfDate') {
    return (
      <EmptyState illustration="pitch" title="No rota yet" message="Plan one, and everyone gets a fair share.">
        <Button label="Plan rota" onPress={openSettings} />
      </EmptyState>
    );
  }
  const swapWarning = plan.rota?.editedByHand ? ' Your swaps won’t be kept.' : '';
  return (
    <EmptyState
      illustration="calendar"
      title="This rota is out of date"
      message={`Who’s playing, the formation or the match length has changed. Plan it again before you start.${swapWarning}`}
    >
      <Button label="Plan it again" icon={RefreshCw} isBusy={regenerate.isRunning} onPress={regenerate.run} />
      <Button label="Change settings" variant="secondary" onPress={openSettings} />
    </EmptyState>
  );
}
