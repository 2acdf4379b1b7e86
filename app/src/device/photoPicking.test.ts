import * as ImagePicker from 'expo-image-picker';
import { expect, test, vi } from 'vitest';
import { PHOTO_NOT_OPENED } from './failWith.ts';
import { pickFromLibrary, recoverPick } from './photoPicking.ts';

vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: vi.fn(),
  getPendingResultAsync: vi.fn(),
}));

const PHOTO = { uri: 'file:///label.heic', width: 3024, height: 4032 };
const library = vi.mocked(ImagePicker.launchImageLibraryAsync);

test.each([0, -1])('a file measured as %i is not a photo', async (side) => {
  library.mockResolvedValueOnce({ assets: [{ ...PHOTO, width: side, height: side }] });
  await expect(pickFromLibrary()).rejects.toThrow(PHOTO_NOT_OPENED);
});

test('a native failure is put in words fit to show', async () => {
  library.mockRejectedValueOnce(new Error('Cannot load representation of type public.heic'));
  await expect(pickFromLibrary()).rejects.toThrow(PHOTO_NOT_OPENED);
});

test.each([
  [null, null],
  [{ code: 'ERR_FAILED', message: 'No file' }, null],
  [{ canceled: true, assets: null }, null],
  [{ canceled: false, assets: [{ ...PHOTO, exif: null }] }, PHOTO],
])('recovers %j as %j', async (pending, photo) => {
  vi.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(pending);
  expect(await recoverPick()).toEqual(photo);
});
