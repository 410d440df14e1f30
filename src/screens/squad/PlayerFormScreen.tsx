import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, PendingState, showToast } from '@/components/ui';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus } from '@/store/core/useLoadOnFocus';
import { squadStore } from '@/store/squad/squadStore';
import { useDraftPhotos } from '@/store/squad/useDraftPhotos';
import { NEW_PLAYER_DETAILS, type Player, type PlayerDetails } from '@/types/player';
import { PlayerFields } from './PlayerFields';
import { getPlayerFormValues, playerFormSchema, type PlayerFormValues } from './playerForm';
import { RemovePlayerButton } from './RemovePlayerButton';

type ScreenProps = StackScreenProps<'PlayerForm'>;

interface PlayerEditorProps extends Pick<ScreenProps, 'navigation'> {
  /** Absent for a new player. */
  player?: Player;
  onSave(details: PlayerDetails): Promise<void>;
}

function PlayerEditor({ navigation, player, onSave }: PlayerEditorProps): ReactElement {
  const form = useForm<PlayerFormValues, unknown, PlayerDetails>({
    resolver: zodResolver(playerFormSchema),
    defaultValues: getPlayerFormValues(player ?? NEW_PLAYER_DETAILS),
  });
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const draftPhotos = useDraftPhotos();

  const submit = useFormSubmit(form, async (details) => {
    await onSave(details);
    draftPhotos.keepPhoto(details.photoPath);
    allowLeaving();
    navigation.goBack();
  });

  const [addedCount, setAddedCount] = useState(0);
  const submitAndAddAnother = useFormSubmit(form, async (details) => {
    await onSave(details);
    draftPhotos.keepPhoto(details.photoPath);
    showToast({ message: `${details.name} added`, position: 'top' });
    setAddedCount(addedCount + 1);
  });
  // react-hook-form updates its own state after the submit handler returns, so the reset follows in an effect.
  useEffect(() => {
    if (addedCount === 0) return;
    form.reset(undefined, { keepFieldsRef: true });
    form.setFocus('name');
  }, [addedCount, form]);

  function closeAfterRemoval(): void {
    allowLeaving();
    navigation.popTo('Tabs');
  }

  const footer = (
    <>
      <ErrorNotice message={errors.root?.message} />
      <Button label="Save" isBusy={submit.isRunning} isDisabled={submitAndAddAnother.isRunning} onPress={submit.run} />
    </>
  );
  return (
    <StackScreen title={player ? 'Edit player' : 'New player'} footer={footer}>
      <PlayerFields form={form} draftPhotos={draftPhotos} />
      {!player && (
        <Button
          label="Save and add another"
          variant="secondary"
          isBusy={submitAndAddAnother.isRunning}
          isDisabled={submit.isRunning}
          onPress={submitAndAddAnother.run}
        />
      )}
      {player && !player.archived && <RemovePlayerButton player={player} onRemoved={closeAfterRemoval} />}
    </StackScreen>
  );
}

function ExistingPlayerEditor({
  navigation,
  playerId,
}: Pick<ScreenProps, 'navigation'> & { playerId: string }): ReactElement {
  const getPlayer = useAppStore(squadStore, (state) => state.getPlayer);
  const updatePlayer = useAppStore(squadStore, (state) => state.updatePlayer);
  const [player, setPlayer] = useState<Player>();
  const loadResult = useLoadOnFocus(useCallback(() => getPlayer(playerId).then(setPlayer), [getPlayer, playerId]));
  if (!player) {
    return (
      <StackScreen title="Edit player">
        <PendingState {...loadResult} />
      </StackScreen>
    );
  }
  return <PlayerEditor navigation={navigation} player={player} onSave={(details) => updatePlayer(playerId, details)} />;
}

export function PlayerFormScreen({ navigation, route: { params } }: ScreenProps): ReactElement {
  const addPlayers = useAppStore(squadStore, (state) => state.addPlayers);
  if ('playerId' in params) return <ExistingPlayerEditor navigation={navigation} playerId={params.playerId} />;
  return <PlayerEditor navigation={navigation} onSave={(details) => addPlayers(params.teamId, [details])} />;
}
