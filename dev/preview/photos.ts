import { photoEditing } from '@dewprint/app/device/photoEditing.ts';
import { pickFromLibrary } from '@dewprint/app/device/photoPicking.ts';
import type { Photo, Photos } from '@dewprint/app/services/photos.ts';
import { SAMPLE_LABELS } from '../samples/labels.ts';
import { showSystemDialog } from './systemDialog.ts';

const OWN_FILE = 'Choose a file…';
const SAMPLES_OFFERED = 6;

export async function blobAt(uri: string, headers?: HeadersInit): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`The photo could not be fetched (${response.status})`);
  return response.blob();
}

export const attachPhoto = async (form: FormData, field: string, uri: string): Promise<void> =>
  form.append(field, await blobAt(uri), 'photo.jpg');

/** A library that holds sample labels, so that the preview needs no camera. */
async function pickSampleOrFile(): Promise<Photo | null> {
  const samples = SAMPLE_LABELS.slice(0, SAMPLES_OFFERED);
  const choices = [OWN_FILE, ...samples.map(({ productName }) => productName)];
  const choice = await showSystemDialog(
    'Photo library',
    'Use a photo of your own, or a sample label.',
    choices,
  );
  if (choice === OWN_FILE) return pickFromLibrary();
  const sample = samples.find(({ productName }) => productName === choice);
  if (!sample) return null;
  const blob = await blobAt(`/samples/${sample.key}.jpg`);
  const { width, height } = await createImageBitmap(blob);
  return { uri: URL.createObjectURL(blob), width, height };
}

export const photos: Photos = {
  pickFromLibrary: pickSampleOrFile,
  takeWithSystemCamera: pickSampleOrFile,
  recoverPick: () => Promise.resolve(null),
  ...photoEditing(async (uri) => (await blobAt(uri)).size),
};
