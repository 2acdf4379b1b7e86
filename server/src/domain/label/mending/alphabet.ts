export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz0123456789';
export const FIRST_DIGIT = ALPHABET.indexOf('0');

const LAST_LATIN_CHARACTER = 0x24f;
const CODES = Array.from({ length: LAST_LATIN_CHARACTER }, (_, unit) =>
  ALPHABET.indexOf(String.fromCharCode(unit).normalize('NFD').charAt(0).toLowerCase()),
);

/** A character's place in the alphabet, or -1 for a space or mark. */
export const codeOf = (char: string): number => CODES[char.charCodeAt(0)] ?? -1;

export const isDigit = (code: number): boolean => code >= FIRST_DIGIT;
