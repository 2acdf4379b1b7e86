/** From here up, a guide's rating means yes. */
export const LIKELY = 0.5;

/** Below this sharpness a photo is a blur, with no fine print to find. */
export const BLURRED = 0.3;
