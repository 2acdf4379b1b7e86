import type { Category } from '@dewprint/core/records';

// What can be told of a step from its folded name alone.

const CATEGORY_WORDS: [Category, RegExp][] = [
  [
    'cleanser',
    /cleans|wash\b|micellar|\bsoap|\bscrub|make-? ?up remover|\bfoam\b|\bpanoxyl|nettoyant/,
  ],
  [
    'sunscreen',
    /\bspf|sun ?-?(screen|block|cream|lotion|stick|fluid|milk|gel|protect)|\buv\b|anthelios|supergoop|\bfactor \d|sonnen(creme|schutz)|solaire|\bsolare?\b/,
  ],
  ['serum', /serum|essence|ampoule|booster|toner|tonic|\bmist\b/],
  [
    'treatment',
    /treatment|\bspot\b|\bpeel|exfolia|\bmask|\bpatch|\beye\b|\blip\b|\bhand\b|\bbody\b/,
  ],
  ['moisturizer', /moist|cream|creme|lotion|\bbalm|emollient|hydrator|vaseline|aquaphor|cicaplast/],
];

/** Each stands for its kind: any retinoid behaves like Retinol in a routine. */
const INGREDIENT_WORDS: [ingredient: string, RegExp][] = [
  [
    'Retinol',
    /retin(ol|al|oi[cd]|-? ?a\b)|\btret|adapalene|differin|epiduo|tazarotene|tazorac|trifarotene|aklief|\bvit(amin)?\.? a\b/,
  ],
  ['Benzoyl Peroxide', /benzoyl|\bbpo?\b|panoxyl|benzac|acnecide|epiduo|\bduac/],
  ['Salicylic Acid', /salicyl(ic|ique|saure)|\bbha\b/],
  [
    'Glycolic Acid',
    /(glycol|lact|mandel)(ic|ique)|\bahas?\b|\bpeel(ing)?\b(?!.(off|skin))|exfolia|(?<!(ic|amino|fatty) )\bacids?\b(?!.mantle)/,
  ],
  ['Ascorbic Acid', /\bvit(amin)?\.? ?-?c\b|ascorbic|\bc ?e ferulic/],
  ['Azelaic Acid', /azelaic|finacea|skinoren/],
  ['Niacinamide', /niacinamide/],
  ['Alpha-Arbutin', /arbutin/],
  ['Sodium Hyaluronate', /hyaluron/],
  ['Pumice', /\bscrub/],
];

const DENIALS =
  /\b(no|without|non)[ -][\w/]+( acids?| peroxide)?|[\w/]+( acid| peroxide)?[ -](free|alternative)\b|after[ -]?sun/g;

const MEDICINES =
  /\btret|tretinoin|retin-? ?a\b|adapalene|differin|epiduo|arotene\b(?<!carotene)|tazorac|aklief|accutane|\bduac|(my|cy)c(in|line)\b|azole\b|rozex|metrogel|ivermectin|soolantra|cortisone|steroid|(as|ol)one\b|clobetasol|betnovate|eumovate|desonide|olimus\b|protopic|elidel|hydroquinone|finacea|skinoren|azelaic( acid)? (15|20) ?%|dapsone|aczone|winlevi|clascoterone|spironolactone|antibiotic/;
const ON_ADVICE = /prescri|\brx\b|\b(doctor|derm|dermatologist|gp)\b(?!.(tested|approved))/;

export const categoryIn = (name: string): Category =>
  CATEGORY_WORDS.find(([, words]) => words.test(name.replace(DENIALS, '')))?.[0] ?? 'other';

export const ingredientsIn = (name: string): string[] =>
  INGREDIENT_WORDS.filter(([, words]) => words.test(name.replace(DENIALS, ''))).map(
    ([ingredient]) => ingredient,
  );

export const soundsPrescribed = (text: string): boolean =>
  MEDICINES.test(text) || ON_ADVICE.test(text);
