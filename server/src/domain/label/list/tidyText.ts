const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  nbsp: ' ',
  quot: '"',
  apos: "'",
  '#39': "'",
};

/** Text as pasted from a shop's page, a mail or a spreadsheet, with one form of each mark. */
export const tidyText = (text: string): string =>
  text
    .replace(/[™®©¹²³⁴-⁹\u200b-\u200f\u2060\ufeff]/g, '')
    .normalize('NFKC')
    .replace(/\r\n?|[\u2028\u2029\v\f\u0085]|<(?:br ?\/?|\/(?:p|li|div))>/gi, '\n')
    .replace(/<\/?(?:b|i|p|em|strong|span|div|ul|li)>/gi, '')
    .replace(/&(amp|lt|gt|nbsp|quot|apos|#39);/g, (_, entity: string) => ENTITIES[entity] ?? '')
    .replace(/\u00ad\n?/g, '')
    .replace(/[‐‑‒−]|(?<=[\p{L}\d])–(?=[\p{L}\d])/gu, '-')
    .replace(/[‘’]/g, "'")
    .replace(/["“”]/g, '')
    .replace(/。/g, '.')
    .replace(/[،‚]/g, ',')
    .replace(/(?:[^\S\n\t]|[^\P{Cc}\n\t])+/gu, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/^ ?\d{1,3}[.)] (?=\S)/gm, '• ')
    .trim();
