import { MAX_LISTED_INGREDIENTS } from '@dewprint/core/records';

/** Why a list looks incomplete. */
export const GAPS = {
  keyOnly: 'This shows only the key ingredients. The full list is usually on the back or the box.',
  activesOnly: 'Only the active ingredients were found. The inactive ones are listed separately.',
  inactivesOnly: 'Only the inactive ingredients were found. The active ones are listed above them.',
  several: 'This looks like the lists of several products. Scan them one at a time.',
  tooLong: `Only the first ${MAX_LISTED_INGREDIENTS} ingredients are shown.`,
  skipped: 'Some text in the middle of the list could not be read as ingredients.',
  illegible: 'Some names were too unclear to read with confidence.',
  missedLine: 'A line in the middle of the list could not be read.',
  stray: 'An ingredient’s name stands apart from the list, so part of it may have been missed.',
  unjoined: 'The photos do not overlap, so something between them may be missing.',
  start: 'The start of the list seems to be missing.',
  end: 'The end of the list seems to be missing.',
  side: 'The list runs off the side of the photo.',
  wrapped: 'The list seems to continue round the pack. Turn it a little and add a photo.',
} as const;

/** What to do when no list was found. */
export const TIPS = {
  typed: 'No ingredient list was found in this text. Enter the names with commas between them.',
  tooLong: 'This text is too long for one label. Paste only the ingredient list.',
  blurred: 'The photo is blurred. Move back a little, hold still and let the camera focus.',
  noText: 'No print was found. Fill the frame with the ingredient list, in good light.',
  front: 'This looks like the front of the pack. The ingredient list is on the back or the box.',
  noList:
    'No ingredient list was found. Look for the word “Ingredients” and fill the frame with it.',
  unclear: 'The list is too small or unclear to read. Move closer, avoid glare or type it in.',
  food: 'This looks like a food label. Dewprint reads skincare and other cosmetics.',
  medicine:
    'This looks like a medicine to be swallowed. Dewprint reads skincare and other cosmetics.',
} as const;
