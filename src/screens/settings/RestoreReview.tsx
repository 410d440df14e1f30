import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { StackScreen } from '@/components/StackScreen';
import { Button, Notice, showToast, useRequestConfirmation } from '@/components/ui';
import { backupStore } from '@/store/backup/backupStore';
import { useAppStore } from '@/store/core/hooks';
import { matchStore } from '@/store/match/matchStore';
import { teamStore } from '@/store/teamStore';
import type { Backup } from '@/types/backup';
import { getErrorMessage } from '@/types/errors';
import type { Team } from '@/types/team';
import { BackupContents } from './BackupContents';

function describeLoss(teams: readonly Team[], liveOpponent: string | undefined): string {
  const teamsText = teams.length === 1 ? teams[0].name : `your ${teams.length} teams`;
  const liveText = liveOpponent === undefined ? '' : ` So does the live match against ${liveOpponent}.`;
  return `Everything on this phone for ${teamsText} goes: players, photos, fixtures and records.${liveText} You’ll have only what the backup holds, and this can’t be undone.`;
}

interface RestoreReviewProps {
  backup: Backup;
  onCancel(): void;
}

/** The second step of the Backup screen: the coach checks the file's contents and restores it. */
export function RestoreReview({ backup, onCancel }: RestoreReviewProps): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useRequestConfirmation();
  const restoreBackup = useAppStore(backupStore, (state) => state.restoreBackup);
  const teams = useAppStore(teamStore, (state) => state.teams);
  const liveOpponent = useAppStore(matchStore, (state) => state.match?.fixture.opponent);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const restore = useAction(
    async () => {
      setErrorMessage(null);
      await restoreBackup(backup);
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast({ message: 'Backup restored' });
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  const confirmRestore = useAction(async () => {
    const isConfirmed =
      teams.length === 0 ||
      (await requestConfirmation({
        title: 'Replace everything?',
        message: describeLoss(teams, liveOpponent),
        confirmLabel: 'Replace everything',
        cancelLabel: 'Keep my data',
        isDestructive: true,
      }));
    if (isConfirmed) restore.run();
  });

  // Back returns to the first step, except during the restore, which would replace an edit made on another screen.
  usePreventRemove(true, ({ data }) => {
    if (data.action.type === 'RESET') navigation.dispatch(data.action);
    else if (!restore.isRunning) onCancel();
  });

  const footer = (
    <>
      <Button
        label={restore.isRunning ? 'Restoring…' : 'Restore this backup'}
        isBusy={restore.isRunning}
        onPress={confirmRestore.run}
      />
      <Button label="Cancel" variant="plain" size="small" isDisabled={restore.isRunning} onPress={onCancel} />
    </>
  );
  // The key scrolls back to the top, where a failure shows.
  return (
    <StackScreen key={errorMessage} title="Restore" subtitle="Check what this backup holds" footer={footer}>
      {errorMessage !== null && <Notice tone="danger" title="Nothing was changed" message={errorMessage} />}
      <BackupContents backup={backup} />
    </StackScreen>
  );
}
