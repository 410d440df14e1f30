import { backupStore } from '@/store/backup/backupStore';
import type { TestStores } from '../../builders';

/** Exports a backup and returns the text that reached the share sheet. */
export async function exportText(stores: TestStores): Promise<string> {
  await stores.getState(backupStore).exportBackup();
  const { sharedFiles } = stores.services.files;
  return sharedFiles[sharedFiles.length - 1].content;
}

export async function importText(stores: TestStores, text: string): Promise<void> {
  stores.services.files.setPickedText(text);
  const backup = await stores.getState(backupStore).pickBackup();
  if (!backup) throw new Error('pickBackup resolved to null although a file was picked');
  await stores.getState(backupStore).restoreBackup(backup);
}
