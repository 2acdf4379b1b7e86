import { onceFor } from '@dewprint/core/caching';
import type { Identity } from '@dewprint/core/ingredients';
import type { ReportIngredient } from '@dewprint/core/report';
import { notesByName } from './notes.ts';
import { FAMILY_CAUTIONS } from './texts/families.ts';
import { KIND_TEXTS } from './texts/kinds.ts';

type Explanation = Pick<
  ReportIngredient,
  'role' | 'whyItMatters' | 'caution' | 'evidence' | 'general'
>;

const GENERAL = 'This is a general description of its kind.';

const UNRECOGNISED: Explanation = {
  role: 'Not recognised',
  whyItMatters: 'Dewprint does not know this name. It may be rare, a trade name or a misreading.',
  caution: 'It has not been assessed. Compare it with the pack, and correct it if it differs.',
  evidence: null,
  general: false,
};

const explainKnown = onceFor((identity: Identity): Explanation => {
  const note = notesByName().get(identity.inci);
  const [why, caution] = KIND_TEXTS[identity.kind];
  const usualCautions = FAMILY_CAUTIONS.filter(([family]) =>
    identity.families.includes(family),
  ).map(([, sentence]) => sentence);
  return {
    role: identity.role,
    whyItMatters: note?.why ?? `${why} ${GENERAL}`,
    caution: [note?.caution ?? caution, ...usualCautions].join(' '),
    evidence: note?.evidence ?? null,
    general: !note,
  };
});

/** What there is to say of an ingredient, to anyone. */
export const explain = (identity: Identity | null): Explanation =>
  identity ? explainKnown(identity) : UNRECOGNISED;
