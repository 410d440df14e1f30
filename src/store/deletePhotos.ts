import type { PhotoStorage } from '@/services/types';

/** Never rejects: a file that stays behind is unreferenced, and must not make a committed write look failed. */
export async function deletePhotos(storage: PhotoStorage, photoPaths: Iterable<string | null>): Promise<void> {
  await Promise.allSettled([...photoPaths].map((photoPath) => photoPath && storage.deletePhoto(photoPath)));
}
