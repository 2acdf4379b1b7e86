import { identify, ingredientKey } from '../ingredients/index.ts';
import type { ScanSummary } from '../records/index.ts';
import type { Candidate } from './candidates.ts';
import { mayBeMisreadAs } from './listChanges.ts';

/** `unknown`: the list was only partly read, or holds what may be this name misread. */
export type Presence = 'listed' | 'absent' | 'unknown';

export interface IngredientLine {
  key: string;
  /** As printed, or the standard name where the products print it differently. */
  name: string;
  avoided: boolean;
  /** One for each product, in their order. */
  presence: Presence[];
}

function presenceIn({ ingredients, read }: ScanSummary): (name: string) => Presence {
  const keys = new Set(ingredients.map(ingredientKey));
  return (name) => {
    if (keys.has(ingredientKey(name))) return 'listed';
    const mayHold = read === 'partial' || ingredients.some((own) => mayBeMisreadAs(name, own));
    return mayHold ? 'unknown' : 'absent';
  };
}

/** Every ingredient of the products once: the avoided ones, then by place in the lists. */
export function ingredientTable(candidates: readonly Pick<Candidate, 'scan' | 'avoided'>[]) {
  const presences = candidates.map(({ scan }) => presenceIn(scan.summary));
  const printed = candidates
    .flatMap(({ scan, avoided: { found } }) =>
      scan.summary.ingredients.map((name, at) => ({ name, at, avoided: found.includes(name) })),
    )
    .sort((a, b) => Number(b.avoided) - Number(a.avoided) || a.at - b.at);

  const lines = new Map<string, IngredientLine>();
  for (const { name, avoided } of printed) {
    const key = ingredientKey(name);
    const line = lines.get(key);
    // One product's “Retinol 0.3%” must not stand for another's “Retinol 1%”.
    if (line && line.name !== name) line.name = identify(name)?.inci ?? line.name;
    if (line) continue;
    const presence = presences.map((presenceOf) => presenceOf(name));
    lines.set(key, { key, name, avoided, presence });
  }
  const isShared = ({ presence }: IngredientLine) => presence.every((each) => each === 'listed');
  return {
    shared: [...lines.values()].filter(isShared),
    differing: [...lines.values()].filter((line) => !isShared(line)),
  };
}
