import { keyOfName } from '../ingredients/spelling.ts';
import { skinProfileSchema } from '../records/index.ts';

// A comma between digits belongs to a name, as in 1,2-Hexanediol.
const BETWEEN_TAGS = /(?<!\d),|,(?=\D)|[;\n]/;

export const splitTags = (typed: string): string[] => typed.split(BETWEEN_TAGS);

interface TagsAdded {
  tags: string[];
  /** What the profile's limits kept out, and why the first of it was. */
  refused: string[];
  error: string | undefined;
}

/** Adds those of the typed tags that are new and within the profile's limits. */
export function addTags(existing: readonly string[], typed: readonly string[]): TagsAdded {
  const added: TagsAdded = { tags: [...existing], refused: [], error: undefined };
  for (const text of typed) {
    const tag = text.replace(/\s+/g, ' ').replace(/,? ?$/, '').trim();
    const key = keyOfName(tag) || tag;
    if (!tag || added.tags.some((other) => (keyOfName(other) || other) === key)) continue;
    const parsed = skinProfileSchema.shape.avoidances.safeParse([...added.tags, tag]);
    if (parsed.success) added.tags = parsed.data;
    else {
      added.refused.push(tag);
      added.error ??= parsed.error.issues[0]?.message;
    }
  }
  return added;
}
