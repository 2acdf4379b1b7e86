import { checkAvoidances } from '@dewprint/core/avoidance';
import { FAMILIES, type Family } from '@dewprint/core/ingredients';
import { inWords, membersOf, type Component, type Formula } from '../formula/formula.ts';
import {
  consistent,
  inconsistent,
  PARTLY_READ,
  unclear,
  type Judge,
  type Judgement,
} from './judgement.ts';

type Caveat = [applies: (component: Component) => boolean, why: string];

interface Absence {
  /** Members of these families contradict the claim. */
  families: [Family, ...Family[]];
  /** Narrows those members by their standard name. */
  only?: RegExp;
  /** Completes "No … is listed". */
  noun: string;
  /** Ingredients that stretch the claim, and a sentence on why. */
  borderline?: Caveat;
  /** Ingredients that may hold the thing unseen, which is no fault of the claim. */
  hiddenIn?: Caveat;
  /** Names that only sound like the thing, and a clause on why. */
  lookAlikes?: [names: RegExp, why: string];
}

/** Names that were not recognised or not read surely, and could be members of the families. */
function couldBeAmong({ components }: Formula, families: readonly Family[]): Component[] {
  const unknown = components.filter(({ identity }) => !identity);
  const { matches, doubts } = checkAvoidances(
    unknown.map(({ name }) => name),
    families.map((family) => FAMILIES[family].title),
    'complete',
  );
  const flagged = new Set([...matches, ...doubts].map(({ index }) => index));
  return unknown.filter(({ doubtful }, index) => doubtful || flagged.has(index));
}

/** Confirms that something is absent only when the whole list was read and understood. */
export function confirmAbsence(
  formula: Formula,
  families: readonly Family[],
  reason: string,
): Judgement {
  if (formula.read === 'partial') return PARTLY_READ;
  const suspects = couldBeAmong(formula, families);
  return suspects.length
    ? unclear(`This cannot be confirmed, because ${inWords(suspects)} could not be identified.`)
    : consistent(reason);
}

function leftOpenBy({ components }: Formula, [applies, why]: Caveat): Judgement | null {
  const from = components.filter(applies);
  return from.length ? unclear(`The list has ${inWords(from)}. ${why}`, from) : null;
}

const isNamed = ({ identity, name }: Component, names: RegExp): boolean =>
  names.test(identity?.inci ?? name);

export const absenceOf =
  ({ families, only, noun, borderline, hiddenIn, lookAlikes }: Absence): Judge =>
  (formula) => {
    const members = membersOf(formula, ...families).filter((it) => !only || isNamed(it, only));
    const certain = members.filter(({ mayContain }) => !mayContain);
    if (certain.length) return inconsistent(`The list has ${inWords(certain)}.`, certain);
    if (members.length) return unclear(`It may contain ${inWords(members)}.`, members);

    const stretched = borderline && leftOpenBy(formula, borderline);
    if (stretched) return stretched;
    const hidden = hiddenIn && leftOpenBy(formula, hiddenIn);
    if (hidden) return unclear(hidden.reason);

    const alike = formula.components.filter((it) => lookAlikes && isNamed(it, lookAlikes[0]));
    const aside = alike.length ? ` It has ${inWords(alike)}, but ${lookAlikes?.[1]}.` : '';
    return confirmAbsence(formula, families, `No ${noun} is listed.${aside}`);
  };
