import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/components/hooks/useAction';
import { StackScreen } from '@/components/StackScreen';
import { Button, Card, EmptyState, Icon, ListCard, ListRow, Notice, Text } from '@/components/ui';
import { backupStore } from '@/store/backup/backupStore';
import { useAppStore, useServices } from '@/store/core/hooks';
import { preferencesStore } from '@/store/preferencesStore';
import { teamStore } from '@/store/teamStore';
import type { Backup } from '@/types/backup';
import { getErrorMessage } from '@/types/errors';
import { formatBackupDate } from './backupDate';
import { RestoreReview } from './RestoreReview';
import { RowIcon } from './RowIcon';

function BackupOverview(): ReactElement {
  const lastBackupAt = useAppStore(preferencesStore, (state) => state.preferences.lastBackupAt);
  const now = useServices().clock.getNow();
  return (
    <>
      <Card variant="raised" style={styles.status}>
        <Icon icon={lastBackupAt ? ShieldCheck : ShieldAlert} size={28} colour={lastBackupAt ? 'success' : 'warning'} />
        <View style={styles.statusText}>
          <Text role="heading" variant="heading">
            {lastBackupAt ? `Last backup ${formatBackupDate(lastBackupAt, now)}` : 'No backup yet'}
          </Text>
          <Text variant="caption" colour="textSecondary">
            {lastBackupAt ? 'Anything added since is only on this phone.' : 'Your season is only on this phone.'}
          </Text>
        </View>
      </Card>
      <ListCard>
        <ListRow
          title="One file, every team"
          subtitle="Players, photos, fixtures, rotas and match records."
          leading={<RowIcon icon={Users} />}
        />
        <ListRow
          title="Keep it off this phone"
          subtitle="Save it to your cloud drive, or email it to yourself."
          leading={<RowIcon icon={CloudUpload} />}
        />
        <ListRow
          title="Keep it private"
          subtitle="It has the children’s names, photos, ratings and your notes."
          leading={<RowIcon icon={Lock} />}
        />
      </ListCard>
    </>
  );
}

export function BackupScreen(): ReactElement {
  const { exportBackup, pickBackup } = useAppStore(backupStore, (state) => state);
  const hasTeam = useAppStore(teamStore, (state) => state.teams.length > 0);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);

  const exportAction = useAction(
    async () => {
      setFailure(null);
      await exportBackup();
    },
    (error) => setFailure({ title: 'No backup was made', message: getErrorMessage(error) }),
  );
  const pickAction = useAction(
    async () => {
      setFailure(null);
      setPickedBackup(await pickBackup());
    },
    (error) => setFailure({ title: 'Nothing was changed', message: getErrorMessage(error) }),
  );

  if (pickedBackup) return <RestoreReview backup={pickedBackup} onCancel={() => setPickedBackup(null)} />;

  const footer = (
    <>
      {hasTeam && (
        <Button
          label={exportAction.isRunning ? 'Making the backup…' : 'Back up now'}
          icon={Share}
          isBusy={exportAction.isRunning}
          isDisabled={pickAction.isRunning}
          onPress={exportAction.run}
        />
      )}
      <Button
        label={pickAction.isRunning ? 'Checking the file…' : 'Restore from a file'}
        icon={FolderOpen}
        variant={hasTeam ? 'secondary' : 'primary'}
        isBusy={pickAction.isRunning}
        isDisabled={exportAction.isRunning}
        onPress={pickAction.run}
      />
    </>
  );
  // A failure's text can outgrow the footer in a large font, so it shows at the top, and the key scrolls back there.
  return (
    <StackScreen key={failure?.message} title="Backup" footer={footer}>
      {failure && <Notice tone="danger" {...failure} />}
      {hasTeam ? (
        <BackupOverview />
      ) : (
        <EmptyState
          illustration="shirt"
          title="Bring your teams back"
          message="Choose an Evenside backup file. You’ll see what it holds before it’s restored."
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  statusText: { flex: 1 },
});
