import { ENTRY_KIND_TITLES, formatDate } from '../../titles/index.ts';
import { describeSeverity } from '../titles.ts';
import type { ProductUse, Summary } from './gatherSummary.ts';
import { ingredientsLine, patternLine, suspectLine, tagLines, ticksLine } from './wording.ts';

const CAVEAT =
  'Recorded by the patient in Dewprint. Ingredient lists are read from labels and may hold errors. Suspects and patterns are associations, not a diagnosis.';

/** A bullet, with its further lines indented beneath it. */
const item = (...lines: string[]): string =>
  `• ${lines.filter(Boolean).join('\n').replace(/\n/g, '\n  ')}`;

const section = (title: string, items: string[]): string =>
  [title, ...(items.length ? items : ['None'])].join('\n');

function productItem(use: ProductUse): string {
  const { name, spell } = use;
  const until = spell?.to ? `to ${formatDate(spell.to)}` : 'and still in use';
  const heading = spell ? `${name}, from ${formatDate(spell.from)} ${until}` : name;
  return item(heading, ticksLine(use), `Ingredients: ${ingredientsLine(use)}`);
}

function entryItem(entry: Summary['entries'][number]): string {
  const { date, kind, severity, note, products } = entry;
  const degree = severity ? ` (${describeSeverity(severity).toLowerCase()})` : '';
  return item(
    `${formatDate(date)}: ${ENTRY_KIND_TITLES[kind]}${degree}`,
    ...tagLines(entry),
    products.length ? `Products: ${products.join(', ')}` : '',
    note && `Note: ${note}`,
  );
}

export function summaryText({ from, to, profile, uses, entries, suspects, patterns }: Summary) {
  const heading = [
    `Skin journal, ${formatDate(from)} to ${formatDate(to)}`,
    `Skin type: ${profile.skinType}. Sensitivity: ${profile.sensitivity}.`,
    `Avoids: ${profile.avoidances.join(', ') || 'nothing listed'}`,
  ];
  const suspectItems = suspects.map((suspect) => item(suspect.name, suspectLine(suspect)));
  const patternItems = patterns.map((pattern) => item(pattern.name, patternLine(pattern)));
  return [
    heading.join('\n'),
    section('SUSPECT INGREDIENTS (from the whole journal)', suspectItems),
    section('PATTERNS (from the last six months)', patternItems),
    section('PRODUCTS', uses.map(productItem)),
    section('ENTRIES', entries.map(entryItem)),
    CAVEAT,
  ].join('\n\n');
}
