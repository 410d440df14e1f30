import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState } from 'react';
import { showErrorToast, useAction } from '@/components/hooks/useAction';
import { hideToast, showToast } from '@/components/ui';
import { findSlotToFill } from '@/engine/match/lineup';
import { describeAction, describeOutcome } from '@/engine/match/matchText';
import type { StackRoutes } from '@/navigation/routes';
import { useAppStore, useServices } from '@/store/core/hooks';
import { matchStore, type ShownMatch } from '@/store/match/matchStore';
import type { LiveAction, LiveLogEntry } from '@/types/liveAction';

/** The clock itself shows that these happened. */
const UNCONFIRMED_ACTION_TYPES: readonly LiveAction['type'][] = ['pause', 'resume', 'startHalf'];

export type MatchSheet =
  | { type: 'goal' | 'assist' | 'penalty' | 'card' | 'injury' | 'arrival' | 'powerPlay' }
  | { type: 'change' | 'endHalf' | 'clock' | 'events' | 'undo' | 'forecast' | 'menu' }
  | { type: 'player' | 'swap' | 'replacement' | 'sinBin'; playerId: string }
  | { type: 'emptySlot'; slotIndex: number };

export interface MatchControls {
  openSheet(sheet: MatchSheet): void;
  closeSheet(): void;
  /** Each of these closes the open sheet, and reports its outcome in a toast. */
  performAction(action: LiveAction): void;
  replan(): void;
  undoAction(entry: LiveLogEntry): void;
}

export interface MatchProps {
  match: ShownMatch;
  controls: MatchControls;
}

/** `controls` keeps its identity when `sheet` changes. */
export function useMatchControls({ fixture, getName }: ShownMatch): {
  sheet: MatchSheet | null;
  controls: MatchControls;
} {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { haptics } = useServices();
  const storeAction = useAppStore(matchStore, (state) => state.performAction);
  const storeReplan = useAppStore(matchStore, (state) => state.replan);
  const storeUndo = useAppStore(matchStore, (state) => state.undoAction);
  const [sheet, setSheet] = useState<MatchSheet | null>(null);

  const { run: undoAction } = useAction(async (entry: LiveLogEntry) => {
    setSheet(null);
    await storeUndo(entry.sequence);
    haptics.play('selection');
    showToast({ tone: 'accent', message: `Undone. ${describeAction(entry.action, getName)}` });
  });

  const confirmAction = useCallback(
    (match: ShownMatch | null) => {
      const entry = match?.log.at(-1);
      if (!match || !entry) return;
      haptics.play('event');
      if (UNCONFIRMED_ACTION_TYPES.includes(entry.action.type)) return hideToast();
      const action = { label: 'Undo', onPress: () => undoAction(entry) };
      // A slot that needs a player opens a sheet, which a toast at the bottom would cover.
      const position = findSlotToFill(match.state, entry.action) === null ? 'bottom' : 'top';
      showToast({ message: describeOutcome(match.state, entry.action, getName), action, position });
    },
    [haptics, undoAction, getName],
  );

  const { run: replan } = useAction(async () => {
    setSheet(null);
    confirmAction(await storeReplan());
  });

  const { run: finishMatch } = useAction(async (action: LiveAction) => {
    await storeAction(action);
    haptics.play('event');
    navigation.replace('PostMatch', { fixtureId: fixture.id });
  });

  const controls = useMemo<MatchControls>(
    () => ({
      openSheet(nextSheet) {
        // A toast is drawn above a sheet and would cover some of its players.
        hideToast();
        setSheet(nextSheet);
      },
      closeSheet: () => setSheet(null),
      performAction(action) {
        setSheet(null);
        if (action.type === 'endHalf' && action.isMatchOver) finishMatch(action);
        else storeAction(action).then(confirmAction, showErrorToast);
      },
      replan,
      undoAction,
    }),
    [storeAction, confirmAction, finishMatch, replan, undoAction],
  );

  return { sheet, controls };
}
