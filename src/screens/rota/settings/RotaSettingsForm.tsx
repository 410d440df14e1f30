import { zodResolver } from '@hookform/resolvers/zod';
import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { usePlanDay } from '@/components/hooks/usePlanDay';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, Section, Text } from '@/components/ui';
import { getFormation, hasKeeperSlot } from '@/engine/formations';
import { getSquadStatus } from '@/engine/rota/settings';
import type { RotaOptions } from '@/engine/rota/types';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import type { RotaPlan } from '@/store/rota/loadRotaPlan';
import { rotaStore } from '@/store/rota/rotaStore';
import { formatHalves } from '@/utils/labels';
import { useConfirmReplacement } from '../useRotaPlan';
import { addTypedMinutes, createRotaFormSchema, type RotaFormValues } from './formSchema';
import { KeeperFields } from './KeeperFields';
import { BenchFields, PositionFields } from './OptionFields';
import { ScheduleFields } from './ScheduleFields';
import { SquadNotice } from './SquadNotice';

interface RotaSettingsFormProps extends Pick<StackScreenProps<'RotaSettings'>, 'navigation'> {
  plan: RotaPlan;
  isWholeDay: boolean;
}

export function RotaSettingsForm({ plan, isWholeDay, navigation }: RotaSettingsFormProps): ReactElement {
  const { fixture, players, input } = plan;
  const formation = getFormation(fixture.formationId);
  const hasBench = isWholeDay || getSquadStatus(players.length, input.slots.length) === 'bench';
  const generatePlan = useAppStore(rotaStore, (state) => state.generatePlan);
  const planDay = usePlanDay();
  const confirmReplacement = useConfirmReplacement(plan);

  const form = useForm<RotaFormValues>({
    resolver: zodResolver(createRotaFormSchema(input)),
    defaultValues: { ...input.settings, customText: '' },
  });
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  async function planMatch(settings: RotaOptions): Promise<void> {
    if (!(await confirmReplacement())) return;
    await generatePlan(fixture.id, { settings });
    allowLeaving();
    navigation.popTo('RotaPreview', { fixtureId: fixture.id });
  }

  async function planWholeDay(tournamentDayId: string, settings: RotaOptions): Promise<void> {
    await planDay(tournamentDayId, settings);
    allowLeaving();
    navigation.popTo('TournamentDay', { tournamentDayId });
  }

  const submit = useFormSubmit(form, (values) => {
    const settings = omit(values, ['customText']);
    const { tournamentDayId } = fixture;
    return isWholeDay && tournamentDayId !== null ? planWholeDay(tournamentDayId, settings) : planMatch(settings);
  });

  function generate(): void {
    if (!hasBench || addTypedMinutes(form, input)) submit.run();
  }

  // The field at fault may be scrolled out of view, so the footer also says why nothing happened.
  const scheduleMessage = errors.changeEvery || errors.customChanges ? 'Make changes less often first.' : undefined;
  const errorMessage = errors.root?.message ?? errors.keeperIds?.message ?? scheduleMessage;
  const actionLabel = isWholeDay ? 'Plan the day' : 'Generate';
  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={submit.isRunning ? 'Sharing out the minutes…' : actionLabel}
        isBusy={submit.isRunning}
        onPress={generate}
      />
    </>
  );
  const subtitle = `${players.length} playing · ${formatHalves(fixture)} · ${isWholeDay ? 'Whole day' : fixture.opponent}`;

  return (
    <StackScreen title="Rota settings" subtitle={subtitle} footer={footer}>
      <SquadNotice input={input} />
      {hasKeeperSlot(formation) ? (
        <KeeperFields form={form} players={players} />
      ) : (
        <Section title="In goal">
          <Text variant="caption" colour="textSecondary">
            {`The ${formation.name} formation has no keeper, so everyone plays outfield.`}
          </Text>
        </Section>
      )}
      {hasBench && <ScheduleFields form={form} match={input} />}
      <PositionFields form={form} />
      {hasBench && <BenchFields form={form} />}
    </StackScreen>
  );
}
