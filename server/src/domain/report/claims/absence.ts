import { checkAvoidances, listingOf } from '@dewprint/core/avoidance';
import { FAMILIES, type Family } from '@dewprint/core/ingredients';
import { listOf } from '@dewprint/core/text';
import {
  belongsTo,
  holdersOf,
  inWords,
  isMostlyIdentified,
  namesOf,
  unidentifiedIn,
  type Component,
  type Formula,
} from '../formula/formula.ts';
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

/** Names outside the catalogue that could be members of the families, or were not read surely. */
function couldBeAmong({ components }: Formula, families: readonly Family[]): Component[] {
  const unknown = components.filter(({ identity }) => !identity || identity.general);
  const { matches, doubts } = checkAvoidances(
    unknown.map(({ name }) => name),
    families.map((family) => FAMILIES[family].title),
    'complete',
  );
  const indexesOf = (flags: readonly { index: number | null }[]) =>
    new Set(flags.map(({ index }) => index));
  const flagged = indexesOf([...matches, ...doubts]);
  const misplaced = indexesOf(doubts.filter(({ cause }) => cause === 'unrecognised'));
  return unknown.filter(({ identity, doubtful }, index) =>
    identity ? misplaced.has(index) : doubtful || flagged.has(index),
  );
}

/** Confirms that something is absent only when the whole list was read and understood. */
export function confirmAbsence(
  formula: Formula,
  families: readonly Family[],
  reason: string,
): Judgement {
  if (formula.read === 'partial') return PARTLY_READ;
  const suspects = isMostlyIdentified(formula)
    ? couldBeAmong(formula, families)
    : unidentifiedIn(formula);
  return suspects.length
    ? unclear(`This cannot be confirmed, because ${inWords(suspects)} could not be identified.`)
    : consistent(reason);
}

function leftOpenBy({ components }: Formula, [applies, why]: Caveat): Judgement | null {
  const from = components.filter(applies);
  return from.length ? unclear(`The list has ${inWords(from)}. ${why}`, from) : null;
}

const isNamed = ({ name }: Component, names: RegExp): boolean =>
  names.test(name) || listingOf(name).identities.some(({ inci }) => names.test(inci));

function contradictedBy(members: readonly Component[]): Judgement | null {
  const certain = members.filter(({ mayContain }) => !mayContain);
  if (certain.length) return inconsistent(`The list has ${inWords(certain)}.`, certain);
  return members.length ? unclear(`It may contain ${inWords(members)}.`, members) : null;
}

/** For whatever a profile could name as an avoidance, by the same rules. */
export const absenceOfTag =
  (tag: string): Judge =>
  (formula) => {
    const { components } = formula;
    const names = components.map(({ name }) => name);
    const { matches, doubts } = checkAvoidances(names, [tag], 'complete');
    const at = ({ index }: { index: number | null }) => components[index ?? -1] ?? [];
    const found = contradictedBy(matches.filter(({ lettersOnly }) => !lettersOnly).flatMap(at));
    if (found) return found;
    const unsure = doubts.filter(({ cause }) => cause !== 'related').flatMap(at);
    return unsure.length
      ? unclear(`This cannot be confirmed, because ${inWords(unsure)} could hold it.`)
      : confirmAbsence(formula, [], `No ${tag} is listed.`);
  };

export const absenceOf =
  ({ families, only, noun, borderline, hiddenIn, lookAlikes }: Absence): Judge =>
  (formula) => {
    const members = holdersOf(formula, ...families).filter((it) => !only || isNamed(it, only));
    const found = contradictedBy(
      members.filter((it) => !it.identity || belongsTo(it, ...families)),
    );
    if (found) return found;
    // A bracket may give what an item holds, or only its source: "Squalane (Olive Oil)".
    if (members.length) return unclear(`The list mentions it in ${listOf(namesOf(members), 2)}.`);

    const stretched = borderline && leftOpenBy(formula, borderline);
    if (stretched) return stretched;
    const hidden = hiddenIn && leftOpenBy(formula, hiddenIn);
    if (hidden) return unclear(hidden.reason);

    const alike = formula.components.filter((it) => lookAlikes && isNamed(it, lookAlikes[0]));
    const aside = alike.length ? ` It has ${inWords(alike)}, but ${lookAlikes?.[1]}.` : '';
    return confirmAbsence(formula, families, `No ${noun} is listed.${aside}`);
  };
