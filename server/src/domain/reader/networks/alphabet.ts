/** The recogniser learnt from Chinese print too, and often picks that script's punctuation. */
const PLAIN_FORMS: Record<string, string> = {
  '、': ',',
  '。': '.',
  '【': '[',
  '】': ']',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '—': '-',
  '‧': '·',
  '●': '•',
  '▪': '•',
  '™': '™',
};
const USED_ON_LABELS = /^[ -~À-ü·•®™°±]$/;

interface OutputClass {
  /** Its place among all of the recogniser's classes. */
  index: number;
  /** Empty for the blank, which the recogniser gives between characters. */
  char: string;
}

/** The blank, and then those classes of the dictionary that a label in Latin script can hold. */
export function latinClasses(dictionary: string): OutputClass[] {
  return ['', ...dictionary.split('\n'), ' ']
    .map((char, index) => ({ index, char: PLAIN_FORMS[char] ?? char.normalize('NFKC') }))
    .filter(({ index, char }) => index === 0 || USED_ON_LABELS.test(char));
}
