import type { PhotoStorage } from '@/services/types';
import { backupPhotoSchema, type BackupPhoto } from '@/types/backup';
import type { Player } from '@/types/player';
import { deletePhotos } from '../deletePhotos';

/** Leaves out a photo whose file is missing or is not a JPEG, so that it stops neither the export nor the import. */
export async function readPhotos(storage: PhotoStorage, players: readonly Player[]): Promise<BackupPhoto[]> {
  const photos: BackupPhoto[] = [];
  for (const { id: playerId, photoPath } of players) {
    if (photoPath === null) continue;
    const photo = backupPhotoSchema.safeParse({ playerId, jpegBase64: await storage.readPhotoBase64(photoPath) });
    if (photo.success) photos.push(photo.data);
  }
  return photos;
}

/** Stores `photos` under new names and passes the paths to `commit`. If either step fails, the new files are deleted. */
export async function commitWithPhotos<Result>(
  storage: PhotoStorage,
  photos: readonly BackupPhoto[],
  commit: (photoPathsByPlayerId: ReadonlyMap<string, string>) => Promise<Result>,
): Promise<Result> {
  const photoPathsByPlayerId = new Map<string, string>();
  try {
    for (const { playerId, jpegBase64 } of photos) {
      photoPathsByPlayerId.set(playerId, await storage.writePhotoBase64(jpegBase64));
    }
    return await commit(photoPathsByPlayerId);
  } catch (error) {
    await deletePhotos(storage, photoPathsByPlayerId.values());
    throw error;
  }
}
