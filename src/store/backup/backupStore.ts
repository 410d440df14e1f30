import { noop } from 'es-toolkit';
import { replaceAllTables, selectAllPhotoPaths, selectAllTables } from '@/database/queries/backup';
import { checkImportSize, getBackupFileName, parseBackup, serializeBackup } from '@/engine/backup/backupFile';
import type { Backup, BackupTables } from '@/types/backup';
import { formatIsoDate } from '@/utils/dates';
import type { StoreContext, StoreDefinition } from '../core/StoreContext';
import { deletePhotos } from '../deletePhotos';
import { alertStore } from '../match/alertStore';
import { matchStore } from '../match/matchStore';
import { preferencesStore } from '../preferencesStore';
import { teamStore } from '../teamStore';
import { commitWithPhotos, readPhotos } from './backupPhotos';

export interface BackupState {
  /** Writes every team and photo to one file and opens the share sheet. */
  exportBackup(): Promise<void>;
  /** Validates the file that the coach chooses, and changes nothing. Resolves to null if they cancel. */
  pickBackup(): Promise<Backup | null>;
  /** Replaces all data and photos with a result of `pickBackup`. If it rejects, both are as they were. */
  restoreBackup(backup: Backup): Promise<void>;
}

/** A path belongs to one phone, so none is exported, and one that a file holds anyway is discarded. */
function replacePhotoPaths(tables: BackupTables, photoPathsByPlayerId: ReadonlyMap<string, string>): BackupTables {
  const players = tables.players.map((player) => ({
    ...player,
    photoPath: photoPathsByPlayerId.get(player.id) ?? null,
  }));
  return { ...tables, players };
}

/** Resolves to the photo paths of the data that it replaced. */
function commitBackup({ database, services }: StoreContext, { tables, photos }: Backup): Promise<string[]> {
  return commitWithPhotos(services.photos, photos, (photoPathsByPlayerId) =>
    database.write(async (connection) => {
      const replacedPhotoPaths = await selectAllPhotoPaths(connection);
      await replaceAllTables(connection, replacePhotoPaths(tables, photoPathsByPlayerId));
      return replacedPhotoPaths;
    }),
  );
}

/** Never rejects: the restore is committed, and each screen reports a failed load itself. */
async function reloadStores({ getStore, resetStores }: StoreContext): Promise<void> {
  resetStores([preferencesStore, teamStore, matchStore, alertStore]);
  await Promise.allSettled([getStore(teamStore).getState().loadTeams(), getStore(matchStore).getState().loadMatch()]);
  await getStore(alertStore).getState().reconcileAlerts();
}

export const backupStore: StoreDefinition<BackupState> = (_store, context) => {
  const { database, services, getStore } = context;

  /** The date is only a reminder, so failing to store it must not report the backup as failed. */
  function recordBackupDate(lastBackupAt: string): Promise<void> {
    return getStore(preferencesStore).getState().updatePreferences({ lastBackupAt }).catch(noop);
  }

  return {
    async exportBackup() {
      const now = services.clock.getNow();
      const exportedAt = new Date(now).toISOString();
      const tables = await database.read(selectAllTables);
      const photos = await readPhotos(services.photos, tables.players);
      await services.files.shareFile({
        fileName: getBackupFileName(formatIsoDate(now)),
        mimeType: 'application/json',
        content: serializeBackup({ exportedAt, tables: replacePhotoPaths(tables, new Map()), photos }),
      });
      await recordBackupDate(exportedAt);
    },

    async pickBackup() {
      const file = await services.files.pickFile();
      if (!file) return null;
      checkImportSize(file.byteCount);
      return parseBackup(await file.readText());
    },

    async restoreBackup(backup) {
      const replacedPhotoPaths = await commitBackup(context, backup);
      await reloadStores(context);
      await deletePhotos(services.photos, replacedPhotoPaths);
      await recordBackupDate(backup.exportedAt);
    },
  };
};
