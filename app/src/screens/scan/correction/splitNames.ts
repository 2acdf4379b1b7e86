/** A comma parts two names that were read as one, but not inside brackets or "1,2-Hexanediol". */
const BETWEEN_NAMES = /(?:(?<!\d),|,(?!\d)|;)(?![^(]*\))/;

export const splitNames = (typed: string): string[] =>
  typed
    .split(BETWEEN_NAMES)
    .map((name) => name.trim())
    .filter(Boolean);
