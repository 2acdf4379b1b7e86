import type { Family } from '@dewprint/core/ingredients';
import { isUseful, supportFor, type Benefit } from '../formula/benefits.ts';
import {
  belongsTo,
  inWords,
  isMain,
  membersOf,
  unidentifiedIn,
  type Formula,
} from '../formula/formula.ts';
import {
  isKnownAllergen,
  isLeadingAllergen,
  isScent,
  mayClogPores,
  scentsOf,
  sunFiltersOf,
} from '../formula/groups.ts';
import { findIrritants } from '../formula/irritants.ts';
import { totalOf } from '../scores/tally.ts';
import { confirmAbsence } from './absence.ts';
import {
  consistent,
  inconsistent,
  PARTLY_READ,
  unclear,
  type Judge,
  type Judgement,
} from './judgement.ts';

/** What irritants may cost skin of medium sensitivity before "gentle" is doubtful, then wrong. */
const GENTLE_POINTS = { doubtful: 6, contradicted: 20 };

/** A list contradicts a claim by lacking something only if all of it was read and understood. */
function findWanting(formula: Formula, lack: string): Judgement {
  if (formula.read === 'partial') return PARTLY_READ;
  const unknown = unidentifiedIn(formula);
  return unknown.length
    ? unclear(`${lack}, but ${inWords(unknown)} could not be identified.`)
    : inconsistent(`${lack}.`);
}

export const judgeBenefit =
  (benefit: Benefit, purpose: string): Judge =>
  (formula) => {
    const { level, from, hindrance } = supportFor(formula, benefit);
    if (level === 'good') {
      const actives = from.filter((it) => !belongsTo(it, 'uvFilter'));
      return actives.length
        ? consistent(`${inWords(actives)} can ${purpose}.`, actives)
        : consistent(`${inWords(from)} can help by preventing further sun damage.`, from);
    }
    if (level === 'unproven') {
      return consistent(`${inWords(from)} may ${purpose}, though the evidence is limited.`, from);
    }
    if (formula.read === 'partial') return PARTLY_READ;
    if (level === 'slight') {
      const doubt = hindrance ?? 'the amount may be small or the evidence is limited';
      // Of a wash, such a claim is taken to mean only that it is kinder than most.
      return unclear(
        `${inWords(from)} may ${purpose}, but ${doubt}.`,
        formula.rinseOff ? [] : from,
      );
    }
    return findWanting(formula, `Nothing recognised in the list is known to ${purpose}`);
  };

export const judgePresence =
  (family: Family, noun: string): Judge =>
  (formula) => {
    const members = membersOf(formula, family);
    if (!members.length) return findWanting(formula, `No ${noun} was found in the list`);
    const potent = members.filter((it) => isUseful(it) && !belongsTo(it, 'retinylEster'));
    return potent.length
      ? consistent(`The list has ${inWords(potent)}.`, potent)
      : unclear(`The list has ${inWords(members)}, but as a trace or in a weak form.`, members);
  };

export const judgeUnscented: Judge = (formula) => {
  const scents = scentsOf(formula);
  if (!scents.length) {
    return confirmAbsence(formula, ['fragrance', 'essentialOil'], 'Nothing listed adds a scent.');
  }
  return scents.length > 1
    ? inconsistent(`It is scented with ${inWords(scents)}.`, scents)
    : unclear(
        `The list has ${inWords(scents)}. Unscented products may use a trace to mask a smell, so this is not fragrance-free.`,
        scents,
      );
};

export const judgeNaturalScent: Judge = (formula) => {
  const oils = membersOf(formula, 'essentialOil');
  // The allergens that follow an essential oil in a list are its own constituents.
  const ofUnknownOrigin = membersOf(formula, 'fragrance').filter(
    (it) => !oils.length || !belongsTo(it, 'fragranceAllergen', 'essentialOil'),
  );
  if (ofUnknownOrigin.length) {
    return unclear(
      `It is scented with ${inWords(ofUnknownOrigin)}, of an origin that is not given.`,
    );
  }
  const reason = oils.length
    ? `Its scent comes from ${inWords(oils)}. It is not fragrance-free.`
    : 'Nothing listed adds a scent.';
  return confirmAbsence(formula, ['fragrance'], reason);
};

export const judgeNonComedogenic: Judge = (formula) => {
  const rated = formula.components.filter(mayClogPores);
  if (!rated.length) {
    const reason =
      'Nothing high in the list is rated pore-clogging, though only a test can prove it.';
    return confirmAbsence(formula, ['oil'], reason);
  }
  const leading = rated.filter(isMain);
  return leading.length > 1 && !formula.rinseOff
    ? inconsistent(
        `${inWords(leading)} are near the top of the list and rated pore-clogging, though such ratings are weak evidence.`,
        leading,
      )
    : unclear(
        `Old tests rate ${inWords(rated)} as pore-clogging, which says little about a finished product.`,
        leading,
      );
};

export const judgeHypoallergenic: Judge = (formula) => {
  const frequent = formula.components.filter((it) => isScent(it) || isLeadingAllergen(it));
  if (frequent.length) {
    const reason = `It has ${inWords(frequent)}, among the more frequent causes of contact allergy.`;
    return inconsistent(reason, frequent);
  }
  const known = formula.components.filter(isKnownAllergen);
  if (known.length) return unclear(`${inWords(known)} can cause an allergy in some people.`, known);
  if (formula.read === 'partial') return PARTLY_READ;
  return unclear('No common allergen was recognised, but the word has no agreed test behind it.');
};

export const judgeGentle: Judge = (formula) => {
  const irritants = findIrritants(formula).toSorted((a, b) => b.points - a.points);
  const from = irritants.flatMap((irritant) => irritant.from);
  const points = totalOf(irritants);
  if (points >= GENTLE_POINTS.contradicted) {
    return inconsistent(`${inWords(from)} can irritate sensitive skin.`, from);
  }
  return points >= GENTLE_POINTS.doubtful
    ? unclear(`Most of it is mild, but ${inWords(from)} can irritate sensitive skin.`, from)
    : confirmAbsence(formula, ['fragrance'], 'No common irritant is listed at a telling amount.');
};

const NO_FILTER = 'No UV filter is in this list. Look for a separate panel of active ingredients.';

export const judgeSpf: Judge = (formula) => {
  const { all } = sunFiltersOf(formula);
  if (all.length) {
    return consistent(
      `It filters UV with ${inWords(all)}. Only a test can confirm the number.`,
      all,
    );
  }
  return formula.read === 'partial' ? PARTLY_READ : inconsistent(NO_FILTER);
};

export const judgeBroadSpectrum: Judge = (formula) => {
  const { all, coversUva, coversUvb } = sunFiltersOf(formula);
  if (coversUva && coversUvb) return consistent(`It covers UVA and UVB with ${inWords(all)}.`, all);
  if (formula.read === 'partial') return PARTLY_READ;
  if (!all.length) return inconsistent(NO_FILTER);
  const reason = `It relies on ${inWords(all)}, with little cover for ${coversUva ? 'UVB' : 'long UVA'}.`;
  const mayStillPass = all.some((filter) => belongsTo(filter, 'mineralFilter'));
  return mayStillPass ? unclear(reason, all) : inconsistent(reason, all);
};

export const judgeMineralSunscreen: Judge = (formula) => {
  const chemical = membersOf(formula, 'organicFilter');
  if (chemical.length) return inconsistent(`It also filters with ${inWords(chemical)}.`, chemical);
  const mineral = membersOf(formula, 'mineralFilter');
  if (!mineral.length) return judgeSpf(formula);
  return confirmAbsence(formula, ['organicFilter'], `It filters only with ${inWords(mineral)}.`);
};
