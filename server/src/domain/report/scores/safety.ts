import { listOf } from '@dewprint/core/text';
import { actsAs } from '../formula/actives.ts';
import {
  holdersOf,
  inWords,
  isAboveTrace,
  isMostlyIdentified,
  membersOf,
  namesOf,
  unidentifiedIn,
  type Component,
  type Formula,
} from '../formula/formula.ts';
import {
  bannedIn,
  isKnownAllergen,
  isLeadingAllergen,
  isScent,
  scentsOf,
  sunSensitisersOf,
} from '../formula/groups.ts';
import { isRaised, type Person } from '../person/person.ts';
import { taperedSum } from '../taper.ts';
import { isPeelStrength } from '../formula/irritants.ts';
import { about, present, tally, tapered, type Finding, type Tally } from './tally.ts';

const START = 100;
const BANNED = -65;
const SERIOUS = -50;
/** Tapered, any number of mild findings of this size stay short of one serious finding. */
const MOST_FOR_MILD = 19;
const RINSE_OFF_SHARE = 0.5;
const SENSITIVE_SKIN_WEIGHT = 1.6;

function seriousFindings(formula: Formula): Finding[] {
  const leftOn = formula.rinseOff ? [] : holdersOf(formula, 'rinseOffOnly');
  const peels = formula.components.filter((it) => isPeelStrength(it, formula));
  return present([
    about(bannedIn(formula), (from) => ({
      label: 'Not allowed in EU skincare',
      points: BANNED,
      says: `it lists ${inWords(from)}, which the EU does not allow in skincare`,
      alert: `The EU has banned ${listOf(namesOf(from))} from skincare. This may be old stock or made for a market with other rules.`,
    })),
    about(holdersOf(formula, 'medicine'), (from) => ({
      label: 'A medicine, not a cosmetic',
      points: SERIOUS,
      says: `it lists ${inWords(from)}, which is best used on medical advice`,
      alert: `The EU does not allow ${inWords(from)} in cosmetics, only in medicines. Use it as a doctor or pharmacist advises, and ask first if you are pregnant.`,
    })),
    about(leftOn, (from) => ({
      label: 'Meant only for rinse-off products',
      points: SERIOUS,
      says: `it lists ${inWords(from)}, which the EU allows only in rinse-off products`,
      alert: `The EU allows ${inWords(from)} only in products that are rinsed off, and this one appears to stay on the skin. If it does rinse off, set its category to Cleanser.`,
    })),
    about(peels, (from) => ({
      label: 'Acid at peel strength',
      points: SERIOUS,
      says: `${inWords(from)} at peel strength can burn if left on or used often`,
      alert: `${inWords(from)} at peel strength can burn. Keep to the stated time, never use it on broken or sore skin, and wear sunscreen afterwards.`,
    })),
  ]);
}

function allergenPoints(component: Component): number {
  if (isLeadingAllergen(component)) return isScent(component) ? 7 : 16;
  return isKnownAllergen(component) ? 4 : 2;
}

function allergyFindings(formula: Formula, { reactivity }: Person): (Finding | null)[] {
  const sensitive = isRaised(reactivity);
  const allergy = (label: string) => (from: readonly Component[]) => ({
    label,
    points: -taperedSum(from.map(allergenPoints)) * (sensitive ? SENSITIVE_SKIN_WEIGHT : 1),
    says: `${inWords(from)} can cause a contact allergy in some people`,
    because: sensitive ? reactivity.fact : null,
  });
  const others = formula.components.filter((it) => isKnownAllergen(it) && !isScent(it));
  return [
    about(scentsOf(formula), allergy('Fragrance allergens')),
    about(others, allergy('Known contact allergens')),
  ];
}

function cautionFindings(formula: Formula): (Finding | null)[] {
  const matters = (it: Component) => isAboveTrace(it) || actsAs(it, 'retinoid');
  const inPregnancy = membersOf(formula, 'pregnancyCaution').filter(matters);
  const limited = membersOf(formula, 'restricted').filter(
    (it) => matters(it) && !inPregnancy.includes(it),
  );
  return [
    about(inPregnancy, (from) => ({
      label: 'Usually avoided in pregnancy',
      points: -8,
      says: `the usual advice is to avoid ${inWords(from)} in pregnancy`,
    })),
    about(sunSensitisersOf(formula), (from) => ({
      label: 'Raises sun sensitivity',
      points: -7,
      says: `${inWords(from)} can make skin burn more easily, so wear sunscreen`,
    })),
    about(formula.rinseOff ? [] : membersOf(formula, 'phototoxic'), (from) => ({
      label: 'Can react with sunlight',
      points: from.some(isAboveTrace) ? -10 : -3,
      says: `${inWords(from)} can react with sunlight unless purified`,
    })),
    about(limited, (from) => ({
      label: 'Allowed only within tight limits',
      points: -6,
      says: `the EU allows ${inWords(from)} only within tight limits`,
    })),
  ];
}

function blindSpots(formula: Formula): Finding[] {
  const { components, read } = formula;
  const unknown = unidentifiedIn(formula);
  const share = unknown.length / components.length;
  return present([
    !isMostlyIdentified(formula) && {
      label: 'Names that could not be checked',
      points: -40 * share,
      says: `${unknown.length} of its ${components.length} names could not be checked`,
      from: unknown,
    },
    read === 'partial' && {
      label: 'Part of the list was not read',
      points: -8,
      says: 'part of the list was not read, so it could not all be checked',
    },
  ]);
}

export function scoreSafety(formula: Formula, person: Person): Tally {
  const serious = seriousFindings(formula);
  const counted = new Set(serious.flatMap(({ from }) => from));
  const rest = { ...formula, components: formula.components.filter((it) => !counted.has(it)) };
  const exposure = formula.rinseOff ? RINSE_OFF_SHARE : 1;
  const mild = present([...allergyFindings(rest, person), ...cautionFindings(rest)])
    .map((finding) => ({ ...finding, points: finding.points * exposure }))
    .concat(blindSpots(formula))
    .map((finding) => ({ ...finding, points: Math.max(finding.points, -MOST_FOR_MILD) }));
  return tally(
    'safety',
    START,
    [...tapered(serious), ...tapered(mild)],
    `No banned ingredient or common allergen is ${unidentifiedIn(formula).length ? 'among the names recognised' : 'listed'}.`,
  );
}
