import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, Notice, Section, Text } from '@/components/ui';
import { getFormation, hasKeeperSlot } from '@/engine/formations';
import {
  createResultInput,
  createResultSchema,
  isPlanUsed,
  previewResult,
  type ResultInput,
  type ResultSetup,
} from '@/engine/match/record/manualResult';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import { describeCleanSheet, listCleanSheetKeeperIds } from '@/engine/match/record/recordText';
import { createId } from '@/store/core/createId';
import { useAppStore } from '@/store/core/hooks';
import { recordStore } from '@/store/record/recordStore';
import { formatStoredDate } from '@/utils/dates';
import { formatList } from '@/utils/labels';
import { TotalWarnings } from '../minutes/TotalWarnings';
import type { RecordView } from '../useRecordView';
import { AttendanceField } from './AttendanceField';
import { KeeperField } from './KeeperField';
import { MinutesTable } from './MinutesTable';
import type { ResultDraft } from './ResultDraft';
import { ResultEvents } from './ResultEvents';

export function ResultForm({ view, onSaved }: { view: RecordView; onSaved(): void }): ReactElement {
  const saveManualResult = useAppStore(recordStore, (state) => state.saveManualResult);
  const { getName, getPlayer } = view;
  // Captured on opening, so that the reload after saving does not change the form while it closes.
  const [setup] = useState<ResultSetup>({ fixture: view.record.fixture, squad: view.squad, plan: view.plan });
  const { fixture } = setup;
  const [defaultValues] = useState(() => createResultInput(setup, { fixtureId: fixture.id, createId }));
  const resolver = useMemo(() => zodResolver(createResultSchema(setup)), [setup]);

  const form = useForm<ResultInput, unknown, MatchRecord>({ resolver, defaultValues });
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const input = useWatch({ control: form.control, compute: (values) => values });
  const preview = previewResult(setup, input);

  /** Any answer can change another field's default or limit, so the whole form is validated again. */
  function updateInput(update: (current: ResultInput) => ResultInput): void {
    form.reset(update(form.getValues()), { keepDefaultValues: true, keepErrors: true });
    void form.trigger();
  }

  const submit = useFormSubmit(form, async (result) => {
    await saveManualResult(result);
    allowLeaving();
    onSaved();
  });

  const draft: ResultDraft = { setup, input, preview, getName, getPlayer, updateInput };
  const hasKeeper = hasKeeperSlot(getFormation(fixture.formationId));
  const invalidNames = input.players
    .filter((_player, index) => errors.players?.[index])
    .map(({ playerId }) => getName(playerId));
  const errorMessage =
    invalidNames.length > 0 ? `Check the minutes for ${formatList(invalidNames)}.` : errors.root?.message;
  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button label="Save result" isBusy={submit.isRunning} onPress={submit.run} />
    </>
  );
  return (
    <StackScreen
      title="Enter result"
      subtitle={`${formatStoredDate(fixture.kickOff, 'ddd D MMM')} · ${fixture.opponent}`}
      footer={footer}
    >
      <ResultEvents draft={draft} teamName={view.team.name} />
      <AttendanceField draft={draft} />
      {preview.playerMatches.length > 0 && (
        <>
          {hasKeeper && <KeeperField draft={draft} />}
          <Notice
            tone={listCleanSheetKeeperIds(preview).length > 0 ? 'success' : 'accent'}
            message={describeCleanSheet(preview, getName)}
          />
          <Section
            title="Minutes"
            accessory={
              <Text variant="caption" colour="textSecondary">
                {isPlanUsed(setup.plan, input.keeperId) ? 'Filled in from the rota' : 'Filled in as equal shares'}
              </Text>
            }
          >
            <MinutesTable draft={draft} errors={errors.players} hasKeeper={hasKeeper} />
            <TotalWarnings record={preview} />
          </Section>
        </>
      )}
    </StackScreen>
  );
}
