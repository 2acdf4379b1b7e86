import { MAX_INGREDIENT_NAME_LENGTH } from '@dewprint/core/records';

const FOOTNOTE_MARKS = /[*†‡°^]+/g;
const LEADING_CLUTTER = /^(?:(?:and|&|contains) |[-–—+>"“'‘_=)\]}/\\ ])+/i;
const TRAILING_CLUTTER = /[-–—+"”_=([{}/\\,;: ]{1,12}$/;
/** A maker's formula number: <ILN41207>, [V3545a], (F.I.L. C12345/1). */
const FORMULA_CODE =
  / ?(?:<[^<>]{1,20}>|[[(](?!ci)(?:[a-z]{1,3} ?\d{4,}|(?:code )?f\.?i?\.?l(?=\W|.?\d))[\w ./]{0,16}[\])]?)$/i;
const PERCENT = /(?<![\d.,])(\d{1,3}(?:[.,]\d{1,6})?|\.\d{1,6}) ?(?:%|per ?cent)/i;
const PARTS_PER_MILLION = /(?<![\d.,])(\d[\d,]{0,8}(?:\.\d{1,4})?) ?ppm/i;
const PPM_IN_A_PERCENT = 10_000;

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Drops the bracket left at either end when the names inside it were listed one by one. */
function dropLoneBracket(name: string): string {
  const surplus = count(name, /[([]/g) - count(name, /[)\]]/g);
  if (surplus < 0) return name.replace(/ ?[)\]]$/, '');
  return surplus > 0 ? name.replace(/^[([] ?/, '') : name;
}

/** The name as printed, without the marks around it. */
export function tidyName(text: string): string {
  const bare = text
    .replace(FOOTNOTE_MARKS, '')
    .replace(/\( ?\)/g, '')
    .replace(/ {2,}/g, ' ')
    .replace(LEADING_CLUTTER, '')
    .trim()
    .replace(FORMULA_CODE, '')
    .replace(TRAILING_CLUTTER, '');
  return dropLoneBracket(bare)
    .slice(0, MAX_INGREDIENT_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}

/** The strength that a name states, in percent. "100% organic" describes it and is no strength. */
export function strengthOf(name: string): number | null {
  if (/% ?(?:pure|organic|natural|certified|vegan)/i.test(name)) return null;
  const percent = PERCENT.exec(name)?.[1]?.replace(',', '.');
  const ppm = PARTS_PER_MILLION.exec(name)?.[1]?.replaceAll(',', '');
  const strength = percent ? Number(percent) : Number(ppm) / PPM_IN_A_PERCENT;
  return strength > 0 && strength <= 100 ? strength : null;
}
