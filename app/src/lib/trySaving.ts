import { showSnackbar } from '#app/store/overlays.ts';

/** Runs a write to the phone's store, which can be full. If it fails, says so and returns false. */
export function trySaving(save: () => void): boolean {
  try {
    save();
    return true;
  } catch {
    showSnackbar('That was not saved. Check that your phone has free space, then try again.');
    return false;
  }
}
