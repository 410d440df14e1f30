import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { StackScreen } from '@/components/StackScreen';
import { hideToast, IconButton } from '@/components/ui';
import { getFormation } from '@/engine/formations';
import { summariseRota } from '@/engine/rota/summary';
import { createNameLookup } from '@/engine/share/planWording';
import { useAppStore } from '@/store/core/hooks';
import { mustChooseKeeper, type RotaPlan } from '@/store/rota/loadRotaPlan';
import { rotaStore, type PlanOverrides } from '@/store/rota/rotaStore';
import { useConfirmReplacement } from '../useRotaPlan';
import { PreviewContent } from './PreviewContent';
import { PreviewFooter } from './PreviewFooter';
import { SharePlanSheet } from './SharePlanSheet';
import { useSwapActions } from './useSwapActions';

export function RotaPreview({ plan }: { plan: RotaPlan }): ReactElement {
  const { fixture, input, segments } = plan;
  const navigation = useNavigation();
  const generatePlan = useAppStore(rotaStore, (state) => state.generatePlan);
  const canUndo = useAppStore(rotaStore, (state) => state.undoStack.length > 0);
  const confirmReplacement = useConfirmReplacement(plan);
  const [isSharing, setIsSharing] = useState(false);

  const getName = useMemo(() => createNameLookup(plan.players), [plan.players]);
  const summary = useMemo(() => summariseRota(input, segments), [input, segments]);
  const { selectedCell, actions } = useSwapActions(getName);
  const isEditable = plan.status === 'ready';
  const viewProps = { plan, summary, getName, selectedCell, actions: isEditable ? actions : null };

  function finishEditing(): void {
    actions.selectCell(null);
    hideToast();
  }

  const generate = useAction((overrides: PlanOverrides) => generatePlan(fixture.id, overrides));

  function openSettings(): void {
    finishEditing();
    navigation.navigate('RotaSettings', { fixtureId: fixture.id });
  }

  async function replaceRota(overrides: PlanOverrides): Promise<void> {
    // A chosen keeper may have been marked not in goal since the rota was planned.
    if (mustChooseKeeper({ ...input, ...overrides })) return openSettings();
    finishEditing();
    if (await confirmReplacement()) generate.run(overrides);
  }

  const headerActions = (
    <>
      {isEditable && canUndo && <IconButton icon={Undo2} label="Undo last swap" onPress={actions.undoSwap} />}
      {isEditable && <IconButton icon={SlidersHorizontal} label="Rota settings" onPress={openSettings} />}
      <IconButton icon={Share} label="Share the plan" onPress={() => setIsSharing(true)} />
    </>
  );
  const footer = (
    <PreviewFooter
      {...viewProps}
      isGenerating={generate.isRunning}
      onTryAnother={() => replaceRota({ seed: input.seed + 1 })}
    />
  );

  return (
    <StackScreen
      title="Rota"
      subtitle={`${fixture.opponent} · ${getFormation(fixture.formationId).name}`}
      actions={headerActions}
      footer={footer}
      isScrollable={false}
    >
      <PreviewContent
        {...viewProps}
        onApplyFix={(settings) => replaceRota({ settings: { ...input.settings, ...settings } })}
      />
      {isSharing && <SharePlanSheet plan={{ ...plan, summary }} onClose={() => setIsSharing(false)} />}
    </StackScreen>
  );
}
