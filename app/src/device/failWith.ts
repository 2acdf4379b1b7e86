/** For `catch`: a native module's own message is written for developers, not for the screen. */
export const failWith =
  (message: string) =>
  (cause: unknown): never => {
    throw new Error(message, { cause });
  };

export const PHOTO_NOT_OPENED = 'That photo could not be opened. Try again, or choose another.';
export const PHOTO_NOT_SAVED = 'The photo was not saved. Check that your phone has free space.';
