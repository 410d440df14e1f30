import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRequestConfirmation } from '@/components/ui';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus, type LoadResult } from '@/store/core/useLoadOnFocus';
import type { RotaPlan } from '@/store/rota/loadRotaPlan';
import { rotaStore } from '@/store/rota/rotaStore';

/** `plan` is null until this fixture's plan has loaded. The screen closes if the fixture was deleted on one above it. */
export function useRotaPlan(fixtureId: string): LoadResult & { plan: RotaPlan | null } {
  const navigation = useNavigation();
  const loadPlan = useAppStore(rotaStore, (state) => state.loadPlan);
  const plan = useAppStore(rotaStore, (state) => (state.plan?.fixture.id === fixtureId ? state.plan : null));
  const loadResult = useLoadOnFocus(
    useCallback(async () => {
      if (!(await loadPlan(fixtureId)) && navigation.isFocused()) navigation.goBack();
    }, [loadPlan, navigation, fixtureId]),
  );
  return { plan, ...loadResult };
}

/** Returns a function that resolves to true if `plan` may be replaced. It asks only when swaps would be lost. */
export function useConfirmReplacement({ status, rota }: RotaPlan): () => Promise<boolean> {
  const requestConfirmation = useRequestConfirmation();
  return async () =>
    status !== 'ready' ||
    !rota?.editedByHand ||
    requestConfirmation({
      title: 'Replace your swaps?',
      message: 'You changed this rota by hand. A new one won’t keep those swaps.',
      confirmLabel: 'Replace rota',
      cancelLabel: 'Keep my swaps',
      isDestructive: true,
    });
}
