import { Buffer } from 'node:buffer';
import * as ImagePicker from 'expo-image-picker';
import { photoStorage } from '@/services/expo/photoStorage';
import { fakeDisk, resetFakeDisk } from '../fakes/expoFileSystem';
import { PICKED_PHOTO_BASE64 } from '../fakes/photoStorage';

const mockSaveImage = jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' }));
const mockResize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync: mockSaveImage }) }));

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expoFileSystem'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));

const picker = jest.mocked(ImagePicker);

beforeEach(() => {
  jest.clearAllMocks();
  resetFakeDisk();
});

function pickLibraryPhoto() {
  const asset = { uri: 'file:///cache/original.heic', width: 3000, height: 3000 };
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  fakeDisk.bytesByUri.set('file:///cache/resized.jpg', Buffer.from(PICKED_PHOTO_BASE64, 'base64'));
  return photoStorage.pickPhoto('library');
}

test('resizes a picked photo to a JPEG', async () => {
  await pickLibraryPhoto();

  expect(mockResize).toHaveBeenCalledWith({ width: 480 });
  expect(mockSaveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('moves a picked photo to the document directory and returns a relative path', async () => {
  const result = await pickLibraryPhoto();

  const [storedUri] = fakeDisk.bytesByUri.keys();
  expect(storedUri).toMatch(/^file:\/\/\/documents\/photos\/[\w-]+\.jpg$/);
  expect(result).toEqual({ status: 'picked', photoPath: storedUri.replace('file:///documents/', '') });
});

test('does not open the camera when its permission is refused', async () => {
  const status = ImagePicker.PermissionStatus.DENIED;
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    status,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await photoStorage.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoStorage.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('reads back the base64 that it wrote', async () => {
  const photoPath = await photoStorage.writePhotoBase64(PICKED_PHOTO_BASE64);

  expect(await photoStorage.readPhotoBase64(photoPath)).toBe(PICKED_PHOTO_BASE64);
});

test('leaves no partial file on a full disk', async () => {
  fakeDisk.isFull = true;

  await expect(photoStorage.writePhotoBase64(PICKED_PHOTO_BASE64)).rejects.toThrow('ENOSPC');
  expect(fakeDisk.bytesByUri.size).toBe(0);
});

test('reads a missing photo as null', async () => {
  expect(await photoStorage.readPhotoBase64('photos/missing.jpg')).toBeNull();
});

test('deletes a missing photo without an error', async () => {
  await expect(photoStorage.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
});
