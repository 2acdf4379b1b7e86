import type { Page, Reader } from '#server/domain/reader/types.ts';
import { TIPS } from './advice.ts';
import { assembleLabel } from './assemble.ts';
import { findList } from './list/findList.ts';
import { namesIn } from './list/runs.ts';
import { mendLines } from './mending/mendLines.ts';
import type { LabelOutcome } from './types.ts';
import { guide } from './vocabulary/guide.ts';

const FEWEST_NAMES = 4;

/** What the photos of one product say, once the reader has turned each into a page of lines. */
export function labelOfPages(pages: Page[]): LabelOutcome {
  const lines = pages.flatMap(({ blocks }) => blocks.flatMap((block) => block.lines));
  const list = findList(mendLines(lines.filter(({ read }) => read === 'whole')).text);
  if (namesIn(list).length < FEWEST_NAMES) return { found: false, tip: TIPS.noList };
  const isDoubtful = ({ verdict }: { verdict: string }) => verdict !== 'name';
  return { found: true, label: assembleLabel(list, { printedName: null, gaps: [], isDoubtful }) };
}

export async function readLabel(reader: Reader, jpegs: Buffer[]): Promise<LabelOutcome> {
  return labelOfPages(await Promise.all(jpegs.map((jpeg) => reader.read(jpeg, guide))));
}
