/** The phrases that open and close an ingredient list. Every repeat is bounded, to stay linear. */

export type Heading = 'full' | 'active' | 'inactive' | 'key';

const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})`;
const whole = (pattern: string) => String.raw`(?<!\p{L})(?:${pattern})(?!\p{L})`;

const INGREDIENTS = anyOf(
  'ingr[eé]di[eë]n(?:ts?|t[ei]|tes|ten|ser|tai|ce)(?: ?\\(s\\))?(?: list)?',
  'inci|composition|composici[oó]n|composi[cç][aã]o|composizione|compozi[tţț]ie',
  'inhaltsstoffe|bestandteile|zusammensetzung|sk[lł]ad(?:niki)?|slo[zž]en[ií]|zlo[zž]enie',
  'sastav|sastojci|sestavine|ainesosat|koostis|sud[eė]tis|sast[aā]vs|[oö]sszetev[oő]k',
  '[iİ][cç][iİ]ndek[iİ]ler|komposisi|bahan-bahan|th[aà]nh ph[aầ]n',
  'состав|склад|ингредиенты|інгредієнти|συστατικά|전성분|성분|全成分|成分|成份',
);
const HEADING_KINDS: [Heading, string][] = [
  ['inactive', 'inactive|non-? ?active|non-? ?medicinal|other|additional'],
  ['active', 'active|medicinal'],
  ['key', 'key|main|hero|star|featured|highlighted|principal'],
  ['full', '(?:full |complete )?list of|full|complete|all'],
];
const QUALIFIER = anyOf(...HEADING_KINDS.map(([, words]) => words));
const TRANSLATIONS = String.raw`(?:[ /|(,-]{1,3}${INGREDIENTS}\)?){0,6}`;

export const HEADING = new RegExp(
  anyOf(
    whole(`(?:${QUALIFIER}\\s){0,2}${INGREDIENTS}${TRANSLATIONS}`) +
      String.raw`(?: ?\([^()]{1,30}\)(?= ?:))?(?: ?[:;.–—]| -)?`,
    whole('(?:key )?(?:in)?actives?|others?|also contains') + ' ?:',
  ),
  'giu',
);

export function kindOfHeading(heading: string): Heading {
  const opensWith = (words: string) => new RegExp(`^(?:${words})`, 'i').test(heading);
  return HEADING_KINDS.find(([, words]) => opensWith(words))?.[0] ?? 'full';
}

const MAY_CONTAIN_PHRASE = anyOf(
  String.raw`\+ ?/ ?[-–−]|±|(?<=[[(])\+-`,
  'may ?(?:also )?contains?|peut contenir|puede contener|pu[oò] contenere|kann enthalten|pode conter',
);
export const MAY_CONTAIN = new RegExp(
  String.raw`[[(]? ?(?:${MAY_CONTAIN_PHRASE}[\s/\\()[\]:,]{0,5}){1,5}`,
  'giu',
);

/** Whatever follows in the sentence is absent from the product. */
export const ABSENCE = new RegExp(
  whole(
    anyOf(
      '(?:(?:formulated|made|created) )?without',
      'free (?:from|of)|(?:does not|doesn.t|do not|never) contains?|contains no',
      'frei von|li[bv]re de',
    ),
  ),
  'giu',
);

export const NO =
  'no|zero|sans|sin|sem|senza|ohne|zonder|uden|utan|uten|bez|f[aă]r[aă]|tanpa|bebas';

/** "No parfum" and "sans alcool", but not "Yellow No. 5". */
export const NEGATION = new RegExp(
  String.raw`(?:${whole(NO)} |(?<![\d.,])0 ?%\s?)(?=\p{L}{3})`,
  'giu',
);
export const ENDS_IN_FREE = /[\p{L})][ -]{0,3}(?:free|frei)(?: formula)?[\s*!]{0,4}$/iu;
/** From the start: "Fragrance-free", "Fragrance, dye & paraben free", or a badge on two lines. */
export const FREE_CLAIM =
  /^\p{L}{3,12}(?:[\p{L}, ]{0,30}(?:and|&)[\p{L} ]{3,20}?)?(?:[ -]{0,3}free(?! ?(?:from|of))|\s{1,3}free\s{0,2}\n)/iu;

export const INTRODUCES_NAMES =
  /\b(?:with|avec|con|mit|such as|like|including|blends|combines|rich in)\b/i;

/** Other parts of a label, which often follow the list with no full stop between. */
export const OTHER_SECTION = new RegExp(
  anyOf(
    whole(
      anyOf(
        'directions?|how to use|to use|usage|uses|instructions|warnings?|cautions?|precautions?',
        'other information|questions|storage|store (?:in|at|below|between)|keep (?:out|away|in)',
        'for external use|avoid contact|please|drug facts|net (?:wt|weight|vol|contents?)',
        '(?:made|produced|manufactured|distributed|marketed|imported|packed|mfd|mfg|mktd|dist)\\.? (?:in|by|for)',
        'fabriqu[eé] (?:en|au|par)|hecho en|fabricado (?:en|por)|hergestellt|mode d.emploi',
        'best before|use before|batch|exp(?:iry)?(?: date)?(?= ?[:.\\d])|lot(?= ?[:#\\d])',
        '(?:code )?f\\.? ?i\\.? ?l\\.?(?= ?[:#]? ?[a-z]?\\d)',
      ),
    ),
    String.raw`(?<!\p{L})(?:www\.|https?:)`,
  ),
  'giu',
);

/** The note that explains an asterisk, as opposed to a name that carries one in front. */
export const FOOTNOTE = new RegExp(
  String.raw`(?<![\p{L})*†‡°^])[*†‡°^]{1,4} ?[=:]? ?` +
    anyOf(
      '(?:certified )?organic(?:ally|(?= ?(?:[.*/\\n]|$|ingr|farm|agri|origin)))',
      'certified(?! organic \\p{L})|natural(?:ly|(?= ?(?:[.*/\\n]|$|ingr|origin|comp|const)))',
      'from |occur|derived|denotes|indicates|ingr[eé]d|issus? |aus |plant[ -](?:origin|derived|based)',
      'components? |constituents? |fair ?trade|present in|found in|produced|sourced|part of',
    ),
  'giu',
);

/** The right-hand column of a Drug Facts panel. */
export const DRUG_PURPOSE = new RegExp(
  String.raw`\(?` +
    whole(
      anyOf(
        'purposes?|sunscreens?|acne (?:treatment|medication)(?: (?:cream|gel|wash|lotion))?',
        '(?:skin|lip) (?:protectant|lightener|bleaching agent)|(?:external|topical) analgesic',
        'anti-? ?(?:acne|dandruff|perspirant|septic|itch|fungal|bacterial|cavity|gingivitis)',
      ),
    ) +
    String.raw`\)?`,
  'giu',
);
