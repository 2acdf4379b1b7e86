/** Lower case without accents or stray spaces, for comparing what people type. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200d\ufeff]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** "1 step", "3 steps". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "A", "A and B", "A, B and C"; past `most` names, "A, B and 4 more". */
export function listOf(names: readonly string[], most = Infinity): string {
  const shown =
    names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : [...names];
  const last = shown.pop() ?? '';
  return shown.length ? `${shown.join(', ')} and ${last}` : last;
}

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const uncapitalise = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** By code unit, which unlike `localeCompare` is quick and the same on every phone. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
