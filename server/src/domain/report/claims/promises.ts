import type { Family } from '@dewprint/core/ingredients';
import { belongsTo } from '../formula/formula.ts';
import { phrase } from '../prose.ts';
import { absenceOf } from './absence.ts';
import { beyondAList, type Judge } from './judgement.ts';
import {
  judgeBenefit,
  judgeBroadSpectrum,
  judgeGentle,
  judgeHypoallergenic,
  judgeMineralSunscreen,
  judgeNonComedogenic,
  judgePresence,
  judgeSpf,
  judgeUnscented,
} from './judges.ts';
import { ALCOHOL_FREE, FRAGRANCE_FREE } from './subjects.ts';

const promise = (title: string, words: string, judge: Judge) => ({
  title,
  pattern: phrase(words, 'g'),
  judge,
});

const featuring = (noun: string, family: Family) =>
  promise(
    `With ${noun}`,
    `(with|contains) ([\\d.]{1,4} % )?${noun.toLowerCase()}(?! alternative)`,
    judgePresence(family, `form of ${noun}`),
  );

/** Every claim that is not worded as "free from" something. */
export const PROMISES = [
  promise(
    FRAGRANCE_FREE.title,
    '(un|non) (perfumed|fragranced|parfum(e|iert))',
    FRAGRANCE_FREE.judge,
  ),
  promise(ALCOHOL_FREE.title, 'non alcohol', ALCOHOL_FREE.judge),
  promise(
    'Unscented',
    '(un|non) scented|(scent|odou?r) (free|less)|\\bno (added )?scent',
    judgeUnscented,
  ),
  promise(
    'Non-comedogenic',
    '(wont|not|doesnt) cause (breakouts|acne)|(no[nt]?|nicht|nao) ([ck]omedogen|acnegenic|pore clogging)|(wont|not|never|doesnt|without) (clog|block)(ging|ing)? (your |the )?pores',
    judgeNonComedogenic,
  ),
  promise('Hypoallergenic', 'hypo allergen', judgeHypoallergenic),
  promise(
    'For sensitive skin',
    '(for|on|suits|even|including) (\\w{1,12},? (and|to|or|&)? ){0,2}sensitive skin|peaux sensibles',
    judgeGentle,
  ),
  promise(
    'Gentle',
    'gentle(?! (circ|motion|upward|stroke|press|massag|m[ae]n|ness))|non irritating',
    judgeGentle,
  ),
  promise(
    'Vegan',
    'vegan|no animal (derived )?(ingredients|products)',
    absenceOf({
      families: ['animalDerived'],
      noun: 'ingredient that has to come from animals',
      hiddenIn: [(it) => belongsTo(it, 'maybeAnimal'), 'The source can be an animal or a plant.'],
    }),
  ),
  promise(
    'Brightening',
    'brighten|brighter|whitening|(?<!en)lightening|illuminating|(boosts?|restores?) radiance|radiance boost|dark spot|evens? (out )?(the )?(skin )?tone|pigmentation|eclaircissant|aufhellend|iluminador',
    judgeBenefit('brightening', 'even out skin tone'),
  ),
  promise(
    'Barrier support',
    'barrier (support|repair|restor|cream|care|boost|strength|protect|defen|recover|renew|friendly|serum|balm)|(support|repair|restor|strengthen|protect|maintain|rei?nforc|rebuild|replenish|fortif|boost|nourish|improv|help|healthy|stronger|starkt)[^.]{0,40}barrier|(?<![^\\n•])((skin|moisture) )?barrier',
    judgeBenefit('barrier', 'support the skin barrier'),
  ),
  promise(
    'Hydrating',
    '(?<!de|carbo|mono|chloro)hydrat(ing|es|ion|ante?)',
    judgeBenefit('hydration', 'keep skin moisturised'),
  ),
  promise(
    'Moisturising',
    'moisturi[sz](ing|es|ation)',
    judgeBenefit('hydration', 'keep skin moisturised'),
  ),
  promise(
    'Anti-aging',
    'anti (age?ing|age\\b|wrinkle|rides)|wrinkles|fine lines|age defying',
    judgeBenefit('anti-aging', 'soften or prevent signs of ageing'),
  ),
  promise('Firming', '(?<!con)firming|\\bfirms\\b', judgeBenefit('anti-aging', 'support collagen')),
  promise(
    'Fights acne',
    'anti (acne|blemish)|(acne|blemish) (treatment|control|fighting|clearing)|(clear|fight|treat|reduce|prevent|target)s? (up )?(acne|blemishes|breakouts|spots|blackheads|pimples)',
    judgeBenefit('acne', 'act against spots'),
  ),
  promise(
    'Soothing',
    'sooth(ing|es)|calm(ing|s)|anti redness|reduces redness',
    judgeBenefit('soothing', 'calm the skin'),
  ),
  promise('Exfoliating', 'exfoliat(ing|es)|resurfacing', judgeBenefit('exfoliation', 'exfoliate')),
  promise('Antioxidant', 'anti oxidant', judgeBenefit('antioxidant', 'act as an antioxidant')),
  promise(
    'Mattifying',
    'mattif(ying|ies)|(oil|shine|sebum) control|(controls|absorbs|reduces) (excess )?(oil|shine|sebum)',
    judgeBenefit('oilControl', 'reduce shine'),
  ),
  featuring('retinol', 'retinoid'),
  featuring('vitamin C', 'vitaminC'),
  featuring('niacinamide', 'vitaminB3'),
  featuring('hyaluronic acid', 'hyaluronic'),
  featuring('ceramide', 'ceramide'),
  promise('SPF protection', 'spf \\d', judgeSpf),
  promise(
    'Broad spectrum',
    'broad spectrum|uva (and|[/+&,])? uvb|uvb (and|[/+&,])? uva',
    judgeBroadSpectrum,
  ),
  promise(
    'Mineral sunscreen',
    '100 % mineral|(mineral|physical) (sunscreen|sun cream|spf|uv filter)',
    judgeMineralSunscreen,
  ),
  promise('pH-balanced', '\\bph balanced|balanced ph', beyondAList('A list does not give the pH.')),
  promise(
    'Water resistant',
    '(water|sweat) (resistant|proof)(?! (make|mascara|eye))',
    beyondAList('Only a test of the finished product can show this.'),
  ),
  promise(
    'Dermatologist tested',
    'derm(atologi(st|cally))? (tested|approved)|tested (by|under) dermatolog',
    beyondAList('A list cannot show what was tested, or with what result.'),
  ),
  promise(
    'Dermatologist recommended',
    'dermatologist (recommended|developed)|(recommended|developed) (by|with) dermatolog',
    beyondAList('A list cannot show who recommends a product, or why.'),
  ),
  promise(
    'Clinically proven or tested',
    'clinically (proven|tested|shown)|(allergy|ophthalmologist|ophthalmologically) tested',
    beyondAList('A list cannot show how a study was run, or what it found.'),
  ),
  promise(
    'Cruelty-free',
    'cruelty free|(not|never) tested on animals|no animal testing',
    beyondAList('A list cannot show how a product was tested.'),
  ),
  promise(
    'Natural or organic',
    '(all|\\d %) (natural|organic)|natural(ly)? (origin|derived|ingredients)|certified organic',
    beyondAList('A list does not say how ingredients were grown or made.'),
  ),
  promise(
    'Reef-friendly',
    '(reef|ocean|coral) (safe|friendly)',
    beyondAList('The term has no agreed definition to check a list against.'),
  ),
];
