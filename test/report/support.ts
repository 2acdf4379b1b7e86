import { addDays } from '@dewprint/core/calendar';
import { parseContext } from '@dewprint/dev/commands/contextFile.ts';
import { labelTextOf, SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { parseLabelText } from '@dewprint/server/domain/label/index.ts';
import { buildReport } from '@dewprint/server/domain/report/index.ts';

export const TODAY = '2027-03-15';
export const BASE = 'Aqua, Glycerin, Squalane, Cetearyl Alcohol, Xanthan Gum, Phenoxyethanol';
export const SENSITIVE = { skinType: 'sensitive', sensitivity: 'high' };

export const sample = (key) => labelTextOf(SAMPLE_LABELS.find((each) => each.key === key));

/** A plain cream with more names near the top of its list, or at its very end. */
export const leading = (names) => `Ingredients: ${BASE.replace('Aqua', `Aqua, ${names}`)}.`;
export const trailing = (names) => `Ingredients: ${BASE}, ${names}.`;

export const PRODUCTS = parseContext({
  scans: SAMPLE_LABELS.map(({ key, productName }) => ({
    id: key,
    productName,
    labelText: sample(key),
  })),
}).products;

/** In a slot, a sample's key stands for that scanned product, and any other text for a typed step. */
export function contextOf({ profile = {}, journal = [], shelf = [], ...slots } = {}) {
  const steps = Object.entries(slots).flatMap(([slot, names]) =>
    names.map((name, order) => {
      const product = PRODUCTS.find(({ id }) => id === name);
      const content = product ? { scanId: name, name: product.productName } : { name };
      return { id: `${slot}-${order}`, slot, order, createdOn: '2027-01-01', ...content };
    }),
  );
  const entries = journal.map(({ daysAgo = 1, ...entry }) => ({
    date: addDays(TODAY, -daysAgo),
    severity: entry.kind === 'goodDay' ? null : 3,
    ...entry,
  }));
  const context = parseContext({
    today: TODAY,
    profile: { skinType: 'normal', ...profile },
    steps,
    journal: entries,
  });
  const owned = [...shelf, ...Object.values(slots).flat(), ...journal.flatMap((it) => it.scanIds)];
  return { ...context, products: PRODUCTS.filter(({ id }) => owned.includes(id)) };
}

export const reportOn = (text, user = {}, labelChanges = {}) =>
  buildReport('scan', { ...parseLabelText(text).label, ...labelChanges }, contextOf(user));

export const subScore = (key, ...args) =>
  reportOn(...args).subScores.find((each) => each.key === key);
export const score = (...args) => subScore(...args).score;
