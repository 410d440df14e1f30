import { useEffect, useState } from 'react';
import type { PhotoPickResult, PhotoSource } from '@/services/types';
import { useServices } from '../core/hooks';
import { deletePhotos } from '../deletePhotos';

export interface DraftPhotos {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Marks a photo as saved with a player, so that it outlives the form. */
  keepPhoto(photoPath: string | null): void;
}

/** A picked photo is stored at once. This deletes those that the form never saved, when it closes. */
export function useDraftPhotos(): DraftPhotos {
  const { photos } = useServices();
  const [draftPaths] = useState(() => new Set<string | null>());

  useEffect(() => () => void deletePhotos(photos, draftPaths), [draftPaths, photos]);

  return {
    async pickPhoto(source) {
      const result = await photos.pickPhoto(source);
      if (result.status === 'picked') draftPaths.add(result.photoPath);
      return result;
    },
    keepPhoto: (photoPath) => void draftPaths.delete(photoPath),
  };
}
