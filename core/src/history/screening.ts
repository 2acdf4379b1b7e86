import { checkAvoidances } from '../avoidance/index.ts';
import type { Scan } from '../records/index.ts';
import { countOf, listOf } from '../text/index.ts';
import { nonEmpty, type Group, type Hit } from './groups.ts';
import type { LinksOf } from './links.ts';

const NAMES_SHOWN = 3;

/** Why a product contains one of the tags, or may. Null when it is clear of them, or has no list. */
export function screenScan(scan: Scan, tags: readonly string[]): Hit | null {
  if (!scan.summary) return null;
  const { ingredients, read } = scan.summary;
  const { state, matches, doubts } = checkAvoidances(ingredients, tags, read);
  if (state === 'none') return null;
  const names = ingredients.flatMap((name, index) => {
    const own = matches.filter((match) => match.index === index);
    if (!own.length) return [];
    return own.every(({ lettersOnly }) => lettersOnly) ? `${name} (only the letters match)` : name;
  });
  return {
    scan,
    why: names.length ? `Lists ${listOf(names, NAMES_SHOWN)}` : undefined,
    doubt: doubts[0]?.reason,
  };
}

const isListed = ({ why }: Hit): boolean => why !== undefined;

/** What the user puts on their skin comes first, also where it is only in doubt. */
export function groupScreened(hits: readonly Hit[], linksOf: LinksOf): Group[] {
  const inRoutine = ({ scan }: Hit) => linksOf(scan.id).steps.length > 0;
  const listed = hits.filter(isListed);
  const doubtful = hits.filter((hit) => !isListed(hit));
  return nonEmpty([
    { title: 'In your routine', hits: [...listed, ...doubtful].filter(inRoutine) },
    { title: 'In your history', hits: listed.filter((hit) => !inRoutine(hit)) },
    { title: 'Can’t rule out', hits: doubtful.filter((hit) => !inRoutine(hit)) },
  ]);
}

export function describeScreening(hits: readonly Hit[], tags: readonly string[], checked: number) {
  const listed = hits.filter(isListed).length;
  const doubtful = hits.length - listed;
  const what = tags.length <= NAMES_SHOWN ? tags.join(' or ') : 'one of your new avoidances';
  const products = (count: number) => countOf(count, 'product');
  if (listed) {
    return {
      state: 'found',
      title: `${countOf(listed, 'product contains', 'products contain')} ${what}`,
      detail: doubtful
        ? `It can’t be ruled out in ${doubtful} more, of ${checked} scanned.`
        : `Of ${products(checked)} that you have scanned.`,
    } as const;
  }
  if (doubtful) {
    return {
      state: 'uncertain',
      title: `Can’t rule out ${what} in ${products(doubtful)}`,
      detail: 'No label names it, but that does not settle it.',
    } as const;
  }
  return {
    state: 'none',
    title: `No scanned product lists ${what}`,
    detail: `We checked ${products(checked)}, and will check every new scan.`,
  } as const;
}
