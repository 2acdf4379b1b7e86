import * as ImagePicker from 'expo-image-picker';
import type { Photo } from '#app/services/photos.ts';
import { failWith, PHOTO_NOT_OPENED } from './failWith.ts';

const NO_CAMERA_APP = 'The phone’s camera app did not take the photo. Try again.';
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function photoFrom({ assets }: ImagePicker.ImagePickerResult): Photo | null {
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, width, height } = asset;
  // Android measures a file that it can’t decode as -1, and iOS as 0.
  if (width <= 0 || height <= 0) throw new Error(PHOTO_NOT_OPENED);
  return { uri, width, height };
}

export const pickFromLibrary = async (): Promise<Photo | null> =>
  photoFrom(await ImagePicker.launchImageLibraryAsync(OPTIONS).catch(failWith(PHOTO_NOT_OPENED)));

export async function takeWithSystemCamera(): Promise<Photo | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Error('Camera access is off. Allow it in your phone’s settings.');
  return photoFrom(await ImagePicker.launchCameraAsync(OPTIONS).catch(failWith(NO_CAMERA_APP)));
}

export async function recoverPick(): Promise<Photo | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photoFrom(result) : null;
}
