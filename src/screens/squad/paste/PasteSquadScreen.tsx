import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAction } from '@/components/hooks/useAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, FormTextField, showToast, useRequestConfirmation } from '@/components/ui';
import { readSquadText, type SquadTextResult } from '@/engine/squad/parseSquadText';
import { assertSquadSize } from '@/engine/squad/squadRules';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import { squadStore } from '@/store/squad/squadStore';
import { useSquad } from '@/store/squad/useSquad';
import { UserError } from '@/types/errors';
import type { Player, PlayerDetails } from '@/types/player';
import { formatCount } from '@/utils/labels';
import { SquadPreview } from './SquadPreview';

export function PasteSquadScreen({ route }: StackScreenProps<'PasteSquad'>): ReactElement {
  const { teamId } = route.params;
  const addPlayers = useAppStore(squadStore, (state) => state.addPlayers);
  const { players = [] } = useSquad(teamId);
  const requestConfirmation = useRequestConfirmation();
  const form = useForm({ defaultValues: { text: '' } });
  const { errors, isDirty } = form.formState;
  const [preview, setPreview] = useState<{ result: SquadTextResult; teammates: Player[] } | null>(null);
  useDiscardGuard(isDirty && !preview);

  const submit = useFormSubmit(form, async ({ text }) => {
    const result = readSquadText(text);
    if (result.players.length + result.unreadLines.length === 0)
      throw new UserError('Paste or type some names first.', 'text');
    assertSquadSize(result.players.length);
    setPreview({ result, teammates: players.filter((player) => !player.archived) });
  });

  const returnToText = useAction(async (hasEdits: boolean) => {
    const isConfirmed =
      !hasEdits ||
      (await requestConfirmation({
        title: 'Go back to the text?',
        message: 'The changes you made to these rows will be lost.',
        confirmLabel: 'Go back',
        isDestructive: true,
      }));
    if (isConfirmed) setPreview(null);
  });

  async function savePlayers(detailsList: PlayerDetails[]): Promise<void> {
    await addPlayers(teamId, detailsList);
    showToast({ message: `${formatCount(detailsList.length, 'player')} added` });
  }

  if (preview) return <SquadPreview {...preview} onSave={savePlayers} onEditText={returnToText.run} />;

  const footer = (
    <>
      <ErrorNotice message={errors.root?.message} />
      <Button label="Check names" onPress={submit.run} />
    </>
  );
  return (
    <StackScreen title="Paste a squad" footer={footer}>
      <FormTextField
        control={form.control}
        name="text"
        label="Players"
        hint="From a chat message or a spreadsheet. Shirt numbers and positions are picked up too. Parent and contact details are never saved."
        placeholder={'1 Amara - GK\n7 Finn - MID\nHana'}
        multiline
        autoFocus
        autoCorrect={false}
        inputStyle={styles.input}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
