import * as ImagePicker from 'expo-image-picker';
import type { Photo } from '#app/services/photos.ts';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function photoFrom({ assets }: ImagePicker.ImagePickerResult): Photo | null {
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, width, height } = asset;
  if (!width || !height) throw new Error('That file can’t be opened as a photo');
  return { uri, width, height };
}

export const pickFromLibrary = async (): Promise<Photo | null> =>
  photoFrom(await ImagePicker.launchImageLibraryAsync(OPTIONS));

export async function takeWithSystemCamera(): Promise<Photo | null> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Error('Camera access is off. Allow it in your phone’s settings.');
  return photoFrom(await ImagePicker.launchCameraAsync(OPTIONS));
}

export async function recoverPick(): Promise<Photo | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photoFrom(result) : null;
}
