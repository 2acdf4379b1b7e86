import type { Page, Reader } from '#server/domain/reader/types.ts';
import { assembleLabel } from './assemble.ts';
import { certaintyOf } from './photos/doubts.ts';
import { findGaps } from './photos/findGaps.ts';
import { inListOrder } from './photos/order.ts';
import { findPrintedTitle } from './photos/printedTitle.ts';
import { readLines, rowsOf } from './photos/reading.ts';
import { findRefusal } from './photos/refusal.ts';
import { stitch } from './photos/stitch.ts';
import type { LabelOutcome } from './types.ts';
import { guide } from './vocabulary/guide.ts';

/** What the photos of one product say, once the reader has turned each into a page of lines. */
export function labelOfPages(pages: Page[]): LabelOutcome {
  const sheets = inListOrder(
    stitch(pages.map(({ blocks }) => blocks.flatMap(({ lines }) => lines))),
  );
  const reading = readLines(sheets.flat());
  const tip = findRefusal(reading, pages);
  if (tip) return { found: false, tip };

  const rows = rowsOf(reading);
  const titles = sheets.map((lines) =>
    findPrintedTitle(lines.filter((line) => !rows.includes(line))),
  );
  const label = assembleLabel(reading.list, {
    printedName: titles.find(Boolean) ?? null,
    gaps: findGaps(reading, sheets),
    isDoubtful: (item) => certaintyOf(item, reading) !== 'sure',
  });
  return { found: true, label };
}

export async function readLabel(reader: Reader, jpegs: Buffer[]): Promise<LabelOutcome> {
  return labelOfPages(await Promise.all(jpegs.map((jpeg) => reader.read(jpeg, guide))));
}
