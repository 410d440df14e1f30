import type { PhotoPickResult, PhotoSource, PhotoStorage } from '@/services/types';

/** The base64 of a JPEG's first and last markers. */
export const PICKED_PHOTO_BASE64 = '/9j/2Q==';

export interface FakePhotoStorage extends PhotoStorage {
  base64ByPath: Map<string, string>;
  /** The outcome of `pickPhoto`; "picked" at first. */
  pickStatus: PhotoPickResult['status'];
  pickedSources: PhotoSource[];
  /** Storing more photos than this fails as on a full disk. */
  maxPhotoCount: number;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  let writeCount = 0;
  const photos: FakePhotoStorage = {
    base64ByPath: new Map(),
    pickStatus: 'picked',
    pickedSources: [],
    maxPhotoCount: Infinity,

    async pickPhoto(source) {
      photos.pickedSources.push(source);
      if (photos.pickStatus !== 'picked') return { status: photos.pickStatus };
      return { status: 'picked', photoPath: await photos.writePhotoBase64(PICKED_PHOTO_BASE64) };
    },
    getPhotoUri: (photoPath) => `file:///documents/${photoPath}`,
    readPhotoBase64: async (photoPath) => photos.base64ByPath.get(photoPath) ?? null,
    async writePhotoBase64(base64) {
      if (photos.base64ByPath.size >= photos.maxPhotoCount) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
      const photoPath = `photos/photo-${++writeCount}.jpg`;
      photos.base64ByPath.set(photoPath, base64);
      return photoPath;
    },
    deletePhoto: async (photoPath) => void photos.base64ByPath.delete(photoPath),
  };
  return photos;
}
