import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nanoid } from 'nanoid/non-secure';
import type { PhotoPickResult, PhotoSource, PhotoStorage } from '../types';

const PHOTO_DIRECTORY = 'photos';
/** Sharp in the largest avatar on a 3x screen, and small enough to travel in a backup. */
const PHOTO_WIDTH = 480;
const JPEG_QUALITY = 0.8;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

function getPhotoFile(photoPath: string): File {
  return new File(Paths.document, photoPath);
}

async function deletePhoto(photoPath: string): Promise<void> {
  const file = getPhotoFile(photoPath);
  if (file.exists) file.delete();
}

/** Has `writeFile` fill a file with a new name and returns its `photoPath`. A failed write leaves no partial file. */
async function storePhoto(writeFile: (file: File) => Promise<void>): Promise<string> {
  new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
  const photoPath = `${PHOTO_DIRECTORY}/${nanoid()}.jpg`;
  try {
    await writeFile(getPhotoFile(photoPath));
  } catch (error) {
    await deletePhoto(photoPath);
    throw error;
  }
  return photoPath;
}

async function resizePhoto(asset: ImagePicker.ImagePickerAsset): Promise<File> {
  const image = await ImageManipulator.manipulate(asset.uri).resize({ width: PHOTO_WIDTH }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(uri);
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: 'denied' };
  const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await launchPicker(PICKER_OPTIONS);
  if (result.canceled) return { status: 'cancelled' };
  const resizedFile = await resizePhoto(result.assets[0]);
  return { status: 'picked', photoPath: await storePhoto((file) => resizedFile.move(file)) };
}

export const photoStorage: PhotoStorage = {
  pickPhoto,
  getPhotoUri: (photoPath) => getPhotoFile(photoPath).uri,
  async readPhotoBase64(photoPath) {
    const file = getPhotoFile(photoPath);
    return file.exists ? file.base64() : null;
  },
  writePhotoBase64: (base64) => storePhoto((file) => file.write(base64, { encoding: 'base64' })),
  deletePhoto,
};
