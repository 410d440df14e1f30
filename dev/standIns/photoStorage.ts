import type { PhotoStorage } from '@/services/types';
import { createId } from '@/store/core/createId';
import type { PreviewOptions } from '../options';
import { chooseFile } from './chooseFile';
import { assertDiskHasSpace, type FailureSwitch } from './failures';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';
const PHOTO_WIDTH = 320;

async function encodeResizedJpeg(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file, { resizeWidth: PHOTO_WIDTH, resizeQuality: 'high' });
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8).slice(JPEG_URI_PREFIX.length);
}

/** Keeps photos in localStorage. The camera and the library both open the file chooser. */
export function createPreviewPhotoStorage(
  namespace: string,
  failureSwitch: FailureSwitch,
  options: PreviewOptions,
): PhotoStorage {
  const getKey = (photoPath: string) => `${namespace}:${photoPath}`;

  async function writePhotoBase64(base64: string): Promise<string> {
    assertDiskHasSpace(failureSwitch);
    const photoPath = `photos/${createId()}.jpg`;
    localStorage.setItem(getKey(photoPath), base64);
    return photoPath;
  }

  return {
    async pickPhoto() {
      if (options.photos === 'denied') return { status: 'denied' };
      const file = await chooseFile('image/*');
      if (!file) return { status: 'cancelled' };
      return { status: 'picked', photoPath: await writePhotoBase64(await encodeResizedJpeg(file)) };
    },
    getPhotoUri: (photoPath) => JPEG_URI_PREFIX + (localStorage.getItem(getKey(photoPath)) ?? ''),
    readPhotoBase64: async (photoPath) => localStorage.getItem(getKey(photoPath)),
    writePhotoBase64,
    deletePhoto: async (photoPath) => localStorage.removeItem(getKey(photoPath)),
  };
}
